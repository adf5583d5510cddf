package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func TestOwnMessagesNeverCountAsUnread(t *testing.T) {
	chat := createGeneralThread(t)
	chat.workshop.sendMessages(t, chat.threadID, 3)
	chat.motorist.MarkRead(t, chat.threadID)
	chat.motorist.SendMessage(t, chat.threadID, "Thanks")

	chat.workshop.SendMessage(t, chat.threadID, "See you")

	assert.Equal(t, openapi.UnreadCounts{General: 1}, chat.motorist.getUnreadCounts(t))
}

func TestReadUpToASequenceLeavesLaterMessagesUnread(t *testing.T) {
	chat := createGeneralThread(t)
	chat.workshop.sendMessages(t, chat.threadID, 3)

	chat.motorist.MarkRead(t, chat.threadID, fields{"sequence": 2})

	assert.Equal(t, 1, chat.motorist.GetThread(t, chat.threadID).UnreadCount)
	messages := chat.workshop.listMessages(t, chat.threadID, "").Items
	assert.Nil(t, messages[0].ReadAt)
	assert.NotNil(t, messages[1].ReadAt)
}

func TestReadNeverMovesBackwards(t *testing.T) {
	chat := createGeneralThread(t)
	chat.workshop.sendMessages(t, chat.threadID, 3)
	chat.motorist.MarkRead(t, chat.threadID)

	chat.motorist.MarkRead(t, chat.threadID, fields{"sequence": 1})

	assert.Equal(t, 3, chat.workshop.GetThread(t, chat.threadID).OtherPartyReadSequence)
}

func TestReadBeyondTheLastMessageDoesNotCoverLaterOnes(t *testing.T) {
	chat := createGeneralThread(t)
	chat.workshop.SendMessage(t, chat.threadID, "First")
	chat.motorist.MarkRead(t, chat.threadID, fields{"sequence": 100})

	chat.workshop.SendMessage(t, chat.threadID, "Second")

	assert.Equal(t, 1, chat.workshop.GetThread(t, chat.threadID).OtherPartyReadSequence)
}

func TestReadReceiptReachesTheSender(t *testing.T) {
	chat := createGeneralThread(t)
	chat.workshop.sendMessages(t, chat.threadID, 2)

	chat.motorist.MarkRead(t, chat.threadID)

	receipt := testserver.WaitForEvent[openapi.MessageReadEvent](t, chat.workshop.Socket, "message:read")
	assert.Equal(t, chat.threadID, receipt.ThreadID)
	assert.Equal(t, openapi.RoleMotorist, receipt.ReaderRole)
	assert.Equal(t, 2, receipt.Sequence)
}

func TestReadingAThreadMarksOnlyTheReadersNotificationsRead(t *testing.T) {
	chat := createGeneralThread(t)
	chat.workshop.sendMessages(t, chat.threadID, 2)
	chat.motorist.SendMessage(t, chat.threadID, "Thanks")

	chat.motorist.MarkRead(t, chat.threadID)

	assert.Equal(t, 0, chat.server.CountRows(t, "notifications", "read_at IS NULL AND user_id IS NOT NULL"))
	assert.Equal(t, 1, chat.server.CountRows(t, "notifications", "read_at IS NULL AND workshop_id IS NOT NULL"))
}

func TestStaffShareAThreadsReadState(t *testing.T) {
	chat := createGeneralThread(t)
	colleague := chat.addColleague(t)
	chat.motorist.SendMessage(t, chat.threadID, "Hello")

	colleague.MarkRead(t, chat.threadID)
	colleague.SendMessage(t, chat.threadID, "Hi")

	assert.Equal(t, openapi.UnreadCounts{}, chat.workshop.getUnreadCounts(t))
}

func TestUnreadCountsAreSplitByKind(t *testing.T) {
	chat := createQuestionThread(t)
	generalThread := chat.motorist.OpenThread(t, fields{"workshopId": chat.workshop.WorkshopID()})

	chat.motorist.sendMessages(t, chat.threadID, 2)
	chat.motorist.sendMessages(t, generalThread.ID, 1)

	assert.Equal(t, openapi.UnreadCounts{Job: 2, General: 1}, chat.workshop.getUnreadCounts(t))
}
