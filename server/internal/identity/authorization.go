package identity

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm/clause"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/model"
)

const (
	defaultReturnURL = "pitkaki://identity/return"
	// stepLifetime applies to the sign-in, and again to the confirmation.
	stepLifetime = 15 * time.Minute
)

// StartImport returns the provider's sign-in page, and replaces the session's earlier import.
// An empty returnURL means the app's own link.
func (service *Service) StartImport(ctx context.Context, actor model.Actor, returnURL string) (string, error) {
	if err := actor.RequireMotorist(); err != nil {
		return "", err
	}
	if service.provider == nil {
		return "", newUnavailableError()
	}
	if returnURL != "" && !service.isReturnURLAllowed(returnURL) {
		return "", apperror.InvalidField("returnUrl", "This link does not return to Pitkaki.")
	}
	state := rand.Text() + rand.Text() // The provider requires at least 30 characters.
	authorization, err := service.provider.StartAuthorization(ctx, state)
	if err != nil {
		service.logger.WarnContext(ctx, "identity authorization did not start", "error", err)
		return "", newUnavailableError()
	}
	err = service.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.IdentityImport{
		SessionID:      actor.SessionID,
		ReturnURL:      cmp.Or(returnURL, defaultReturnURL),
		StateHash:      new(hashToken(state)),
		ProviderSecret: &authorization.Secret,
		ExpiresAt:      service.clock.Now().Add(stepLifetime),
	}).Error
	if err != nil {
		return "", fmt.Errorf("insert identity import: %w", err)
	}
	return authorization.URL, nil
}

// CompleteAuthorization handles the provider's callback, whose providerCode is empty after a refusal.
// It returns the link to the app, with a one-time code or an error, since a browser cannot show an API error.
func (service *Service) CompleteAuthorization(ctx context.Context, state, providerCode string) string {
	started, err := service.consumeState(ctx, state)
	returnURL := cmp.Or(started.ReturnURL, defaultReturnURL)
	if err == nil && providerCode == "" {
		return addQueryParameter(returnURL, "error", "cancelled")
	}
	var code string
	if err == nil {
		code, err = service.storeDetails(ctx, started, providerCode)
	}
	if err != nil {
		service.logger.WarnContext(ctx, "identity import failed", "error", err)
		return addQueryParameter(returnURL, "error", "failed")
	}
	return addQueryParameter(returnURL, "code", code)
}

// consumeState deletes the import that state names and returns it, so that a callback works once.
func (service *Service) consumeState(ctx context.Context, state string) (model.IdentityImport, error) {
	var started model.IdentityImport
	err := service.db.WithContext(ctx).Clauses(clause.Returning{}).Where("state_hash = ?", hashToken(state)).Delete(&started).Error
	if err != nil {
		return started, fmt.Errorf("consume state: %w", err)
	}
	if service.provider == nil || !service.clock.Now().Before(started.ExpiresAt) {
		return started, errors.New("state is unknown, used or expired")
	}
	return started, nil
}

// storeDetails fetches the person's details and returns the one-time code that reads them.
func (service *Service) storeDetails(ctx context.Context, started model.IdentityImport, providerCode string) (string, error) {
	person, err := service.provider.FetchPerson(ctx, providerCode, *started.ProviderSecret)
	if err != nil {
		return "", err
	}
	code := rand.Text()
	err = service.db.WithContext(ctx).Create(&model.IdentityImport{
		SessionID: started.SessionID,
		ReturnURL: started.ReturnURL,
		CodeHash:  new(hashToken(code)),
		Details:   new(normalizePerson(person)),
		ExpiresAt: service.clock.Now().Add(stepLifetime),
	}).Error
	if err != nil {
		return "", fmt.Errorf("store imported details: %w", err)
	}
	return code, nil
}

// isReturnURLAllowed refuses user info, with which an allowed prefix could precede another host,
// and a query or fragment, which would hide the parameter that addQueryParameter appends.
func (service *Service) isReturnURLAllowed(returnURL string) bool {
	parsed, err := url.Parse(returnURL)
	if err != nil || parsed.User != nil || strings.ContainsAny(returnURL, "?#") {
		return false
	}
	return slices.ContainsFunc(service.returnURLPrefixes, func(prefix string) bool { return strings.HasPrefix(returnURL, prefix) })
}

func addQueryParameter(returnURL, name, value string) string {
	return returnURL + "?" + url.Values{name: {value}}.Encode()
}
