package workshop

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// ListFavourites returns a page of the actor's approved favourites, most recently saved first.
func (service *Service) ListFavourites(ctx context.Context, actor model.Actor, pageRequest database.PageRequest) (database.Page[Listing], error) {
	if err := actor.RequireMotorist(); err != nil {
		return database.Page[Listing]{}, err
	}
	query := service.db.WithContext(ctx).Table("favourites").
		Select("workshops.*, true AS is_favourite, favourites.created_at AS favourited_at").
		Joins("JOIN workshops ON workshops.id = favourites.workshop_id").
		Where("favourites.user_id = ? AND workshops.approved", actor.UserID)
	return database.FindNewestFirst(query, pageRequest, "favourites.created_at", "workshops.id", func(row Listing) database.TimeKey {
		return database.TimeKey{Time: row.FavouritedAt, ID: row.ID}
	})
}

// AddFavourite saves an approved workshop. Repeating it changes nothing.
func (service *Service) AddFavourite(ctx context.Context, actor model.Actor, workshopID uuid.UUID) error {
	if err := actor.RequireMotorist(); err != nil {
		return err
	}
	return service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockUser(tx, actor.UserID); err != nil {
			return err
		}
		if _, err := database.TakeRow[model.Workshop](tx.Select("id").Where("id = ? AND approved", workshopID), "workshop"); err != nil {
			return err
		}
		favourite := model.Favourite{UserID: actor.UserID, WorkshopID: workshopID}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&favourite).Error; err != nil {
			return fmt.Errorf("insert favourite %s: %w", workshopID, err)
		}
		return nil
	})
}

// RemoveFavourite forgets a saved workshop. Repeating it changes nothing.
func (service *Service) RemoveFavourite(ctx context.Context, actor model.Actor, workshopID uuid.UUID) error {
	if err := actor.RequireMotorist(); err != nil {
		return err
	}
	err := service.db.WithContext(ctx).Where("user_id = ? AND workshop_id = ?", actor.UserID, workshopID).Delete(&model.Favourite{}).Error
	if err != nil {
		return fmt.Errorf("delete favourite %s: %w", workshopID, err)
	}
	return nil
}
