package repair

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/notification"
)

// CancelRequest cancels one of the actor's open requests. Repeating it changes nothing.
func (service *Service) CancelRequest(ctx context.Context, actor model.Actor, id uuid.UUID) (RequestView, error) {
	if err := actor.RequireMotorist(); err != nil {
		return RequestView{}, err
	}
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		request, err := lockRequest(tx.Where("motorist_id = ?", actor.UserID), id)
		if err != nil || request.Status == model.RequestCancelled {
			return err
		}
		if err := requireOpen(request, service.clock.Now()); err != nil {
			return err
		}
		return closeRequest(tx, request, model.RequestCancelled)
	})
	if err != nil {
		return RequestView{}, err
	}
	return service.GetRequest(ctx, actor, id)
}

func lockRequest(query *gorm.DB, id uuid.UUID) (model.Request, error) {
	return database.TakeRow[model.Request](query.Clauses(database.ForUpdate).Where("id = ?", id), "request")
}

func requireOpen(request model.Request, now time.Time) error {
	switch request.StatusAt(now) {
	case model.RequestOpen:
		return nil
	case model.RequestExpired:
		return apperror.Conflict("request_expired", "This request has expired.")
	case model.RequestCancelled:
		return apperror.Conflict("request_cancelled", "This request was cancelled.")
	default:
		return apperror.Conflict("request_accepted", "A quote has already been accepted for this request.")
	}
}

// closeRequest gives a locked, open request its final status and declines its pending quotes.
func closeRequest(tx *gorm.DB, request model.Request, status model.RequestStatus) error {
	if err := tx.Table("requests").Where("id = ?", request.ID).Update("status", status).Error; err != nil {
		return fmt.Errorf("set request %s to %s: %w", request.ID, status, err)
	}
	var declinedQuotes []model.Quote
	err := tx.Model(&declinedQuotes).Clauses(clause.Returning{}).
		Where("request_id = ? AND status = 'pending'", request.ID).Update("status", model.QuoteDeclined).Error
	if err != nil {
		return fmt.Errorf("decline quotes of request %s: %w", request.ID, err)
	}
	rooms := []event.Room{event.AreaRoom(request.Area)}
	var notifications []model.Notification
	for _, quote := range declinedQuotes {
		rooms = append(rooms, event.WorkshopRoom(quote.WorkshopID))
		notifications = append(notifications, buildQuoteDeclinedNotification(request, status, quote))
	}
	if err := notification.Create(tx, notifications...); err != nil {
		return err
	}
	return publishRequestUpdate(tx, request, rooms...)
}

// publishRequestUpdate announces request to its motorist and to rooms.
func publishRequestUpdate(tx *gorm.DB, request model.Request, rooms ...event.Room) error {
	return event.Publish(tx, event.Event{Name: event.RequestUpdated, ID: request.ID, Rooms: append(rooms, event.UserRoom(request.MotoristID))})
}
