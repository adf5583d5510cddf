package identity

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/vehicle"
)

const mergeVehicleStatement = `INSERT INTO vehicles (id, owner_id, plate, make, model, year, road_tax_expiry, source, created_at)
	VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
	ON CONFLICT (owner_id, plate) DO UPDATE SET
		make = coalesce(excluded.make, vehicles.make),
		model = coalesce(excluded.model, vehicles.model),
		year = coalesce(excluded.year, vehicles.year),
		road_tax_expiry = coalesce(excluded.road_tax_expiry, vehicles.road_tax_expiry),
		source = excluded.source`

const mergeLicenceStatement = `INSERT INTO driver_profiles (user_id, licence_class, licence_validity, imported_at)
	VALUES (?, ?, ?, ?)
	ON CONFLICT (user_id) DO UPDATE SET
		licence_class = coalesce(excluded.licence_class, driver_profiles.licence_class),
		licence_validity = coalesce(excluded.licence_validity, driver_profiles.licence_validity),
		imported_at = excluded.imported_at`

// Selection names the imported details that the motorist chose to save.
type Selection struct {
	Plates         []string
	IncludeLicence bool
}

// GetDetails returns the unconfirmed details of the import that the actor's session started and code names.
func (service *Service) GetDetails(ctx context.Context, actor model.Actor, code string) (model.ImportedDetails, error) {
	if err := actor.RequireMotorist(); err != nil {
		return model.ImportedDetails{}, err
	}
	db := service.db.WithContext(ctx)
	row, err := service.takeImport(db.Where("details IS NOT NULL"), actor, code)
	if err != nil {
		return model.ImportedDetails{}, err
	}
	var existingPlates []string
	if err := db.Model(&model.Vehicle{}).Where("owner_id = ?", actor.UserID).Pluck("plate", &existingPlates).Error; err != nil {
		return model.ImportedDetails{}, fmt.Errorf("list existing plates: %w", err)
	}
	for index, imported := range row.Details.Vehicles {
		row.Details.Vehicles[index].IsExisting = slices.Contains(existingPlates, imported.Plate)
	}
	return *row.Details, nil
}

// ConfirmImport saves selection, all or nothing, and erases the imported details. Repeating it changes nothing.
func (service *Service) ConfirmImport(ctx context.Context, actor model.Actor, code string, selection Selection) error {
	if err := actor.RequireMotorist(); err != nil {
		return err
	}
	return service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockUser(tx, actor.UserID); err != nil {
			return err
		}
		row, err := service.takeImport(tx, actor, code)
		if err != nil || row.Details == nil {
			return err
		}
		if err := mergeVehicles(tx, actor, *row.Details, selection.Plates); err != nil {
			return err
		}
		if selection.IncludeLicence {
			if err := mergeLicence(tx, actor, *row.Details); err != nil {
				return err
			}
		}
		if err := tx.Exec("UPDATE identity_imports SET details = NULL WHERE session_id = ?", actor.SessionID).Error; err != nil {
			return fmt.Errorf("erase imported details: %w", err)
		}
		return nil
	})
}

func (service *Service) takeImport(db *gorm.DB, actor model.Actor, code string) (model.IdentityImport, error) {
	query := db.Where("session_id = ? AND code_hash = ? AND expires_at > ?", actor.SessionID, hashToken(code), service.clock.Now())
	return database.TakeRow[model.IdentityImport](query, "import")
}

func mergeVehicles(tx *gorm.DB, actor model.Actor, details model.ImportedDetails, plates []string) error {
	for _, text := range plates {
		plate, err := vehicle.ParsePlate(text)
		index := findVehicleIndex(details, plate)
		if err != nil || index < 0 {
			return apperror.InvalidField("plates", "Choose only from the imported vehicles.")
		}
		imported := details.Vehicles[index]
		err = tx.Exec(mergeVehicleStatement, database.NewID(), actor.UserID, imported.Plate, imported.Make, imported.Model,
			imported.Year, imported.RoadTaxExpiry, model.VehicleSourceNationalID, tx.NowFunc()).Error
		if err != nil {
			return fmt.Errorf("merge imported vehicle: %w", err)
		}
	}
	return vehicle.CheckVehicleCount(tx, actor)
}

func mergeLicence(tx *gorm.DB, actor model.Actor, details model.ImportedDetails) error {
	if details.LicenceClass == nil && details.LicenceValidity == nil {
		return nil
	}
	if err := tx.Exec(mergeLicenceStatement, actor.UserID, details.LicenceClass, details.LicenceValidity, tx.NowFunc()).Error; err != nil {
		return fmt.Errorf("merge imported licence: %w", err)
	}
	return nil
}
