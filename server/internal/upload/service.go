// Package upload stores photos and decides who may read them.
package upload

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

const (
	maxUploadsPerDay = 300
	// Decoding the largest allowed photo takes about 320 MB.
	maxConcurrentDecodes = 2
	decodeQueueTimeout   = 5 * time.Second
)

// Size is a stored rendition of a photo.
type Size string

// The values of Size.
const (
	SizeFull      Size = "full"
	SizeThumbnail Size = "thumbnail"
)

// Service stores photos in a bucket.
type Service struct {
	db          *gorm.DB
	clock       calendar.Clock
	bucket      *blob.Bucket
	decodeSlots *semaphore.Weighted
}

// NewService returns a Service that stores files in bucket.
func NewService(db *gorm.DB, clock calendar.Clock, bucket *blob.Bucket) *Service {
	return &Service{db: db, clock: clock, bucket: bucket, decodeSlots: semaphore.NewWeighted(maxConcurrentDecodes)}
}

// CreateUpload stores the photo in content and returns its URL.
func (service *Service) CreateUpload(ctx context.Context, actor model.Actor, content []byte) (string, error) {
	if err := actor.RequireRegistered(); err != nil {
		return "", err
	}
	if err := checkPhoto(content); err != nil {
		return "", err
	}
	if err := service.checkQuota(ctx, actor.UserID); err != nil {
		return "", err
	}
	files, err := service.encodeWithinLimit(ctx, content)
	if err != nil {
		return "", err
	}
	// The row comes first, so that the sweep finds the files of an interrupted upload.
	db := service.db.WithContext(ctx)
	upload := model.Upload{ID: uuid.New(), OwnerID: actor.UserID}
	if err := db.Create(&upload).Error; err != nil {
		return "", fmt.Errorf("insert upload: %w", err)
	}
	if err := service.writeFiles(ctx, upload.ID, files); err != nil {
		return "", err
	}
	// An account deletion that ran during this call may have swept the row before its files existed.
	if err := database.LockUser(db, actor.UserID); err != nil {
		return "", errors.Join(err, service.deleteFiles(ctx, upload.ID))
	}
	return urlPrefix + upload.ID.String(), nil
}

// OpenUpload returns a reader of a photo that actor may see. The caller closes it.
func (service *Service) OpenUpload(ctx context.Context, actor model.Actor, id uuid.UUID, size Size) (*blob.Reader, error) {
	query := whereReadable(service.db.WithContext(ctx), actor, service.clock.Now()).Where("uploads.id = ?", id)
	if _, err := database.TakeRow[model.Upload](query, "photo"); err != nil {
		return nil, err
	}
	return service.openFile(ctx, id, size)
}

func (service *Service) checkQuota(ctx context.Context, ownerID uuid.UUID) error {
	var uploadCount int64
	err := service.db.WithContext(ctx).Model(&model.Upload{}).
		Where("owner_id = ? AND created_at > ?", ownerID, service.clock.Now().Add(-24*time.Hour)).
		Count(&uploadCount).Error
	if err != nil {
		return fmt.Errorf("count uploads: %w", err)
	}
	if uploadCount >= maxUploadsPerDay {
		return apperror.RateLimited("You have added too many photos today. Try again later.", time.Hour)
	}
	return nil
}

func (service *Service) encodeWithinLimit(ctx context.Context, content []byte) (map[Size][]byte, error) {
	queueContext, cancel := context.WithTimeout(ctx, decodeQueueTimeout)
	defer cancel()
	if service.decodeSlots.Acquire(queueContext, 1) != nil {
		return nil, apperror.RateLimited("We are busy with other photos. Try again in a moment.", decodeQueueTimeout)
	}
	defer service.decodeSlots.Release(1)
	return encodePhoto(content)
}
