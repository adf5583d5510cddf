package repair_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pitkaki/server/dev/fake"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/repair"
	"pitkaki/server/internal/testserver"
)

// pendingCall is a call that has not been sent yet.
type pendingCall func() testserver.Response

func preparePost(t *testing.T, client *testserver.Client, path string, body any) pendingCall {
	return func() testserver.Response { return client.Post(t, path, body) }
}

// runQueuedOnLock locks a row, starts each of calls once the previous one is blocked, runs beforeUnlock
// and unlocks. The calls therefore overlap, and proceed in order. It returns their statuses.
func (f fixture) runQueuedOnLock(t *testing.T, table string, id uuid.UUID, beforeUnlock func(), calls ...pendingCall) []int {
	t.Helper()
	statuses := make([]int, len(calls))
	var group sync.WaitGroup
	err := f.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, tx.Exec("SELECT FROM "+table+" WHERE id = ? FOR NO KEY UPDATE", id).Error)
		for index, call := range calls {
			group.Go(func() { statuses[index] = call().Status })
			f.WaitForLockWaiters(t, index+1)
		}
		beforeUnlock()
		return nil
	})
	require.NoError(t, err)
	group.Wait()
	return statuses
}

func (f fixture) assertFirstCallWins(t *testing.T, table string, id uuid.UUID, first, second pendingCall) {
	t.Helper()
	assert.Equal(t, []int{http.StatusOK, http.StatusConflict}, f.runQueuedOnLock(t, table, id, func() {}, first, second))
}

func (f fixture) countJobs(t *testing.T, requestID uuid.UUID) int {
	t.Helper()
	return f.CountRows(t, "jobs", "request_id = ?", requestID)
}

func TestConcurrentAcceptsHaveOneWinner(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)
	otherQuote := f.CreateWorkshop(t).CreateQuote(t, quote.RequestID)

	f.assertFirstCallWins(t, "requests", quote.RequestID,
		preparePost(t, f.motorist, formatQuotePath(quote.ID)+"/accept", nil), preparePost(t, f.motorist, formatQuotePath(otherQuote.ID)+"/accept", nil))

	assert.Equal(t, 1, f.countJobs(t, quote.RequestID))
}

// assertAcceptRaceHasOneWinner races an accept against the call that prepareRival returns, in both orders.
func (f fixture) assertAcceptRaceHasOneWinner(t *testing.T, prepareRival func(quote openapi.Quote) pendingCall) {
	t.Helper()
	quote := f.workshop.CreateQuote(t, f.motorist.CreateRequest(t).ID)
	f.assertFirstCallWins(t, "requests", quote.RequestID, preparePost(t, f.motorist, formatQuotePath(quote.ID)+"/accept", nil), prepareRival(quote))
	assert.Equal(t, 1, f.countJobs(t, quote.RequestID))

	quote = f.workshop.CreateQuote(t, f.motorist.CreateRequest(t).ID)
	f.assertFirstCallWins(t, "requests", quote.RequestID, prepareRival(quote), preparePost(t, f.motorist, formatQuotePath(quote.ID)+"/accept", nil))
	assert.Zero(t, f.countJobs(t, quote.RequestID))
}

func TestAcceptAgainstWithdrawHasOneWinner(t *testing.T) {
	f := startFixture(t)

	f.assertAcceptRaceHasOneWinner(t, func(quote openapi.Quote) pendingCall {
		return preparePost(t, f.workshop, formatQuotePath(quote.ID)+"/withdraw", nil)
	})
}

func TestAcceptAgainstCancelHasOneWinner(t *testing.T) {
	f := startFixture(t)

	f.assertAcceptRaceHasOneWinner(t, func(quote openapi.Quote) pendingCall {
		return preparePost(t, f.motorist, formatRequestPath(quote.RequestID)+"/cancel", nil)
	})
}

