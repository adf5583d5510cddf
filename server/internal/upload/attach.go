package upload

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/model"
)

const urlPrefix = "/uploads/"

// Attach opens the uploads at urls to those who may see the request, thread or job that subject names.
// It returns an error on field unless actor owns every upload.
func Attach(tx *gorm.DB, actor model.Actor, field string, subject model.Attachment, urls ...string) error {
	unavailableError := apperror.InvalidField(field, "This photo is no longer available. Add it again.")
	for _, url := range urls {
		id, err := uuid.Parse(strings.TrimPrefix(url, urlPrefix))
		if err != nil || url != urlPrefix+id.String() {
			return unavailableError
		}
		result := tx.Model(&model.Upload{}).Where("id = ? AND owner_id = ?", id, actor.UserID).Update("is_attached", true)
		if result.Error != nil {
			return fmt.Errorf("mark upload %s attached: %w", id, result.Error)
		}
		if result.RowsAffected == 0 {
			return unavailableError
		}
		subject.UploadID = id
		if err := tx.Create(&subject).Error; err != nil {
			return fmt.Errorf("attach upload %s: %w", id, err)
		}
	}
	return nil
}

// whereReadable keeps the uploads that actor owns, or that are attached to something whose photos actor may see.
func whereReadable(query *gorm.DB, actor model.Actor, now time.Time) *gorm.DB {
	return query.Where(`(uploads.owner_id = @user OR EXISTS (
		SELECT FROM attachments
		LEFT JOIN threads ON threads.id = attachments.thread_id
		LEFT JOIN jobs ON jobs.id = attachments.job_id
		LEFT JOIN requests ON requests.id = attachments.request_id
		LEFT JOIN jobs AS request_jobs ON request_jobs.request_id = requests.id
		WHERE attachments.upload_id = uploads.id AND (
			@user IN (threads.motorist_id, jobs.motorist_id)
			OR @workshop IN (threads.workshop_id, jobs.workshop_id, request_jobs.workshop_id)
			OR (@isApproved AND requests.status = 'open' AND requests.expires_at > @now)
		)
	))`, map[string]any{
		"user": actor.UserID, "workshop": actor.WorkshopID, "isApproved": actor.IsWorkshopApproved, "now": now,
	})
}
