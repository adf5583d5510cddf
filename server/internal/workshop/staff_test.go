package workshop_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func removeStaffMember(t *testing.T, caller, member *testserver.Client) testserver.Response {
	t.Helper()
	return caller.Delete(t, "/me/workshop/staff/"+member.User.ID.String())
}

func leaveWorkshop(t *testing.T, member *testserver.Client) {
	t.Helper()
	removeStaffMember(t, member, member).RequireStatus(t, http.StatusNoContent)
}

func TestStaffListHasOwnerThenColleaguesInJoiningOrder(t *testing.T) {
	server := testserver.Start(t)
	server.CreateWorkshop(t)
	owner := server.CreateWorkshop(t)
	firstColleague, secondColleague := server.CreateColleague(t, owner), server.CreateColleague(t, owner)

	page := testserver.Decode[openapi.StaffMemberPage](t, secondColleague.Get(t, "/me/workshop/staff"))

	var actualIDs []uuid.UUID
	for _, member := range page.Items {
		actualIDs = append(actualIDs, member.ID)
	}
	assert.Equal(t, []uuid.UUID{owner.User.ID, firstColleague.User.ID, secondColleague.User.ID}, actualIDs)
}

func TestColleagueEditsTheSharedProfile(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)

	saveProfile(t, server.CreateColleague(t, owner), fields{"name": "Renamed"})

	assert.Equal(t, "Renamed", getProfile(t, owner, owner.WorkshopID()).Name)
}

func TestRemovalEndsAccessAtOnce(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)
	colleague := server.CreateColleague(t, owner)

	removeStaffMember(t, owner, colleague).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, "workshop_required", colleague.Get(t, "/me/workshop/staff").RequireError(t, http.StatusForbidden).Code)
}

func TestColleagueCannotRemoveOwner(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)

	removeStaffMember(t, server.CreateColleague(t, owner), owner).RequireStatus(t, http.StatusForbidden)
}

func TestOwnerCannotRemoveStaffOfAnotherWorkshop(t *testing.T) {
	server := testserver.Start(t)

	removeStaffMember(t, server.CreateWorkshop(t), server.CreateWorkshop(t)).RequireStatus(t, http.StatusNotFound)
}

func TestOwnershipPassesToLongestServingColleague(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)
	firstColleague := server.CreateColleague(t, owner)
	server.CreateColleague(t, owner)

	leaveWorkshop(t, owner)

	assert.True(t, getUser(t, firstColleague).IsWorkshopOwner)
}

func TestOwnershipSkipsASuspendedColleague(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)
	suspendedColleague, activeColleague := server.CreateColleague(t, owner), server.CreateColleague(t, owner)
	server.ExecSQL(t, "UPDATE users SET suspended_at = now() WHERE id = ?", suspendedColleague.User.ID)

	leaveWorkshop(t, owner)

	assert.True(t, getUser(t, activeColleague).IsWorkshopOwner)
}

func TestOwnerLeavingRevokesUnusedCodes(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)
	server.CreateColleague(t, owner)
	code := owner.CreateInvitationCode(t)

	leaveWorkshop(t, owner)

	assert.Equal(t, invalidCodeMessage, owner.JoinWorkshop(t, code).RequireFieldErrors(t)["code"])
}

func TestLastUserLeavingUnlistsWorkshopAndClearsPhone(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t, fields{"phone": "91234567"})

	leaveWorkshop(t, owner)

	assert.Equal(t, 1, server.CountRows(t, "workshops", "unlisted_at IS NOT NULL AND NOT approved AND phone IS NULL"))
}

func TestConcurrentDeparturesLeaveOneOwner(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)
	departingMembers := []*testserver.Client{owner, server.CreateColleague(t, owner), server.CreateColleague(t, owner)}
	remainingColleague := server.CreateColleague(t, owner)

	var calls sync.WaitGroup
	for _, member := range departingMembers {
		calls.Go(func() { leaveWorkshop(t, member) })
	}
	calls.Wait()

	assert.True(t, getUser(t, remainingColleague).IsWorkshopOwner)
}

func TestLastUserLeavingCancelsBookedJobs(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)
	testserver.CreateJob(t, server.CreateMotorist(t), owner)

	leaveWorkshop(t, owner)

	assert.Equal(t, 1, server.CountRows(t, "jobs", "status = 'cancelled'"))
}

func TestJobsStayWithWorkshopWhenOwnerLeaves(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)
	colleague := server.CreateColleague(t, owner)
	job := testserver.CreateJob(t, server.CreateMotorist(t), owner)

	leaveWorkshop(t, owner)

	assert.Equal(t, openapi.JobStatusInProgress, colleague.MoveJob(t, job.ID, openapi.JobStatusInProgress).Status)
}
