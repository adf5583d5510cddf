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

func createUserWithoutWorkshop(t *testing.T, server *testserver.Server) *testserver.Client {
	t.Helper()
	return server.CreateUser(t, openapi.RoleWorkshop, "Siti Aminah")
}

func TestInvitationCodeToleratesSpacesAndCase(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)
	typedCode := " " + strings.ToLower(strings.ReplaceAll(owner.CreateInvitationCode(t), "-", " "))

	workshop := testserver.Decode[openapi.Workshop](t, createUserWithoutWorkshop(t, server).JoinWorkshop(t, typedCode))

	assert.Equal(t, owner.WorkshopID(), workshop.ID)
}

func TestInvitationCodeIsNotStored(t *testing.T) {
	server := testserver.Start(t)

	code := server.CreateWorkshop(t).CreateInvitationCode(t)

	assert.Zero(t, server.CountRows(t, "invitations", "CAST(invitations AS text) ILIKE ?", "%"+strings.ReplaceAll(code, "-", "%")+"%"))
}

func TestConcurrentJoinsWithOneCodeAdmitOneUser(t *testing.T) {
	server := testserver.Start(t)
	code := server.CreateWorkshop(t).CreateInvitationCode(t)
	users := []*testserver.Client{createUserWithoutWorkshop(t, server), createUserWithoutWorkshop(t, server)}

	statuses := make([]int, len(users))
	var calls sync.WaitGroup
	for index, user := range users {
		calls.Go(func() { statuses[index] = user.JoinWorkshop(t, code).Status })
	}
	calls.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
}

func TestInvitationExpiresAfter48Hours(t *testing.T) {
	server := testserver.Start(t)
	code := server.CreateWorkshop(t).CreateInvitationCode(t)
	server.Clock.Advance(48 * time.Hour)

	response := createUserWithoutWorkshop(t, server).JoinWorkshop(t, code)

	assert.Equal(t, invalidCodeMessage, response.RequireFieldErrors(t)["code"])
}

func TestWrongInvitationCodeIsRefused(t *testing.T) {
	server := testserver.Start(t)
	server.CreateWorkshop(t).CreateInvitationCode(t)

	response := createUserWithoutWorkshop(t, server).JoinWorkshop(t, "AAAA-BBBB-CCCC")

	assert.Equal(t, invalidCodeMessage, response.RequireFieldErrors(t)["code"])
}

func TestOnlyOwnerCreatesInvitations(t *testing.T) {
	server := testserver.Start(t)
	colleague := server.CreateColleague(t, server.CreateWorkshop(t))

	colleague.Post(t, "/me/workshop/invitations", nil).RequireStatus(t, http.StatusForbidden)
}

func TestMotoristCannotJoinWorkshop(t *testing.T) {
	server := testserver.Start(t)
	code := server.CreateWorkshop(t).CreateInvitationCode(t)

	server.CreateMotorist(t).JoinWorkshop(t, code).RequireStatus(t, http.StatusForbidden)
}

func TestStaffCannotJoinSecondWorkshop(t *testing.T) {
	server := testserver.Start(t)
	code := server.CreateWorkshop(t).CreateInvitationCode(t)

	response := server.CreateWorkshop(t).JoinWorkshop(t, code)

	assert.Equal(t, "already_in_workshop", response.RequireError(t, http.StatusConflict).Code)
}

func createOwnerWithTwentyCodes(t *testing.T, server *testserver.Server) *testserver.Client {
	t.Helper()
	owner := server.CreateWorkshop(t)
	for range 20 {
		owner.CreateInvitationCode(t)
	}
	return owner
}

func TestWorkshopHasAtMostTwentyUnusedCodes(t *testing.T) {
	owner := createOwnerWithTwentyCodes(t, testserver.Start(t))

	owner.Post(t, "/me/workshop/invitations", nil).RequireStatus(t, http.StatusConflict)
}

func TestExpiredCodesDoNotCountAsUnused(t *testing.T) {
	server := testserver.Start(t)
	owner := createOwnerWithTwentyCodes(t, server)

	server.Clock.Advance(48 * time.Hour)

	owner.Post(t, "/me/workshop/invitations", nil).RequireStatus(t, http.StatusCreated)
}

func TestFullWorkshopAdmitsNoMoreStaff(t *testing.T) {
	server := testserver.Start(t)
	owner := server.CreateWorkshop(t)
	server.ExecSQL(t, `INSERT INTO users (role, email, workshop_id)
		SELECT 'workshop', index || '@pitkaki.test', ? FROM generate_series(1, 49) AS index`, owner.WorkshopID())

	response := createUserWithoutWorkshop(t, server).JoinWorkshop(t, owner.CreateInvitationCode(t))

	assert.Equal(t, "staff_limit", response.RequireError(t, http.StatusConflict).Code)
}
