// Package content serves the hotlines and articles that the operator maintains.
package content

import (
	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
)

// Service reads public content.
type Service struct {
	db    *gorm.DB
	clock calendar.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock calendar.Clock) *Service {
	return &Service{db: db, clock: clock}
}
