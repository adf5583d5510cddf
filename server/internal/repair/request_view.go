package repair

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// RequestGroup selects one section of a motorist's requests. The empty value selects all.
type RequestGroup string

// The values of RequestGroup.
const (
	RequestGroupOpen   RequestGroup = "open"
	RequestGroupActive RequestGroup = "active"
	RequestGroupClosed RequestGroup = "closed"
)

// RequestView is a request as one viewer may see it.
type RequestView struct {
	model.Request
	QuoteCount       *int
	LowestPriceCents *int
	MotoristName     *string
	SharesThread     bool
	// Job is the zero value unless the viewer is a party to it.
	Job      JobReference `gorm:"embedded;embeddedPrefix:job_"`
	OwnQuote *QuoteView   `gorm:"-"`
}

// JobReference summarizes the job of an accepted request.
type JobReference struct {
	ID               uuid.UUID
	Status           model.JobStatus
	WorkshopName     string
	AgreedTotalCents int
}

// GetRequest returns the actor's own request or, to a workshop, one that is open or that it has quoted.
func (service *Service) GetRequest(ctx context.Context, actor model.Actor, id uuid.UUID) (RequestView, error) {
	if err := requireParty(actor); err != nil {
		return RequestView{}, err
	}
	db, now := service.db.WithContext(ctx), service.clock.Now()
	condition, arguments := buildRequestAccessCondition(actor, now)
	query := selectRequestViews(db, actor, now).Where("requests.id = ?", id).Where(condition, arguments...)
	view, err := database.TakeRow[RequestView](query, "request")
	if err != nil {
		return RequestView{}, err
	}
	views := []RequestView{view}
	err = prepareRequestViews(db, actor, now, views)
	return views[0], err
}

// ListRequests returns the actor's requests in group, newest first.
func (service *Service) ListRequests(
	ctx context.Context, actor model.Actor, group RequestGroup, pageRequest database.PageRequest,
) (database.Page[RequestView], error) {
	if err := actor.RequireMotorist(); err != nil {
		return database.Page[RequestView]{}, err
	}
	db, now := service.db.WithContext(ctx), service.clock.Now()
	query := selectRequestViews(db, actor, now).Where("requests.motorist_id = ?", actor.UserID)
	switch group {
	case RequestGroupOpen:
		query = query.Where(openRequestCondition, now)
	case RequestGroupActive:
		query = query.Where(activeJobCondition)
	case RequestGroupClosed:
		query = query.Where("NOT "+openRequestCondition, now).Where("(" + activeJobCondition + ") IS NOT TRUE")
	}
	return findRequestPage(db, query, actor, now, pageRequest)
}

// ListOpenRequests returns the requests that await a quote from the actor's workshop, newest first.
func (service *Service) ListOpenRequests(
	ctx context.Context, actor model.Actor, pageRequest database.PageRequest,
) (database.Page[RequestView], error) {
	if err := actor.RequireWorkshop(); err != nil {
		return database.Page[RequestView]{}, err
	}
	db, now := service.db.WithContext(ctx), service.clock.Now()
	query := whereAwaitingQuote(selectRequestViews(db, actor, now), actor, now)
	return findRequestPage(db, query, actor, now, pageRequest)
}

// whereAwaitingQuote keeps the open requests in the workshop's areas for which it holds no valid
// pending quote, and whose motorist is not party to a block with it.
func whereAwaitingQuote(query *gorm.DB, actor model.Actor, now time.Time) *gorm.DB {
	// coalesce hides these conditions from the planner. It would multiply its guess for each, expect almost
	// no rows, and sort every open request instead of reading one page of requests_open.
	return query.Where("requests.status = 'open'").
		Where(`coalesce(requests.expires_at > ?
			AND requests.area = ANY(CAST((SELECT array_append(areas, ?) FROM workshops WHERE id = ?) AS text[]))
			AND requests.motorist_id NOT IN (SELECT motorist_id FROM blocks WHERE workshop_id = ?), false)`,
			now, catalog.AnywhereID, actor.WorkshopID, actor.WorkshopID).
		Where(`NOT EXISTS (SELECT FROM quotes WHERE quotes.request_id = requests.id
				AND quotes.workshop_id = ? AND quotes.status = 'pending' AND quotes.valid_until >= ?)`,
			actor.WorkshopID, calendar.ToDate(now))
}

// findRequestPage returns a page of query as actor may see it.
func findRequestPage(
	db, query *gorm.DB, actor model.Actor, now time.Time, pageRequest database.PageRequest,
) (database.Page[RequestView], error) {
	page, err := database.FindNewestFirst(query, pageRequest, "requests.created_at", "requests.id",
		func(view RequestView) database.TimeKey { return database.TimeKey{Time: view.CreatedAt, ID: view.ID} })
	if err != nil {
		return page, err
	}
	return page, prepareRequestViews(db, actor, now, page.Items)
}

func selectRequestViews(db *gorm.DB, actor model.Actor, now time.Time) *gorm.DB {
	return db.Table("requests").
		Select(`requests.*, offers.quote_count, offers.lowest_price_cents,
			(SELECT NULLIF(display_name, '') FROM users WHERE id = requests.motorist_id) AS motorist_name,
			(SELECT hidden_from_role IS DISTINCT FROM 'motorist' FROM threads
				WHERE request_id = requests.id AND workshop_id = ?) AS shares_thread,
			jobs.id AS job_id, jobs.status AS job_status, jobs.agreed_total_cents AS job_agreed_total_cents,
			(SELECT name FROM workshops WHERE id = jobs.workshop_id) AS job_workshop_name`, actor.WorkshopID).
		Joins("LEFT JOIN jobs ON jobs.request_id = requests.id AND (jobs.motorist_id = ? OR jobs.workshop_id = ?)",
			actor.UserID, actor.WorkshopID).
		Joins(`CROSS JOIN LATERAL (
			SELECT count(*) AS quote_count, min(price_cents) AS lowest_price_cents FROM quotes
			WHERE quotes.request_id = requests.id AND quotes.status <> 'withdrawn' AND (
				NOT `+openRequestCondition+`
				OR (quotes.valid_until >= ? AND (SELECT approved FROM workshops WHERE id = quotes.workshop_id))
			)
		) AS offers`, now, calendar.ToDate(now))
}

// prepareRequestViews applies expiry to views and, for a workshop, redacts them and adds its latest quotes.
func prepareRequestViews(db *gorm.DB, actor model.Actor, now time.Time, views []RequestView) error {
	viewsByID := make(map[uuid.UUID]*RequestView, len(views))
	requestIDs := make([]uuid.UUID, len(views))
	for index := range views {
		view := &views[index]
		view.Status = view.StatusAt(now)
		view.redact(actor, now)
		viewsByID[view.ID], requestIDs[index] = view, view.ID
	}
	if actor.Role == model.RoleMotorist {
		return nil
	}
	var quotes []QuoteView
	err := selectOwnQuoteViews(db, actor).Where("quotes.request_id IN ?", requestIDs).Order("quotes.created_at").Find(&quotes).Error
	if err != nil {
		return fmt.Errorf("load quotes of workshop %s: %w", actor.WorkshopID, err)
	}
	for _, quote := range quotes {
		quote.prepareForViewer(actor, now)
		viewsByID[quote.RequestID].OwnQuote = &quote
	}
	return nil
}
