// Package moderation owns reports and blocks.
package moderation

import (
	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
)

// Service records reports and blocks.
type Service struct {
	db    *gorm.DB
	clock calendar.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock calendar.Clock) *Service {
	return &Service{db: db, clock: clock}
}
