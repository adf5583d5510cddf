package notification

import "context"

// Push is one message for one device.
type Push struct {
	Token    string            `json:"token"`
	Platform string            `json:"platform"`
	Title    string            `json:"title"`
	Body     string            `json:"body"`
	Data     map[string]string `json:"data"`
}

// PushSender delivers a push to a device.
type PushSender interface {
	Send(ctx context.Context, push Push) error
}
