package repair

import (
	"context"
	"errors"
	"fmt"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/model"
)

const (
	maxAgendaJobCount = 100
	// maxCountedRequests keeps the dashboard's cost independent of the number of open requests.
	maxCountedRequests = 100
)

// dueAtSQL is when a started job became ready or is expected to be.
const dueAtSQL = "COALESCE(jobs.ready_at, jobs.revised_ready_at, jobs.started_at + jobs.agreed_hours * interval '1 hour')"

// Dashboard holds a workshop's counts and today's agenda, earliest first.
type Dashboard struct {
	// OpenRequestCount is at most maxCountedRequests.
	OpenRequestCount  int64
	PendingQuoteCount int64
	ActiveJobCount    int64
	// DropOffsToday holds the booked jobs whose drop-off is today.
	DropOffsToday []JobView
	// CollectionsToday holds the ready jobs, and those in progress that are due by the end of today.
	CollectionsToday []JobView
}

// GetDashboard returns the dashboard of the actor's workshop.
func (service *Service) GetDashboard(ctx context.Context, actor model.Actor) (Dashboard, error) {
	if err := actor.RequireWorkshop(); err != nil {
		return Dashboard{}, err
	}
	db, now := service.db.WithContext(ctx), service.clock.Now()
	dayStart := calendar.ToStartOfDay(calendar.ToDate(now))
	dayEnd := dayStart.AddDate(0, 0, 1)
	ownQuotes := db.Table("quotes").Joins(`JOIN requests AS "Request" ON "Request".id = quotes.request_id`).
		Where("quotes.workshop_id = ?", actor.WorkshopID)

	awaitingRequests := whereAwaitingQuote(db.Table("requests"), actor, now).
		Select("id").Order("created_at DESC, id DESC").Limit(maxCountedRequests)
	var dashboard Dashboard
	err := errors.Join(
		db.Table("(?) AS counted", awaitingRequests).Count(&dashboard.OpenRequestCount).Error,
		whereQuoteStatus(ownQuotes, model.QuotePending, now).Count(&dashboard.PendingQuoteCount).Error,
		whereJobParty(db.Table("jobs"), actor).Where(activeJobCondition).Count(&dashboard.ActiveJobCount).Error,
		selectJobViews(db, actor).Where("jobs.status = 'booked' AND jobs.drop_off_at >= ? AND jobs.drop_off_at < ?", dayStart, dayEnd).
			Order("jobs.drop_off_at, jobs.id").Limit(maxAgendaJobCount).Find(&dashboard.DropOffsToday).Error,
		selectJobViews(db, actor).Where(activeJobCondition).Where(dueAtSQL+" < ?", dayEnd).
			Order(dueAtSQL+", jobs.id").Limit(maxAgendaJobCount).Find(&dashboard.CollectionsToday).Error,
	)
	if err != nil {
		return Dashboard{}, fmt.Errorf("load dashboard of workshop %s: %w", actor.WorkshopID, err)
	}
	redactJobViews(dashboard.DropOffsToday, actor, now)
	redactJobViews(dashboard.CollectionsToday, actor, now)
	return dashboard, nil
}
