package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDeletionRemovesTheUsersMessagesFromListCountAndPreview(t *testing.T) {
	chat := createGeneralThread(t)
	chat.motorist.SendMessage(t, chat.threadID, "Hello")
	reply := chat.workshop.SendMessage(t, chat.threadID, "Hi")
	chat.motorist.SendMessage(t, chat.threadID, "My number is 9123 4567")

	chat.motorist.DeleteAccount(t)

	thread := chat.workshop.GetThread(t, chat.threadID)
	assert.Equal(t, 0, thread.UnreadCount)
	assert.Equal(t, reply.ID, thread.LastMessage.ID)
	assert.True(t, reply.SentAt.Equal(thread.LastMessageAt))
	assert.Equal(t, []int{2}, listSequences(chat.workshop.listMessages(t, chat.threadID, "")))
}

func TestThreadNamesADeletedMotoristAsDeletedAccount(t *testing.T) {
	chat := createGeneralThread(t)

	chat.motorist.DeleteAccount(t)

	assert.Equal(t, "Deleted account", chat.workshop.GetThread(t, chat.threadID).OtherPartyName)
}

func TestDeletedStaffMembersColleaguesKeepTheirMessages(t *testing.T) {
	chat := createGeneralThread(t)
	colleague := chat.addColleague(t)
	chat.workshop.SendMessage(t, chat.threadID, "From the owner")
	colleague.SendMessage(t, chat.threadID, "From the colleague")

	colleague.DeleteAccount(t)

	assert.Equal(t, 1, chat.motorist.GetThread(t, chat.threadID).UnreadCount)
	assert.Equal(t, 3, chat.motorist.SendMessage(t, chat.threadID, "Thanks").Sequence)
}

func TestMessageToADeletedMotoristIsRefused(t *testing.T) {
	chat := createGeneralThread(t)

	chat.motorist.DeleteAccount(t)

	requireRefusal(t, chat.workshop.EmitMessage(t, chat.threadID, "Hello?"), "recipient_deleted")
}

func TestMessageToAWorkshopWhoseLastUserLeftIsRefused(t *testing.T) {
	chat := createGeneralThread(t)

	chat.workshop.DeleteAccount(t)

	requireRefusal(t, chat.motorist.EmitMessage(t, chat.threadID, "Hello?"), "recipient_deleted")
}
