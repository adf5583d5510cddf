package workshop

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/model"
)

var editableColumns = []string{"name", "address", "lat", "lng", "services", "areas", "phone", "opening_hours"}

// SaveOwnProfile replaces the editable fields of the actor's workshop. The first call creates it, with the actor as owner.
func (service *Service) SaveOwnProfile(ctx context.Context, actor model.Actor, input Input) (Profile, error) {
	if err := actor.RequireWorkshopRole(); err != nil {
		return Profile{}, err
	}
	workshop, err := buildWorkshop(input)
	if err != nil {
		return Profile{}, err
	}
	db := service.db.WithContext(ctx)
	err = db.Transaction(func(tx *gorm.DB) error {
		if actor, err = lockMembership(tx, actor); err != nil {
			return err
		}
		if actor.WorkshopID != uuid.Nil {
			return updateWorkshop(tx, actor.WorkshopID, workshop)
		}
		actor.WorkshopID, err = createWorkshop(tx, service.clock.Now(), actor.UserID, workshop)
		return err
	})
	if err != nil {
		return Profile{}, err
	}
	return loadProfile(db, actor, actor.WorkshopID)
}

func createWorkshop(tx *gorm.DB, now time.Time, ownerID uuid.UUID, workshop model.Workshop) (uuid.UUID, error) {
	workshop.ID = database.NewID()
	if err := tx.Create(&workshop).Error; err != nil {
		return uuid.Nil, fmt.Errorf("insert workshop: %w", err)
	}
	return workshop.ID, setMembership(tx, ownerID, membership{WorkshopID: &workshop.ID, IsOwner: true, JoinedAt: &now})
}

func updateWorkshop(tx *gorm.DB, id uuid.UUID, workshop model.Workshop) error {
	if err := tx.Where("id = ?", id).Select(editableColumns).Updates(&workshop).Error; err != nil {
		return fmt.Errorf("update workshop %s: %w", id, err)
	}
	// The areas decide which rooms the staff's sockets are in.
	if err := event.PublishAccessChange(tx, event.WorkshopRoom(id)); err != nil {
		return err
	}
	return event.Publish(tx, buildUpdatedEvent(id))
}

func buildUpdatedEvent(workshopID uuid.UUID) event.Event {
	return event.Event{Name: event.WorkshopUpdated, ID: workshopID, Rooms: []event.Room{event.WorkshopRoom(workshopID)}}
}
