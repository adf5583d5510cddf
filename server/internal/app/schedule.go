package app

import (
	"context"
	"fmt"
	"log/slog"
	"sync"

	"github.com/robfig/cron/v3"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/reminder"
	"pitkaki/server/internal/repair"
)

// scheduledTask is safe to run at any time, twice, and on several instances at once.
type scheduledTask struct {
	name string
	// schedule is a cron expression in Singapore time.
	schedule string
	run      func(ctx context.Context) error
}

func (app *App) listScheduledTasks() []scheduledTask {
	return []scheduledTask{
		{"delete unattached uploads", "@every 10m", app.Uploads.DeleteUnattachedUploads},
		{"delete expired codes and sessions", "@every 1h", app.Accounts.DeleteExpiredRows},
		{"delete expired identity imports", "@every 1m", app.Identity.DeleteExpiredImports},
		{"delete old notifications", "@every 1h", app.Notifications.DeleteOldNotifications},
		{"announce approval changes", "@every 2s", app.Workshops.AnnounceApprovalChanges},
		{"expire requests", "@every 1m", app.Repairs.ExpireRequests},
		{"notify workshops of new requests", "@every 1m", app.Repairs.NotifyNewRequests},
		{"send drop-off reminders", repair.DropOffReminderSchedule, app.Repairs.SendDropOffReminders},
		{"send expiry reminders", reminder.Schedule, app.Reminders.SendScheduledReminders},
	}
}

// StartSchedule runs each task on its schedule and once now, since cron does not catch up a missed run.
// The returned function cancels the running tasks and waits for them.
func (app *App) StartSchedule(ctx context.Context) (func(), error) {
	ctx, cancel := context.WithCancel(ctx)
	logger := cron.PrintfLogger(slog.NewLogLogger(app.logger.Handler(), slog.LevelError))
	// With Recover first, one panic would leave SkipIfStillRunning skipping the task for good.
	scheduler := cron.New(cron.WithLocation(calendar.Singapore), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	for _, task := range app.listScheduledTasks() {
		if _, err := scheduler.AddFunc(task.schedule, func() { app.runTask(ctx, task) }); err != nil {
			cancel()
			return nil, fmt.Errorf("schedule task %q: %w", task.name, err)
		}
	}
	var firstRuns sync.WaitGroup
	for _, entry := range scheduler.Entries() {
		firstRuns.Go(entry.WrappedJob.Run)
	}
	scheduler.Start()
	return func() {
		cancel()
		<-scheduler.Stop().Done()
		firstRuns.Wait()
	}, nil
}

func (app *App) runTask(ctx context.Context, task scheduledTask) {
	if err := task.run(ctx); err != nil && ctx.Err() == nil {
		app.logger.ErrorContext(ctx, "scheduled task failed", "task", task.name, "error", err)
	}
}
