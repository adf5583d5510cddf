package workshop_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

// trackRecordFixture is a workshop with four faultless collected jobs, and a fifth in progress at S$250 for 24 hours.
type trackRecordFixture struct {
	server          *testserver.Server
	motorist, owner *testserver.Client
	jobID           uuid.UUID
}

func createTrackRecordFixture(t *testing.T) trackRecordFixture {
	t.Helper()
	server := testserver.Start(t)
	motorist, owner := server.CreateMotorist(t), server.CreateWorkshop(t)
	for range 4 {
		testserver.CreateCollectedJob(t, motorist, owner)
	}
	job := owner.MoveJob(t, testserver.CreateJob(t, motorist, owner).ID, openapi.JobStatusInProgress)
	return trackRecordFixture{server: server, motorist: motorist, owner: owner, jobID: job.ID}
}

func (fixture trackRecordFixture) approveExtraWork(t *testing.T, extraHours int) {
	t.Helper()
	body := fields{"description": "Replace brake fluid", "priceCents": 8000, "extraHours": extraHours}
	order := testserver.Decode[openapi.ChangeOrder](t, fixture.owner.Post(t, fmt.Sprintf("/jobs/%s/change-orders", fixture.jobID), body))
	fixture.motorist.Post(t, fmt.Sprintf("/change-orders/%s/approve", order.ID), nil).RequireStatus(t, http.StatusOK)
}

func (fixture trackRecordFixture) collectJob(t *testing.T, finalPriceCents int) {
	t.Helper()
	fixture.owner.MoveJob(t, fixture.jobID, openapi.JobStatusReady)
	body := fields{"status": "collected", "finalPriceCents": finalPriceCents}
	fixture.owner.Post(t, fmt.Sprintf("/jobs/%s/status", fixture.jobID), body).RequireStatus(t, http.StatusOK)
}

func (fixture trackRecordFixture) getTrackRecord(t *testing.T) *openapi.TrackRecord {
	t.Helper()
	return getProfile(t, fixture.motorist, fixture.owner.WorkshopID()).TrackRecord
}

func TestTrackRecordIsAbsentBelowFiveCollectedJobs(t *testing.T) {
	fixture := createTrackRecordFixture(t)

	assert.Nil(t, fixture.getTrackRecord(t))
}

func TestTrackRecordAppearsAtFiveCollectedJobs(t *testing.T) {
	fixture := createTrackRecordFixture(t)

	fixture.collectJob(t, 25000)

	assert.Equal(t, &openapi.TrackRecord{JobCount: 5, BilledAsQuotedCount: 5, OnTimeCount: 5}, fixture.getTrackRecord(t))
}

func TestDiscountCountsAsBilledAsFirstQuoted(t *testing.T) {
	fixture := createTrackRecordFixture(t)

	fixture.collectJob(t, 20000)

	assert.Equal(t, 5, fixture.getTrackRecord(t).BilledAsQuotedCount)
}

func TestBilledExtraWorkIsNotAsFirstQuoted(t *testing.T) {
	fixture := createTrackRecordFixture(t)
	fixture.approveExtraWork(t, 0)

	fixture.collectJob(t, 33000)

	assert.Equal(t, 4, fixture.getTrackRecord(t).BilledAsQuotedCount)
}

func TestApprovedExtraHoursExtendTheOnTimeDeadline(t *testing.T) {
	fixture := createTrackRecordFixture(t)
	fixture.approveExtraWork(t, 2)
	fixture.server.Clock.Advance(25 * time.Hour)

	fixture.collectJob(t, 25000)

	assert.Equal(t, 5, fixture.getTrackRecord(t).OnTimeCount)
}

func TestRevisedEstimateDoesNotExtendTheOnTimeDeadline(t *testing.T) {
	fixture := createTrackRecordFixture(t)
	fixture.server.ExecSQL(t, "UPDATE jobs SET revised_ready_at = started_at + interval '48 hours' WHERE id = ?", fixture.jobID)
	fixture.server.Clock.Advance(25 * time.Hour)

	fixture.collectJob(t, 25000)

	assert.Equal(t, 4, fixture.getTrackRecord(t).OnTimeCount)
}
