// Package chat owns threads and messages.
package chat

import (
	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
)

// Service manages conversations between a motorist and a workshop.
type Service struct {
	db    *gorm.DB
	clock calendar.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock calendar.Clock) *Service {
	return &Service{db: db, clock: clock}
}
