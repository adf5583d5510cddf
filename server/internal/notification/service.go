package notification

import (
	"log/slog"

	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
)

// Service serves the inbox and sends pushes.
type Service struct {
	db     *gorm.DB
	clock  calendar.Clock
	logger *slog.Logger
	sender PushSender
}

// NewService returns a Service. sender is nil when no gateway is configured.
func NewService(db *gorm.DB, clock calendar.Clock, logger *slog.Logger, sender PushSender) *Service {
	return &Service{db: db, clock: clock, logger: logger, sender: sender}
}
