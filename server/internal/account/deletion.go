package account

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"pitkaki/server/internal/chat"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/moderation"
	"pitkaki/server/internal/notification"
	"pitkaki/server/internal/repair"
	"pitkaki/server/internal/upload"
	"pitkaki/server/internal/workshop"
)

// DeleteAccount removes the actor's personal data. The user row stays, because the other side's jobs reference it.
func (service *Service) DeleteAccount(ctx context.Context, actor model.Actor) error {
	now := service.clock.Now()
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Clearing a unique column blocks every insert that references the user. The rows that such an
		// insert's transaction may already hold are therefore locked first, to avoid a deadlock.
		if err := closeActivity(tx, now, actor); err != nil {
			return err
		}
		return eraseIdentity(tx, now, actor)
	})
	if err != nil {
		return err
	}
	// The account is deleted whatever this returns: the scheduled sweep retries, and logs a lasting failure.
	_ = service.options.Uploads.DeleteUnattachedUploads(ctx)
	return nil
}

// closeActivity ends the actor's part in everything that other users also write.
func closeActivity(tx *gorm.DB, now time.Time, actor model.Actor) error {
	if err := workshop.LeaveWorkshop(tx, now, actor); err != nil {
		return err
	}
	if err := database.LockUser(tx, actor.UserID); err != nil {
		return err
	}
	if actor.Role == model.RoleMotorist {
		if err := repair.CloseMotoristActivity(tx, now, actor); err != nil {
			return err
		}
	}
	if err := chat.DeleteUserMessages(tx, actor); err != nil {
		return err
	}
	if err := upload.DiscardOwnedUploads(tx, actor.UserID); err != nil {
		return err
	}
	if err := tx.Where("owner_id = ?", actor.UserID).Delete(&model.Vehicle{}).Error; err != nil {
		return fmt.Errorf("delete vehicles of user %s: %w", actor.UserID, err)
	}
	return nil
}

// eraseIdentity clears the user row and deletes the rows that only the actor reads.
func eraseIdentity(tx *gorm.DB, now time.Time, actor model.Actor) error {
	err := tx.Model(&model.User{}).Where("id = ?", actor.UserID).
		Updates(map[string]any{"display_name": "", "email": nil, "phone": nil, "deleted_at": now}).Error
	if err != nil {
		return fmt.Errorf("clear user %s: %w", actor.UserID, err)
	}
	for _, row := range []any{&model.DriverProfile{}, &model.Favourite{}} {
		if err := tx.Where("user_id = ?", actor.UserID).Delete(row).Error; err != nil {
			return fmt.Errorf("delete %T of user %s: %w", row, actor.UserID, err)
		}
	}
	if err := moderation.EraseUser(tx, actor.UserID); err != nil {
		return err
	}
	if err := deleteSessions(tx, actor.UserID); err != nil {
		return err
	}
	return notification.EraseUser(tx, actor.UserID)
}
