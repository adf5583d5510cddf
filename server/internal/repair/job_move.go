package repair

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/model"
)

var nextJobStatuses = map[model.JobStatus][]model.JobStatus{
	model.JobBooked:     {model.JobInProgress, model.JobCancelled},
	model.JobInProgress: {model.JobReady, model.JobCancelled},
	model.JobReady:      {model.JobCollected},
}

var jobStatusMessages = map[model.JobStatus]string{
	model.JobBooked:     "Work on this job has not started yet.",
	model.JobInProgress: "This job is in progress.",
	model.JobReady:      "This job is already ready for collection.",
	model.JobCollected:  "This vehicle has already been collected.",
	model.JobCancelled:  "This job was cancelled.",
}

// MoveInput names a job's next status. Collection applies to collected, and Reason to cancelled.
type MoveInput struct {
	Status     model.JobStatus
	Collection Collection
	Reason     *string
}

// MoveJob moves a job to input.Status. Naming the current status changes nothing and sends nothing.
func (service *Service) MoveJob(ctx context.Context, actor model.Actor, id uuid.UUID, input MoveInput) (JobView, error) {
	if err := requireParty(actor); err != nil {
		return JobView{}, err
	}
	if input.Status == model.JobInProgress || input.Status == model.JobReady {
		if err := actor.RequireWorkshop(); err != nil {
			return JobView{}, err
		}
	}
	return service.changeJob(ctx, actor, id, func(tx *gorm.DB, now time.Time, job JobView) error {
		if job.Status == input.Status {
			return nil
		}
		if !slices.Contains(nextJobStatuses[job.Status], input.Status) {
			return newJobStatusError(job.Status)
		}
		switch input.Status {
		case model.JobInProgress:
			return applyMove(tx, now, actor, job.Job, input.Status, map[string]any{"started_at": now}, buildJobStartedNotification(job, now))
		case model.JobReady:
			return applyMove(tx, now, actor, job.Job, input.Status, map[string]any{"ready_at": now}, buildJobReadyNotification(job))
		case model.JobCollected:
			return collectJob(tx, now, actor, job, input.Collection)
		default:
			columns := map[string]any{"cancel_reason": input.Reason}
			return applyMove(tx, now, actor, job.Job, input.Status, columns, buildJobCancelledNotification(job, actor, input.Reason))
		}
	})
}

// newJobStatusError reports that a job's current status does not allow the call.
func newJobStatusError(status model.JobStatus) error {
	return apperror.Conflict("job_"+string(status), jobStatusMessages[status])
}

// isBeforeReady reports whether a job with status can still be cancelled or take extra work.
func isBeforeReady(status model.JobStatus) bool {
	return status == model.JobBooked || status == model.JobInProgress
}

// applyMove sets status and columns on a locked job, records the move and announces it.
func applyMove(
	tx *gorm.DB, now time.Time, actor model.Actor, job model.Job, status model.JobStatus,
	columns map[string]any, notifications ...model.Notification,
) error {
	columns["status"] = status
	if err := updateJob(tx, job.ID, columns); err != nil {
		return err
	}
	if !isBeforeReady(status) {
		err := tx.Table("change_orders").Where("job_id = ? AND status = 'pending'", job.ID).Update("status", model.ChangeOrderLapsed).Error
		if err != nil {
			return fmt.Errorf("lapse change orders of job %s: %w", job.ID, err)
		}
	}
	if err := recordMove(tx, now, actor, job.ID, status); err != nil {
		return err
	}
	return announceJob(tx, job, notifications...)
}

func recordMove(tx *gorm.DB, now time.Time, actor model.Actor, jobID uuid.UUID, status model.JobStatus) error {
	move := model.JobMove{JobID: jobID, Status: status, ActorID: actor.UserID, ActorRole: actor.Role, MovedAt: now}
	if err := tx.Create(&move).Error; err != nil {
		return fmt.Errorf("record move of job %s to %s: %w", jobID, status, err)
	}
	return nil
}
