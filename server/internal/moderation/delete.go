package moderation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/model"
)

// EraseUser deletes the reports that userID wrote and the blocks to which that motorist is a party.
func EraseUser(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Where("reporter_id = ?", userID).Delete(&model.Report{}).Error; err != nil {
		return fmt.Errorf("delete reports of user %s: %w", userID, err)
	}
	if err := tx.Where("motorist_id = ?", userID).Delete(&model.Block{}).Error; err != nil {
		return fmt.Errorf("delete blocks of user %s: %w", userID, err)
	}
	return nil
}
