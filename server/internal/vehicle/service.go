// Package vehicle owns vehicles and their service records.
package vehicle

import (
	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
)

// Service manages a motorist's vehicles.
type Service struct {
	db    *gorm.DB
	clock calendar.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock calendar.Clock) *Service {
	return &Service{db: db, clock: clock}
}
