package repair_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func (f fixture) takeServiceRecord(t *testing.T, jobID uuid.UUID) model.ServiceRecord {
	t.Helper()
	var record model.ServiceRecord
	require.NoError(t, f.DB.Where("job_id = ?", jobID).Take(&record).Error)
	return record
}

func postCollection(t *testing.T, client *testserver.Client, jobID uuid.UUID, details fields) testserver.Response {
	t.Helper()
	return client.Post(t, formatJobPath(jobID)+"/status", testserver.MergeFields(fields{"status": collected}, []fields{details}))
}

func TestStartTellsMotoristTheEstimate(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	f.Clock.Set(buildMarchTime(9, 9, 30))

	f.workshop.MoveJob(t, job.ID, inProgress)

	assert.Equal(t, []string{"Work has started on SGX1234A: Sin Ming Auto expects it to be ready by Wed 10 Mar, 9:30 am."},
		f.listNotificationTexts(t, f.motorist, "job_started"))
}

func TestMarkingReadyTwiceSendsOnePush(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress)
	f.WaitForPushes(t)
	token := f.motorist.RegisterPushToken(t)

	readyJob := f.workshop.MoveJob(t, job.ID, ready)

	assert.NotNil(t, readyJob.ReadyAt)
	assert.Equal(t, readyJob, f.workshop.MoveJob(t, job.ID, ready))
	pushes := f.WaitForPushes(t)
	require.Len(t, pushes, 1)
	assert.Equal(t, token, pushes[0].Token)
	assert.Equal(t, "SGX1234A is ready for collection", pushes[0].Title)
}

func TestCancellationTellsOtherPartyTheReason(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress)

	f.motorist.Post(t, formatJobPath(job.ID)+"/status", fields{"status": cancelled, "reason": "Sold the car."}).RequireStatus(t, http.StatusOK)

	assert.Equal(t, []string{"Job cancelled: Mei Lin Tan cancelled the job for SGX1234A. Reason: Sold the car."},
		f.listNotificationTexts(t, f.workshop, "job_cancelled"))
	assert.Empty(t, f.listNotificationTexts(t, f.motorist, "job_cancelled"))
}

func TestEstimatedReadyTimeIsStartPlusQuotedAndApprovedHours(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	f.approveChangeOrder(t, f.createChangeOrder(t, job.ID, fields{"extraHours": 3}).ID)
	f.createChangeOrder(t, job.ID, fields{"extraHours": 100})

	job = f.workshop.MoveJob(t, job.ID, inProgress)

	assert.Equal(t, 27*time.Hour, job.EstimatedReadyAt.Sub(job.Timeline[1].MovedAt))
}

func TestCollectionCreatesServiceRecord(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress, ready)

	postCollection(t, f.workshop, job.ID, fields{"finalPriceCents": 0, "workDone": "Cleaned the pads", "mileageKm": 85000}).RequireStatus(t, http.StatusOK)

	record := f.takeServiceRecord(t, job.ID)
	assert.Equal(t, model.ServiceRecord{
		ID: record.ID, CreatedAt: record.CreatedAt, VehicleID: *job.VehicleID, JobID: &job.ID, WorkshopID: &job.WorkshopID,
		Date: calendar.ToDate(buildMarchTime(8, 10, 0)), WorkshopName: "Sin Ming Auto", WorkDone: "Cleaned the pads",
		PriceCents: new(0), MileageKm: new(85000),
	}, record)
}

func TestJobCollectedAfterMidnightIsDatedInSingapore(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress, ready)
	f.Clock.Set(time.Date(2027, time.March, 14, 16, 30, 0, 0, time.UTC))

	f.workshop.MoveJob(t, job.ID, collected)

	assert.Equal(t, "2027-03-15", f.takeServiceRecord(t, job.ID).Date.Format(time.DateOnly))
}

func TestWarrantyEndDateGoesOntoServiceRecord(t *testing.T) {
	f := startFixture(t)
	job := f.motorist.AcceptQuote(t, f.createQuote(t, fields{"warrantyMonths": 6}).ID)
	f.Clock.Set(buildMarchTime(31, 10, 0))

	f.workshop.MoveJob(t, job.ID, inProgress, ready, collected)

	assert.Equal(t, "2027-09-30", f.takeServiceRecord(t, job.ID).WarrantyUntil.Format(time.DateOnly))
}

func TestOnlyHigherMileageUpdatesVehicle(t *testing.T) {
	f := startFixture(t)

	for mileageKm, expectedKm := range map[any]int{85000: 85000, 80000: 82000, nil: 82000} {
		job := f.workshop.MoveJob(t, testserver.CreateJob(t, f.motorist, f.workshop).ID, inProgress, ready)

		postCollection(t, f.workshop, job.ID, fields{"mileageKm": mileageKm}).RequireStatus(t, http.StatusOK)

		vehicle := testserver.Decode[openapi.Vehicle](t, f.motorist.Get(t, "/vehicles/"+job.VehicleID.String()))
		assert.Equal(t, &expectedKm, vehicle.MileageKm)
	}
}

func TestMotoristsCollectionRecordsOnlyPrefilledValues(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress)
	f.approveChangeOrder(t, f.createChangeOrder(t, job.ID).ID)
	f.workshop.MoveJob(t, job.ID, ready)

	postCollection(t, f.motorist, job.ID, fields{"finalPriceCents": 1, "workDone": "New engine"}).RequireStatus(t, http.StatusOK)

	record := f.takeServiceRecord(t, job.ID)
	assert.Equal(t, new(33000), record.PriceCents)
	assert.Equal(t, "Brakes; Replace the rotors", record.WorkDone)
}

func TestJobsFilterByGroupAndStatus(t *testing.T) {
	f := startFixture(t)
	cancelledJob := f.createJob(t, cancelled)
	bookedJob := testserver.CreateJob(t, f.motorist, f.workshop)

	assert.Equal(t, []uuid.UUID{bookedJob.ID}, listIDs(t, f.workshop, "/jobs?group=active"))
	assert.Equal(t, []uuid.UUID{cancelledJob.ID}, listIDs(t, f.workshop, "/jobs?group=closed"))
	assert.Equal(t, []uuid.UUID{bookedJob.ID}, listIDs(t, f.motorist, "/jobs?status=booked"))
}
