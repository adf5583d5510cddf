package testserver

import (
	"bytes"
	"errors"
	"image"
	"image/jpeg"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
)

// UploadFile posts content as the file part.
func (client *Client) UploadFile(t testing.TB, content []byte) Response {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return client.SendBytes(t, http.MethodPost, "/uploads", writer.FormDataContentType(), body.Bytes())
}

// UploadPhoto uploads a small JPEG and returns its URL.
func (client *Client) UploadPhoto(t testing.TB) string {
	t.Helper()
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 40, 30)), nil))
	return Decode[openapi.Upload](t, client.UploadFile(t, photo.Bytes())).URL
}

// ListStoredFiles returns the key of every file in the upload store.
func (server *Server) ListStoredFiles(t testing.TB) []string {
	t.Helper()
	var keys []string
	for iterator := server.Bucket.List(nil); ; {
		object, err := iterator.Next(t.Context())
		if errors.Is(err, io.EOF) {
			return keys
		}
		require.NoError(t, err)
		keys = append(keys, object.Key)
	}
}
