package fapi

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"encoding/json"
	"testing"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/config"
)

func generateKey(t *testing.T, use, algorithm string) jose.JSONWebKey {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return jose.JSONWebKey{Key: key, KeyID: use + "-1", Use: use, Algorithm: algorithm}
}

func encodeKeySet(t *testing.T, keys ...jose.JSONWebKey) string {
	t.Helper()
	keySetJSON, err := json.Marshal(jose.JSONWebKeySet{Keys: keys})
	require.NoError(t, err)
	return string(keySetJSON)
}

func buildSettings(t *testing.T) config.Identity {
	t.Helper()
	return config.Identity{
		IssuerURL:   "https://issuer.test",
		ClientID:    "pitkaki",
		RedirectURL: "https://api.pitkaki.test/identity/callback",
		PrivateKeys: encodeKeySet(t, generateKey(t, "sig", "ES256"), generateKey(t, "enc", "ECDH-ES+A256KW")),
	}
}

func createProvider(t *testing.T, settings config.Identity) *Provider {
	t.Helper()
	provider, err := NewProvider(settings, calendar.SystemClock{}, time.Minute)
	require.NoError(t, err)
	return provider
}
