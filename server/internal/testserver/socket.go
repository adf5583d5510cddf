package testserver

import (
	"encoding/json"
	"fmt"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
)

const socketTimeout = 20 * time.Second

// The prefixes of Socket.IO's text frames.
const (
	pingFrame       = "2"
	pongFrame       = "3"
	connectFrame    = "40"
	disconnectFrame = "41"
	eventFrame      = "42"
	ackFrame        = "43"
)

// Socket is a minimal Socket.IO client for one goroutine. It reads only while a method waits.
// The tests in e2e/server use the real socket.io-client.
type Socket struct {
	connection *websocket.Conn
	lastAckID  int
	// skippedFrames holds the frames that arrived while another was awaited.
	skippedFrames []string
}

// ConnectSocket opens an authenticated socket until the test ends.
func (client *Client) ConnectSocket(t testing.TB) *Socket {
	t.Helper()
	url := "ws" + strings.TrimPrefix(client.BaseURL, "http") + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), url, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })

	socket := &Socket{connection: connection}
	socket.waitForFrame(t, "0")
	socket.writeFrame(t, connectFrame, Fields{"token": client.Token})
	socket.waitForFrame(t, connectFrame)
	return socket
}

// Emit sends an event and returns its ack.
func (socket *Socket) Emit(t testing.TB, name string, payload any) openapi.MessageAck {
	t.Helper()
	socket.lastAckID++
	socket.writeFrame(t, fmt.Sprint(eventFrame, socket.lastAckID), []any{name, payload})
	var ack openapi.MessageAck
	content := socket.waitForFrame(t, fmt.Sprint(ackFrame, socket.lastAckID, "["))
	require.NoError(t, json.Unmarshal([]byte(strings.TrimSuffix(content, "]")), &ack))
	return ack
}

// WaitForEvent returns the payload of the next event called name.
func WaitForEvent[Payload any](t testing.TB, socket *Socket, name string) Payload {
	t.Helper()
	var payload Payload
	content := socket.waitForFrame(t, fmt.Sprintf("%s[%q,", eventFrame, name))
	require.NoError(t, json.Unmarshal([]byte(strings.TrimSuffix(content, "]")), &payload))
	return payload
}

// RequireClosed reads until the server ends the socket.
func (socket *Socket) RequireClosed(t testing.TB) {
	t.Helper()
	require.NoError(t, socket.connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	for {
		_, frame, err := socket.connection.ReadMessage()
		if netError, ok := err.(net.Error); ok && netError.Timeout() { //nolint:errorlint // gorilla/websocket does not wrap it.
			require.FailNow(t, "the socket is still open", "after %s", socketTimeout)
		}
		if err != nil || string(frame) == disconnectFrame {
			return
		}
	}
}

func (socket *Socket) writeFrame(t testing.TB, prefix string, content any) {
	t.Helper()
	encoded, err := json.Marshal(content)
	require.NoError(t, err)
	require.NoError(t, socket.connection.WriteMessage(websocket.TextMessage, append([]byte(prefix), encoded...)))
}

// waitForFrame consumes the first frame that starts with prefix and returns the rest of it.
func (socket *Socket) waitForFrame(t testing.TB, prefix string) string {
	t.Helper()
	for index, frame := range socket.skippedFrames {
		if content, ok := strings.CutPrefix(frame, prefix); ok {
			socket.skippedFrames = append(socket.skippedFrames[:index], socket.skippedFrames[index+1:]...)
			return content
		}
	}
	require.NoError(t, socket.connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	for {
		_, frame, err := socket.connection.ReadMessage()
		require.NoError(t, err, "waiting for a frame with prefix %s", prefix)
		if content, ok := strings.CutPrefix(string(frame), prefix); ok {
			return content
		}
		if string(frame) == pingFrame {
			require.NoError(t, socket.connection.WriteMessage(websocket.TextMessage, []byte(pongFrame)))
		}
		socket.skippedFrames = append(socket.skippedFrames, string(frame))
	}
}
