package repair_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func putDropOff(t *testing.T, client *testserver.Client, jobID uuid.UUID, dropOffAt any) testserver.Response {
	t.Helper()
	return client.Put(t, formatJobPath(jobID)+"/drop-off", fields{"dropOffAt": dropOffAt})
}

func TestDropOffMustBeWithinOpeningHours(t *testing.T) {
	f := startFixture(t, fields{"openingHours": []fields{
		{"weekday": 2, "opensAt": "07:30", "closesAt": "18:00"}, {"weekday": 7, "opensAt": "10:00", "closesAt": "13:00"},
	}})
	job := f.createJob(t)

	for dropOffAt, expectedStatus := range map[time.Time]int{
		buildMarchTime(9, 7, 29):  http.StatusUnprocessableEntity,
		buildMarchTime(9, 7, 30):  http.StatusOK,
		buildMarchTime(9, 17, 59): http.StatusOK,
		buildMarchTime(9, 18, 0):  http.StatusUnprocessableEntity,
		buildMarchTime(10, 12, 0): http.StatusUnprocessableEntity,
		buildMarchTime(14, 12, 0): http.StatusOK,
	} {
		assert.Equal(t, expectedStatus, putDropOff(t, f.motorist, job.ID, dropOffAt.UTC()).Status, dropOffAt)
	}
}

func TestAcceptRequiresDropOffFromEarliestDay(t *testing.T) {
	f := startFixture(t)
	path := formatQuotePath(f.createQuote(t, fields{"earliestDropOffDate": "2027-03-10"}).ID) + "/accept"

	refusal := f.motorist.Post(t, path, fields{"dropOffAt": buildMarchTime(9, 23, 0)})
	job := testserver.Decode[openapi.Job](t, f.motorist.Post(t, path, fields{"dropOffAt": buildMarchTime(10, 7, 0)}))

	assert.Equal(t, "The workshop can take the vehicle from 10 Mar 2027.", refusal.RequireFieldErrors(t)["dropOffAt"])
	assert.WithinDuration(t, buildMarchTime(10, 7, 0), *job.DropOffAt, 0)
}

func TestDropOffMustBeWithinNextTwelveMonths(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)

	for _, dropOffAt := range []time.Time{buildMarchTime(8, 9, 0), buildMarchTime(9, 9, 0).AddDate(1, 0, 0)} {
		assert.Contains(t, putDropOff(t, f.motorist, job.ID, dropOffAt).RequireFieldErrors(t), "dropOffAt")
	}
}

func TestRepeatedDropOffTellsOtherPartyOnce(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)

	for range 2 {
		putDropOff(t, f.motorist, job.ID, buildMarchTime(9, 9, 30)).RequireStatus(t, http.StatusOK)
	}

	assert.Equal(t, []string{"Drop-off time changed: Mei Lin Tan set the drop-off of SGX1234A for Tue 9 Mar, 9:30 am."},
		f.listNotificationTexts(t, f.workshop, "drop_off_changed"))
}

func TestClearedDropOffAsksOtherPartyToArrangeItInChat(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	putDropOff(t, f.motorist, job.ID, buildMarchTime(9, 9, 30)).RequireStatus(t, http.StatusOK)

	putDropOff(t, f.workshop, job.ID, nil).RequireStatus(t, http.StatusOK)

	assert.Equal(t, []string{"Drop-off time changed: Sin Ming Auto would like to arrange the drop-off of SGX1234A in chat."},
		f.listNotificationTexts(t, f.motorist, "drop_off_changed"))
}

func TestDropOffIsFixedOnceWorkStarts(t *testing.T) {
	f := startFixture(t)

	assertConflict(t, putDropOff(t, f.motorist, f.createJob(t, inProgress).ID, buildMarchTime(9, 9, 0)), "job_in_progress")
}
