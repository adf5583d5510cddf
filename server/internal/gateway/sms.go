package gateway

import (
	"context"
	"fmt"
	"time"
)

// SMSSender posts {"to", "body"} to the SMS gateway.
type SMSSender struct{ endpoint endpoint }

// NewSMSSender returns a sender for the gateway at url.
func NewSMSSender(url, token string, timeout time.Duration) (*SMSSender, error) {
	target, err := newEndpoint(url, token, timeout)
	if err != nil {
		return nil, fmt.Errorf("parse SMS_GATEWAY_URL: %w", err)
	}
	return &SMSSender{endpoint: target}, nil
}

// SendSMS sends body to number.
func (sender *SMSSender) SendSMS(ctx context.Context, number, body string) error {
	return sender.endpoint.postJSON(ctx, map[string]string{"to": number, "body": body})
}
