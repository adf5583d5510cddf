package chat

import (
	"fmt"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"pitkaki/server/internal/model"
)

// DeleteUserMessages removes every message that actor sent and recounts their threads, which the other side keeps.
//
// The caller has locked the user row. It calls this before it changes that row or any notification,
// because a sender in one of these threads holds the thread's lock while it writes a notification.
func DeleteUserMessages(tx *gorm.DB, actor model.Actor) error {
	var threadIDs []string
	err := tx.Raw(`SELECT id FROM threads WHERE id IN (
			SELECT thread_id FROM messages WHERE sender_id = @user
			UNION SELECT id FROM threads WHERE motorist_id = @user
		) ORDER BY id FOR NO KEY UPDATE`, map[string]any{"user": actor.UserID}).Scan(&threadIDs).Error
	if err != nil {
		return fmt.Errorf("lock threads of user %s: %w", actor.UserID, err)
	}
	if err := tx.Where("sender_id = ?", actor.UserID).Delete(&model.Message{}).Error; err != nil {
		return fmt.Errorf("delete messages of user %s: %w", actor.UserID, err)
	}
	err = tx.Exec(`UPDATE threads SET
			motorist_unread_count = (
				SELECT count(*) FROM messages
				WHERE thread_id = threads.id AND sequence > motorist_read_sequence AND sender_role = 'workshop'
			),
			workshop_unread_count = (
				SELECT count(*) FROM messages
				WHERE thread_id = threads.id AND sequence > workshop_read_sequence AND sender_role = 'motorist'
			),
			last_message_at = coalesce(
				(SELECT sent_at FROM messages WHERE thread_id = threads.id ORDER BY sequence DESC LIMIT 1),
				last_message_at
			)
		WHERE id = ANY(CAST(? AS uuid[]))`, pq.StringArray(threadIDs)).Error
	if err != nil {
		return fmt.Errorf("recount %d threads: %w", len(threadIDs), err)
	}
	return nil
}
