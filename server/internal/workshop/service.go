// Package workshop owns workshop profiles, staff, reviews and favourites.
package workshop

import (
	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
)

// Service manages workshops.
type Service struct {
	db    *gorm.DB
	clock calendar.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock calendar.Clock) *Service {
	return &Service{db: db, clock: clock}
}
