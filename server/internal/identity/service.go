// Package identity imports driver and vehicle details from the national identity service.
package identity

import (
	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
)

// Provider is the national identity service.
type Provider any

// Service runs imports.
type Service struct {
	db                *gorm.DB
	clock             calendar.Clock
	provider          Provider
	returnURLPrefixes []string
}

// NewService returns a Service. provider is nil when none is configured.
func NewService(db *gorm.DB, clock calendar.Clock, provider Provider, returnURLPrefixes []string) *Service {
	return &Service{db: db, clock: clock, provider: provider, returnURLPrefixes: returnURLPrefixes}
}
