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

// AcceptQuote books the job of a quote and declines the others. Repeating it returns the same job.
// dropOffAt is nil when the time is to be arranged in chat.
func (service *Service) AcceptQuote(ctx context.Context, actor model.Actor, quoteID uuid.UUID, dropOffAt *time.Time) (JobView, error) {
	if err := actor.RequireMotorist(); err != nil {
		return JobView{}, err
	}
	db := service.db.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error {
		vehicleIDQuery := tx.Table("quotes").Select("vehicle_id").Joins("JOIN requests ON requests.id = quotes.request_id").
			Where("quotes.id = ? AND requests.motorist_id = ?", quoteID, actor.UserID)
		if err := lockVehicles(tx, vehicleIDQuery); err != nil {
			return err
		}
		request, quote, err := lockQuote(tx, actor, quoteID)
		if err != nil || quote.Status == model.QuoteAccepted {
			return err
		}
		workshop, err := takeWorkshop(tx, quote.WorkshopID)
		if err != nil {
			return err
		}
		now := service.clock.Now()
		if err := requireAcceptable(request, quote, workshop, now); err != nil {
			return err
		}
		if err := validateDropOff(dropOffAt, quote, workshop, now); err != nil {
			return err
		}
		return bookJob(tx, now, actor, request, quote, dropOffAt)
	})
	if err != nil {
		return JobView{}, err
	}
	return takeJobView(db.Where("jobs.quote_id = ?", quoteID), actor, service.clock.Now())
}

func requireAcceptable(request model.Request, quote model.Quote, workshop model.Workshop, now time.Time) error {
	if err := requireOpen(request, now); err != nil {
		return err
	}
	switch {
	case quote.Status != model.QuotePending:
		return apperror.Conflict("quote_withdrawn", "The workshop has withdrawn this quote.")
	case isQuoteExpired(quote, now):
		return apperror.Conflict("quote_expired", "This quote has expired. Ask the workshop for a new one.")
	case !workshop.Approved:
		return apperror.Conflict("workshop_unapproved", "This workshop is not taking jobs right now. Choose another quote.")
	default:
		return nil
	}
}

func bookJob(tx *gorm.DB, now time.Time, actor model.Actor, request model.Request, quote model.Quote, dropOffAt *time.Time) error {
	if err := setQuoteStatus(tx, quote.ID, model.QuoteAccepted); err != nil {
		return err
	}
	if err := closeRequest(tx, request, model.RequestAccepted); err != nil {
		return err
	}
	job := model.Job{
		ID:               database.NewID(),
		RequestID:        request.ID,
		QuoteID:          quote.ID,
		MotoristID:       request.MotoristID,
		WorkshopID:       quote.WorkshopID,
		VehicleID:        request.VehicleID,
		Status:           model.JobBooked,
		AgreedTotalCents: quote.PriceCents,
		AgreedHours:      quote.EstHours,
		DropOffAt:        dropOffAt,
		CreatedAt:        now,
	}
	if err := tx.Create(&job).Error; err != nil {
		return fmt.Errorf("insert job of quote %s: %w", quote.ID, err)
	}
	if err := recordMove(tx, now, actor, job.ID, model.JobBooked); err != nil {
		return err
	}
	return announceJob(tx, job, buildQuoteAcceptedNotification(JobView{Job: job, Request: request}))
}
