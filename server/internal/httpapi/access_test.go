package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/dev/fake"
	"pitkaki/server/internal/app"
	"pitkaki/server/internal/config"
	"pitkaki/server/internal/contract"
	"pitkaki/server/internal/testserver"
)

// startPermissiveServer has every provider and no rate limit, so that only access and input decide a status.
func startPermissiveServer(t *testing.T) *testserver.Server {
	t.Helper()
	return testserver.Start(t, func(settings *config.Config, dependencies *app.Dependencies) {
		const unlimited = 1_000_000
		settings.WritesPerMinute = unlimited
		settings.CodeLimits = config.CodeLimits{PerContactPerHour: unlimited, PerAddressPerHour: unlimited, SMSPerDay: unlimited}
		dependencies.Identity = &fake.IdentityProvider{}
	})
}

func assertStatus(t *testing.T, caller *testserver.Client, callerName string, operation contract.Operation, testCase operationCase, expectedStatus int) {
	t.Helper()
	response := caller.SendJSON(t, operation.Method, testCase.formatPath(operation)+testCase.query, testCase.body)
	actualStatus := response.Status
	if actualStatus < http.StatusBadRequest {
		actualStatus = allowed
	}
	assert.Equal(t, expectedStatus, actualStatus, "%s as %s: %s", operation.OperationID, callerName, response.Body)
}

func TestEveryOperationFollowsItsAccessRule(t *testing.T) {
	server := startPermissiveServer(t)
	_, cases := createOperationCases(t, server)

	for _, operation := range loadOperations(t) {
		testCase, hasRule := cases[operation.OperationID]
		if !assert.True(t, hasRule, "operation %s has no access rule in createOperationCases", operation.OperationID) {
			continue
		}
		rule := testCase.rule
		signedOutStatus := http.StatusUnauthorized
		if rule.isPublic {
			signedOutStatus = rule.motorist
		}
		// Each caller is new, because an allowed call can end a session or delete an account.
		assertStatus(t, server.NewClient(), "signed out", operation, testCase, signedOutStatus)
		assertStatus(t, server.CreateMotorist(t), "another motorist", operation, testCase, rule.motorist)
		assertStatus(t, server.CreateWorkshop(t), "another workshop", operation, testCase, rule.workshop)
		assertStatus(t, server.CreateUnapprovedWorkshop(t), "an unapproved workshop", operation, testCase, rule.unapprovedWorkshop)
	}
}
