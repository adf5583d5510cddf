package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func TestRoleCannotChangeAfterRegistration(t *testing.T) {
	motorist := testserver.Start(t).CreateMotorist(t)

	response := motorist.Post(t, "/me/registration", fields{"role": "workshop", "displayName": "Ravi"})

	assert.Equal(t, "already_registered", response.RequireError(t, http.StatusConflict).Code)
}

func TestRepeatedRegistrationChangesNothing(t *testing.T) {
	motorist := testserver.Start(t).CreateMotorist(t)

	response := motorist.Post(t, "/me/registration", fields{"role": "motorist", "displayName": "Another name"})

	assert.Equal(t, motorist.User, testserver.Decode[openapi.User](t, response))
}

func TestUnregisteredUserCannotUpdateName(t *testing.T) {
	client := testserver.Start(t).SignIn(t, emailAddress)

	client.Put(t, "/me", fields{"displayName": "Mei"}).RequireStatus(t, http.StatusForbidden)
}

func TestNameIsTrimmedAndCountedInCodePoints(t *testing.T) {
	motorist := testserver.Start(t).CreateMotorist(t)
	longestName := strings.Repeat("陈", 60)

	user := testserver.Decode[openapi.User](t, motorist.Put(t, "/me", fields{"displayName": " " + longestName + " "}))

	assert.Equal(t, longestName, user.DisplayName)
}

func TestBlankNameIsRefused(t *testing.T) {
	response := testserver.Start(t).CreateMotorist(t).Put(t, "/me", fields{"displayName": "  "})

	assert.Contains(t, response.RequireFieldErrors(t), "displayName")
}

func TestRoleIsNotWritableThroughUpdate(t *testing.T) {
	response := testserver.Start(t).CreateMotorist(t).Put(t, "/me", fields{"displayName": "Mei", "role": "workshop"})

	assert.Contains(t, response.RequireFieldErrors(t), "role")
}

func TestNameChangeKeepsNewRequestsSwitchOff(t *testing.T) {
	owner := testserver.Start(t).CreateWorkshop(t)
	owner.Put(t, "/me", fields{"displayName": "Ravi", "notifyNewRequests": false}).RequireStatus(t, http.StatusOK)

	user := testserver.Decode[openapi.User](t, owner.Put(t, "/me", fields{"displayName": "Ravi K"}))

	assert.False(t, user.NotifyNewRequests)
}
