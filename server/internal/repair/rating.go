package repair

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// RateJob rates one of the actor's collected jobs, once.
func (service *Service) RateJob(ctx context.Context, actor model.Actor, jobID uuid.UUID, stars int, comment *string) (model.Rating, error) {
	if err := actor.RequireMotorist(); err != nil {
		return model.Rating{}, err
	}
	job, err := service.changeJob(ctx, actor, jobID, func(tx *gorm.DB, _ time.Time, job JobView) error {
		switch {
		case job.Status != model.JobCollected:
			return apperror.Conflict("job_not_collected", "You can rate a job once you have collected your vehicle.")
		case job.Rating != nil:
			return apperror.Conflict("job_rated", "You have already rated this job.")
		}
		rating := model.Rating{ID: database.NewID(), JobID: job.ID, WorkshopID: job.WorkshopID, Stars: stars, Comment: comment}
		if err := tx.Create(&rating).Error; err != nil {
			return fmt.Errorf("insert rating of job %s: %w", job.ID, err)
		}
		if err := recomputeRatingAverage(tx, job.WorkshopID); err != nil {
			return err
		}
		return announceJob(tx, job.Job)
	})
	if err != nil {
		return model.Rating{}, err
	}
	return *job.Rating, nil
}

func recomputeRatingAverage(tx *gorm.DB, workshopID uuid.UUID) error {
	// The lock is its own statement, so that the aggregate sees a rating that committed while it waited.
	if _, err := takeWorkshop(tx.Clauses(database.ForUpdate), workshopID); err != nil {
		return err
	}
	err := tx.Exec(`UPDATE workshops SET (rating_avg, rating_count) =
		(SELECT round(avg(stars), 1), count(*) FROM ratings WHERE workshop_id = workshops.id) WHERE id = ?`, workshopID).Error
	if err != nil {
		return fmt.Errorf("recompute rating of workshop %s: %w", workshopID, err)
	}
	return nil
}
