// Package account owns sign-in, sessions and the user's own data.
package account

import (
	"context"

	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/config"
	"pitkaki/server/internal/upload"
)

// MailSender sends a plain-text e-mail.
type MailSender interface {
	SendMail(ctx context.Context, recipient, subject, body string) error
}

// SMSSender sends a text message to a number in E.164.
type SMSSender interface {
	SendSMS(ctx context.Context, number, body string) error
}

// Options holds a Service's settings and collaborators.
type Options struct {
	Secret     string
	CodeLimits config.CodeLimits
	Mail       MailSender
	// SMS is nil when no gateway is configured.
	SMS     SMSSender
	Uploads *upload.Service
}

// Service manages accounts.
type Service struct {
	db      *gorm.DB
	clock   calendar.Clock
	options Options
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock calendar.Clock, options Options) *Service {
	return &Service{db: db, clock: clock, options: options}
}
