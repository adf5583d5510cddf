package upload

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"

	"pitkaki/server/internal/apperror"
)

func (service *Service) writeFiles(ctx context.Context, id uuid.UUID, files map[Size][]byte) error {
	for size, file := range files {
		if err := service.bucket.WriteAll(ctx, formatKey(id, size), file, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
			return fmt.Errorf("write %s file of upload %s: %w", size, id, err)
		}
	}
	return nil
}

func (service *Service) openFile(ctx context.Context, id uuid.UUID, size Size) (*blob.Reader, error) {
	reader, err := service.bucket.NewReader(ctx, formatKey(id, size), nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apperror.NotFound("photo")
	}
	if err != nil {
		return nil, fmt.Errorf("open %s file of upload %s: %w", size, id, err)
	}
	return reader, nil
}

func (service *Service) deleteFiles(ctx context.Context, id uuid.UUID) error {
	for _, size := range []Size{SizeFull, SizeThumbnail} {
		if err := service.bucket.Delete(ctx, formatKey(id, size)); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return fmt.Errorf("delete %s file of upload %s: %w", size, id, err)
		}
	}
	return nil
}

func formatKey(id uuid.UUID, size Size) string { return fmt.Sprintf("%s-%s.jpg", id, size) }
