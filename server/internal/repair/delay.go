package repair

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/model"
)

// ReportDelay records a later estimate for a job in progress. The agreed estimate is unchanged.
func (service *Service) ReportDelay(ctx context.Context, actor model.Actor, jobID uuid.UUID, readyAt time.Time, reason string) (JobView, error) {
	if err := actor.RequireWorkshop(); err != nil {
		return JobView{}, err
	}
	return service.changeJob(ctx, actor, jobID, func(tx *gorm.DB, now time.Time, job JobView) error {
		if job.Status != model.JobInProgress {
			return newJobStatusError(job.Status)
		}
		if isSameTime(job.RevisedReadyAt, &readyAt) && *job.DelayReason == reason {
			return nil
		}
		if err := validateUpcomingTime("readyAt", readyAt, now); err != nil {
			return err
		}
		if agreedReadyAt := *job.EstimatedReadyAt(); !readyAt.After(agreedReadyAt) {
			return apperror.InvalidField("readyAt", fmt.Sprintf("Choose a time after the agreed one, %s.", formatDateTime(agreedReadyAt)))
		}
		if err := updateJob(tx, job.ID, map[string]any{"revised_ready_at": readyAt, "delay_reason": reason}); err != nil {
			return err
		}
		return announceJob(tx, job.Job, buildJobDelayedNotification(job, readyAt, reason))
	})
}
