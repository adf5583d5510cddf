package notification

import (
	"fmt"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/model"
)

// The kinds that scheduled tasks create in bulk. Their pushes have a queue of their own.
const (
	KindReminder    model.NotificationKind = "reminder"
	KindNewRequests model.NotificationKind = "new_requests"
)

const insertBatchSize = 1000

// The two branches, unlike one join on OR, each use an index.
const enqueueStatement = `INSERT INTO push_deliveries (notification_id, session_id, queue, next_attempt_at)
	SELECT notifications.id, sessions.id,
		CASE WHEN kind IN (@reminder, @newRequests) THEN @bulk ELSE @urgent END, notifications.created_at
	FROM notifications
	CROSS JOIN LATERAL (
		SELECT id, notify_new_requests FROM users WHERE id = notifications.user_id
		UNION ALL
		SELECT id, notify_new_requests FROM users WHERE workshop_id = notifications.workshop_id
	) AS recipients
	JOIN sessions ON sessions.user_id = recipients.id AND sessions.push_token IS NOT NULL
	WHERE notifications.id = ANY(CAST(@ids AS uuid[])) AND (kind <> @newRequests OR notify_new_requests)`

// Create stores notifications and their pushes in tx, the transaction of their cause, and announces them when it commits.
func Create(tx *gorm.DB, notifications ...model.Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	ids := make(pq.StringArray, len(notifications))
	events := make([]event.Event, len(notifications))
	for index := range notifications {
		notification := &notifications[index]
		if notification.SubjectType == model.SubjectThread {
			if err := deleteEarlierOfThread(tx, *notification); err != nil {
				return err
			}
		}
		notification.ID = database.NewID()
		ids[index] = notification.ID.String()
		events[index] = event.Event{
			Name: event.NotificationNew, ID: notification.ID, Rooms: []event.Room{getRecipientRoom(*notification)},
		}
	}
	if err := tx.CreateInBatches(notifications, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d notifications: %w", len(notifications), err)
	}
	err := tx.Exec(enqueueStatement, map[string]any{
		"ids": ids, "reminder": KindReminder, "newRequests": KindNewRequests, "bulk": queueBulk, "urgent": queueUrgent,
	}).Error
	if err != nil {
		return fmt.Errorf("enqueue pushes of %d notifications: %w", len(notifications), err)
	}
	return event.Publish(tx, events...)
}

// deleteEarlierOfThread keeps a conversation to one row of the inbox. A row whose push is still queued stays.
func deleteEarlierOfThread(tx *gorm.DB, latest model.Notification) error {
	err := tx.Exec(`DELETE FROM notifications
		WHERE subject_type = 'thread' AND subject_id = ? AND (user_id = ? OR workshop_id = ?)
			AND (SELECT count(*) FROM push_deliveries WHERE notification_id = notifications.id AND status IN ('pending', 'sending')) = 0`,
		latest.SubjectID, latest.UserID, latest.WorkshopID).Error
	if err != nil {
		return fmt.Errorf("delete earlier notifications of thread %s: %w", latest.SubjectID, err)
	}
	return nil
}

func getRecipientRoom(notification model.Notification) event.Room {
	if notification.UserID != nil {
		return event.UserRoom(*notification.UserID)
	}
	return event.WorkshopRoom(*notification.WorkshopID)
}
