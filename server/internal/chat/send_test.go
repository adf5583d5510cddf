package chat_test

import (
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func TestMessageReachesTheOtherSideWithItsRow(t *testing.T) {
	chat := createGeneralThread(t)

	sent := chat.motorist.SendMessage(t, chat.threadID, "  Open on Sunday?\n")

	received := testserver.WaitForEvent[openapi.Message](t, chat.workshop.Socket, "message:new")
	assert.Equal(t, sent.ID, received.ID)
	assert.Equal(t, "Open on Sunday?", received.Body)
	assert.True(t, sent.SentAt.Equal(received.SentAt))
}

func TestMessageReachesEveryMemberOfStaff(t *testing.T) {
	chat := createGeneralThread(t)
	colleague := chat.addColleague(t)

	chat.motorist.SendMessage(t, chat.threadID, "Hello")

	assert.Equal(t, "Hello", testserver.WaitForEvent[openapi.Message](t, colleague.Socket, "message:new").Body)
}

func TestResendReturnsTheStoredMessageAndChangesNothing(t *testing.T) {
	chat := createGeneralThread(t)
	first := chat.motorist.SendMessage(t, chat.threadID, "Hello", fields{"clientId": "a"})

	second := chat.motorist.SendMessage(t, chat.threadID, "Changed", fields{"clientId": "a"})

	assert.Equal(t, first.ID, second.ID)
	assert.Equal(t, "Hello", second.Body)
	assert.Equal(t, 1, chat.workshop.GetThread(t, chat.threadID).UnreadCount)
	assert.Equal(t, 1, chat.server.CountRows(t, "notifications", "kind = 'message'"))
}

func TestClientIDIsUniqueOnlyForItsSender(t *testing.T) {
	chat := createGeneralThread(t)
	chat.motorist.SendMessage(t, chat.threadID, "Hello", fields{"clientId": "a"})

	reply := chat.workshop.SendMessage(t, chat.threadID, "Hi", fields{"clientId": "a"})

	assert.Equal(t, 2, reply.Sequence)
}

func TestClientIDOfAnotherThreadIsRefused(t *testing.T) {
	chat := createGeneralThread(t)
	otherThread := chat.motorist.OpenThread(t, fields{"workshopId": chat.server.CreateWorkshop(t).WorkshopID()})
	chat.motorist.SendMessage(t, chat.threadID, "Hello", fields{"clientId": "a"})

	requireRefusal(t, chat.motorist.EmitMessage(t, otherThread.ID, "Hello", fields{"clientId": "a"}), "client_id_reused")
}

func TestConcurrentSendsGetConsecutiveSequences(t *testing.T) {
	chat := createGeneralThread(t)

	var senders sync.WaitGroup
	for _, sender := range []participant{chat.motorist, chat.workshop, chat.addColleague(t)} {
		senders.Go(func() { sender.sendMessages(t, chat.threadID, 4) })
	}
	senders.Wait()

	page := chat.motorist.listMessages(t, chat.threadID, "afterSequence=0")
	assert.Equal(t, []int{1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12}, listSequences(page))
	assert.Equal(t, 8, chat.motorist.GetThread(t, chat.threadID).UnreadCount)
}

func TestMessageNeedsTextOrAPhoto(t *testing.T) {
	chat := createGeneralThread(t)

	requireRefusal(t, chat.motorist.EmitMessage(t, chat.threadID, " \n "), "invalid_input")
}

func TestMessageHoldsUpTo2000CodePoints(t *testing.T) {
	chat := createGeneralThread(t)

	assert.Nil(t, chat.motorist.EmitMessage(t, chat.threadID, strings.Repeat("🚗", 2000)).Error)
	requireRefusal(t, chat.motorist.EmitMessage(t, chat.threadID, strings.Repeat("a", 2001)), "invalid_input")
}

func TestSomeoneElsesPhotoIsRefusedAndNothingIsStored(t *testing.T) {
	chat := createGeneralThread(t)

	ack := chat.motorist.EmitMessage(t, chat.threadID, "", fields{"photoUrl": chat.workshop.UploadPhoto(t)})

	requireRefusal(t, ack, "invalid_input")
	assert.Empty(t, chat.motorist.listMessages(t, chat.threadID, "").Items)
}

func TestMessageNotificationNamesTheSenderAndHoldsNoChatText(t *testing.T) {
	chat := createGeneralThread(t)

	chat.workshop.SendMessage(t, chat.threadID, "The gate code is 4821")

	notification := testserver.WaitForEvent[openapi.Notification](t, chat.motorist.Socket, "notification:new")
	assert.Equal(t, "message", notification.Kind)
	assert.Equal(t, "Bishan Brake Works", notification.Title)
	assert.Equal(t, "New message", notification.Body)
	assert.Equal(t, &chat.threadID, notification.SubjectID)
}

func TestMessagesPageNewestFirst(t *testing.T) {
	chat := createGeneralThread(t)
	chat.motorist.sendMessages(t, chat.threadID, 3)

	firstPage := chat.workshop.listMessages(t, chat.threadID, "limit=2")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := chat.workshop.listMessages(t, chat.threadID, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []int{3, 2}, listSequences(firstPage))
	assert.Equal(t, []int{1}, listSequences(lastPage))
	assert.Nil(t, lastPage.NextCursor)
}

func TestAfterSequencePagesOldestFirst(t *testing.T) {
	chat := createGeneralThread(t)
	chat.motorist.sendMessages(t, chat.threadID, 4)

	firstPage := chat.workshop.listMessages(t, chat.threadID, "afterSequence=1&limit=2")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := chat.workshop.listMessages(t, chat.threadID, "afterSequence=1&limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []int{2, 3}, listSequences(firstPage))
	assert.Equal(t, []int{4}, listSequences(lastPage))
}
