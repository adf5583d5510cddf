package repair

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/model"
)

// SetDropOff changes a booked job's drop-off time and tells the other party. A nil dropOffAt clears it.
func (service *Service) SetDropOff(ctx context.Context, actor model.Actor, jobID uuid.UUID, dropOffAt *time.Time) (JobView, error) {
	if err := requireParty(actor); err != nil {
		return JobView{}, err
	}
	return service.changeJob(ctx, actor, jobID, func(tx *gorm.DB, now time.Time, job JobView) error {
		if job.Status != model.JobBooked {
			return newJobStatusError(job.Status)
		}
		if isSameTime(job.DropOffAt, dropOffAt) {
			return nil
		}
		if err := validateDropOff(dropOffAt, job.Quote, job.Workshop, now); err != nil {
			return err
		}
		if err := updateJob(tx, job.ID, map[string]any{"drop_off_at": dropOffAt, "drop_off_reminded_at": nil}); err != nil {
			return err
		}
		return announceJob(tx, job.Job, buildDropOffChangedNotification(job, actor, dropOffAt))
	})
}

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

func validateDropOff(dropOffAt *time.Time, quote model.Quote, workshop model.Workshop, now time.Time) error {
	const field = "dropOffAt"
	if dropOffAt == nil {
		return nil
	}
	if err := validateUpcomingTime(field, *dropOffAt, now); err != nil {
		return err
	}
	if earliestDate := quote.EarliestDropOffDate; earliestDate != nil && calendar.ToDate(*dropOffAt).Before(*earliestDate) {
		return apperror.InvalidField(field, fmt.Sprintf("The workshop can take the vehicle from %s.", calendar.FormatDate(*earliestDate)))
	}
	if len(workshop.OpeningHours) > 0 && !isOpenAt(workshop.OpeningHours, *dropOffAt) {
		return apperror.InvalidField(field, "The workshop is closed then. Choose a time within its opening hours.")
	}
	return nil
}

func validateUpcomingTime(field string, instant, now time.Time) error {
	if !instant.After(now) {
		return apperror.InvalidField(field, "That time has passed. Choose a later one.")
	}
	if instant.After(now.AddDate(1, 0, 0)) {
		return apperror.InvalidField(field, "Choose a time within the next 12 months.")
	}
	return nil
}

// isOpenAt reports whether instant is at or after a day's opening time and before its closing time.
func isOpenAt(openingHours []model.OpeningHours, instant time.Time) bool {
	localTime := instant.In(calendar.Singapore)
	timeOfDay := localTime.Format("15:04")
	return slices.ContainsFunc(openingHours, func(day model.OpeningHours) bool {
		// Sunday is 7 in ISO 8601 and 0 in Go.
		return time.Weekday(day.Weekday%7) == localTime.Weekday() && day.OpensAt <= timeOfDay && timeOfDay < day.ClosesAt
	})
}

// isSameTime compares two optional times at PostgreSQL's precision.
func isSameTime(first, second *time.Time) bool {
	if first == nil || second == nil {
		return first == second
	}
	return first.UnixMicro() == second.UnixMicro()
}
