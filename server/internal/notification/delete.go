package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/model"
)

const (
	retentionPeriod = 90 * 24 * time.Hour
	deleteBatchSize = 5000
)

// EraseUser deletes userID's notifications, and replaces the text of every other one that mentions userID.
func EraseUser(tx *gorm.DB, userID uuid.UUID) error {
	// The delete cascades to these rows in no fixed order, which could deadlock with recordStatement.
	err := tx.Exec(`SELECT FROM push_deliveries WHERE notification_id IN (SELECT id FROM notifications WHERE user_id = ?)
		ORDER BY id FOR UPDATE`, userID).Error
	if err != nil {
		return fmt.Errorf("lock push deliveries of user %s: %w", userID, err)
	}
	if err := tx.Where("user_id = ?", userID).Delete(&model.Notification{}).Error; err != nil {
		return fmt.Errorf("delete notifications of user %s: %w", userID, err)
	}
	err = tx.Model(&model.Notification{}).Where("mentioned_user_id = ?", userID).Updates(map[string]any{
		"mentioned_user_id": nil,
		"title":             "Update from a deleted account",
		"body":              "The details were removed with the account.",
	}).Error
	if err != nil {
		return fmt.Errorf("erase mentions of user %s: %w", userID, err)
	}
	return nil
}

// DeleteOldNotifications deletes the notifications older than retentionPeriod, with their push deliveries.
func (service *Service) DeleteOldNotifications(ctx context.Context) error {
	cutoff := service.clock.Now().Add(-retentionPeriod)
	for {
		result := service.db.WithContext(ctx).Exec(`DELETE FROM notifications WHERE id = ANY(ARRAY(
			SELECT id FROM notifications WHERE created_at < ? LIMIT ? FOR UPDATE SKIP LOCKED))`, cutoff, deleteBatchSize)
		if result.Error != nil {
			return fmt.Errorf("delete notifications created before %s: %w", cutoff, result.Error)
		}
		if result.RowsAffected < deleteBatchSize {
			return nil
		}
	}
}
