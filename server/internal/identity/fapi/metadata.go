package fapi

import (
	"context"
	"fmt"
	"net"
	"net/url"
	"strings"
)

type issuerMetadata struct {
	Issuer                      string `json:"issuer"`
	PushedAuthorizationEndpoint string `json:"pushed_authorization_request_endpoint"`
	AuthorizationEndpoint       string `json:"authorization_endpoint"`
	TokenEndpoint               string `json:"token_endpoint"`
	UserInfoEndpoint            string `json:"userinfo_endpoint"`
	KeySetURL                   string `json:"jwks_uri"`
}

func (provider *Provider) fetchMetadata(ctx context.Context) (issuerMetadata, error) {
	issuerURL := provider.settings.IssuerURL
	var metadata issuerMetadata
	if err := provider.getJSON(ctx, strings.TrimSuffix(issuerURL, "/")+"/.well-known/openid-configuration", &metadata); err != nil {
		return issuerMetadata{}, fmt.Errorf("fetch issuer metadata: %w", err)
	}
	if metadata.Issuer != issuerURL {
		return issuerMetadata{}, fmt.Errorf("metadata names issuer %q, but IDENTITY_ISSUER_URL is %q", metadata.Issuer, issuerURL)
	}
	for _, endpoint := range []string{
		metadata.PushedAuthorizationEndpoint, metadata.AuthorizationEndpoint, metadata.TokenEndpoint, metadata.UserInfoEndpoint, metadata.KeySetURL,
	} {
		if !isSecureURL(endpoint) {
			return issuerMetadata{}, fmt.Errorf("metadata endpoint %q is not an https:// URL", endpoint)
		}
	}
	return metadata, nil
}

// isSecureURL accepts https, and http to a loopback address.
func isSecureURL(rawURL string) bool {
	parsed, err := url.Parse(rawURL)
	if err != nil || parsed.Host == "" {
		return false
	}
	return parsed.Scheme == "https" || (parsed.Scheme == "http" && net.ParseIP(parsed.Hostname()).IsLoopback())
}
