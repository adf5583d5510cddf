package chat

import (
	"fmt"

	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/moderation"
)

// maxQuestionCount bounds a workshop's messages about a request until the motorist replies or it quotes.
const maxQuestionCount = 3

// whereParticipant keeps the threads of actor's side. An unapproved workshop keeps only those of its jobs.
func whereParticipant(query *gorm.DB, actor model.Actor) *gorm.DB {
	if actor.Role == model.RoleMotorist {
		return query.Where("threads.motorist_id = ?", actor.UserID)
	}
	query = query.Where("threads.workshop_id = ?", actor.WorkshopID)
	if actor.IsWorkshopApproved {
		return query
	}
	return query.Where(`EXISTS (
		SELECT FROM jobs WHERE jobs.request_id = threads.request_id AND jobs.workshop_id = threads.workshop_id
	)`)
}

// redact hides the plate from a workshop that does not hold the request's job,
// and the name too for as long as the motorist cannot see the thread.
func (thread *ThreadDetail) redact(actor model.Actor) {
	if actor.Role == model.RoleMotorist || thread.JobID != nil {
		return
	}
	thread.Vehicle.Plate = nil
	if thread.HiddenFromRole != nil && *thread.HiddenFromRole == model.RoleMotorist {
		thread.MotoristName = ""
	}
}

// checkSend refuses a new message from actor in thread.
func (service *Service) checkSend(tx *gorm.DB, actor model.Actor, thread ThreadDetail) error {
	switch {
	case thread.IsMotoristDeleted:
		return apperror.Conflict("recipient_deleted", "This person has deleted their account, so they can't get your message.")
	case thread.IsWorkshopUnlisted:
		return apperror.Conflict("recipient_deleted", "This workshop has left Pitkaki, so it can't get your message.")
	case !thread.IsWorkshopApproved && thread.JobID == nil:
		return apperror.Conflict("workshop_unavailable", "This workshop isn't taking messages right now.")
	}
	if err := moderation.RequireUnblocked(tx, actor, thread.MotoristID, thread.WorkshopID); err != nil {
		return err
	}
	if actor.Role == model.RoleWorkshop && thread.Kind == model.ThreadKindJob && !thread.HasMotoristMessage {
		return service.checkQuestion(tx, thread)
	}
	return nil
}

// checkQuestion limits a workshop's messages in a job thread where the motorist has not written.
func (service *Service) checkQuestion(tx *gorm.DB, thread ThreadDetail) error {
	request, err := service.takeRequestState(tx, *thread.RequestID, thread.WorkshopID)
	switch {
	case err != nil:
		return err
	case request.HasQuote:
		return nil
	case !request.IsOpen:
		return newRequestClosedError()
	case thread.LastSequence >= maxQuestionCount:
		return apperror.Conflict("question_limit", fmt.Sprintf(
			"You can send up to %d messages before you quote. Send a quote, or wait for a reply.", maxQuestionCount))
	default:
		return nil
	}
}

func newRequestClosedError() error {
	return apperror.Conflict("request_closed", "This request is no longer open.")
}

func listRooms(thread model.Thread) []event.Room {
	return []event.Room{event.UserRoom(thread.MotoristID), event.WorkshopRoom(thread.WorkshopID)}
}

// sideColumns names the columns of threads that hold one side's read state.
type sideColumns struct{ readSequence, unreadCount string }

var columnsByRole = map[model.Role]sideColumns{
	model.RoleMotorist: {readSequence: "motorist_read_sequence", unreadCount: "motorist_unread_count"},
	model.RoleWorkshop: {readSequence: "workshop_read_sequence", unreadCount: "workshop_unread_count"},
}