func TestAcceptLosesToExpiryWhileWaitingForLock(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)

	statuses := f.runQueuedOnLock(t, "requests", quote.RequestID, func() { f.Clock.Advance(requestLifetime) },
		preparePost(t, f.motorist, formatQuotePath(quote.ID)+"/accept", nil))

	assert.Equal(t, []int{http.StatusConflict}, statuses)
}

// expireOnLaterClock runs the expiry sweep as an instance whose clock is a request's lifetime ahead.
func (f fixture) expireOnLaterClock(t *testing.T) {
	t.Helper()
	var laterClock fake.Clock
	laterClock.Set(f.Clock.Now().Add(requestLifetime))
	require.NoError(t, repair.NewService(f.DB, &laterClock).ExpireRequests(t.Context()))
}

func TestExpirySweepSkipsRequestThatIsBeingAccepted(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)

	// The accept holds the request and blocks on the quote while the sweep runs.
	statuses := f.runQueuedOnLock(t, "quotes", quote.ID, func() { f.expireOnLaterClock(t) },
		preparePost(t, f.motorist, formatQuotePath(quote.ID)+"/accept", nil))
	f.expireOnLaterClock(t)

	assert.Equal(t, []int{http.StatusOK}, statuses)
	assert.Equal(t, openapi.RequestStatusAccepted, f.motorist.GetRequest(t, quote.RequestID).Status)
}

func TestRequestThatAnotherInstanceExpiredCannotBeAccepted(t *testing.T) {
	f := startFixture(t)
	quote := f.createQuote(t)

	f.expireOnLaterClock(t)

	assertConflict(t, f.motorist.Post(t, formatQuotePath(quote.ID)+"/accept", nil), "request_expired")
}

func TestApproveAgainstWithdrawHasOneWinner(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)

	path := formatChangeOrderPath(f.createChangeOrder(t, job.ID).ID)
	f.assertFirstCallWins(t, "jobs", job.ID, preparePost(t, f.motorist, path+"/approve", nil), preparePost(t, f.workshop, path+"/withdraw", nil))
	path = formatChangeOrderPath(f.createChangeOrder(t, job.ID, fields{"priceCents": 12000}).ID)
	f.assertFirstCallWins(t, "jobs", job.ID, preparePost(t, f.workshop, path+"/withdraw", nil), preparePost(t, f.motorist, path+"/approve", nil))

	assert.Equal(t, 33000, f.motorist.GetJob(t, job.ID).AgreedTotalCents)
}

func TestConcurrentRatingsAreBothInAverage(t *testing.T) {
	f := startFixture(t)
	otherMotorist := f.CreateMotorist(t)
	job, otherJob := testserver.CreateCollectedJob(t, f.motorist, f.workshop), testserver.CreateCollectedJob(t, otherMotorist, f.workshop)

	f.runQueuedOnLock(t, "workshops", f.workshop.WorkshopID(), func() {},
		preparePost(t, f.motorist, formatJobPath(job.ID)+"/rating", fields{"stars": 5}),
		preparePost(t, otherMotorist, formatJobPath(otherJob.ID)+"/rating", fields{"stars": 2}))

	assert.Equal(t, new(3.5), f.motorist.GetJob(t, job.ID).Workshop.RatingAvg)
}

func TestAccountDeletionErasesCommentOfRatingInFlight(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress, ready, collected)
	// Without the vehicle, only the user's row orders the two calls.
	f.deleteVehicle(t, job.VehicleID).RequireStatus(t, http.StatusNoContent)

	f.runQueuedOnLock(t, "workshops", f.workshop.WorkshopID(), func() {},
		preparePost(t, f.motorist, formatJobPath(job.ID)+"/rating", fields{"stars": 4, "comment": "Near my flat"}),
		func() testserver.Response { return f.motorist.Delete(t, "/me") })

	assert.Equal(t, 1, f.CountRows(t, "ratings", "comment IS NULL"))
}
