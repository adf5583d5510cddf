package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/upload"
)

func (h *handlers) CreateUpload(ctx context.Context, request openapi.CreateUploadRequestObject) (openapi.CreateUploadResponseObject, error) {
	content, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	url, err := h.Uploads.CreateUpload(ctx, getActor(ctx), content)
	if err != nil {
		return nil, err
	}
	return openapi.CreateUpload201JSONResponse{URL: url}, nil
}

func (h *handlers) GetUpload(ctx context.Context, request openapi.GetUploadRequestObject) (openapi.GetUploadResponseObject, error) {
	size := upload.SizeFull
	if request.Params.Size != nil {
		size = upload.Size(*request.Params.Size)
	}
	reader, err := h.Uploads.OpenUpload(ctx, getActor(ctx), request.ID, size)
	if err != nil {
		return nil, err
	}
	return openapi.GetUpload200ImageJpegResponse{
		Body:          reader,
		ContentLength: reader.Size(),
		// The app keeps photos in its image cache, which sign-out clears; no HTTP cache may keep a copy.
		Headers: openapi.GetUpload200ResponseHeaders{CacheControl: "no-store"},
	}, nil
}

func readFilePart(body *multipart.Reader) ([]byte, error) {
	for {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.InvalidField("file", "Choose a photo.")
		}
		if err != nil {
			return nil, toUnreadableError(err)
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(io.LimitReader(part, upload.MaxPhotoBytes+1))
		if err != nil {
			return nil, toUnreadableError(err)
		}
		if len(content) > upload.MaxPhotoBytes {
			return nil, apperror.TooLarge("Choose a photo of up to 10 MB.").WithField("file")
		}
		return content, nil
	}
}
