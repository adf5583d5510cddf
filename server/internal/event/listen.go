package event

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const reconnectDelay = 500 * time.Millisecond

// Subscriber receives this instance's events, one at a time and in commit order.
type Subscriber struct {
	OnEvent func(ctx context.Context, event Event)
	// OnConnect runs on each connection. Events published while disconnected are lost.
	OnConnect func()
}

// Listen feeds subscriber until ctx ends, reconnecting to databaseURL after a failure.
func Listen(ctx context.Context, databaseURL string, logger *slog.Logger, subscriber Subscriber) {
	listener := pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, databaseURL) },
		ReconnectDelay: reconnectDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.WarnContext(ctx, "event listener failed", "error", err)
			}
		},
	}
	listener.Handle(channel, notificationHandler{subscriber})
	_ = listener.Listen(ctx) // Returns only the error of ctx.
}

type notificationHandler struct{ subscriber Subscriber }

func (handler notificationHandler) HandleNotification(ctx context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var event Event
	if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
		return fmt.Errorf("decode event: %w", err)
	}
	handler.subscriber.OnEvent(ctx, event)
	return nil
}

func (handler notificationHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	handler.subscriber.OnConnect()
	return nil
}
