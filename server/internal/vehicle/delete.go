package vehicle

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/repair"
)

// DeleteVehicle deletes one of the actor's vehicles with its records, and cancels its open requests.
// It fails while the vehicle has an active job.
func (service *Service) DeleteVehicle(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	if err := actor.RequireMotorist(); err != nil {
		return err
	}
	return service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Posting and accepting take this lock too, so neither can commit between the check and the delete.
		vehicle, err := takeOwnVehicle(tx.Clauses(database.ForUpdate), actor, id)
		if err != nil {
			return err
		}
		if err := repair.ReleaseVehicle(tx, service.clock.Now(), actor, id); err != nil {
			return err
		}
		return database.RequireAffectedRow(tx.Delete(&vehicle), "vehicle")
	})
}
