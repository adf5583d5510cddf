package repair

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// QuoteView is a quote as one viewer may see it.
type QuoteView struct {
	model.Quote
	Workshop model.Workshop `gorm:"foreignKey:WorkshopID"`
	Request  model.Request  `gorm:"foreignKey:RequestID"`
	Job      *model.Job     `gorm:"foreignKey:QuoteID"`
	// IsExpired is true for a pending quote past ValidUntil.
	IsExpired bool `gorm:"-"`
}

// TableName implements schema.Tabler.
func (QuoteView) TableName() string { return "quotes" }

// QuoteFilter narrows a workshop's quotes. An empty field matches all.
type QuoteFilter struct {
	Status   model.QuoteStatus
	Category string
}

// ListWorkshopQuotes returns the quotes of the actor's workshop, newest first.
func (service *Service) ListWorkshopQuotes(
	ctx context.Context, actor model.Actor, filter QuoteFilter, pageRequest database.PageRequest,
) (database.Page[QuoteView], error) {
	if err := actor.RequireWorkshop(); err != nil {
		return database.Page[QuoteView]{}, err
	}
	now := service.clock.Now()
	query := whereQuoteStatus(selectOwnQuoteViews(service.db.WithContext(ctx), actor), filter.Status, now)
	if filter.Category != "" {
		query = query.Where(`"Request".category = ?`, filter.Category)
	}
	page, err := database.FindNewestFirst(query, pageRequest, "quotes.created_at", "quotes.id",
		func(view QuoteView) database.TimeKey { return database.TimeKey{Time: view.CreatedAt, ID: view.ID} })
	for index := range page.Items {
		page.Items[index].prepareForViewer(actor, now)
	}
	return page, err
}

// whereQuoteStatus filters a query that joins "Request" by the status that QuoteView.prepareForViewer reports.
func whereQuoteStatus(query *gorm.DB, status model.QuoteStatus, now time.Time) *gorm.DB {
	switch status {
	case "":
		return query
	case model.QuotePending:
		return query.Where(`quotes.status = 'pending' AND "Request".expires_at > ?`, now)
	case model.QuoteDeclined:
		return query.Where(`(quotes.status = 'declined' OR (quotes.status = 'pending' AND "Request".expires_at <= ?))`, now)
	default:
		return query.Where("quotes.status = ?", status)
	}
}

func selectOwnQuoteViews(db *gorm.DB, actor model.Actor) *gorm.DB {
	return db.Joins("Workshop").Joins("Request").Joins("Job").Where("quotes.workshop_id = ?", actor.WorkshopID)
}

func (service *Service) getOwnQuote(ctx context.Context, actor model.Actor, id uuid.UUID) (QuoteView, error) {
	query := selectOwnQuoteViews(service.db.WithContext(ctx), actor).Where("quotes.id = ?", id)
	view, err := database.TakeRow[QuoteView](query, "quote")
	view.prepareForViewer(actor, service.clock.Now())
	return view, err
}

// prepareForViewer applies the expiry of the request and of the quote, and redacts the request.
func (view *QuoteView) prepareForViewer(actor model.Actor, now time.Time) {
	if view.Status == model.QuotePending && view.Request.StatusAt(now) == model.RequestExpired {
		view.Status = model.QuoteDeclined
	}
	view.IsExpired = isQuoteExpired(view.Quote, now)
	redactRequest(&view.Request, actor, view.Status == model.QuoteAccepted, now)
}

func isQuoteExpired(quote model.Quote, now time.Time) bool {
	return quote.Status == model.QuotePending && quote.ValidUntil.Before(calendar.ToDate(now))
}
