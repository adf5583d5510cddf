package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// Inbox is one page of the actor's notifications, with the unread count of all pages.
type Inbox struct {
	database.Page[model.Notification]
	UnreadCount int
}

// GetAnnouncedNotification returns the notification that an event names. The event's rooms decide who may see it.
func (service *Service) GetAnnouncedNotification(ctx context.Context, id uuid.UUID) (model.Notification, error) {
	return database.TakeRow[model.Notification](service.db.WithContext(ctx).Where("id = ?", id), "notification")
}

// ListNotifications returns the notifications of the actor and the actor's workshop, newest first.
func (service *Service) ListNotifications(ctx context.Context, actor model.Actor, pageRequest database.PageRequest) (Inbox, error) {
	db := service.db.WithContext(ctx)
	page, err := findInboxPage(db, actor, pageRequest)
	if err != nil {
		return Inbox{}, err
	}
	var unreadCount int64
	if err := whereRecipient(db, actor).Where("read_at IS NULL").Count(&unreadCount).Error; err != nil {
		return Inbox{}, fmt.Errorf("count unread notifications: %w", err)
	}
	return Inbox{Page: page, UnreadCount: int(unreadCount)}, nil
}

// findInboxPage merges a page of each recipient. One query with OR would sort all of a workshop's notifications.
func findInboxPage(db *gorm.DB, actor model.Actor, pageRequest database.PageRequest) (database.Page[model.Notification], error) {
	candidates, err := database.OrderNewestFirst(db.Table("notifications").Limit(pageRequest.Size()+1), pageRequest, "created_at", "id")
	if err != nil {
		return database.Page[model.Notification]{}, err
	}
	candidates = candidates.Session(&gorm.Session{})
	query := db.Table("((?) UNION ALL (?)) AS notifications",
		candidates.Where("user_id = ?", actor.UserID), candidates.Where("workshop_id = ?", actor.WorkshopID))
	return database.FindPage(query.Order("created_at DESC, id DESC"), pageRequest, func(row model.Notification) database.TimeKey {
		return database.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
}

// MarkRead marks the actor's notifications with the given ids read, or all of them when ids is nil.
func (service *Service) MarkRead(ctx context.Context, actor model.Actor, ids *[]uuid.UUID) error {
	query := whereRecipient(service.db.WithContext(ctx), actor)
	if ids != nil {
		query = query.Where("id IN ?", *ids)
	}
	return markRead(query)
}

// MarkSubjectRead marks the actor's notifications about subjectID read.
func MarkSubjectRead(tx *gorm.DB, actor model.Actor, subjectID uuid.UUID) error {
	return markRead(whereRecipient(tx, actor).Where("subject_id = ?", subjectID))
}

func markRead(query *gorm.DB) error {
	if err := query.Where("read_at IS NULL").Update("read_at", query.NowFunc()).Error; err != nil {
		return fmt.Errorf("mark notifications read: %w", err)
	}
	return nil
}

func whereRecipient(db *gorm.DB, actor model.Actor) *gorm.DB {
	query := db.Model(&model.Notification{})
	if actor.WorkshopID == uuid.Nil {
		return query.Where("user_id = ?", actor.UserID)
	}
	return query.Where("(user_id = ? OR workshop_id = ?)", actor.UserID, actor.WorkshopID)
}
