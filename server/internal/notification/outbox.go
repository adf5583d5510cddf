package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/model"
)

const (
	statementTimeout = 10 * time.Second
	// The delay doubles with each attempt, so the last one is about 85 minutes after the first.
	firstRetryDelay = 10 * time.Second
	maxAttemptCount = 10
)

type queueName string

const (
	queueUrgent queueName = "urgent"
	queueBulk   queueName = "bulk"
)

type deliveryStatus string

const (
	statusPending deliveryStatus = "pending"
	statusSent    deliveryStatus = "sent"
	statusSkipped deliveryStatus = "skipped"
	statusFailed  deliveryStatus = "failed"
)

// A claim commits before its push is sent. After a crash the row stays 'sending', because the push may have gone out.
// The token is read here, so that a device that signed out or left the workshop meanwhile gets nothing.
const claimStatement = `WITH claimed AS (
		UPDATE push_deliveries SET status = 'sending', attempt_count = attempt_count + 1
		WHERE id = ANY(ARRAY(
			SELECT id FROM push_deliveries WHERE status = 'pending' AND queue = ? AND next_attempt_at <= ?
			ORDER BY next_attempt_at LIMIT ? FOR UPDATE SKIP LOCKED))
		RETURNING id, notification_id, session_id, attempt_count
	)
	SELECT claimed.*, title, body, subject_type, subject_id, device.*
	FROM claimed
	JOIN notifications ON notifications.id = claimed.notification_id
	LEFT JOIN LATERAL (
		SELECT push_token, push_platform FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = claimed.session_id
			AND (users.id = notifications.user_id OR users.workshop_id = notifications.workshop_id)
	) AS device ON true`

// The rows are locked in id order, as EraseUser locks them, so that the two cannot deadlock.
const recordStatement = `UPDATE push_deliveries
	SET status = (CAST(@statuses AS text[]))[array_position(CAST(@ids AS bigint[]), id)],
		next_attempt_at = CAST(@now AS timestamptz) + make_interval(secs => @firstRetrySeconds * 2 ^ (attempt_count - 1))
	WHERE id = ANY(ARRAY(
		SELECT id FROM push_deliveries WHERE id = ANY(CAST(@ids AS bigint[])) AND status = 'sending' ORDER BY id FOR UPDATE))`

// delivery is a claimed outbox row. PushToken is empty when its device no longer receives pushes.
type delivery struct {
	ID             int64
	NotificationID uuid.UUID
	SessionID      uuid.UUID
	AttemptCount   int
	Title          string
	Body           string
	SubjectType    model.SubjectType
	SubjectID      *uuid.UUID
	PushToken      string
	PushPlatform   string
}

func (row delivery) toPush() Push {
	data := map[string]string{"notificationId": row.NotificationID.String(), "subjectType": string(row.SubjectType)}
	if row.SubjectID != nil {
		data["subjectId"] = row.SubjectID.String()
	}
	return Push{Token: row.PushToken, Platform: row.PushPlatform, Title: row.Title, Body: row.Body, Data: data}
}

type deliveryResult struct {
	deliveryID int64
	status     deliveryStatus
}

// outbox reads and writes one queue of push_deliveries.
type outbox struct {
	db    *gorm.DB
	clock calendar.Clock
	queue queueName
}

// claimDeliveries claims up to limit due rows, oldest first. No other instance can claim the same rows.
func (store outbox) claimDeliveries(ctx context.Context, limit int) ([]delivery, error) {
	ctx, cancel := context.WithTimeout(ctx, statementTimeout)
	defer cancel()
	var deliveries []delivery
	if err := store.db.WithContext(ctx).Raw(claimStatement, store.queue, store.clock.Now(), limit).Scan(&deliveries).Error; err != nil {
		return nil, fmt.Errorf("claim up to %d push deliveries: %w", limit, err)
	}
	return deliveries, nil
}

func (store outbox) recordResults(ctx context.Context, results []deliveryResult) error {
	ctx, cancel := context.WithTimeout(ctx, statementTimeout)
	defer cancel()
	var ids pq.Int64Array
	var statuses pq.StringArray
	for _, result := range results {
		ids = append(ids, result.deliveryID)
		statuses = append(statuses, string(result.status))
	}
	err := store.db.WithContext(ctx).Exec(recordStatement, map[string]any{
		"ids": ids, "statuses": statuses, "now": store.clock.Now(), "firstRetrySeconds": firstRetryDelay.Seconds(),
	}).Error
	if err != nil {
		return fmt.Errorf("record results of %d push deliveries: %w", len(results), err)
	}
	return nil
}

// deleteToken keeps a token that the device has registered since the claim.
func (store outbox) deleteToken(ctx context.Context, row delivery) error {
	ctx, cancel := context.WithTimeout(ctx, statementTimeout)
	defer cancel()
	err := store.db.WithContext(ctx).Model(&model.Session{}).
		Where("id = ? AND push_token = ?", row.SessionID, row.PushToken).Update("push_token", nil).Error
	if err != nil {
		return fmt.Errorf("delete push token of session %s: %w", row.SessionID, err)
	}
	return nil
}
