package identity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/dev/fake"
	"pitkaki/server/internal/testserver"
)

const failedLink = "pitkaki://identity/return?error=failed"

func TestImportIsUnavailableWithoutProvider(t *testing.T) {
	motorist := testserver.Start(t).CreateMotorist(t)

	motorist.Post(t, "/identity/start", nil).RequireStatus(t, http.StatusServiceUnavailable)
}

func TestWorkshopCannotStartImport(t *testing.T) {
	server, _ := startServer(t)

	server.CreateWorkshop(t).Post(t, "/identity/start", nil).RequireStatus(t, http.StatusForbidden)
}

func TestReturnURLMustLeadToApp(t *testing.T) {
	_, motorist := startServer(t)

	for _, returnURL := range []string{"https://other.test/", "https://app.pitkaki.test@other.test/", "pitkaki://identity/return#"} {
		assert.Contains(t, motorist.Post(t, "/identity/start", fields{"returnUrl": returnURL}).RequireFieldErrors(t), "returnUrl")
	}
}

func TestCancelledSignInReturnsErrorAndStoresNothing(t *testing.T) {
	server, motorist := startServer(t)

	link := sendCallback(t, server, startImport(t, motorist), "error=access_denied")

	assert.Equal(t, "pitkaki://identity/return?error=cancelled", link)
	assert.Zero(t, server.CountRows(t, "identity_imports", "true"))
}

func TestProviderFailureReturnsErrorAndStoresNothing(t *testing.T) {
	server, motorist := startServer(t)

	link := sendCallback(t, server, startImport(t, motorist), "code=refused")

	assert.Equal(t, failedLink, link)
	assert.Zero(t, server.CountRows(t, "identity_imports", "true"))
}

func TestCallbackWorksOnce(t *testing.T) {
	server, motorist := startServer(t)
	state := startImport(t, motorist)
	sendCallback(t, server, state, "code="+fake.IdentityCode)

	assert.Equal(t, failedLink, sendCallback(t, server, state, "code="+fake.IdentityCode))
}

func TestNewImportReplacesEarlierOne(t *testing.T) {
	server, motorist := startServer(t)
	earlierCode := authorizeImport(t, server, motorist)

	laterCode := authorizeImport(t, server, motorist)

	motorist.Get(t, "/identity/result?code="+earlierCode).RequireStatus(t, http.StatusNotFound)
	motorist.Get(t, "/identity/result?code="+laterCode).RequireStatus(t, http.StatusOK)
}

func TestSignInExpiresAfter15Minutes(t *testing.T) {
	server, motorist := startServer(t)
	state := startImport(t, motorist)

	server.Clock.Advance(15 * time.Minute)

	assert.Equal(t, failedLink, sendCallback(t, server, state, "code="+fake.IdentityCode))
}

func TestResultExpiresAfter15Minutes(t *testing.T) {
	server, motorist := startServer(t)
	code := authorizeImport(t, server, motorist)

	server.Clock.Advance(15 * time.Minute)

	motorist.Get(t, "/identity/result?code="+code).RequireStatus(t, http.StatusNotFound)
}

func TestResultNeedsCodeOfReturnLink(t *testing.T) {
	server, motorist := startServer(t)
	state := startImport(t, motorist)
	sendCallback(t, server, state, "code="+fake.IdentityCode)

	motorist.Get(t, "/identity/result?code="+state).RequireStatus(t, http.StatusNotFound)
}

func TestResultNeedsSessionThatStartedImport(t *testing.T) {
	server, motorist := startServer(t)
	code := authorizeImport(t, server, motorist)

	otherSession := server.SignIn(t, *motorist.User.Email)

	otherSession.Get(t, "/identity/result?code="+code).RequireStatus(t, http.StatusNotFound)
	confirmImport(t, otherSession, code, "SCY79G").RequireStatus(t, http.StatusNotFound)
}

func TestSignOutDeletesImport(t *testing.T) {
	server, motorist := startServer(t)
	authorizeImport(t, server, motorist)

	motorist.Post(t, "/auth/sign-out", nil).RequireStatus(t, http.StatusNoContent)

	assert.Zero(t, server.CountRows(t, "identity_imports", "true"))
}

func TestSweepDeletesOnlyExpiredImports(t *testing.T) {
	server, motorist := startServer(t)
	authorizeImport(t, server, motorist)
	server.Clock.Advance(15 * time.Minute)
	startImport(t, server.CreateMotorist(t))

	require.NoError(t, server.Identity.DeleteExpiredImports(t.Context()))

	assert.Zero(t, server.CountRows(t, "identity_imports", "details IS NOT NULL"))
	assert.Equal(t, 1, server.CountRows(t, "identity_imports", "true"))
}
