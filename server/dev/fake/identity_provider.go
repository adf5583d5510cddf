package fake

import (
	"context"
	"errors"
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/go-jose/go-jose/v4"

	"pitkaki/server/internal/identity"
)

const (
	// IdentityPagePath is where the dev server serves the stand-in's sign-in page.
	IdentityPagePath = "/dev/identity"
	// IdentityCode is the only authorization code that IdentityProvider accepts.
	IdentityCode = "approved"
)

// IdentityProvider stands in for the national identity service, and always returns Person.
type IdentityProvider struct{ Person identity.Person }

// StartAuthorization implements identity.Provider. The page is on the host that the app called, which a phone can reach.
func (*IdentityProvider) StartAuthorization(ctx context.Context, state string) (identity.Authorization, error) {
	page := url.URL{
		Scheme:   "http",
		Host:     ctx.Value(gin.ContextKey).(*gin.Context).Request.Host,
		Path:     IdentityPagePath,
		RawQuery: url.Values{"state": {state}}.Encode(),
	}
	return identity.Authorization{URL: page.String()}, nil
}

// FetchPerson implements identity.Provider.
func (provider *IdentityProvider) FetchPerson(_ context.Context, code, _ string) (identity.Person, error) {
	if code != IdentityCode {
		return identity.Person{}, errors.New("the identity stand-in refused the authorization code")
	}
	return provider.Person, nil
}

// GetPublicKeys implements identity.Provider.
func (*IdentityProvider) GetPublicKeys() jose.JSONWebKeySet {
	return jose.JSONWebKeySet{Keys: []jose.JSONWebKey{}}
}
