package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// ThreadInput names a thread. A motorist sets WorkshopID, with RequestID for a job thread. A workshop sets RequestID.
type ThreadInput struct{ WorkshopID, RequestID *uuid.UUID }

// requestState relates a request to one workshop.
type requestState struct {
	MotoristID uuid.UUID
	IsOpen     bool
	HasQuote   bool
	HasJob     bool
}

// OpenThread returns the thread that input names, creating it when there is none.
func (service *Service) OpenThread(ctx context.Context, actor model.Actor, input ThreadInput) (ThreadDetail, error) {
	thread, err := buildThread(actor, input)
	if err != nil {
		return ThreadDetail{}, err
	}
	db := service.db.WithContext(ctx)
	threadID, err := findThreadID(db, actor, thread)
	if err != nil {
		return ThreadDetail{}, err
	}
	if threadID == uuid.Nil {
		if threadID, err = service.createThread(db, actor, thread); err != nil {
			return ThreadDetail{}, err
		}
	}
	err = db.Model(&model.Thread{}).Where("id = ? AND hidden_from_role = ?", threadID, actor.Role).
		Update("hidden_from_role", nil).Error
	if err != nil {
		return ThreadDetail{}, fmt.Errorf("unhide thread %s: %w", threadID, err)
	}
	return service.GetThread(ctx, actor, threadID)
}

// buildThread leaves MotoristID unset for a workshop, since it comes from the request.
func buildThread(actor model.Actor, input ThreadInput) (model.Thread, error) {
	thread := model.Thread{Kind: model.ThreadKindGeneral, RequestID: input.RequestID}
	if input.RequestID != nil {
		thread.Kind = model.ThreadKindJob
	}
	if actor.Role == model.RoleMotorist {
		if input.WorkshopID == nil {
			return thread, apperror.InvalidField("workshopId", "Choose a workshop to message.")
		}
		thread.MotoristID, thread.WorkshopID = actor.UserID, *input.WorkshopID
		return thread, nil
	}
	if err := actor.RequireWorkshop(); err != nil {
		return thread, err
	}
	if input.RequestID == nil {
		return thread, apperror.InvalidField("requestId", "Choose a request to ask about.")
	}
	thread.WorkshopID = actor.WorkshopID
	return thread, nil
}

// findThreadID returns the id of the actor's stored thread with the workshop and request of thread, or uuid.Nil.
func findThreadID(db *gorm.DB, actor model.Actor, thread model.Thread) (uuid.UUID, error) {
	query := whereParticipant(db.Model(&model.Thread{}), actor).Where("workshop_id = ?", thread.WorkshopID)
	if thread.Kind == model.ThreadKindJob {
		query = query.Where("request_id = ?", thread.RequestID)
	} else {
		query = query.Where("kind = 'general'")
	}
	var stored model.Thread
	if err := query.Select("id").Find(&stored).Error; err != nil {
		return uuid.Nil, fmt.Errorf("find thread of workshop %s: %w", thread.WorkshopID, err)
	}
	return stored.ID, nil
}

func (service *Service) createThread(db *gorm.DB, actor model.Actor, thread model.Thread) (uuid.UUID, error) {
	if thread.Kind == model.ThreadKindJob {
		request, err := service.takeRequestState(db, *thread.RequestID, thread.WorkshopID)
		if err != nil {
			return uuid.Nil, err
		}
		if err := checkJobThread(actor, request); err != nil {
			return uuid.Nil, err
		}
		thread.MotoristID = request.MotoristID
	} else {
		approvedWorkshop := db.Select("id").Where("id = ? AND approved", thread.WorkshopID)
		if _, err := database.TakeRow[model.Workshop](approvedWorkshop, "workshop"); err != nil {
			return uuid.Nil, err
		}
	}
	thread.ID, thread.LastMessageAt, thread.HiddenFromRole = database.NewID(), service.clock.Now(), new(actor.Role.Opposite())
	// Both sides may open a thread at once; the unique indexes keep one row.
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&thread).Error; err != nil {
		return uuid.Nil, fmt.Errorf("insert thread: %w", err)
	}
	return findThreadID(db, actor, thread)
}

func checkJobThread(actor model.Actor, request requestState) error {
	if actor.Role == model.RoleMotorist {
		if request.MotoristID != actor.UserID {
			return apperror.NotFound("request")
		}
		if !request.HasQuote {
			return apperror.NotFound("quote")
		}
		return nil
	}
	if request.HasJob {
		return nil
	}
	if err := actor.RequireApprovedWorkshop(); err != nil {
		return err
	}
	if !request.IsOpen {
		return newRequestClosedError()
	}
	return nil
}

func (service *Service) takeRequestState(db *gorm.DB, requestID, workshopID uuid.UUID) (requestState, error) {
	query := db.Table("requests").Where("id = ?", requestID).Select(`motorist_id,
		status = 'open' AND expires_at > ? AS is_open,
		EXISTS (SELECT FROM quotes WHERE request_id = requests.id AND workshop_id = ?) AS has_quote,
		EXISTS (SELECT FROM jobs WHERE request_id = requests.id AND workshop_id = ?) AS has_job`,
		service.clock.Now(), workshopID, workshopID)
	return database.TakeRow[requestState](query, "request")
}
