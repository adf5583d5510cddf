package repair

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/notification"
)

// jobChange writes to job, which tx has locked.
type jobChange func(tx *gorm.DB, now time.Time, job JobView) error

// changeJob applies change to a job to which actor is a party, and returns the committed job.
func (service *Service) changeJob(ctx context.Context, actor model.Actor, id uuid.UUID, change jobChange) (JobView, error) {
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The user lock keeps a rating's comment or a change order's photo from outliving its author's account.
		if err := database.LockUser(tx, actor.UserID); err != nil {
			return err
		}
		// Collection writes to the vehicle, which precedes the job in the lock order.
		if err := lockVehicles(tx, whereJobParty(tx.Table("jobs"), actor).Select("vehicle_id").Where("id = ?", id)); err != nil {
			return err
		}
		// The lock is its own statement, so that the joined rows below come from a snapshot taken after it.
		lockQuery := whereJobParty(tx, actor).Select("id").Clauses(database.ForUpdate).Where("id = ?", id)
		if _, err := database.TakeRow[model.Job](lockQuery, "job"); err != nil {
			return err
		}
		now := service.clock.Now()
		job, err := takeJobView(tx.Where("jobs.id = ?", id), actor, now)
		if err != nil {
			return err
		}
		return change(tx, now, job)
	})
	if err != nil {
		return JobView{}, err
	}
	return service.GetJob(ctx, actor, id)
}

// lockVehicles locks the vehicles whose ids idQuery selects.
func lockVehicles(tx, idQuery *gorm.DB) error {
	if err := tx.Exec("SELECT FROM vehicles WHERE id IN (?) ORDER BY id FOR NO KEY UPDATE", idQuery).Error; err != nil {
		return fmt.Errorf("lock vehicles: %w", err)
	}
	return nil
}

func updateJob(tx *gorm.DB, id uuid.UUID, columns map[string]any) error {
	return database.RequireAffectedRow(tx.Table("jobs").Where("id = ?", id).Updates(columns), "job")
}

// announceJob stores notifications and tells both parties that job, and so its request's summary of it, changed.
func announceJob(tx *gorm.DB, job model.Job, notifications ...model.Notification) error {
	if err := notification.Create(tx, notifications...); err != nil {
		return err
	}
	rooms := []event.Room{event.UserRoom(job.MotoristID), event.WorkshopRoom(job.WorkshopID)}
	return event.Publish(tx,
		event.Event{Name: event.JobUpdated, ID: job.ID, Rooms: rooms},
		event.Event{Name: event.RequestUpdated, ID: job.RequestID, Rooms: rooms},
	)
}
