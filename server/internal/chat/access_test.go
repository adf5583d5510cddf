package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func TestSomeoneElsesThreadIsNotFound(t *testing.T) {
	chat := createGeneralThread(t)
	chat.motorist.SendMessage(t, chat.threadID, "Hello")

	for _, client := range []*testserver.Client{chat.server.CreateMotorist(t), chat.server.CreateWorkshop(t)} {
		outsider := connectParticipant(t, client)
		outsider.Get(t, "/threads/"+chat.threadID.String()).RequireStatus(t, http.StatusNotFound)
		outsider.Get(t, "/threads/"+chat.threadID.String()+"/messages").RequireStatus(t, http.StatusNotFound)
		requireRefusal(t, outsider.EmitMessage(t, chat.threadID, "Hello"), "not_found")
		requireRefusal(t, outsider.Emit(t, "message:read", fields{"threadId": chat.threadID}), "not_found")
		assert.Empty(t, outsider.listThreads(t, "").Items)
	}
}

func TestWorkshopAsksAtMostThreeQuestionsBeforeQuoting(t *testing.T) {
	chat := createQuestionThread(t)
	chat.workshop.sendMessages(t, chat.threadID, 2)
	colleague := chat.addColleague(t)
	colleague.sendMessages(t, chat.threadID, 1)

	requireRefusal(t, colleague.EmitMessage(t, chat.threadID, "Fourth"), "question_limit")
}

func TestMotoristsReplyLiftsTheQuestionLimit(t *testing.T) {
	chat := createQuestionThread(t)
	chat.workshop.sendMessages(t, chat.threadID, 3)

	chat.motorist.SendMessage(t, chat.threadID, "Only when cold")

	assert.Nil(t, chat.workshop.EmitMessage(t, chat.threadID, "Fourth").Error)
}

func TestQuoteLiftsTheQuestionLimit(t *testing.T) {
	chat := createQuestionThread(t)
	chat.workshop.sendMessages(t, chat.threadID, 3)

	chat.workshop.CreateQuote(t, chat.requestID)

	assert.Nil(t, chat.workshop.EmitMessage(t, chat.threadID, "Fourth").Error)
}

func TestResendOfTheLastAllowedQuestionIsNotRefused(t *testing.T) {
	chat := createQuestionThread(t)
	chat.workshop.sendMessages(t, chat.threadID, 2)
	third := chat.workshop.SendMessage(t, chat.threadID, "Third", fields{"clientId": "third"})

	assert.Equal(t, third.ID, chat.workshop.SendMessage(t, chat.threadID, "Third", fields{"clientId": "third"}).ID)
}

func TestWorkshopCannotAskAboutAnExpiredRequest(t *testing.T) {
	chat := createQuestionThread(t)
	otherWorkshop := chat.server.CreateWorkshop(t)

	chat.server.Clock.Advance(8 * 24 * time.Hour)

	requireRefusal(t, chat.workshop.EmitMessage(t, chat.threadID, "Still there?"), "request_closed")
	otherWorkshop.Post(t, "/threads", fields{"requestId": chat.requestID}).RequireStatus(t, http.StatusConflict)
}

func TestUnapprovedWorkshopCannotAskAboutARequest(t *testing.T) {
	chat := createQuestionThread(t)

	response := chat.server.CreateUnapprovedWorkshop(t).Post(t, "/threads", fields{"requestId": chat.requestID})

	response.RequireStatus(t, http.StatusForbidden)
}

func TestUnapprovedWorkshopStillChatsAboutItsJob(t *testing.T) {
	chat := createJobThread(t)

	chat.server.RevokeApproval(t, chat.workshop.Client)

	assert.Nil(t, chat.workshop.EmitMessage(t, chat.threadID, "Ready at 5").Error)
	assert.Nil(t, chat.motorist.EmitMessage(t, chat.threadID, "Thanks").Error)
}

func TestUnapprovedWorkshopLosesItsOtherThreads(t *testing.T) {
	chat := createGeneralThread(t)
	chat.motorist.SendMessage(t, chat.threadID, "Hello")

	chat.server.RevokeApproval(t, chat.workshop.Client)

	assert.Empty(t, chat.workshop.listThreads(t, "").Items)
	assert.Equal(t, openapi.UnreadCounts{}, chat.workshop.getUnreadCounts(t))
	requireRefusal(t, chat.workshop.EmitMessage(t, chat.threadID, "Hi"), "not_found")
}

func TestMessageToAWorkshopThatLostApprovalIsRefused(t *testing.T) {
	chat := createGeneralThread(t)

	chat.server.RevokeApproval(t, chat.workshop.Client)

	requireRefusal(t, chat.motorist.EmitMessage(t, chat.threadID, "Hello?"), "workshop_unavailable")
}

func TestMotoristCannotStartAThreadWithAnUnapprovedWorkshop(t *testing.T) {
	chat := createParticipants(t)

	chat.server.RevokeApproval(t, chat.workshop.Client)

	chat.motorist.Post(t, "/threads", fields{"workshopId": chat.workshop.WorkshopID()}).RequireStatus(t, http.StatusNotFound)
}

func TestMotoristsBlockStopsMessagesBothWays(t *testing.T) {
	chat := createGeneralThread(t)

	chat.motorist.Post(t, "/blocks", fields{"partyId": chat.workshop.WorkshopID()}).RequireStatus(t, http.StatusCreated)

	requireRefusal(t, chat.workshop.EmitMessage(t, chat.threadID, "Hello"), "blocked")
	requireRefusal(t, chat.motorist.EmitMessage(t, chat.threadID, "Hello"), "blocked")
}

func TestWorkshopsBlockStopsNewMessages(t *testing.T) {
	chat := createGeneralThread(t)

	chat.workshop.Post(t, "/blocks", fields{"partyId": chat.motorist.User.ID}).RequireStatus(t, http.StatusCreated)

	requireRefusal(t, chat.motorist.EmitMessage(t, chat.threadID, "Hello?"), "blocked")
}

func TestBlockKeepsEarlierMessages(t *testing.T) {
	chat := createGeneralThread(t)
	chat.motorist.SendMessage(t, chat.threadID, "Hello")

	chat.workshop.Post(t, "/blocks", fields{"partyId": chat.motorist.User.ID}).RequireStatus(t, http.StatusCreated)

	assert.Len(t, chat.motorist.listMessages(t, chat.threadID, "").Items, 1)
}
