// Package notification stores notifications, serves the inbox and sends pushes.
package notification

import (
	"fmt"

	"gorm.io/gorm"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/model"
)

const insertBatchSize = 1000

// Create stores notifications in tx, the transaction of their cause, and announces them when it commits.
func Create(tx *gorm.DB, notifications ...model.Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	events := make([]event.Event, len(notifications))
	for index := range notifications {
		notification := &notifications[index]
		notification.ID = database.NewID()
		events[index] = event.Event{
			Name: event.NotificationNew, ID: notification.ID, Rooms: []event.Room{getRecipientRoom(*notification)},
		}
	}
	if err := tx.CreateInBatches(notifications, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d notifications: %w", len(notifications), err)
	}
	return event.Publish(tx, events...)
}

func getRecipientRoom(notification model.Notification) event.Room {
	if notification.UserID != nil {
		return event.UserRoom(*notification.UserID)
	}
	return event.WorkshopRoom(*notification.WorkshopID)
}
