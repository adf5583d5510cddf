package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// GetDriverProfile returns the actor's driver details, with every field nil when none are stored.
func (service *Service) GetDriverProfile(ctx context.Context, actor model.Actor) (model.DriverProfile, error) {
	if err := actor.RequireMotorist(); err != nil {
		return model.DriverProfile{}, err
	}
	var profile model.DriverProfile
	if err := service.db.WithContext(ctx).Where("user_id = ?", actor.UserID).Find(&profile).Error; err != nil {
		return model.DriverProfile{}, fmt.Errorf("load driver profile: %w", err)
	}
	return profile, nil
}

// UpdateDriverProfile replaces the licence fields and keeps the time of the last import.
func (service *Service) UpdateDriverProfile(ctx context.Context, actor model.Actor, licenceClass, licenceValidity *string) (model.DriverProfile, error) {
	if err := actor.RequireMotorist(); err != nil {
		return model.DriverProfile{}, err
	}
	profile := model.DriverProfile{UserID: actor.UserID, LicenceClass: licenceClass, LicenceValidity: licenceValidity}
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockUser(tx, actor.UserID); err != nil {
			return err
		}
		onConflict := clause.OnConflict{
			Columns:   []clause.Column{{Name: "user_id"}},
			DoUpdates: clause.AssignmentColumns([]string{"licence_class", "licence_validity"}),
		}
		if err := tx.Clauses(onConflict, clause.Returning{}).Create(&profile).Error; err != nil {
			return fmt.Errorf("store driver profile: %w", err)
		}
		return nil
	})
	return profile, err
}

// DeleteDriverProfile removes the actor's driver details, if any.
func (service *Service) DeleteDriverProfile(ctx context.Context, actor model.Actor) error {
	if err := actor.RequireMotorist(); err != nil {
		return err
	}
	if err := service.db.WithContext(ctx).Where("user_id = ?", actor.UserID).Delete(&model.DriverProfile{}).Error; err != nil {
		return fmt.Errorf("delete driver profile: %w", err)
	}
	return nil
}
