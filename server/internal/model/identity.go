package model

import (
	"time"

	"github.com/google/uuid"
)

// IdentityImport is the latest import that a session has started.
type IdentityImport struct {
	SessionID      uuid.UUID `gorm:"primaryKey"`
	ReturnURL      string
	StateHash      *string
	ProviderSecret *string
	CodeHash       *string
	Details        *ImportedDetails `gorm:"serializer:json"`
	ExpiresAt      time.Time
}

// ImportedDetails holds the fields that wait for the motorist's confirmation. A blank field is nil.
type ImportedDetails struct {
	LicenceClass    *string           `json:"licenceClass"`
	LicenceValidity *string           `json:"licenceValidity"`
	Vehicles        []ImportedVehicle `json:"vehicles"`
}

// ImportedVehicle is one vehicle of ImportedDetails.
type ImportedVehicle struct {
	Plate         string     `json:"plate"`
	Make          *string    `json:"make"`
	Model         *string    `json:"model"`
	Year          *int       `json:"year"`
	RoadTaxExpiry *time.Time `json:"roadTaxExpiry"`
	// IsExisting is computed on each read.
	IsExisting bool `json:"-"`
}
