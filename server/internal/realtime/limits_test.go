package realtime_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/event"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

// floodSocket opens a workshop's socket that reads nothing, and publishes 24 MB of events to it, which fill the
// kernel's buffers and then the server's queue. It also returns the socket and thread of a motorist in a chat with it.
func floodSocket(t *testing.T) (stalledSocket, motoristSocket *testserver.Socket, threadID uuid.UUID) {
	t.Helper()
	server := testserver.Start(t)
	motorist, workshop := server.CreateMotorist(t), server.CreateWorkshop(t)
	threadID = motorist.OpenThread(t, fields{"workshopId": workshop.WorkshopID()}).ID
	motoristSocket = motorist.ConnectSocket(t)
	message := motoristSocket.SendMessage(t, threadID, strings.Repeat("🚗", 2000))
	testserver.WaitForEvent[openapi.Message](t, motoristSocket, "message:new")
	stalledSocket = workshop.ConnectSocket(t)

	repeated := event.Event{Name: event.MessageNew, ID: message.ID, Rooms: []event.Room{event.WorkshopRoom(workshop.WorkshopID())}}
	for range 3000 {
		require.NoError(t, event.Publish(server.DB, repeated))
	}
	return stalledSocket, motoristSocket, threadID
}

func TestSocketThatStopsReadingDelaysNoOtherSocket(t *testing.T) {
	_, motoristSocket, threadID := floodSocket(t)

	motoristSocket.SendMessage(t, threadID, "Hello")

	assert.Equal(t, "Hello", testserver.WaitForEvent[openapi.Message](t, motoristSocket, "message:new").Body)
}

func TestSocketThatStopsReadingIsClosed(t *testing.T) {
	stalledSocket, motoristSocket, threadID := floodSocket(t)
	// Events are forwarded in order, so this one arrives after the last of the others.
	motoristSocket.SendMessage(t, threadID, "Hello")
	testserver.WaitForEvent[openapi.Message](t, motoristSocket, "message:new")

	stalledSocket.RequireClosed(t)
}
