package workshop

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/repair"
)

// ListStaff returns the users of the actor's workshop: the owner, then the longest-serving first, and suspended users last.
func (service *Service) ListStaff(ctx context.Context, actor model.Actor) ([]model.User, error) {
	if err := actor.RequireWorkshop(); err != nil {
		return nil, err
	}
	return findStaff(service.db.WithContext(ctx), actor.WorkshopID)
}

// RemoveStaffMember lets the owner remove a colleague, and anyone remove themselves.
func (service *Service) RemoveStaffMember(ctx context.Context, actor model.Actor, userID uuid.UUID) error {
	if err := actor.RequireWorkshop(); err != nil {
		return err
	}
	return service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if userID == actor.UserID {
			return LeaveWorkshop(tx, service.clock.Now(), actor)
		}
		return removeColleague(tx, actor, userID)
	})
}

// LeaveWorkshop removes the actor from their workshop, if any. Ownership passes to the longest-serving colleague;
// with no colleague the workshop is unlisted. Call it before locking any row in tx.
func LeaveWorkshop(tx *gorm.DB, now time.Time, actor model.Actor) error {
	if actor.Role != model.RoleWorkshop {
		return nil
	}
	actor, err := lockMembership(tx, actor)
	if err != nil || actor.WorkshopID == uuid.Nil {
		return err
	}
	if err := endMembership(tx, actor.WorkshopID, actor.UserID); err != nil {
		return err
	}
	if actor.IsWorkshopOwner {
		// The former owner knows the unused codes.
		if err := tx.Where("workshop_id = ?", actor.WorkshopID).Delete(&model.Invitation{}).Error; err != nil {
			return fmt.Errorf("revoke invitations of workshop %s: %w", actor.WorkshopID, err)
		}
	}
	colleagues, err := findStaff(tx, actor.WorkshopID)
	if err != nil {
		return err
	}
	if len(colleagues) == 0 {
		return unlistWorkshop(tx, now, actor)
	}
	if successor := colleagues[0]; !successor.IsWorkshopOwner {
		return setMembership(tx, successor.ID, membership{WorkshopID: successor.WorkshopID, IsOwner: true, JoinedAt: successor.WorkshopJoinedAt})
	}
	return nil
}

func removeColleague(tx *gorm.DB, actor model.Actor, userID uuid.UUID) error {
	actor, err := lockMembership(tx, actor)
	if err != nil {
		return err
	}
	if _, err := database.TakeRow[model.User](tx.Where("id = ? AND workshop_id = ?", userID, actor.WorkshopID), "colleague"); err != nil {
		return err
	}
	if err := requireOwner(actor); err != nil {
		return err
	}
	return endMembership(tx, actor.WorkshopID, userID)
}

func endMembership(tx *gorm.DB, workshopID, userID uuid.UUID) error {
	if err := setMembership(tx, userID, membership{}); err != nil {
		return err
	}
	return event.Publish(tx, buildUpdatedEvent(workshopID))
}

// unlistWorkshop keeps the row, which past jobs and ratings reference. The phone may be a personal number.
func unlistWorkshop(tx *gorm.DB, now time.Time, actor model.Actor) error {
	if err := repair.CloseWorkshopActivity(tx, now, actor); err != nil {
		return err
	}
	err := tx.Model(&model.Workshop{}).Where("id = ?", actor.WorkshopID).
		Updates(map[string]any{"approved": false, "unlisted_at": now, "phone": nil}).Error
	if err != nil {
		return fmt.Errorf("unlist workshop %s: %w", actor.WorkshopID, err)
	}
	return nil
}

func findStaff(db *gorm.DB, workshopID uuid.UUID) ([]model.User, error) {
	var staff []model.User
	err := db.Where("workshop_id = ?", workshopID).
		Order("is_workshop_owner DESC, suspended_at IS NOT NULL, workshop_joined_at, id").Find(&staff).Error
	if err != nil {
		return nil, fmt.Errorf("list staff of workshop %s: %w", workshopID, err)
	}
	return staff, nil
}

func requireOwner(actor model.Actor) error {
	if !actor.IsWorkshopOwner {
		return apperror.Forbidden("owner_required", "Only the workshop's owner can do this.")
	}
	return nil
}
