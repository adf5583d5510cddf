package repair

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/notification"
)

const (
	sweepBatchSize = 100
	// dropOffReminderHour is the Singapore hour from which tomorrow's drop-offs are announced.
	dropOffReminderHour = 18
	newRequestsInterval = 15 * time.Minute
	// maxNewRequestAge keeps a first run from counting every open request for every workshop.
	maxNewRequestAge = time.Hour
)

// DropOffReminderSchedule is the cron expression of SendDropOffReminders. It repeats through the evening,
// so that a drop-off booked then is still announced.
var DropOffReminderSchedule = fmt.Sprintf("*/10 %d-21 * * *", dropOffReminderHour)

// skipLocked claims rows, so that concurrent sweeps divide them and never wait for a user's transaction.
var skipLocked = clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}, Options: "SKIP LOCKED"}

// The recent requests are read once, not once for each workshop.
const claimNewRequestCountsSQL = `WITH recent AS MATERIALIZED (
		SELECT id, motorist_id, area, created_at FROM requests
		WHERE status = 'open' AND expires_at > @now AND created_at > @oldest AND created_at <= @now
	), claimed AS MATERIALIZED (
		SELECT workshops.id, arrivals.request_count FROM workshops
		CROSS JOIN LATERAL (
			SELECT count(*) AS request_count FROM recent AS requests
			WHERE requests.created_at > coalesce(workshops.new_requests_notified_at, @oldest)
				AND requests.area = ANY(array_append(workshops.areas, @anywhere))
				AND NOT EXISTS (SELECT FROM quotes WHERE request_id = requests.id AND workshop_id = workshops.id)
				AND NOT EXISTS (SELECT FROM blocks WHERE motorist_id = requests.motorist_id AND workshop_id = workshops.id)
		) AS arrivals
		WHERE workshops.approved AND arrivals.request_count > 0
			AND (workshops.new_requests_notified_at IS NULL OR workshops.new_requests_notified_at <= @cutoff)
			AND EXISTS (SELECT FROM users WHERE workshop_id = workshops.id AND notify_new_requests)
		LIMIT @limit FOR NO KEY UPDATE OF workshops SKIP LOCKED
	)
	UPDATE workshops SET new_requests_notified_at = @now FROM claimed WHERE workshops.id = claimed.id
	RETURNING claimed.id AS workshop_id, claimed.request_count`

// ExpireRequests closes the open requests that are past their expiry, and tells their motorists.
func (service *Service) ExpireRequests(ctx context.Context) error {
	return service.runSweep(ctx, func(tx *gorm.DB, now time.Time) ([]model.Notification, error) {
		var requests []model.Request
		err := tx.Clauses(skipLocked).Where("status = 'open' AND expires_at <= ?", now).Limit(sweepBatchSize).Find(&requests).Error
		if err != nil {
			return nil, fmt.Errorf("claim expired requests: %w", err)
		}
		notifications := make([]model.Notification, len(requests))
		for index, request := range requests {
			if err := closeRequest(tx, request, model.RequestExpired); err != nil {
				return nil, err
			}
			notifications[index] = buildRequestExpiredNotification(request)
		}
		return notifications, nil
	})
}

// SendDropOffReminders reminds each motorist once of tomorrow's drop-off. Before the evening it does nothing.
func (service *Service) SendDropOffReminders(ctx context.Context) error {
	return service.runSweep(ctx, func(tx *gorm.DB, now time.Time) ([]model.Notification, error) {
		if now.In(calendar.Singapore).Hour() < dropOffReminderHour {
			return nil, nil
		}
		dayStart := calendar.ToStartOfDay(calendar.ToDate(now)).AddDate(0, 0, 1)
		var jobs []JobView
		err := tx.Joins("Request").Joins("Workshop").Clauses(skipLocked).
			Where("jobs.status = 'booked' AND jobs.drop_off_reminded_at IS NULL").
			Where("jobs.drop_off_at >= ? AND jobs.drop_off_at < ?", dayStart, dayStart.AddDate(0, 0, 1)).
			Limit(sweepBatchSize).Find(&jobs).Error
		if err != nil {
			return nil, fmt.Errorf("claim tomorrow's drop-offs: %w", err)
		}
		notifications := make([]model.Notification, len(jobs))
		for index, job := range jobs {
			if err := updateJob(tx, job.ID, map[string]any{"drop_off_reminded_at": now}); err != nil {
				return nil, err
			}
			notifications[index] = buildDropOffReminderNotification(job)
		}
		return notifications, nil
	})
}

// NotifyNewRequests tells each approved workshop how many unquoted requests have arrived in its areas
// since it was last told, at most once in newRequestsInterval.
func (service *Service) NotifyNewRequests(ctx context.Context) error {
	return service.runSweep(ctx, func(tx *gorm.DB, now time.Time) ([]model.Notification, error) {
		var rows []struct {
			WorkshopID   uuid.UUID
			RequestCount int
		}
		err := tx.Raw(claimNewRequestCountsSQL, map[string]any{
			"now": now, "cutoff": now.Add(-newRequestsInterval), "oldest": now.Add(-maxNewRequestAge),
			"anywhere": catalog.AnywhereID, "limit": sweepBatchSize,
		}).Scan(&rows).Error
		if err != nil {
			return nil, fmt.Errorf("claim workshops with new requests: %w", err)
		}
		notifications := make([]model.Notification, len(rows))
		for index, row := range rows {
			notifications[index] = buildNewRequestsNotification(row.WorkshopID, row.RequestCount)
		}
		return notifications, nil
	})
}

// runSweep repeats processBatch, each time in its own transaction, until a batch is not full.
// processBatch claims up to sweepBatchSize rows and returns one notification for each.
func (service *Service) runSweep(ctx context.Context, processBatch func(tx *gorm.DB, now time.Time) ([]model.Notification, error)) error {
	for {
		var rowCount int
		err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			notifications, err := processBatch(tx, service.clock.Now())
			if err != nil {
				return err
			}
			rowCount = len(notifications)
			return notification.Create(tx, notifications...)
		})
		if err != nil || rowCount < sweepBatchSize {
			return err
		}
	}
}
