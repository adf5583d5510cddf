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
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/upload"
)

const maxChangeOrdersPerJob = 20

var changeOrderStatusMessages = map[model.ChangeOrderStatus]string{
	model.ChangeOrderApproved:  "This extra work has already been approved.",
	model.ChangeOrderDeclined:  "This extra work has already been declined.",
	model.ChangeOrderWithdrawn: "The workshop has withdrawn this extra work.",
	model.ChangeOrderLapsed:    "This extra work lapsed when the job ended. It will not be charged.",
}

// ChangeOrderInput holds the fields of proposed extra work.
type ChangeOrderInput struct {
	Description string
	PriceCents  int
	ExtraHours  int
	PhotoURL    *string
}

// CreateChangeOrder proposes extra work on a job that is not yet ready. Repeating clientID returns the stored row.
func (service *Service) CreateChangeOrder(
	ctx context.Context, actor model.Actor, jobID uuid.UUID, clientID *uuid.UUID, input ChangeOrderInput,
) (model.ChangeOrder, error) {
	if err := actor.RequireWorkshop(); err != nil {
		return model.ChangeOrder{}, err
	}
	changeOrder := model.ChangeOrder{
		ID:          database.ResolveID(clientID),
		JobID:       jobID,
		Description: input.Description,
		PriceCents:  input.PriceCents,
		ExtraHours:  input.ExtraHours,
		PhotoURL:    input.PhotoURL,
		Status:      model.ChangeOrderPending,
	}
	job, err := service.changeJob(ctx, actor, jobID, func(tx *gorm.DB, _ time.Time, job JobView) error {
		return insertChangeOrder(tx, actor, job, changeOrder)
	})
	if err != nil {
		return model.ChangeOrder{}, err
	}
	return job.findChangeOrder(changeOrder.ID)
}

// ResolveChangeOrder gives pending extra work its final status: approved or declined by the motorist,
// or withdrawn by the workshop. Repeating it changes nothing.
func (service *Service) ResolveChangeOrder(
	ctx context.Context, actor model.Actor, id uuid.UUID, status model.ChangeOrderStatus,
) (model.ChangeOrder, error) {
	requireRole := actor.RequireMotorist
	if status == model.ChangeOrderWithdrawn {
		requireRole = actor.RequireWorkshop
	}
	if err := requireRole(); err != nil {
		return model.ChangeOrder{}, err
	}
	jobQuery := whereJobParty(service.db.WithContext(ctx), actor).Select("id").Where("id = (SELECT job_id FROM change_orders WHERE id = ?)", id)
	jobRow, err := database.TakeRow[model.Job](jobQuery, "extra work")
	if err != nil {
		return model.ChangeOrder{}, err
	}
	job, err := service.changeJob(ctx, actor, jobRow.ID, func(tx *gorm.DB, _ time.Time, job JobView) error {
		changeOrder, err := job.findChangeOrder(id)
		if err != nil || changeOrder.Status == status {
			return err
		}
		if changeOrder.Status != model.ChangeOrderPending {
			return apperror.Conflict("change_order_"+string(changeOrder.Status), changeOrderStatusMessages[changeOrder.Status])
		}
		changeOrder.Status = status
		return applyResolution(tx, job, changeOrder)
	})
	if err != nil {
		return model.ChangeOrder{}, err
	}
	return job.findChangeOrder(id)
}

// insertChangeOrder checks the job after the insert, so that a retry succeeds whatever has happened since.
func insertChangeOrder(tx *gorm.DB, actor model.Actor, job JobView, changeOrder model.ChangeOrder) error {
	isInserted, err := database.InsertOnce(tx, &changeOrder)
	switch {
	case err != nil:
		return fmt.Errorf("insert change order: %w", err)
	case !isInserted:
		return nil
	case !isBeforeReady(job.Status):
		return newJobStatusError(job.Status)
	case len(job.ChangeOrders) >= maxChangeOrdersPerJob:
		return apperror.Conflict("change_order_limit", fmt.Sprintf("You can propose extra work up to %d times for one job.", maxChangeOrdersPerJob))
	}
	if changeOrder.PhotoURL != nil {
		if err := upload.Attach(tx, actor, "photoUrl", model.Attachment{JobID: &job.ID}, *changeOrder.PhotoURL); err != nil {
			return err
		}
	}
	return announceJob(tx, job.Job, buildChangeOrderProposedNotification(job, changeOrder))
}

func applyResolution(tx *gorm.DB, job JobView, changeOrder model.ChangeOrder) error {
	if err := tx.Table("change_orders").Where("id = ?", changeOrder.ID).Update("status", changeOrder.Status).Error; err != nil {
		return fmt.Errorf("set change order %s to %s: %w", changeOrder.ID, changeOrder.Status, err)
	}
	if changeOrder.Status == model.ChangeOrderWithdrawn {
		return announceJob(tx, job.Job)
	}
	if changeOrder.Status == model.ChangeOrderApproved {
		job.AgreedTotalCents += changeOrder.PriceCents
		job.AgreedHours += changeOrder.ExtraHours
		columns := map[string]any{"agreed_total_cents": job.AgreedTotalCents, "agreed_hours": job.AgreedHours}
		// A reported delay no longer applies once the agreed estimate reaches it.
		if job.RevisedReadyAt != nil && !job.RevisedReadyAt.After(*job.EstimatedReadyAt()) {
			columns["revised_ready_at"], columns["delay_reason"] = nil, nil
		}
		if err := updateJob(tx, job.ID, columns); err != nil {
			return err
		}
	}
	return announceJob(tx, job.Job, buildChangeOrderAnsweredNotification(job, changeOrder))
}

func (view JobView) findChangeOrder(id uuid.UUID) (model.ChangeOrder, error) {
	index := slices.IndexFunc(view.ChangeOrders, func(changeOrder model.ChangeOrder) bool { return changeOrder.ID == id })
	if index < 0 {
		return model.ChangeOrder{}, apperror.NotFound("extra work")
	}
	return view.ChangeOrders[index], nil
}
