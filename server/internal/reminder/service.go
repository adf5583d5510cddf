// Package reminder notifies motorists before road tax and insurance expire.
package reminder

import (
	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
)

// Service creates expiry reminders.
type Service struct {
	db    *gorm.DB
	clock calendar.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock calendar.Clock) *Service {
	return &Service{db: db, clock: clock}
}
