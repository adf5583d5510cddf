package identity_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/dev/fake"
	"pitkaki/server/internal/app"
	"pitkaki/server/internal/config"
	"pitkaki/server/internal/identity"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

type fields = testserver.Fields

var testPerson = identity.Person{
	LicenceClasses: []string{"3", "2B"},
	Vehicles: []identity.Vehicle{
		{Plate: "SCY79G", Make: "HONDA", Model: "VEZEL", RoadTaxExpiry: "2027-11-18"},
		{Plate: "FX1426B", Make: "YAMAHA", Year: "2019"},
	},
}

func startServer(t *testing.T) (*testserver.Server, *testserver.Client) {
	server := testserver.Start(t, testserver.WithoutResendInterval, func(settings *config.Config, dependencies *app.Dependencies) {
		settings.Identity.ReturnURLPrefixes = []string{"pitkaki://", "https://app.pitkaki.test"}
		dependencies.Identity = &fake.IdentityProvider{Person: testPerson}
	})
	return server, server.CreateMotorist(t)
}

func getQueryParameter(t *testing.T, link, name string) string {
	t.Helper()
	parsed, err := url.Parse(link)
	require.NoError(t, err)
	return parsed.Query().Get(name)
}

// startImport returns the state of a new import.
func startImport(t *testing.T, motorist *testserver.Client) string {
	t.Helper()
	return getQueryParameter(t, testserver.Decode[openapi.IdentityStart](t, motorist.Post(t, "/identity/start", nil)).URL, "state")
}

// sendCallback calls the callback as the browser does, with no session, and returns the link to the app.
func sendCallback(t *testing.T, server *testserver.Server, state, outcome string) string {
	t.Helper()
	response := server.NewClient().Get(t, "/identity/callback?state="+state+"&"+outcome)
	response.RequireStatus(t, http.StatusFound)
	return response.Header.Get("Location")
}

// authorizeImport returns the one-time code of a new import.
func authorizeImport(t *testing.T, server *testserver.Server, motorist *testserver.Client) string {
	t.Helper()
	return getQueryParameter(t, sendCallback(t, server, startImport(t, motorist), "code="+fake.IdentityCode), "code")
}

func confirmImport(t *testing.T, motorist *testserver.Client, code string, plates ...string) testserver.Response {
	t.Helper()
	return motorist.Post(t, "/identity/confirm", fields{"code": code, "plates": append([]string{}, plates...), "includeLicence": true})
}

func assertNothingSaved(t *testing.T, server *testserver.Server) {
	t.Helper()
	assert.Zero(t, server.CountRows(t, "vehicles", "source = 'national_id'"))
	assert.Zero(t, server.CountRows(t, "driver_profiles", "true"))
}
