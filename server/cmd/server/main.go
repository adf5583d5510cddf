// Command server is Pitkaki's production server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/gin-gonic/gin"

	"pitkaki/server/internal/app"
	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/config"
	"pitkaki/server/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string) error {
	command := "serve"
	if len(arguments) > 0 {
		command = arguments[0]
	}
	switch command {
	case "serve":
		return serve(ctx)
	case "migrate":
		return migrate(ctx)
	default:
		return fmt.Errorf("unknown command %q; use serve, migrate or send-reminders", command)
	}
}

func serve(ctx context.Context) error {
	settings, err := config.Load(nil)
	if err != nil {
		return err
	}
	gin.SetMode(gin.ReleaseMode)
	dependencies, err := openDependencies(ctx, settings, slog.New(slog.NewJSONHandler(os.Stdout, nil)))
	if err != nil {
		return err
	}
	defer dependencies.Bucket.Close()
	instance, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	defer instance.Close()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	stopSchedule, err := instance.StartSchedule(ctx)
	if err != nil {
		return err
	}
	defer stopSchedule()
	return instance.Serve(ctx, listener)
}

func migrate(ctx context.Context) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	pool, _, err := database.Open(ctx, settings, calendar.SystemClock{})
	if err != nil {
		return err
	}
	return pool.Close()
}
