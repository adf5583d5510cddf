package fapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"

	"github.com/go-jose/go-jose/v4"
)

const maxResponseBytes = 1 << 20

// statusError is an answer outside 2xx. It omits the body's description, which can quote personal data.
type statusError struct {
	Code       string `json:"error"`
	statusCode int
	dpopNonce  string
}

func (e *statusError) Error() string {
	return fmt.Sprintf("issuer answered status %d with error %.60q", e.statusCode, e.Code)
}

func (provider *Provider) getJSON(ctx context.Context, endpoint string, result any) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, endpoint, nil)
	if err != nil {
		return err
	}
	body, err := provider.sendRequest(request)
	if err != nil {
		return err
	}
	return json.Unmarshal(body, result)
}

// postForm adds the client's credentials to form, posts it and decodes the JSON answer into result.
func (provider *Provider) postForm(ctx context.Context, endpoint string, dpopKey jose.JSONWebKey, form url.Values, result any) error {
	form.Set("client_id", provider.settings.ClientID)
	form.Set("redirect_uri", provider.settings.RedirectURL)
	form.Set("client_assertion_type", "urn:ietf:params:oauth:client-assertion-type:jwt-bearer")
	body, err := provider.sendWithProof(dpopKey, "", func() (*http.Request, error) {
		assertion, err := provider.signClientAssertion() // An assertion works once, so a retry needs its own.
		if err != nil {
			return nil, err
		}
		form.Set("client_assertion", assertion)
		request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, strings.NewReader(form.Encode()))
		if err != nil {
			return nil, err
		}
		request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
		return request, nil
	})
	if err != nil {
		return err
	}
	return json.Unmarshal(body, result)
}

func (provider *Provider) getProtectedResource(ctx context.Context, endpoint string, dpopKey jose.JSONWebKey, accessToken string) ([]byte, error) {
	return provider.sendWithProof(dpopKey, accessToken, func() (*http.Request, error) {
		return http.NewRequestWithContext(ctx, http.MethodGet, endpoint, nil)
	})
}

// sendWithProof sends a request with a DPoP proof, and once more when a refusal supplies a DPoP-Nonce.
func (provider *Provider) sendWithProof(dpopKey jose.JSONWebKey, accessToken string, buildRequest func() (*http.Request, error)) ([]byte, error) {
	sendWithNonce := func(nonce string) ([]byte, error) {
		request, err := buildRequest()
		if err != nil {
			return nil, err
		}
		proof, err := provider.signProof(dpopKey, request, accessToken, nonce)
		if err != nil {
			return nil, err
		}
		request.Header.Set("DPoP", proof)
		if accessToken != "" {
			request.Header.Set("Authorization", "DPoP "+accessToken)
		}
		return provider.sendRequest(request)
	}
	body, err := sendWithNonce("")
	if refusal, ok := errors.AsType[*statusError](err); ok && refusal.dpopNonce != "" {
		return sendWithNonce(refusal.dpopNonce)
	}
	return body, err
}

func (provider *Provider) sendRequest(request *http.Request) ([]byte, error) {
	response, err := provider.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return nil, fmt.Errorf("read response: %w", err)
	}
	if response.StatusCode/100 != 2 {
		refusal := &statusError{statusCode: response.StatusCode, dpopNonce: response.Header.Get("DPoP-Nonce")}
		_ = json.Unmarshal(body, refusal) // A body that is not JSON leaves Code empty.
		return nil, refusal
	}
	return body, nil
}
