package gateway

import (
	"context"
	"fmt"
	"time"

	"pitkaki/server/internal/notification"
)

// PushSender posts each push to the push gateway.
type PushSender struct{ endpoint endpoint }

// NewPushSender returns a sender for the gateway at url.
func NewPushSender(url, token string, timeout time.Duration) (*PushSender, error) {
	target, err := newEndpoint(url, token, timeout)
	if err != nil {
		return nil, fmt.Errorf("parse PUSH_GATEWAY_URL: %w", err)
	}
	return &PushSender{endpoint: target}, nil
}

// Send implements notification.PushSender.
func (sender *PushSender) Send(ctx context.Context, push notification.Push) error {
	return sender.endpoint.postJSON(ctx, push)
}
