// Package gateway sends mail, SMS and pushes through the servers that the operator configures.
package gateway

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"
)

const (
	// maxIdleConnections covers the concurrent sends of both push queues, so that a burst reuses its connections.
	maxIdleConnections = 256
	maxResponseBytes   = 4 << 10
)

// StatusError is a gateway's answer outside 2xx.
type StatusError struct{ StatusCode int }

func (e *StatusError) Error() string { return fmt.Sprintf("gateway answered status %d", e.StatusCode) }

// endpoint posts JSON to one URL.
type endpoint struct {
	url    string
	token  string
	client *http.Client
}

func newEndpoint(rawURL, token string, timeout time.Duration) (endpoint, error) {
	parsed, err := url.Parse(rawURL)
	if err != nil || (parsed.Scheme != "https" && parsed.Scheme != "http") || parsed.Host == "" {
		return endpoint{}, errors.New("gateway URL must start with https:// or http:// and name a host")
	}
	client := &http.Client{
		Timeout:       timeout,
		Transport:     &http.Transport{MaxIdleConnsPerHost: maxIdleConnections, IdleConnTimeout: time.Minute},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return endpoint{url: rawURL, token: token, client: client}, nil
}

func (target endpoint) postJSON(ctx context.Context, payload any) error {
	body, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, target.url, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build gateway request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	if target.token != "" {
		request.Header.Set("Authorization", "Bearer "+target.token)
	}
	response, err := target.client.Do(request)
	if err != nil {
		// The outer *url.Error holds the URL, which can contain a credential.
		return fmt.Errorf("post to gateway: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	_, _ = io.CopyN(io.Discard, response.Body, maxResponseBytes) // Draining lets the connection be reused.
	if response.StatusCode/100 != 2 {
		return &StatusError{StatusCode: response.StatusCode}
	}
	return nil
}
