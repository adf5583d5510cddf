package testserver

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
)

// OpenThread returns the thread that input names with workshopId, requestId or both.
func (client *Client) OpenThread(t testing.TB, input Fields) openapi.Thread {
	t.Helper()
	return Decode[openapi.Thread](t, client.Post(t, "/threads", input))
}

// GetThread returns one of the client's threads.
func (client *Client) GetThread(t testing.TB, threadID uuid.UUID) openapi.Thread {
	t.Helper()
	return Decode[openapi.Thread](t, client.Get(t, "/threads/"+threadID.String()))
}

// EmitMessage emits message:send with a new clientId and returns the ack.
func (socket *Socket) EmitMessage(t testing.TB, threadID uuid.UUID, body string, overrides ...Fields) openapi.MessageAck {
	t.Helper()
	return socket.Emit(t, "message:send", MergeFields(Fields{"threadId": threadID, "clientId": uuid.New(), "body": body}, overrides))
}

// SendMessage requires that a message is stored, and returns it.
func (socket *Socket) SendMessage(t testing.TB, threadID uuid.UUID, body string, overrides ...Fields) openapi.Message {
	t.Helper()
	ack := socket.EmitMessage(t, threadID, body, overrides...)
	require.Nil(t, ack.Error)
	return *ack.Message
}

// MarkRead marks a whole thread read, unless overrides sets sequence.
func (socket *Socket) MarkRead(t testing.TB, threadID uuid.UUID, overrides ...Fields) {
	t.Helper()
	require.Nil(t, socket.Emit(t, "message:read", MergeFields(Fields{"threadId": threadID}, overrides)).Error)
}
