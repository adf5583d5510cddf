package chat_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

type fields = testserver.Fields

// participant is one user with an open socket.
type participant struct {
	*testserver.Client
	*testserver.Socket
}

type conversation struct {
	server             *testserver.Server
	motorist, workshop participant
	threadID           uuid.UUID
	requestID          uuid.UUID
}

func connectParticipant(t *testing.T, client *testserver.Client) participant {
	t.Helper()
	return participant{client, client.ConnectSocket(t)}
}

func createParticipants(t *testing.T) conversation {
	t.Helper()
	server := testserver.Start(t)
	return conversation{
		server:   server,
		motorist: connectParticipant(t, server.CreateMotorist(t)),
		workshop: connectParticipant(t, server.CreateWorkshop(t, fields{"name": "Bishan Brake Works"})),
	}
}

func createGeneralThread(t *testing.T) conversation {
	t.Helper()
	chat := createParticipants(t)
	chat.threadID = chat.motorist.OpenThread(t, fields{"workshopId": chat.workshop.WorkshopID()}).ID
	return chat
}

// createQuestionThread returns the thread that a workshop opened on an open request, before quoting.
func createQuestionThread(t *testing.T) conversation {
	t.Helper()
	chat := createParticipants(t)
	chat.requestID = chat.motorist.CreateRequest(t).ID
	chat.threadID = chat.workshop.OpenThread(t, fields{"requestId": chat.requestID}).ID
	return chat
}

// createJobThread returns the thread of a booked job.
func createJobThread(t *testing.T) conversation {
	t.Helper()
	chat := createQuestionThread(t)
	chat.motorist.AcceptQuote(t, chat.workshop.CreateQuote(t, chat.requestID).ID)
	return chat
}

func (chat conversation) addColleague(t *testing.T) participant {
	t.Helper()
	return connectParticipant(t, chat.server.CreateColleague(t, chat.workshop.Client))
}

func (user participant) sendMessages(t *testing.T, threadID uuid.UUID, messageCount int) {
	t.Helper()
	for index := range messageCount {
		user.SendMessage(t, threadID, fmt.Sprint("Message ", index+1))
	}
}

func (user participant) listMessages(t *testing.T, threadID uuid.UUID, query string) openapi.MessagePage {
	t.Helper()
	return testserver.Decode[openapi.MessagePage](t, user.Get(t, fmt.Sprintf("/threads/%s/messages?%s", threadID, query)))
}

func (user participant) listThreads(t *testing.T, query string) openapi.ThreadPage {
	t.Helper()
	return testserver.Decode[openapi.ThreadPage](t, user.Get(t, "/threads?"+query))
}

func (user participant) getUnreadCounts(t *testing.T) openapi.UnreadCounts {
	t.Helper()
	return testserver.Decode[openapi.UnreadCounts](t, user.Get(t, "/unread-counts"))
}

func listSequences(page openapi.MessagePage) []int {
	sequences := []int{}
	for _, message := range page.Items {
		sequences = append(sequences, message.Sequence)
	}
	return sequences
}

func requireRefusal(t *testing.T, ack openapi.MessageAck, expectedCode string) {
	t.Helper()
	require.NotNil(t, ack.Error)
	require.Equal(t, expectedCode, ack.Error.Code)
	require.Nil(t, ack.Message)
}
