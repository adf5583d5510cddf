package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"pitkaki/server/internal/upload"
)

const (
	maxJSONBytes = 64 << 10
	// The margin holds the multipart headers.
	maxUploadBytes = upload.MaxPhotoBytes + 64<<10

	requestTimeout = 15 * time.Second
	uploadTimeout  = 2 * time.Minute
)

// limitRequest bounds the size of the body and the duration of the call.
func limitRequest(c *gin.Context) {
	maxBytes, timeout := int64(maxJSONBytes), requestTimeout
	if c.FullPath() == "/uploads" {
		maxBytes, timeout = maxUploadBytes, uploadTimeout
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	c.Next()
}
