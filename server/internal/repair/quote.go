package repair

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/moderation"
	"pitkaki/server/internal/notification"
)

const (
	maxPendingQuotesPerRequest = 50
	// Each quote notifies the motorist, so withdrawing and quoting again is bounded too.
	maxQuotesPerWorkshopAndRequest = 10
)

// CreateQuote sends a quote, replacing the workshop's expired one. Repeating clientID returns the stored quote.
func (service *Service) CreateQuote(
	ctx context.Context, actor model.Actor, requestID uuid.UUID, clientID *uuid.UUID, input QuoteInput,
) (QuoteView, error) {
	if err := actor.RequireApprovedWorkshop(); err != nil {
		return QuoteView{}, err
	}
	id := database.ResolveID(clientID)
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		request, err := lockRequest(tx, requestID)
		if err != nil {
			return err
		}
		var ownQuotes []model.Quote
		if err := tx.Where("request_id = ? AND workshop_id = ?", requestID, actor.WorkshopID).Find(&ownQuotes).Error; err != nil {
			return fmt.Errorf("load own quotes of request %s: %w", requestID, err)
		}
		if slices.ContainsFunc(ownQuotes, func(quote model.Quote) bool { return quote.ID == id }) {
			return nil
		}
		now := service.clock.Now()
		if err := requireOpen(request, now); err != nil {
			return err
		}
		if err := moderation.RequireUnblocked(tx, actor, request.MotoristID, actor.WorkshopID); err != nil {
			return err
		}
		if err := validateQuoteInput(input, now); err != nil {
			return err
		}
		if err := supersedeQuotes(tx, ownQuotes, now); err != nil {
			return err
		}
		return insertQuote(tx, request, buildQuote(id, request, actor, input))
	})
	if err != nil {
		return QuoteView{}, err
	}
	return service.getOwnQuote(ctx, actor, id)
}

// WithdrawQuote withdraws a pending quote of the actor's workshop. Repeating it changes nothing.
func (service *Service) WithdrawQuote(ctx context.Context, actor model.Actor, id uuid.UUID) (QuoteView, error) {
	if err := actor.RequireWorkshop(); err != nil {
		return QuoteView{}, err
	}
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		request, quote, err := lockQuote(tx, actor, id)
		if err != nil || quote.Status == model.QuoteWithdrawn {
			return err
		}
		if err := requireOpen(request, service.clock.Now()); err != nil {
			return err
		}
		return withdrawQuote(tx, request, quote)
	})
	if err != nil {
		return QuoteView{}, err
	}
	return service.getOwnQuote(ctx, actor, id)
}

// supersedeQuotes withdraws an expired quote among ownQuotes, and fails if they do not allow another.
func supersedeQuotes(tx *gorm.DB, ownQuotes []model.Quote, now time.Time) error {
	index := slices.IndexFunc(ownQuotes, func(quote model.Quote) bool { return quote.Status == model.QuotePending })
	switch {
	case index >= 0 && !isQuoteExpired(ownQuotes[index], now):
		return apperror.Conflict("quote_exists", "You have already quoted for this request. Withdraw that quote to send a new one.")
	case len(ownQuotes) >= maxQuotesPerWorkshopAndRequest:
		return apperror.Conflict("quote_limit", fmt.Sprintf("You can quote up to %d times for one request.", maxQuotesPerWorkshopAndRequest))
	case index >= 0:
		return setQuoteStatus(tx, ownQuotes[index].ID, model.QuoteWithdrawn)
	default:
		return nil
	}
}

func insertQuote(tx *gorm.DB, request model.Request, quote model.Quote) error {
	isInserted, err := database.InsertOnce(tx, &quote)
	if err != nil {
		return fmt.Errorf("insert quote: %w", err)
	}
	if !isInserted {
		// The client's id belongs to another request or workshop.
		return apperror.NotFound("quote")
	}
	var pendingCount int64
	if err := tx.Table("quotes").Where("request_id = ? AND status = 'pending'", request.ID).Count(&pendingCount).Error; err != nil {
		return fmt.Errorf("count quotes of request %s: %w", request.ID, err)
	}
	if pendingCount > maxPendingQuotesPerRequest {
		return apperror.Conflict("quote_limit", fmt.Sprintf("This request already has %d quotes and cannot take more.", maxPendingQuotesPerRequest))
	}
	workshop, err := takeWorkshop(tx, quote.WorkshopID)
	if err != nil {
		return err
	}
	if err := notification.Create(tx, buildQuoteReceivedNotification(request, quote, workshop)); err != nil {
		return err
	}
	return publishRequestUpdate(tx, request, event.WorkshopRoom(quote.WorkshopID))
}

// lockQuote locks the request of a quote to which actor is a party, then reads the quote under that lock.
func lockQuote(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Request, model.Quote, error) {
	requestQuery := tx.Select("requests.*").Clauses(database.ForUpdate).Joins("JOIN quotes ON quotes.request_id = requests.id").
		Where("quotes.id = ? AND (requests.motorist_id = ? OR quotes.workshop_id = ?)", id, actor.UserID, actor.WorkshopID)
	request, err := database.TakeRow[model.Request](requestQuery, "quote")
	if err != nil {
		return model.Request{}, model.Quote{}, err
	}
	quote, err := database.TakeRow[model.Quote](tx.Where("id = ?", id), "quote")
	return request, quote, err
}

func withdrawQuote(tx *gorm.DB, request model.Request, quote model.Quote) error {
	if err := setQuoteStatus(tx, quote.ID, model.QuoteWithdrawn); err != nil {
		return err
	}
	return publishRequestUpdate(tx, request, event.WorkshopRoom(quote.WorkshopID))
}

func setQuoteStatus(tx *gorm.DB, id uuid.UUID, status model.QuoteStatus) error {
	return database.RequireAffectedRow(tx.Table("quotes").Where("id = ?", id).Update("status", status), "quote")
}

func takeWorkshop(tx *gorm.DB, id uuid.UUID) (model.Workshop, error) {
	return database.TakeRow[model.Workshop](tx.Where("id = ?", id), "workshop")
}
