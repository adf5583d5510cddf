package fapi

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/go-jose/go-jose/v4/jwt"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/config"
)

// issueIDToken returns a valid ID token for provider, apart from overrides.
func issueIDToken(t *testing.T, provider *Provider, signingKey jose.JSONWebKey, overrides map[string]any) string {
	t.Helper()
	claims := map[string]any{"iss": "https://issuer.test", "aud": "pitkaki", "sub": "person", "nonce": "nonce", "exp": time.Now().Add(time.Hour).Unix()}
	maps.Copy(claims, overrides)
	signer, err := jose.NewSigner(jose.SigningKey{Algorithm: signatureAlgorithm, Key: signingKey}, nil)
	require.NoError(t, err)
	recipient := jose.Recipient{Algorithm: keyAlgorithm, Key: provider.keys.encryption.Public()}
	encrypter, err := jose.NewEncrypter(jose.A256CBC_HS512, recipient, new(jose.EncrypterOptions).WithContentType("JWT"))
	require.NoError(t, err)
	token, err := jwt.SignedAndEncrypted(signer, encrypter).Claims(claims).Serialize()
	require.NoError(t, err)
	return token
}

// verifyIssuedToken verifies an ID token that signingKey signed, against the public part of issuerKey.
func verifyIssuedToken(t *testing.T, issuerKey, signingKey jose.JSONWebKey, overrides map[string]any) error {
	t.Helper()
	provider := createProvider(t, buildSettings(t))
	issuerKeys := jose.JSONWebKeySet{Keys: []jose.JSONWebKey{issuerKey.Public()}}
	_, err := provider.verifyIDToken(issueIDToken(t, provider, signingKey, overrides), issuerKeys, "nonce")
	return err
}

func TestValidIDTokenIsAccepted(t *testing.T) {
	issuerKey := generateKey(t, "sig", "ES256")

	assert.NoError(t, verifyIssuedToken(t, issuerKey, issuerKey, nil))
}

func TestIDTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	assert.Error(t, verifyIssuedToken(t, generateKey(t, "sig", "ES256"), generateKey(t, "sig", "ES256"), nil))
}

func TestIDTokenWithInvalidClaimIsRefused(t *testing.T) {
	issuerKey := generateKey(t, "sig", "ES256")

	for _, overrides := range []map[string]any{
		{"iss": "https://other.test"}, {"aud": "other"}, {"nonce": "other"}, {"sub": ""}, {"exp": nil}, {"exp": time.Now().Add(-time.Hour).Unix()},
	} {
		assert.Error(t, verifyIssuedToken(t, issuerKey, issuerKey, overrides), "claims %v", overrides)
	}
}

func TestRefusalWithDPoPNonceIsRetriedOnce(t *testing.T) {
	dpopKey := generateKey(t, "sig", "ES256")
	var actualNonces []string
	issuer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		var claims proofClaims
		proof, err := jwt.ParseSigned(request.Header.Get("DPoP"), []jose.SignatureAlgorithm{signatureAlgorithm})
		if assert.NoError(t, err) && assert.NoError(t, proof.Claims(dpopKey.Public(), &claims)) {
			actualNonces = append(actualNonces, claims.Nonce)
		}
		writer.Header().Set("DPoP-Nonce", "issued")
		writer.WriteHeader(http.StatusUnauthorized)
	}))
	defer issuer.Close()

	_, err := createProvider(t, buildSettings(t)).getProtectedResource(t.Context(), issuer.URL, dpopKey, "token")

	require.Error(t, err)
	assert.Equal(t, []string{"", "issued"}, actualNonces)
}

func TestPublicKeysHoldNoPrivatePart(t *testing.T) {
	keySet := createProvider(t, buildSettings(t)).GetPublicKeys()

	assert.NotContains(t, encodeKeySet(t, keySet.Keys...), `"d":`)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, changeSettings := range map[string]func(*config.Identity){
		"IDENTITY_ISSUER_URL":   func(settings *config.Identity) { settings.IssuerURL = "http://issuer.test" },
		"IDENTITY_REDIRECT_URL": func(settings *config.Identity) { settings.RedirectURL = "" },
		"IDENTITY_CLIENT_ID":    func(settings *config.Identity) { settings.ClientID = "" },
		"IDENTITY_PRIVATE_KEYS": func(settings *config.Identity) {
			settings.PrivateKeys = encodeKeySet(t, generateKey(t, "sig", "ES256"))
		},
	} {
		settings := buildSettings(t)
		changeSettings(&settings)

		_, err := NewProvider(settings, calendar.SystemClock{}, time.Minute)

		assert.ErrorContains(t, err, name)
	}
}
