package fapi

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/go-jose/go-jose/v4/jwt"
)

const (
	signatureAlgorithm = jose.ES256
	keyAlgorithm       = jose.ECDH_ES_A256KW
	// The issuer refuses an assertion or a proof that is valid for longer.
	signedTokenLifetime = 2 * time.Minute
)

var contentEncryptions = []jose.ContentEncryption{jose.A256CBC_HS512, jose.A256GCM}

// proofClaims are the claims that RFC 9449 adds for a DPoP proof.
type proofClaims struct {
	Method          string `json:"htm"`
	URL             string `json:"htu"`
	AccessTokenHash string `json:"ath,omitempty"`
	Nonce           string `json:"nonce,omitempty"`
}

func (provider *Provider) signClientAssertion() (string, error) {
	clientID := provider.settings.ClientID
	claims := jwt.Claims{Issuer: clientID, Subject: clientID, Audience: jwt.Audience{provider.settings.IssuerURL}}
	return provider.signToken(provider.keys.signing, new(jose.SignerOptions).WithType("JWT"), claims)
}

func (provider *Provider) signProof(dpopKey jose.JSONWebKey, request *http.Request, accessToken, nonce string) (string, error) {
	target := *request.URL
	target.RawQuery = ""
	claims := proofClaims{Method: request.Method, URL: target.String(), Nonce: nonce}
	if accessToken != "" {
		claims.AccessTokenHash = hashToBase64(accessToken)
	}
	return provider.signToken(dpopKey, (&jose.SignerOptions{EmbedJWK: true}).WithType("dpop+jwt"), claims)
}

// signToken adds jti, iat and exp to claims and signs them.
func (provider *Provider) signToken(key jose.JSONWebKey, options *jose.SignerOptions, claims any) (string, error) {
	signer, err := jose.NewSigner(jose.SigningKey{Algorithm: signatureAlgorithm, Key: key}, options)
	if err != nil {
		return "", fmt.Errorf("create signer: %w", err)
	}
	now := provider.clock.Now()
	validity := jwt.Claims{ID: rand.Text(), IssuedAt: jwt.NewNumericDate(now), Expiry: jwt.NewNumericDate(now.Add(signedTokenLifetime))}
	return jwt.Signed(signer).Claims(validity).Claims(claims).Serialize()
}

// verifyIDToken returns the token's subject.
func (provider *Provider) verifyIDToken(token string, issuerKeys jose.JSONWebKeySet, expectedNonce string) (string, error) {
	var payload struct {
		Nonce string `json:"nonce"`
	}
	claims, err := provider.verifyToken(token, issuerKeys, "", &payload)
	if err != nil {
		return "", err
	}
	if claims.Subject == "" || claims.Expiry == nil {
		return "", errors.New("sub or exp claim is missing")
	}
	if payload.Nonce != expectedNonce {
		return "", errors.New("nonce claim differs from the request's nonce")
	}
	return claims.Subject, nil
}

// verifyToken decrypts a JWS inside a JWE, validates it and decodes it into payload. An empty expectedSubject accepts any.
func (provider *Provider) verifyToken(token string, issuerKeys jose.JSONWebKeySet, expectedSubject string, payload any) (jwt.Claims, error) {
	encrypted, err := jose.ParseEncryptedCompact(token, []jose.KeyAlgorithm{keyAlgorithm}, contentEncryptions)
	if err != nil {
		return jwt.Claims{}, fmt.Errorf("parse JWE: %w", err)
	}
	signedToken, err := encrypted.Decrypt(provider.keys.encryption)
	if err != nil {
		return jwt.Claims{}, fmt.Errorf("decrypt JWE: %w", err)
	}
	signed, err := jwt.ParseSigned(string(signedToken), []jose.SignatureAlgorithm{signatureAlgorithm})
	if err != nil {
		return jwt.Claims{}, fmt.Errorf("parse JWS: %w", err)
	}
	var claims jwt.Claims
	if err := signed.Claims(issuerKeys, &claims, payload); err != nil {
		return jwt.Claims{}, fmt.Errorf("verify JWS: %w", err)
	}
	return claims, claims.Validate(jwt.Expected{
		Issuer:      provider.settings.IssuerURL,
		AnyAudience: jwt.Audience{provider.settings.ClientID},
		Subject:     expectedSubject,
		Time:        provider.clock.Now(),
	})
}

func hashToBase64(text string) string {
	digest := sha256.Sum256([]byte(text))
	return base64.RawURLEncoding.EncodeToString(digest[:])
}
