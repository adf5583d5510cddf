// Package testserver runs the real server on a cloned database, with a client and fixtures for tests.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	"gocloud.dev/blob/memblob"

	"pitkaki/server/dev/fake"
	"pitkaki/server/internal/app"
	"pitkaki/server/internal/config"
)

func init() { gin.SetMode(gin.TestMode) }

// Server is a running instance with stand-in providers. Scheduled tasks do not run; a test calls them.
type Server struct {
	*app.App
	URL         string
	DatabaseURL string
	Bucket      *blob.Bucket
	Clock       *fake.Clock
	Codes       *fake.CodeSender
	Pushes      *fake.PushSender
}

// Option changes the settings or dependencies before the server starts.
type Option func(settings *config.Config, dependencies *app.Dependencies)

// WithoutResendInterval is an Option that lets a contact sign in several times at once.
func WithoutResendInterval(settings *config.Config, _ *app.Dependencies) {
	settings.CodeLimits.ResendInterval = 0
}

// Start marks t parallel and runs a server until it ends.
func Start(t *testing.T, options ...Option) *Server {
	t.Helper()
	t.Parallel()
	server := &Server{
		DatabaseURL: CreateDatabase(t),
		Bucket:      memblob.OpenBucket(nil),
		Clock:       &fake.Clock{},
		Codes:       &fake.CodeSender{},
		Pushes:      &fake.PushSender{},
	}
	settings, err := config.Load(map[string]string{
		"DATABASE_URL": server.DatabaseURL,
		// Parallel tests share PostgreSQL's 100 connections.
		"DATABASE_POOL_SIZE": "4",
		"JWT_SECRET":         "test-secret-of-at-least-32-characters",
		"SMTP_URL":           "unused",
	})
	require.NoError(t, err)
	dependencies := app.Dependencies{
		Clock:  server.Clock,
		Logger: slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Bucket: server.Bucket,
		Mail:   server.Codes,
		SMS:    server.Codes,
		Push:   server.Pushes,
	}
	for _, option := range options {
		option(&settings, &dependencies)
	}
	server.App, err = app.New(t.Context(), settings, dependencies)
	require.NoError(t, err)
	server.serve(t)
	return server
}

func (server *Server) serve(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server.URL = "http://" + listener.Addr().String()

	ctx, stop := context.WithCancel(context.Background())
	serveErrors := make(chan error)
	go func() { serveErrors <- server.Serve(ctx, listener) }()
	t.Cleanup(func() {
		stop()
		assert.NoError(t, <-serveErrors)
		assert.NoError(t, server.Close())
	})
}
