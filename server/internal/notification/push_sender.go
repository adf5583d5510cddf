package notification

import (
	"context"
	"errors"
)

// The errors by which a PushSender classifies a failure. After any other error the push may have
// been delivered, so it is not sent again.
var (
	// ErrNotDelivered means that the push certainly did not reach the device, and that a retry can succeed.
	ErrNotDelivered = errors.New("push was not delivered")
	// ErrTokenRejected means that no push to this token can succeed.
	ErrTokenRejected = errors.New("push token is no longer valid")
)

// Push is one message for one device.
type Push struct {
	Token    string            `json:"token"`
	Platform string            `json:"platform"`
	Title    string            `json:"title"`
	Body     string            `json:"body"`
	Data     map[string]string `json:"data"`
}

// PushSender delivers a push to a device. Send is called concurrently, and applies its own timeout.
type PushSender interface {
	Send(ctx context.Context, push Push) error
}
