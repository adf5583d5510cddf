// Package fapi is an identity.Provider for OpenID Connect with the FAPI 2.0 security profile.
package fapi

import (
	"context"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/go-jose/go-jose/v4"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/config"
	"pitkaki/server/internal/identity"
)

// scope has no identity number. Nothing in this package decodes one, although an ID token can hold it.
const scope = "openid vehicles.vehicleno vehicles.make vehicles.model vehicles.yearofmanufacture " +
	"vehicles.roadtaxexpirydate vehicles.status " +
	"drivinglicence.qdl.classes drivinglicence.qdl.validity drivinglicence.qdl.expirydate"

// Provider is a client of one issuer. It reads the issuer's metadata and keys for each import, so it follows a rotation.
type Provider struct {
	settings   config.Identity
	keys       clientKeys
	clock      calendar.Clock
	httpClient *http.Client
}

// flowSecret holds the values of one import that the callback needs again.
type flowSecret struct {
	CodeVerifier string          `json:"codeVerifier"`
	Nonce        string          `json:"nonce"`
	DPoPKey      jose.JSONWebKey `json:"dpopKey"`
}

type tokenResponse struct {
	AccessToken string `json:"access_token"`
	IDToken     string `json:"id_token"`
}

// NewProvider validates settings. timeout bounds each call to the issuer.
func NewProvider(settings config.Identity, clock calendar.Clock, timeout time.Duration) (*Provider, error) {
	if !isSecureURL(settings.IssuerURL) || !isSecureURL(settings.RedirectURL) {
		return nil, errors.New("IDENTITY_ISSUER_URL and IDENTITY_REDIRECT_URL must be https:// URLs")
	}
	if settings.ClientID == "" {
		return nil, errors.New("IDENTITY_CLIENT_ID is required with IDENTITY_ISSUER_URL")
	}
	keys, err := parseClientKeys(settings.PrivateKeys)
	if err != nil {
		return nil, fmt.Errorf("parse IDENTITY_PRIVATE_KEYS: %w", err)
	}
	httpClient := &http.Client{
		Timeout:       timeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &Provider{settings: settings, keys: keys, clock: clock, httpClient: httpClient}, nil
}

// GetPublicKeys implements identity.Provider.
func (provider *Provider) GetPublicKeys() jose.JSONWebKeySet {
	return jose.JSONWebKeySet{Keys: []jose.JSONWebKey{provider.keys.signing.Public(), provider.keys.encryption.Public()}}
}

// StartAuthorization implements identity.Provider with a pushed authorization request.
func (provider *Provider) StartAuthorization(ctx context.Context, state string) (identity.Authorization, error) {
	metadata, err := provider.fetchMetadata(ctx)
	if err != nil {
		return identity.Authorization{}, err
	}
	dpopKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return identity.Authorization{}, fmt.Errorf("generate DPoP key: %w", err)
	}
	// PKCE needs 43 characters and the nonce 30; rand.Text has 26.
	secret := flowSecret{CodeVerifier: rand.Text() + rand.Text(), Nonce: rand.Text() + rand.Text(), DPoPKey: jose.JSONWebKey{Key: dpopKey}}
	var pushed struct {
		RequestURI string `json:"request_uri"`
	}
	err = provider.postForm(ctx, metadata.PushedAuthorizationEndpoint, secret.DPoPKey, url.Values{
		"response_type":         {"code"},
		"scope":                 {scope},
		"state":                 {state},
		"nonce":                 {secret.Nonce},
		"code_challenge":        {hashToBase64(secret.CodeVerifier)},
		"code_challenge_method": {"S256"},
	}, &pushed)
	if err != nil {
		return identity.Authorization{}, fmt.Errorf("push authorization request: %w", err)
	}
	secretJSON, err := json.Marshal(secret)
	if err != nil {
		return identity.Authorization{}, fmt.Errorf("encode flow secret: %w", err)
	}
	query := url.Values{"client_id": {provider.settings.ClientID}, "request_uri": {pushed.RequestURI}}
	return identity.Authorization{URL: metadata.AuthorizationEndpoint + "?" + query.Encode(), Secret: string(secretJSON)}, nil
}

// FetchPerson implements identity.Provider.
func (provider *Provider) FetchPerson(ctx context.Context, code, secretJSON string) (identity.Person, error) {
	var secret flowSecret
	if err := json.Unmarshal([]byte(secretJSON), &secret); err != nil {
		return identity.Person{}, fmt.Errorf("decode flow secret: %w", err)
	}
	metadata, err := provider.fetchMetadata(ctx)
	if err != nil {
		return identity.Person{}, err
	}
	var issuerKeys jose.JSONWebKeySet
	if err := provider.getJSON(ctx, metadata.KeySetURL, &issuerKeys); err != nil {
		return identity.Person{}, fmt.Errorf("fetch issuer keys: %w", err)
	}
	var tokens tokenResponse
	form := url.Values{"grant_type": {"authorization_code"}, "code": {code}, "code_verifier": {secret.CodeVerifier}}
	if err := provider.postForm(ctx, metadata.TokenEndpoint, secret.DPoPKey, form, &tokens); err != nil {
		return identity.Person{}, fmt.Errorf("exchange authorization code: %w", err)
	}
	subject, err := provider.verifyIDToken(tokens.IDToken, issuerKeys, secret.Nonce)
	if err != nil {
		return identity.Person{}, fmt.Errorf("verify ID token: %w", err)
	}
	userInfoToken, err := provider.getProtectedResource(ctx, metadata.UserInfoEndpoint, secret.DPoPKey, tokens.AccessToken)
	if err != nil {
		return identity.Person{}, fmt.Errorf("fetch userinfo: %w", err)
	}
	var info userInfo
	if _, err := provider.verifyToken(string(userInfoToken), issuerKeys, subject, &info); err != nil {
		return identity.Person{}, fmt.Errorf("verify userinfo: %w", err)
	}
	return info.toPerson(), nil
}
