package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// Each query selects the subject if the reporter can see it, so that a report never confirms a private id.
var visibleSubjectQueries = map[model.ReportSubjectType]string{
	model.ReportMessage: `SELECT FROM messages JOIN threads ON threads.id = messages.thread_id
		WHERE messages.id = @id AND (threads.motorist_id = @user OR threads.workshop_id = @workshop)`,
	model.ReportRequest: `SELECT FROM requests WHERE id = @id AND @isWorkshop AND (
		(status = 'open' AND expires_at > @now) OR EXISTS (SELECT FROM quotes WHERE request_id = @id AND workshop_id = @workshop))`,
	model.ReportReview:   "SELECT FROM ratings WHERE id = @id",
	model.ReportWorkshop: "SELECT FROM workshops WHERE id = @id",
}

var reopenEarlierReport = clause.OnConflict{
	OnConstraint: "reports_one_per_subject",
	DoUpdates:    clause.AssignmentColumns([]string{"reason", "details", "resolved_at"}),
}

// ReportInput holds the fields that a reporter sets.
type ReportInput struct {
	SubjectType model.ReportSubjectType
	SubjectID   uuid.UUID
	Reason      string
	Details     string
}

// CreateReport stores a report, or updates and reopens the actor's earlier one of the same subject.
func (service *Service) CreateReport(ctx context.Context, actor model.Actor, input ReportInput) (model.Report, error) {
	if err := actor.RequireRegistered(); err != nil {
		return model.Report{}, err
	}
	report := model.Report{
		ID:          database.NewID(),
		ReporterID:  actor.UserID,
		SubjectType: input.SubjectType,
		SubjectID:   input.SubjectID,
		Reason:      input.Reason,
		Details:     input.Details,
	}
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockUser(tx, actor.UserID); err != nil {
			return err
		}
		subject := tx.Exec(visibleSubjectQueries[input.SubjectType], map[string]any{
			"id": input.SubjectID, "user": actor.UserID, "workshop": actor.WorkshopID,
			"isWorkshop": actor.WorkshopID != uuid.Nil, "now": service.clock.Now(),
		})
		if err := database.RequireAffectedRow(subject, string(input.SubjectType)); err != nil {
			return err
		}
		if err := tx.Clauses(reopenEarlierReport, clause.Returning{}).Create(&report).Error; err != nil {
			return fmt.Errorf("insert report: %w", err)
		}
		return nil
	})
	return report, err
}
