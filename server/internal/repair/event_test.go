package repair_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/testserver"
)

func waitForUpdatedID(t *testing.T, socket *testserver.Socket, name string) uuid.UUID {
	t.Helper()
	return testserver.WaitForEvent[struct{ ID uuid.UUID }](t, socket, name).ID
}

func TestNewRequestReachesOnlyWorkshopsInItsArea(t *testing.T) {
	f := startFixture(t, fields{"areas": []string{"bishan"}})
	socket := f.workshop.ConnectSocket(t)

	f.motorist.CreateRequest(t, fields{"area": "tampines"})
	request := f.motorist.CreateRequest(t, fields{"area": "bishan"})

	assert.Equal(t, request.ID, waitForUpdatedID(t, socket, "request:updated"))
}

func TestPostingRequestWritesNoNotification(t *testing.T) {
	f := startFixture(t)

	f.motorist.CreateRequest(t)

	assert.Zero(t, f.CountRows(t, "notifications", "true"))
}

func TestJobMoveReachesBothParties(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)
	sockets := []*testserver.Socket{f.motorist.ConnectSocket(t), f.workshop.ConnectSocket(t)}

	job := f.motorist.AcceptQuote(t, quote.ID)

	for _, socket := range sockets {
		assert.Equal(t, job.ID, waitForUpdatedID(t, socket, "job:updated"))
	}
}

func TestWorkshopNotificationWithNameOrPlateMentionsMotorist(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	putDropOff(t, f.motorist, job.ID, buildMarchTime(9, 9, 0))
	f.approveChangeOrder(t, f.createChangeOrder(t, job.ID).ID)
	f.motorist.MoveJob(t, job.ID, cancelled)

	const isPersonal = "workshop_id IS NOT NULL AND title || body ~ 'SGX1234A|Mei Lin'"
	assert.Equal(t, 4, f.CountRows(t, "notifications", isPersonal))
	assert.Zero(t, f.CountRows(t, "notifications", isPersonal+" AND mentioned_user_id IS DISTINCT FROM ?", f.motorist.User.ID))
}
