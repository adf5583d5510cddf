// Package notification stores notifications, serves the inbox and sends pushes.
package notification

import (
	"log/slog"

	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
)

// Service serves the inbox and sends pushes.
type Service struct {
	db          *gorm.DB
	clock       calendar.Clock
	dispatchers []*dispatcher
}

// NewService returns a Service. sender is nil when no gateway is configured.
func NewService(db *gorm.DB, clock calendar.Clock, logger *slog.Logger, sender PushSender) *Service {
	service := &Service{db: db, clock: clock}
	for _, queue := range []queueName{queueUrgent, queueBulk} {
		service.dispatchers = append(service.dispatchers, &dispatcher{
			outbox:  outbox{db: db, clock: clock, queue: queue},
			sender:  sender,
			logger:  logger.With("queue", queue),
			wakeUps: make(chan struct{}, 1),
		})
	}
	return service
}
