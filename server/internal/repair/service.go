// Package repair owns requests, quotes, jobs and ratings, which one transaction changes together.
//
// Transactions lock rows in this order: user, vehicle, request, job, workshop. A request's lock
// covers its quotes, and a job's lock covers its change orders and rating.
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
