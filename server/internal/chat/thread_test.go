package chat_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
)

func TestMotoristAndWorkshopHaveOneGeneralThread(t *testing.T) {
	chat := createGeneralThread(t)

	thread := chat.motorist.OpenThread(t, fields{"workshopId": chat.workshop.WorkshopID()})

	assert.Equal(t, chat.threadID, thread.ID)
	assert.Equal(t, openapi.ThreadKindGeneral, thread.Kind)
}

func TestConcurrentOpensGiveOneJobThread(t *testing.T) {
	chat := createParticipants(t)
	requestID := chat.motorist.CreateRequest(t).ID
	chat.workshop.CreateQuote(t, requestID)

	var openers sync.WaitGroup
	for _, opener := range []participant{chat.motorist, chat.workshop, chat.motorist, chat.workshop} {
		openers.Go(func() { opener.OpenThread(t, fields{"requestId": requestID, "workshopId": chat.workshop.WorkshopID()}) })
	}
	openers.Wait()

	assert.Equal(t, 1, chat.server.CountRows(t, "threads", "kind = 'job'"))
}

func TestMotoristCannotOpenAThreadOnSomeoneElsesRequest(t *testing.T) {
	chat := createJobThread(t)

	body := fields{"requestId": chat.requestID, "workshopId": chat.workshop.WorkshopID()}
	chat.server.CreateMotorist(t).Post(t, "/threads", body).RequireStatus(t, http.StatusNotFound)
}

func TestMotoristOpensAJobThreadOnlyWithAWorkshopThatQuoted(t *testing.T) {
	chat := createParticipants(t)

	body := fields{"requestId": chat.motorist.CreateRequest(t).ID, "workshopId": chat.workshop.WorkshopID()}
	chat.motorist.Post(t, "/threads", body).RequireStatus(t, http.StatusNotFound)
}

func TestWorkshopCannotStartAGeneralThread(t *testing.T) {
	chat := createParticipants(t)

	response := chat.workshop.Post(t, "/threads", fields{"workshopId": chat.workshop.WorkshopID()})

	assert.Contains(t, response.RequireFieldErrors(t), "requestId")
}

func TestEmptyThreadIsListedOnlyForTheSideThatOpenedIt(t *testing.T) {
	chat := createGeneralThread(t)
	assert.Len(t, chat.motorist.listThreads(t, "").Items, 1)
	assert.Empty(t, chat.workshop.listThreads(t, "").Items)

	chat.motorist.SendMessage(t, chat.threadID, "Hello")

	assert.Len(t, chat.workshop.listThreads(t, "").Items, 1)
}

func TestWorkshopLearnsTheNameOnlyOnceItWrites(t *testing.T) {
	chat := createQuestionThread(t)
	assert.Equal(t, "Motorist", chat.workshop.GetThread(t, chat.threadID).OtherPartyName)

	chat.workshop.SendMessage(t, chat.threadID, "Front or rear?")

	assert.Equal(t, "Mei Lin Tan", chat.workshop.GetThread(t, chat.threadID).OtherPartyName)
}

func TestAcceptedWorkshopSeesTheNameInAnEmptyThread(t *testing.T) {
	chat := createJobThread(t)

	assert.Equal(t, "Mei Lin Tan", chat.workshop.GetThread(t, chat.threadID).OtherPartyName)
}

func TestThreadsPageByLatestMessageWithTheirPreviews(t *testing.T) {
	chat := createGeneralThread(t)
	otherThread := chat.motorist.OpenThread(t, fields{"workshopId": chat.server.CreateWorkshop(t).WorkshopID()})
	chat.motorist.SendMessage(t, otherThread.ID, "Older")
	chat.motorist.SendMessage(t, chat.threadID, "Newer")

	firstPage := chat.motorist.listThreads(t, "limit=1")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := chat.motorist.listThreads(t, "limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, "Newer", firstPage.Items[0].LastMessage.Body)
	assert.Equal(t, "Older", lastPage.Items[0].LastMessage.Body)
}

func TestJobThreadsAreListedApartFromGeneralOnes(t *testing.T) {
	chat := createJobThread(t)
	chat.motorist.OpenThread(t, fields{"workshopId": chat.workshop.WorkshopID()})
	chat.workshop.SendMessage(t, chat.threadID, "Hello")

	jobThreads := chat.motorist.listThreads(t, "kind=job").Items

	require.Len(t, jobThreads, 1)
	assert.Equal(t, chat.threadID, jobThreads[0].ID)
}

func TestOnlyTheAcceptedWorkshopSeesThePlateAndJob(t *testing.T) {
	chat := createQuestionThread(t)
	acceptedWorkshop := chat.server.CreateWorkshop(t)
	job := chat.motorist.AcceptQuote(t, acceptedWorkshop.CreateQuote(t, chat.requestID).ID)

	acceptedThread := acceptedWorkshop.OpenThread(t, fields{"requestId": chat.requestID})
	otherThread := chat.workshop.GetThread(t, chat.threadID)

	assert.NotNil(t, acceptedThread.Vehicle.Plate)
	assert.Equal(t, &job.ID, acceptedThread.JobID)
	assert.Nil(t, otherThread.Vehicle.Plate)
	assert.Nil(t, otherThread.JobID)
}
