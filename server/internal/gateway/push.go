package gateway

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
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
	err := sender.endpoint.postJSON(ctx, push)
	if statusError, ok := errors.AsType[*StatusError](err); ok {
		switch statusError.StatusCode {
		case http.StatusGone:
			return fmt.Errorf("%w: %w", notification.ErrTokenRejected, err)
		case http.StatusTooManyRequests, http.StatusServiceUnavailable:
			return fmt.Errorf("%w: %w", notification.ErrNotDelivered, err)
		}
	}
	// Only a failure to connect proves that the gateway never received the push.
	if networkError, ok := errors.AsType[*net.OpError](err); ok && networkError.Op == "dial" {
		return fmt.Errorf("%w: %w", notification.ErrNotDelivered, err)
	}
	return err
}
