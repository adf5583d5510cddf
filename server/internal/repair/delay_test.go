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

func (f fixture) postDelay(t *testing.T, jobID uuid.UUID, readyAt time.Time) testserver.Response {
	t.Helper()
	return f.workshop.Post(t, formatJobPath(jobID)+"/delay", fields{"readyAt": readyAt, "reason": "The part is late."})
}

func TestDelayKeepsAgreedEstimate(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress)

	delayedJob := testserver.Decode[openapi.Job](t, f.postDelay(t, job.ID, buildMarchTime(11, 15, 0)))

	assert.Equal(t, job.EstimatedReadyAt, delayedJob.EstimatedReadyAt)
	assert.WithinDuration(t, buildMarchTime(11, 15, 0), *delayedJob.RevisedReadyAt, 0)
}

func TestRepeatedDelayNotifiesOnce(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress)

	for range 2 {
		f.postDelay(t, job.ID, buildMarchTime(11, 15, 0)).RequireStatus(t, http.StatusOK)
	}

	assert.Equal(t, []string{"SGX1234A will take longer: Sin Ming Auto now expects it by Thu 11 Mar, 3:00 pm. Reason: The part is late."},
		f.listNotificationTexts(t, f.motorist, "job_delayed"))
}

func TestDelayMustBeLaterThanAgreedEstimate(t *testing.T) {
	f := startFixture(t)

	assert.Contains(t, f.postDelay(t, f.createJob(t, inProgress).ID, buildMarchTime(9, 9, 0)).RequireFieldErrors(t), "readyAt")
}

func TestDelayNeedsJobInProgress(t *testing.T) {
	f := startFixture(t)

	assertConflict(t, f.postDelay(t, f.createJob(t).ID, buildMarchTime(11, 9, 0)), "job_booked")
}

func TestApprovedHoursThatCoverDelayClearIt(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress)
	f.postDelay(t, job.ID, buildMarchTime(9, 12, 0)).RequireStatus(t, http.StatusOK)

	f.approveChangeOrder(t, f.createChangeOrder(t, job.ID, fields{"extraHours": 8}).ID)

	assert.Nil(t, f.motorist.GetJob(t, job.ID).RevisedReadyAt)
}
