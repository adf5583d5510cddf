package main

import (
	"context"
	"fmt"
	"log/slog"

	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers file:// buckets.
	_ "gocloud.dev/blob/s3blob"   // Registers s3:// buckets.

	"pitkaki/server/internal/app"
	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/config"
	"pitkaki/server/internal/gateway"
	"pitkaki/server/internal/identity/fapi"
)

// openDependencies builds the real providers. One with no URL stays nil, and its feature is unavailable.
func openDependencies(ctx context.Context, settings config.Config, logger *slog.Logger) (app.Dependencies, error) {
	dependencies := app.Dependencies{Clock: calendar.SystemClock{}, Logger: logger}
	gateways := settings.Gateways
	var err error
	if dependencies.Mail, err = gateway.NewSMTPSender(settings.SMTPURL, settings.MailFrom, gateways.Timeout); err != nil {
		return app.Dependencies{}, err
	}
	if gateways.SMSURL != "" {
		if dependencies.SMS, err = gateway.NewSMSSender(gateways.SMSURL, gateways.SMSToken, gateways.Timeout); err != nil {
			return app.Dependencies{}, err
		}
	}
	if gateways.PushURL != "" {
		if dependencies.Push, err = gateway.NewPushSender(gateways.PushURL, gateways.PushToken, gateways.Timeout); err != nil {
			return app.Dependencies{}, err
		}
	}
	if settings.Identity.IssuerURL != "" {
		if dependencies.Identity, err = fapi.NewProvider(settings.Identity, dependencies.Clock, gateways.Timeout); err != nil {
			return app.Dependencies{}, err
		}
	}
	if dependencies.Bucket, err = blob.OpenBucket(ctx, settings.UploadBucketURL); err != nil {
		return app.Dependencies{}, fmt.Errorf("open UPLOAD_BUCKET_URL: %w", err)
	}
	return dependencies, nil
}
