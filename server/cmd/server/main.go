// Command server is Pitkaki's production server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime"
	"syscall"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"pitkaki/server/internal/app"
	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/config"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/reminder"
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
		return runWithDatabase(ctx, func(context.Context, *gorm.DB) error { return nil })
	case "send-reminders":
		return runWithDatabase(ctx, sendReminders)
	default:
		return fmt.Errorf("unknown command %q; use serve, migrate or send-reminders", command)
	}
}

func serve(ctx context.Context) error {
	settings, err := config.Load(nil)
	if err != nil {
		return err
	}
	defer runtime.KeepAlive(tuneGarbageCollector())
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

// runWithDatabase migrates the database, then runs task on it.
func runWithDatabase(ctx context.Context, task func(context.Context, *gorm.DB) error) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	pool, db, err := database.Open(ctx, settings, calendar.SystemClock{})
	if err != nil {
		return err
	}
	defer pool.Close()
	return task(ctx, db)
}

// sendReminders queues today's reminders, whatever the hour. The running servers send their pushes.
func sendReminders(ctx context.Context, db *gorm.DB) error {
	return reminder.NewService(db, calendar.SystemClock{}).SendReminders(ctx)
}
