package repair

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/model"
)

// These conditions spell out their statuses, because a partial index cannot match a parameter.
const (
	// openRequestCondition takes the current time.
	openRequestCondition = "(requests.status = 'open' AND requests.expires_at > ?)"
	activeJobCondition   = "jobs.status IN ('booked', 'in_progress', 'ready')"
)

// requireParty refuses a user who is neither a motorist nor on a workshop's staff.
func requireParty(actor model.Actor) error {
	if err := actor.RequireRegistered(); err != nil || actor.Role == model.RoleMotorist {
		return err
	}
	return actor.RequireWorkshop()
}

// buildRequestAccessCondition returns the SQL condition, with its arguments, for the requests that actor may read.
func buildRequestAccessCondition(actor model.Actor, now time.Time) (string, []any) {
	if actor.Role == model.RoleMotorist {
		return "requests.motorist_id = ?", []any{actor.UserID}
	}
	const hasQuoted = "EXISTS (SELECT FROM quotes AS own WHERE own.request_id = requests.id AND own.workshop_id = ?)"
	return "(" + openRequestCondition + " OR " + hasQuoted + ")", []any{now, actor.WorkshopID}
}

// whereJobParty keeps the jobs to which actor is a party.
func whereJobParty(query *gorm.DB, actor model.Actor) *gorm.DB {
	if actor.Role == model.RoleMotorist {
		return query.Where("jobs.motorist_id = ?", actor.UserID)
	}
	return query.Where("jobs.workshop_id = ?", actor.WorkshopID)
}

// redactRequest removes what actor may not see. isAccepted is true when the actor's workshop holds the request's job.
func redactRequest(request *model.Request, actor model.Actor, isAccepted bool, now time.Time) {
	if actor.Role == model.RoleMotorist {
		return
	}
	request.VehicleID, request.Lat, request.Lng = nil, nil, nil
	if isAccepted {
		return
	}
	request.Vehicle.Plate = nil
	if !actor.IsWorkshopApproved {
		request.Vehicle.MileageKm = nil
	}
	if !actor.IsWorkshopApproved || request.StatusAt(now) != model.RequestOpen {
		request.PhotoURLs = nil
	}
}

func (view *RequestView) redact(actor model.Actor, now time.Time) {
	if actor.Role == model.RoleMotorist {
		return
	}
	isAccepted := view.Job.ID != uuid.Nil
	redactRequest(&view.Request, actor, isAccepted, now)
	view.LowestPriceCents = nil
	if !actor.IsWorkshopApproved {
		view.QuoteCount = nil
	}
	mayReadName := isAccepted || (actor.IsWorkshopApproved && view.SharesThread)
	if !mayReadName {
		view.MotoristName = nil
	}
}

func (view *JobView) redact(actor model.Actor, now time.Time) {
	redactRequest(&view.Request, actor, true, now)
	view.Motorist.Email = nil
	if !view.Status.IsActive() {
		view.Motorist.Phone = nil
	}
}
