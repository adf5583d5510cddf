package fake

import (
	"context"
	"sync"

	"pitkaki/server/internal/notification"
)

// PushSender records pushes instead of delivering them.
type PushSender struct {
	mutex  sync.Mutex
	pushes []notification.Push
}

// Send implements notification.PushSender.
func (sender *PushSender) Send(_ context.Context, push notification.Push) error {
	sender.mutex.Lock()
	defer sender.mutex.Unlock()
	sender.pushes = append(sender.pushes, push)
	return nil
}

// ListPushes returns every push so far, oldest first.
func (sender *PushSender) ListPushes() []notification.Push {
	sender.mutex.Lock()
	defer sender.mutex.Unlock()
	return append([]notification.Push{}, sender.pushes...)
}
