package workshop

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/model"
)

const (
	invitationLifetime = 48 * time.Hour
	maxInvitationCount = 20
	maxStaffCount      = 50
)

// IssuedInvitation holds a code at the only time that it is known to the server.
type IssuedInvitation struct {
	Code      string
	ExpiresAt time.Time
}

// CreateInvitation issues a single-use code for the workshop that the actor owns.
func (service *Service) CreateInvitation(ctx context.Context, actor model.Actor) (IssuedInvitation, error) {
	now := service.clock.Now()
	issued := IssuedInvitation{Code: generateInvitationCode(), ExpiresAt: now.Add(invitationLifetime)}
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		actor, err := lockMembership(tx, actor)
		if err != nil {
			return err
		}
		if err := requireOwner(actor); err != nil {
			return err
		}
		if err := tx.Where("workshop_id = ? AND expires_at <= ?", actor.WorkshopID, now).Delete(&model.Invitation{}).Error; err != nil {
			return fmt.Errorf("delete expired invitations: %w", err)
		}
		limitError := apperror.Conflict("invitation_limit",
			fmt.Sprintf("You have %d unused codes. Use one of them, or wait for one to expire.", maxInvitationCount))
		if err := checkRowLimit(tx, "invitations", actor.WorkshopID, maxInvitationCount, limitError); err != nil {
			return err
		}
		invitation := model.Invitation{CodeHash: hashInvitationCode(issued.Code), WorkshopID: actor.WorkshopID, ExpiresAt: issued.ExpiresAt}
		if err := tx.Create(&invitation).Error; err != nil {
			return fmt.Errorf("insert invitation: %w", err)
		}
		return nil
	})
	return issued, err
}

// JoinWorkshop uses up code and adds the actor to the staff of its workshop.
func (service *Service) JoinWorkshop(ctx context.Context, actor model.Actor, code string) (Profile, error) {
	if err := actor.RequireWorkshopRole(); err != nil {
		return Profile{}, err
	}
	now := service.clock.Now()
	db := service.db.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		if actor, err = lockMembership(tx, actor); err != nil {
			return err
		}
		if actor.WorkshopID != uuid.Nil {
			return apperror.Conflict("already_in_workshop", "You already belong to a workshop. Leave it first.")
		}
		if actor.WorkshopID, err = consumeInvitation(tx, now, code); err != nil {
			return err
		}
		limitError := apperror.Conflict("staff_limit", fmt.Sprintf("This workshop already has %d staff.", maxStaffCount))
		if err := checkRowLimit(tx, "users", actor.WorkshopID, maxStaffCount, limitError); err != nil {
			return err
		}
		if err := setMembership(tx, actor.UserID, membership{WorkshopID: &actor.WorkshopID, JoinedAt: &now}); err != nil {
			return err
		}
		return event.Publish(tx, buildUpdatedEvent(actor.WorkshopID))
	})
	if err != nil {
		return Profile{}, err
	}
	return loadProfile(db, actor, actor.WorkshopID)
}

// consumeInvitation deletes the invitation of code and returns its workshop id.
func consumeInvitation(tx *gorm.DB, now time.Time, code string) (uuid.UUID, error) {
	var invitation model.Invitation
	result := tx.Clauses(clause.Returning{}).Where("code_hash = ? AND expires_at > ?", hashInvitationCode(code), now).Delete(&invitation)
	if result.Error != nil {
		return uuid.Nil, fmt.Errorf("consume invitation: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return uuid.Nil, apperror.InvalidField("code", "This code is wrong, used or expired. Ask the owner for a new one.")
	}
	return invitation.WorkshopID, nil
}

// checkRowLimit returns limitError when table already has maxCount rows of the workshop.
func checkRowLimit(tx *gorm.DB, table string, workshopID uuid.UUID, maxCount int64, limitError error) error {
	var rowCount int64
	if err := tx.Table(table).Where("workshop_id = ?", workshopID).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count %s of workshop %s: %w", table, workshopID, err)
	}
	if rowCount >= maxCount {
		return limitError
	}
	return nil
}
