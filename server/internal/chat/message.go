package chat

import (
	"context"

	"github.com/google/uuid"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// ListMessages returns the messages of one of the actor's threads, newest first.
// With afterSequence it returns the later messages, oldest first.
func (service *Service) ListMessages(
	ctx context.Context, actor model.Actor, threadID uuid.UUID, afterSequence *int, pageRequest database.PageRequest,
) (database.Page[model.Message], error) {
	if err := actor.RequireRegistered(); err != nil {
		return database.Page[model.Message]{}, err
	}
	db := service.db.WithContext(ctx)
	if _, err := takeThread(db, actor, threadID); err != nil {
		return database.Page[model.Message]{}, err
	}
	query := db.Where("thread_id = ?", threadID)
	order, cursorCondition := "sequence DESC", "sequence < ?"
	if afterSequence != nil {
		order, cursorCondition = "sequence", "sequence > ?"
		query = query.Where(cursorCondition, *afterSequence)
	}
	if pageRequest.Cursor != nil {
		// int32 is the column's range, so a larger cursor is refused as invalid.
		cursorSequence, err := database.DecodeCursor[int32](*pageRequest.Cursor)
		if err != nil {
			return database.Page[model.Message]{}, err
		}
		query = query.Where(cursorCondition, cursorSequence)
	}
	return database.FindPage(query.Order(order), pageRequest, func(message model.Message) int { return message.Sequence })
}

// GetAnnouncedMessage returns the message that an event names. The event's rooms decide who may see it.
func (service *Service) GetAnnouncedMessage(ctx context.Context, id uuid.UUID) (model.Message, error) {
	return database.TakeRow[model.Message](service.db.WithContext(ctx).Where("id = ?", id), "message")
}
