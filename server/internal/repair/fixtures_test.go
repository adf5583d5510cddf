package repair_test

import (
	"flag"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

type fields = testserver.Fields

const (
	booked     = openapi.JobStatusBooked
	inProgress = openapi.JobStatusInProgress
	ready      = openapi.JobStatusReady
	collected  = openapi.JobStatusCollected
	cancelled  = openapi.JobStatusCancelled

	day             = 24 * time.Hour
	requestLifetime = 7 * day
)

// TestMain gives rapid a fixed seed and few checks, since each check calls the database. Flags override both.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.checks": "20", "rapid.seed": "1"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

// fixture is a server with one motorist and one approved workshop. Its clock starts on Monday 8 March 2027 at 10:00.
type fixture struct {
	*testserver.Server
	motorist *testserver.Client
	workshop *testserver.Client
}

func startFixture(t *testing.T, workshopOverrides ...fields) fixture {
	t.Helper()
	server := testserver.Start(t)
	server.Clock.Set(buildMarchTime(8, 10, 0))
	workshop := server.CreateWorkshop(t, testserver.MergeFields(fields{"name": "Sin Ming Auto"}, workshopOverrides))
	return fixture{Server: server, motorist: server.CreateMotorist(t), workshop: workshop}
}

// buildMarchTime returns a Singapore time in March 2027.
func buildMarchTime(dayOfMonth, hour, minute int) time.Time {
	return time.Date(2027, time.March, dayOfMonth, hour, minute, 0, 0, calendar.Singapore)
}

// createQuote returns the workshop's quote for a new request about the vehicle SGX1234A.
func (f fixture) createQuote(t *testing.T, overrides ...fields) openapi.Quote {
	t.Helper()
	vehicle := f.motorist.CreateVehicle(t, fields{"plate": "SGX1234A"})
	return f.workshop.CreateQuote(t, f.motorist.CreateRequest(t, fields{"vehicleId": vehicle.ID}).ID, overrides...)
}

// createJob returns a job for SGX1234A that the workshop has moved through statuses.
func (f fixture) createJob(t *testing.T, statuses ...openapi.JobStatus) openapi.Job {
	t.Helper()
	job := f.motorist.AcceptQuote(t, f.createQuote(t).ID)
	if len(statuses) == 0 {
		return job
	}
	return f.workshop.MoveJob(t, job.ID, statuses...)
}

func (f fixture) createChangeOrder(t *testing.T, jobID uuid.UUID, overrides ...fields) openapi.ChangeOrder {
	t.Helper()
	body := testserver.MergeFields(fields{"description": "Replace the rotors", "priceCents": 8000}, overrides)
	return testserver.Decode[openapi.ChangeOrder](t, f.workshop.Post(t, formatJobPath(jobID)+"/change-orders", body))
}

func (f fixture) approveChangeOrder(t *testing.T, id uuid.UUID) {
	t.Helper()
	f.motorist.Post(t, formatChangeOrderPath(id)+"/approve", nil).RequireStatus(t, http.StatusOK)
}

// listNotificationTexts returns "title: body" for each notification of kind to recipient, oldest first.
func (f fixture) listNotificationTexts(t *testing.T, recipient *testserver.Client, kind string) []string {
	t.Helper()
	var texts []string
	err := f.DB.Table("notifications").Where("kind = ? AND (user_id = ? OR workshop_id = ?)", kind, recipient.User.ID, recipient.User.WorkshopID).
		Order("created_at").Pluck("title || ': ' || body", &texts).Error
	require.NoError(t, err)
	return texts
}

func listQuotes(t *testing.T, client *testserver.Client, requestID uuid.UUID) []openapi.Quote {
	t.Helper()
	return testserver.Decode[openapi.QuotePage](t, client.Get(t, formatRequestPath(requestID)+"/quotes")).Items
}

// listIDs returns the id of each row on the page at path.
func listIDs(t *testing.T, client *testserver.Client, path string) []uuid.UUID {
	t.Helper()
	var ids []uuid.UUID
	for _, item := range testserver.Decode[struct{ Items []struct{ ID uuid.UUID } }](t, client.Get(t, path)).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func assertConflict(t *testing.T, response testserver.Response, expectedCode string) {
	t.Helper()
	assert.Equal(t, expectedCode, response.RequireError(t, http.StatusConflict).Code)
}

func formatRequestPath(id uuid.UUID) string     { return "/requests/" + id.String() }
func formatQuotePath(id uuid.UUID) string       { return "/quotes/" + id.String() }
func formatJobPath(id uuid.UUID) string         { return "/jobs/" + id.String() }
func formatChangeOrderPath(id uuid.UUID) string { return "/change-orders/" + id.String() }
