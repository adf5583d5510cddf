package testserver

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"pitkaki/server/internal/notification"
)

// RegisterPushToken registers a new push token for the client's session and returns it.
func (client *Client) RegisterPushToken(t testing.TB) string {
	t.Helper()
	token := uuid.NewString()
	client.Put(t, "/me/push-token", Fields{"token": token, "platform": "android"}).RequireStatus(t, http.StatusNoContent)
	return token
}

// WaitForPushes waits until no push is queued or in flight, then returns all pushes sent so far.
func (server *Server) WaitForPushes(t testing.TB) []notification.Push {
	t.Helper()
	server.WaitForRowCount(t, 0, "push_deliveries", "status IN ('pending', 'sending')")
	return server.Pushes.ListPushes()
}
