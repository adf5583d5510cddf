// Package identity imports driver and vehicle details from the national identity service.
package identity

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"log/slog"

	"github.com/go-jose/go-jose/v4"
	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/model"
)

// Service runs imports.
type Service struct {
	db                *gorm.DB
	clock             calendar.Clock
	logger            *slog.Logger
	provider          Provider
	returnURLPrefixes []string
}

// NewService returns a Service. provider is nil when none is configured.
func NewService(db *gorm.DB, clock calendar.Clock, logger *slog.Logger, provider Provider, returnURLPrefixes []string) *Service {
	return &Service{db: db, clock: clock, logger: logger, provider: provider, returnURLPrefixes: returnURLPrefixes}
}

// GetPublicKeys returns the keys that the operator registers with the provider.
func (service *Service) GetPublicKeys() (jose.JSONWebKeySet, error) {
	if service.provider == nil {
		return jose.JSONWebKeySet{}, newUnavailableError()
	}
	return service.provider.GetPublicKeys(), nil
}

// DeleteExpiredImports deletes expired imports, with any details that were never confirmed.
func (service *Service) DeleteExpiredImports(ctx context.Context) error {
	if err := service.db.WithContext(ctx).Where("expires_at <= ?", service.clock.Now()).Delete(&model.IdentityImport{}).Error; err != nil {
		return fmt.Errorf("delete expired identity imports: %w", err)
	}
	return nil
}

func newUnavailableError() error {
	return apperror.Unavailable("identity_unavailable", "Import from national ID is unavailable right now. Enter the details manually.")
}

func hashToken(token string) string {
	digest := sha256.Sum256([]byte(token))
	return hex.EncodeToString(digest[:])
}
