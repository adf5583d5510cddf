package workshop_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

const invalidCodeMessage = "This code is wrong, used or expired. Ask the owner for a new one."

func createInvitationCode(t *testing.T, owner *testserver.Client) string {
	t.Helper()
	return testserver.Decode[openapi.Invitation](t, owner.Post(t, "/me/workshop/invitations", nil)).Code
}

func joinWorkshop(t *testing.T, user *testserver.Client, code string) testserver.Response {
	t.Helper()
	return user.Post(t, "/me/workshop/join", fields{"code": code})
}

func createUserWithoutWorkshop(t *testing.T, server *testserver.Server) *testserver.Client {
	t.Helper()
	return server.CreateUser(t, openapi.RoleWorkshop, "Siti Aminah")
}

func TestInvitationCodeToleratesSpacesAndCase(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)
	typedCode := " " + strings.ToLower(strings.ReplaceAll(createInvitationCode(t, owner), "-", " "))

	workshop := testserver.Decode[openapi.Workshop](t, joinWorkshop(t, createUserWithoutWorkshop(t, server), typedCode))

	assert.Equal(t, owner.WorkshopID(), workshop.ID)
}

func TestInvitationCodeIsNotStored(t *testing.T) {
	server := testserver.Start(t)

	code := createInvitationCode(t, server.CreateWorkshop(t))

	assert.Zero(t, server.CountRows(t, "invitations", "CAST(invitations AS text) ILIKE ?", "%"+strings.ReplaceAll(code, "-", "%")+"%"))
}

func TestConcurrentJoinsWithOneCodeAdmitOneUser(t *testing.T) {
	server := testserver.Start(t)
	code := createInvitationCode(t, server.CreateWorkshop(t))
	users := []*testserver.Client{createUserWithoutWorkshop(t, server), createUserWithoutWorkshop(t, server)}

	statuses := make([]int, len(users))
	var calls sync.WaitGroup
	for index, user := range users {
		calls.Go(func() { statuses[index] = joinWorkshop(t, user, code).Status })
	}
	calls.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
}

func TestInvitationExpiresAfter48Hours(t *testing.T) {
	server := testserver.Start(t)
	code := createInvitationCode(t, server.CreateWorkshop(t))
	server.Clock.Advance(48 * time.Hour)

	response := joinWorkshop(t, createUserWithoutWorkshop(t, server), code)

	assert.Equal(t, invalidCodeMessage, response.RequireFieldErrors(t)["code"])
}

func TestWrongInvitationCodeIsRefused(t *testing.T) {
	server := testserver.Start(t)
	createInvitationCode(t, server.CreateWorkshop(t))

	response := joinWorkshop(t, createUserWithoutWorkshop(t, server), "AAAA-BBBB-CCCC")

	assert.Equal(t, invalidCodeMessage, response.RequireFieldErrors(t)["code"])
}

func TestOnlyOwnerCreatesInvitations(t *testing.T) {
	server := testserver.Start(t)
	colleague := createColleague(t, server, server.CreateWorkshop(t))

	colleague.Post(t, "/me/workshop/invitations", nil).RequireStatus(t, http.StatusForbidden)
}

func TestMotoristCannotJoinWorkshop(t *testing.T) {
	server := testserver.Start(t)
	code := createInvitationCode(t, server.CreateWorkshop(t))

	joinWorkshop(t, server.CreateMotorist(t), code).RequireStatus(t, http.StatusForbidden)
}

func TestStaffCannotJoinSecondWorkshop(t *testing.T) {
	server := testserver.Start(t)
	code := createInvitationCode(t, server.CreateWorkshop(t))

	response := joinWorkshop(t, server.CreateWorkshop(t), code)

	assert.Equal(t, "already_in_workshop", response.RequireError(t, http.StatusConflict).Code)
}

func TestUnusedInvitationsAreLimitedUntilTheyExpire(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)
	for range 20 {
		createInvitationCode(t, owner)
	}

	owner.Post(t, "/me/workshop/invitations", nil).RequireStatus(t, http.StatusConflict)
	server.Clock.Advance(48 * time.Hour)
	owner.Post(t, "/me/workshop/invitations", nil).RequireStatus(t, http.StatusCreated)
}

func TestFullWorkshopAdmitsNoMoreStaff(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)
	server.ExecSQL(t, `INSERT INTO users (role, email, workshop_id)
		SELECT 'workshop', index || '@pitkaki.test', ? FROM generate_series(1, 49) AS index`, owner.WorkshopID())

	response := joinWorkshop(t, createUserWithoutWorkshop(t, server), createInvitationCode(t, owner))

	assert.Equal(t, "staff_limit", response.RequireError(t, http.StatusConflict).Code)
}
