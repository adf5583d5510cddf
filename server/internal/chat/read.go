package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/notification"
)

// MarkRead marks the other side's messages up to sequence as read by the actor's side. A nil sequence covers them all.
func (service *Service) MarkRead(ctx context.Context, actor model.Actor, threadID uuid.UUID, sequence *int) error {
	if err := actor.RequireRegistered(); err != nil {
		return err
	}
	return service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		thread, err := takeThread(tx.Clauses(database.ForUpdate), actor, threadID)
		if err != nil {
			return err
		}
		readSequence, unreadCount := thread.GetReadState(actor.Role)
		targetSequence := thread.LastSequence
		if sequence != nil {
			targetSequence = min(*sequence, targetSequence)
		}
		var readMessages []model.Message
		err = tx.Raw(`WITH marked AS (
				UPDATE messages SET read_at = ?
				WHERE thread_id = ? AND sequence > ? AND sequence <= ? AND sender_role <> ?
				RETURNING id, sequence
			)
			SELECT * FROM marked ORDER BY sequence DESC`,
			service.clock.Now(), threadID, readSequence, targetSequence, actor.Role).Scan(&readMessages).Error
		if err != nil {
			return fmt.Errorf("mark messages of thread %s read: %w", threadID, err)
		}
		if len(readMessages) == 0 {
			return nil
		}
		return recordRead(tx, actor, thread, readMessages[0], unreadCount-len(readMessages))
	})
}

// recordRead moves the actor's side to lastRead, with unreadCount messages left, and tells both sides.
func recordRead(tx *gorm.DB, actor model.Actor, thread model.Thread, lastRead model.Message, unreadCount int) error {
	columns := columnsByRole[actor.Role]
	err := tx.Model(&model.Thread{}).Where("id = ?", thread.ID).
		Updates(map[string]any{columns.readSequence: lastRead.Sequence, columns.unreadCount: max(unreadCount, 0)}).Error
	if err != nil {
		return fmt.Errorf("update read state of thread %s: %w", thread.ID, err)
	}
	if unreadCount <= 0 {
		if err := notification.MarkSubjectRead(tx, actor, thread.ID); err != nil {
			return err
		}
	}
	return event.Publish(tx, event.Event{Name: event.MessageRead, ID: lastRead.ID, Rooms: listRooms(thread)})
}
