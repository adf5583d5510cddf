package model

import (
	"time"

	"github.com/google/uuid"
)

// User is an account. A deleted account keeps its row, with no personal data.
type User struct {
	ID                uuid.UUID
	Role              *Role
	DisplayName       string
	Email             *string
	Phone             *string
	WorkshopID        *uuid.UUID
	IsWorkshopOwner   bool
	WorkshopJoinedAt  *time.Time
	NotifyNewRequests bool
	CreatedAt         time.Time
	SuspendedAt       *time.Time
	DeletedAt         *time.Time
}

// Session is one signed-in device.
type Session struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	PushToken    *string
	PushPlatform *string
	CreatedAt    time.Time
	LastUsedAt   time.Time
}

// DriverProfile holds a motorist's licence details.
type DriverProfile struct {
	UserID          uuid.UUID `gorm:"primaryKey"`
	LicenceClass    *string
	LicenceValidity *string
	ImportedAt      *time.Time
}
