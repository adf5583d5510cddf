package realtime

import (
	"context"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/wire"
)

// ForwardEvent emits a committed change to this instance's sockets in its rooms.
func (hub *Hub) ForwardEvent(ctx context.Context, change event.Event) {
	rooms := toSocketRooms(change.Rooms)
	clients := hub.listSockets(rooms)
	if len(clients) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()
	if change.Name == event.AccessChanged {
		for _, client := range clients {
			hub.refreshAccess(ctx, client)
		}
		return
	}

	payload, err := hub.loadPayload(ctx, change)
	if err == nil {
		err = hub.server.To(rooms...).Emit(string(change.Name), payload)
	}
	// A row that was deleted since its event has nothing to emit.
	if err == nil || wire.ClassifyError(err).Kind == apperror.KindNotFound {
		return
	}
	hub.logger.ErrorContext(ctx, "emit failed", "event", change.Name, "error", err)
	// Reconnecting makes these clients fetch what they missed.
	for _, client := range clients {
		client.Conn().Close(false)
	}
}

func (hub *Hub) loadPayload(ctx context.Context, change event.Event) (any, error) {
	switch change.Name {
	case event.MessageNew:
		message, err := hub.Chat.GetAnnouncedMessage(ctx, change.ID)
		return wire.ToMessage(message), err
	case event.MessageRead:
		lastRead, err := hub.Chat.GetAnnouncedMessage(ctx, change.ID)
		return wire.ToMessageReadEvent(lastRead), err
	case event.NotificationNew:
		notification, err := hub.Notifications.GetAnnouncedNotification(ctx, change.ID)
		return wire.ToNotification(notification), err
	default:
		return map[string]any{"id": change.ID}, nil
	}
}
