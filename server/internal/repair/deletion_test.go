package repair_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func (f fixture) deleteVehicle(t *testing.T, vehicleID *uuid.UUID) testserver.Response {
	t.Helper()
	return f.motorist.Delete(t, "/vehicles/"+vehicleID.String())
}

func TestVehicleDeletionCancelsOnlyItsOpenRequests(t *testing.T) {
	f := startFixture(t)
	request, otherRequest := f.motorist.CreateRequest(t), f.motorist.CreateRequest(t)

	f.deleteVehicle(t, request.VehicleID).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, openapi.RequestStatusCancelled, f.motorist.GetRequest(t, request.ID).Status)
	assert.Equal(t, otherRequest, f.motorist.GetRequest(t, otherRequest.ID))
}

func TestVehicleDeletionLeavesExpiredRequestExpired(t *testing.T) {
	f := startFixture(t)
	request := f.motorist.CreateRequest(t)
	f.Clock.Advance(requestLifetime)

	f.deleteVehicle(t, request.VehicleID).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, openapi.RequestStatusExpired, f.motorist.GetRequest(t, request.ID).Status)
}

func TestAcceptAgainstVehicleDeletionHasOneWinner(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)
	vehicleID := f.motorist.GetRequest(t, quote.RequestID).VehicleID

	f.assertFirstCallWins(t, "requests", quote.RequestID,
		preparePost(t, f.motorist, formatQuotePath(quote.ID)+"/accept", nil), func() testserver.Response { return f.deleteVehicle(t, vehicleID) })
}

func TestMotoristDeletionCancelsJobAndTellsWorkshopNothingPersonal(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress)

	f.motorist.DeleteAccount(t)

	assert.Equal(t, cancelled, f.workshop.GetJob(t, job.ID).Status)
	assert.Equal(t, []string{"Job cancelled: Brakes · S$250. The motorist closed their account."}, f.listNotificationTexts(t, f.workshop, "job_cancelled"))
}

func TestMotoristDeletionErasesRequestDetails(t *testing.T) {
	f := startFixture(t)
	request := f.createDetailedRequest(t)

	f.motorist.DeleteAccount(t)

	assert.Equal(t, 1, f.CountRows(t, "requests",
		"id = ? AND status = 'cancelled' AND description = '' AND photo_urls = '{}' AND num_nonnulls(lat, lng, vehicle_plate) = 0", request.ID))
}

func TestMotoristDeletionErasesOnlyMotoristsCancelReasons(t *testing.T) {
	f := startFixture(t)
	ownCancellation, workshopCancellation := f.createJob(t), testserver.CreateJob(t, f.motorist, f.workshop)
	f.motorist.Post(t, formatJobPath(ownCancellation.ID)+"/status", fields{"status": cancelled, "reason": "In hospital"}).RequireStatus(t, http.StatusOK)
	f.workshop.Post(t, formatJobPath(workshopCancellation.ID)+"/status", fields{"status": cancelled, "reason": "No parts"}).RequireStatus(t, http.StatusOK)

	f.motorist.DeleteAccount(t)

	assert.Nil(t, f.workshop.GetJob(t, ownCancellation.ID).CancelReason)
	assert.Equal(t, new("No parts"), f.workshop.GetJob(t, workshopCancellation.ID).CancelReason)
}

func TestMotoristDeletionErasesOnlyCommentOfRating(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress, ready, collected)
	f.motorist.Post(t, formatJobPath(job.ID)+"/rating", fields{"stars": 4, "comment": "Near my flat"}).RequireStatus(t, http.StatusCreated)

	f.motorist.DeleteAccount(t)

	rating := f.workshop.GetJob(t, job.ID).Rating
	assert.Equal(t, &openapi.Rating{JobID: job.ID, Stars: 4, CreatedAt: rating.CreatedAt}, rating)
}

func TestReadyJobIsCollectedWithoutRecordAfterMotoristDeletion(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress, ready)
	f.motorist.DeleteAccount(t)

	assert.Equal(t, collected, f.workshop.MoveJob(t, job.ID, collected).Status)
	assert.Zero(t, f.CountRows(t, "service_records", "job_id = ?", job.ID))
}

func TestWorkshopClosureWithdrawsPendingQuotes(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)

	f.workshop.DeleteAccount(t)

	assert.Equal(t, 1, f.CountRows(t, "quotes", "id = ? AND status = 'withdrawn'", quote.ID))
}

func TestWorkshopClosureCancelsOnlyJobsBeforeReady(t *testing.T) {
	f := startFixture(t)
	startedJob := f.createJob(t, inProgress)
	readyJob := f.workshop.MoveJob(t, testserver.CreateJob(t, f.motorist, f.workshop).ID, inProgress, ready)

	f.workshop.DeleteAccount(t)

	assert.Equal(t, cancelled, f.motorist.GetJob(t, startedJob.ID).Status)
	assert.Len(t, f.listNotificationTexts(t, f.motorist, "job_cancelled"), 1)
	assert.Equal(t, ready, f.motorist.GetJob(t, readyJob.ID).Status)
}

func TestMotoristCollectsReadyJobAfterWorkshopClosure(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress, ready)

	f.workshop.DeleteAccount(t)

	assert.Equal(t, collected, f.motorist.MoveJob(t, job.ID, collected).Status)
}
