// Package repair owns requests, quotes, jobs and ratings, which one transaction changes together.
package repair

import (
	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
)

// Service runs the marketplace.
type Service struct {
	db    *gorm.DB
	clock calendar.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock calendar.Clock) *Service {
	return &Service{db: db, clock: clock}
}
