package repair

import (
	"fmt"
	"time"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/model"
)

// maxExcerptLength limits a user's text within a notification, in code points.
const maxExcerptLength = 140

// buildJobNotification builds a notification that opens job for the party with the role recipient.
// One for the workshop is assumed to name the plate.
func buildJobNotification(job JobView, recipient model.Role, kind model.NotificationKind, title, body string) model.Notification {
	row := model.Notification{Kind: kind, Title: title, Body: body, SubjectType: model.SubjectJob, SubjectID: &job.ID}
	if recipient == model.RoleMotorist {
		row.UserID = &job.MotoristID
	} else {
		row.WorkshopID, row.MentionedUserID = &job.WorkshopID, &job.MotoristID
	}
	return row
}

// getPartyName returns the name under which the party with role appears to the other.
func getPartyName(job JobView, role model.Role) string {
	if role == model.RoleMotorist {
		return job.Motorist.DisplayName
	}
	return job.Workshop.Name
}

func buildQuoteAcceptedNotification(job JobView) model.Notification {
	dropOff := "Arrange the drop-off in chat."
	if job.DropOffAt != nil {
		dropOff = fmt.Sprintf("Drop-off is on %s.", formatDateTime(*job.DropOffAt))
	}
	return buildJobNotification(job, model.RoleWorkshop, "quote_accepted",
		fmt.Sprintf("Your %s quote was accepted", formatPrice(job.AgreedTotalCents)),
		fmt.Sprintf("%s for %s. %s", getWorkName(job.Request), getPlate(job.Request), dropOff))
}

func buildJobStartedNotification(job JobView, startedAt time.Time) model.Notification {
	job.StartedAt = &startedAt
	return buildJobNotification(job, model.RoleMotorist, "job_started", "Work has started on "+getPlate(job.Request),
		fmt.Sprintf("%s expects it to be ready by %s.", job.Workshop.Name, formatDateTime(*job.EstimatedReadyAt())))
}

func buildJobReadyNotification(job JobView) model.Notification {
	return buildJobNotification(job, model.RoleMotorist, "job_ready", getPlate(job.Request)+" is ready for collection",
		fmt.Sprintf("Collect it from %s, %s. The agreed total is %s.", job.Workshop.Name, job.Workshop.Address, formatPrice(job.AgreedTotalCents)))
}

func buildJobCancelledNotification(job JobView, actor model.Actor, reason *string) model.Notification {
	actorName, recipient := getPartyName(job, actor.Role), actor.Role.Opposite()
	body := fmt.Sprintf("%s cancelled the job for %s.", actorName, getPlate(job.Request))
	if reason != nil {
		body += " Reason: " + truncateText(*reason, maxExcerptLength)
	}
	return buildJobNotification(job, recipient, "job_cancelled", "Job cancelled", body)
}

// buildAccountClosedNotification reports a job that was cancelled because actor left. It holds nothing personal of actor.
func buildAccountClosedNotification(job JobView, actor model.Actor) model.Notification {
	if actor.Role == model.RoleWorkshop {
		return buildJobNotification(job, model.RoleMotorist, "job_cancelled", "Job cancelled",
			fmt.Sprintf("%s has left Pitkaki, so the job for %s is cancelled. Post it again for new quotes.", job.Workshop.Name, getPlate(job.Request)))
	}
	row := buildJobNotification(job, model.RoleWorkshop, "job_cancelled", "Job cancelled",
		fmt.Sprintf("%s · %s. The motorist closed their account.", getWorkName(job.Request), formatPrice(job.AgreedTotalCents)))
	row.MentionedUserID = nil
	return row
}

func buildDropOffChangedNotification(job JobView, actor model.Actor, dropOffAt *time.Time) model.Notification {
	actorName, recipient := getPartyName(job, actor.Role), actor.Role.Opposite()
	body := fmt.Sprintf("%s would like to arrange the drop-off of %s in chat.", actorName, getPlate(job.Request))
	if dropOffAt != nil {
		body = fmt.Sprintf("%s set the drop-off of %s for %s.", actorName, getPlate(job.Request), formatDateTime(*dropOffAt))
	}
	return buildJobNotification(job, recipient, "drop_off_changed", "Drop-off time changed", body)
}

func buildDropOffReminderNotification(job JobView) model.Notification {
	return buildJobNotification(job, model.RoleMotorist, "drop_off_reminder",
		"Drop-off tomorrow at "+job.DropOffAt.In(calendar.Singapore).Format("3:04 pm"),
		fmt.Sprintf("Bring %s to %s, %s.", getPlate(job.Request), job.Workshop.Name, job.Workshop.Address))
}

func buildJobDelayedNotification(job JobView, readyAt time.Time, reason string) model.Notification {
	return buildJobNotification(job, model.RoleMotorist, "job_delayed", getPlate(job.Request)+" will take longer",
		fmt.Sprintf("%s now expects it by %s. Reason: %s", job.Workshop.Name, formatDateTime(readyAt), truncateText(reason, maxExcerptLength)))
}

func buildChangeOrderProposedNotification(job JobView, changeOrder model.ChangeOrder) model.Notification {
	return buildJobNotification(job, model.RoleMotorist, "change_order_proposed", "Extra work needs your approval",
		fmt.Sprintf("%s proposes %s more for %s: %s",
			job.Workshop.Name, formatPrice(changeOrder.PriceCents), getPlate(job.Request), truncateText(changeOrder.Description, maxExcerptLength)))
}

// buildChangeOrderAnsweredNotification takes an approved or declined change order, and job with its resulting total.
func buildChangeOrderAnsweredNotification(job JobView, changeOrder model.ChangeOrder) model.Notification {
	answer := string(changeOrder.Status)
	return buildJobNotification(job, model.RoleWorkshop, model.NotificationKind("change_order_"+answer), "Extra work "+answer,
		fmt.Sprintf("%s %s %s of extra work on %s. The agreed total is %s.",
			job.Motorist.DisplayName, answer, formatPrice(changeOrder.PriceCents), getPlate(job.Request), formatPrice(job.AgreedTotalCents)))
}
