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

// isOpenAt reports whether instant is at or after a day's opening time and before its closing time.
func isOpenAt(openingHours []model.OpeningHours, instant time.Time) bool {
	localTime := instant.In(calendar.Singapore)
	timeOfDay := localTime.Format("15:04")
	return slices.ContainsFunc(openingHours, func(day model.OpeningHours) bool {
		// Sunday is 7 in ISO 8601 and 0 in Go.
		return time.Weekday(day.Weekday%7) == localTime.Weekday() && day.OpensAt <= timeOfDay && timeOfDay < day.ClosesAt
	})
}
