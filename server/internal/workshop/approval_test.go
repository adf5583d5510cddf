package workshop_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/testserver"
	"pitkaki/server/internal/workshop"
)

func countApprovalNotifications(t *testing.T, server *testserver.Server) int {
	t.Helper()
	return server.CountRows(t, "notifications", "kind = ?", workshop.KindApproved)
}

func setApprovalAndSweep(t *testing.T, server *testserver.Server, isApproved bool) {
	t.Helper()
	server.ExecSQL(t, "UPDATE workshops SET approved = ?", isApproved)
	require.NoError(t, server.Workshops.AnnounceApprovalChanges(t.Context()))
}

func TestApprovalIsNotifiedOnceByConcurrentSweeps(t *testing.T) {
	server := testserver.Start(t)
	server.CreateWorkshop(t)

	var sweeps sync.WaitGroup
	for range 3 {
		sweeps.Go(func() { assert.NoError(t, server.Workshops.AnnounceApprovalChanges(t.Context())) })
	}
	sweeps.Wait()

	assert.Equal(t, 1, countApprovalNotifications(t, server))
}

func TestUnapprovedWorkshopIsNotNotified(t *testing.T) {
	server := testserver.Start(t)
	server.CreateUnapprovedWorkshop(t)

	require.NoError(t, server.Workshops.AnnounceApprovalChanges(t.Context()))

	assert.Zero(t, countApprovalNotifications(t, server))
}

func TestRestoredApprovalIsNotifiedAgain(t *testing.T) {
	server := testserver.Start(t)
	server.CreateUnapprovedWorkshop(t)
	setApprovalAndSweep(t, server, true)
	setApprovalAndSweep(t, server, false)

	setApprovalAndSweep(t, server, true)

	assert.Equal(t, 2, countApprovalNotifications(t, server))
}

func TestApprovalReachesStaffsOpenSocket(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateUnapprovedWorkshop(t)
	socket := owner.ConnectSocket(t)

	setApprovalAndSweep(t, server, true)

	assert.Equal(t, owner.WorkshopID(), testserver.WaitForEvent[struct{ ID uuid.UUID }](t, socket, "workshop:updated").ID)
}
