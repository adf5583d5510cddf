package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"pitkaki/server/internal/model"
)

// SetPushToken moves token to the actor's session from any other.
func (service *Service) SetPushToken(ctx context.Context, actor model.Actor, token, platform string) error {
	return service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", token).Error; err != nil {
			return fmt.Errorf("lock push token: %w", err)
		}
		if err := tx.Model(&model.Session{}).Where("push_token = ?", token).Update("push_token", nil).Error; err != nil {
			return fmt.Errorf("release push token: %w", err)
		}
		err := tx.Model(&model.Session{}).Where("id = ?", actor.SessionID).
			Updates(map[string]any{"push_token": token, "push_platform": platform}).Error
		if err != nil {
			return fmt.Errorf("store push token of session %s: %w", actor.SessionID, err)
		}
		return nil
	})
}
