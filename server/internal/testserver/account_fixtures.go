package testserver

import (
	"errors"
	"io"
	"testing"

	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/model"
)

// GetActor returns the actor of client's session, for a test that calls a service directly.
func (server *Server) GetActor(t testing.TB, client *Client) model.Actor {
	t.Helper()
	actor, err := server.Accounts.Authenticate(t.Context(), client.Token)
	require.NoError(t, err)
	return actor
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
