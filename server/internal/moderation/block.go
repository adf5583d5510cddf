package moderation

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

const maxBlockCount = 500

// NamedBlock is a block with the name of the blocked party.
type NamedBlock struct {
	model.Block
	Name string
}

// RequireUnblocked refuses contact between a motorist and a workshop when either has blocked the other.
// The blocked side is not told why.
func RequireUnblocked(tx *gorm.DB, actor model.Actor, motoristID, workshopID uuid.UUID) error {
	var blockerRoles []model.Role
	err := tx.Model(&model.Block{}).Where("motorist_id = ? AND workshop_id = ?", motoristID, workshopID).
		Pluck("blocker_role", &blockerRoles).Error
	switch {
	case err != nil:
		return fmt.Errorf("load blocks of motorist %s and workshop %s: %w", motoristID, workshopID, err)
	case slices.Contains(blockerRoles, actor.Role):
		return apperror.Forbidden("blocked", "You have blocked them. Unblock them in Account first.")
	case len(blockerRoles) > 0:
		return apperror.Forbidden("blocked", "You can't contact them at the moment.")
	default:
		return nil
	}
}

// ListBlocks returns the blocks that the actor's side made, newest first.
func (service *Service) ListBlocks(ctx context.Context, actor model.Actor) ([]NamedBlock, error) {
	if err := actor.RequireRegistered(); err != nil {
		return nil, err
	}
	var blocks []NamedBlock
	if err := selectNamedBlocks(service.db.WithContext(ctx), actor).Order("created_at DESC, id DESC").Find(&blocks).Error; err != nil {
		return nil, fmt.Errorf("list blocks: %w", err)
	}
	return blocks, nil
}

// CreateBlock blocks the workshop or motorist partyID. Repeating it returns the existing block.
func (service *Service) CreateBlock(ctx context.Context, actor model.Actor, partyID uuid.UUID) (NamedBlock, error) {
	if err := actor.RequireRegistered(); err != nil {
		return NamedBlock{}, err
	}
	var namedBlock NamedBlock
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		block, err := buildBlock(tx, actor, partyID)
		if err != nil {
			return err
		}
		if err := database.LockUser(tx, block.MotoristID); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&block).Error; err != nil {
			return fmt.Errorf("insert block: %w", err)
		}
		if err := checkBlockCount(tx, actor); err != nil {
			return err
		}
		query := selectNamedBlocks(tx, actor).Where("motorist_id = ? AND workshop_id = ?", block.MotoristID, block.WorkshopID)
		namedBlock, err = database.TakeRow[NamedBlock](query, "block")
		return err
	})
	return namedBlock, err
}

// DeleteBlock undoes a block that the actor's side made.
func (service *Service) DeleteBlock(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	if err := actor.RequireRegistered(); err != nil {
		return err
	}
	result := whereOwnBlocks(service.db.WithContext(ctx), actor).Where("id = ?", id).Delete(&model.Block{})
	return database.RequireAffectedRow(result, "block")
}

// buildBlock checks partyID. A workshop needs a thread that shows the motorist's name, because a block shows it too.
func buildBlock(tx *gorm.DB, actor model.Actor, partyID uuid.UUID) (model.Block, error) {
	block := model.Block{ID: database.NewID(), BlockerRole: actor.Role}
	if actor.Role == model.RoleMotorist {
		block.MotoristID, block.WorkshopID = actor.UserID, partyID
		return block, database.RequireAffectedRow(tx.Exec("SELECT FROM workshops WHERE id = ?", partyID), "workshop")
	}
	block.MotoristID, block.WorkshopID = partyID, actor.WorkshopID
	thread := tx.Exec(`SELECT FROM threads WHERE motorist_id = ? AND workshop_id = ? AND (
		hidden_from_role IS DISTINCT FROM 'motorist'
		OR EXISTS (SELECT FROM jobs WHERE jobs.request_id = threads.request_id AND jobs.workshop_id = threads.workshop_id)
	) LIMIT 1`, partyID, actor.WorkshopID)
	return block, database.RequireAffectedRow(thread, "account")
}

func checkBlockCount(tx *gorm.DB, actor model.Actor) error {
	var blockCount int64
	if err := whereOwnBlocks(tx, actor).Count(&blockCount).Error; err != nil {
		return fmt.Errorf("count blocks: %w", err)
	}
	if blockCount > maxBlockCount {
		return apperror.Conflict("block_limit", fmt.Sprintf("You can block up to %d. Unblock one first.", maxBlockCount))
	}
	return nil
}

func whereOwnBlocks(db *gorm.DB, actor model.Actor) *gorm.DB {
	if actor.Role == model.RoleMotorist {
		return db.Table("blocks").Where("blocker_role = 'motorist' AND motorist_id = ?", actor.UserID)
	}
	return db.Table("blocks").Where("blocker_role = 'workshop' AND workshop_id = ?", actor.WorkshopID)
}

func selectNamedBlocks(db *gorm.DB, actor model.Actor) *gorm.DB {
	return whereOwnBlocks(db, actor).Select(`blocks.*, CASE blocker_role
		WHEN 'motorist' THEN (SELECT name FROM workshops WHERE id = blocks.workshop_id)
		ELSE (SELECT display_name FROM users WHERE id = blocks.motorist_id) END AS name`)
}
