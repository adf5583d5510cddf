package repair_test

import (
	"context"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// runOnTwoInstances runs task twice at once, then once more.
func runOnTwoInstances(t *testing.T, task func(ctx context.Context) error) {
	t.Helper()
	var group sync.WaitGroup
	for range 2 {
		group.Go(func() { assert.NoError(t, task(t.Context())) })
	}
	group.Wait()
	require.NoError(t, task(t.Context()))
}

func TestExpirySweepTellsBothSidesOnce(t *testing.T) {
	f := startFixture(t)
	f.createQuote(t)
	f.Clock.Advance(requestLifetime)
	f.motorist.CreateRequest(t)

	runOnTwoInstances(t, f.Repairs.ExpireRequests)

	assert.Equal(t, []string{"Your request has expired: Brakes for SGX1234A is no longer open for quotes. Post it again if you still need the work."},
		f.listNotificationTexts(t, f.motorist, "request_expired"))
	assert.Len(t, f.listNotificationTexts(t, f.workshop, "quote_declined"), 1)
}

func TestExpirySweepContinuesPastOneBatch(t *testing.T) {
	f := startFixture(t)
	f.ExecSQL(t, `INSERT INTO requests (motorist_id, category, description, area, expires_at)
		SELECT ?, 'brakes', 'Squealing brakes', 'bishan', '2027-03-01' FROM generate_series(1, 101)`, f.motorist.User.ID)

	require.NoError(t, f.Repairs.ExpireRequests(t.Context()))

	assert.Equal(t, 101, f.CountRows(t, "requests", "status = 'expired'"))
}

func (f fixture) sendDropOffRemindersAt(t *testing.T, now time.Time) []string {
	t.Helper()
	f.Clock.Set(now)
	runOnTwoInstances(t, f.Repairs.SendDropOffReminders)
	return f.listNotificationTexts(t, f.motorist, "drop_off_reminder")
}

func TestDropOffReminderIsSentOnceTheEveningBefore(t *testing.T) {
	f := startFixture(t)
	putDropOff(t, f.motorist, f.createJob(t).ID, buildMarchTime(10, 7, 30)).RequireStatus(t, http.StatusOK)

	assert.Empty(t, f.sendDropOffRemindersAt(t, buildMarchTime(8, 18, 0)))
	assert.Empty(t, f.sendDropOffRemindersAt(t, buildMarchTime(9, 17, 55)))
	assert.Equal(t, []string{"Drop-off tomorrow at 7:30 am: Bring SGX1234A to Sin Ming Auto, 10 Sin Ming Drive."},
		f.sendDropOffRemindersAt(t, buildMarchTime(9, 18, 0)))
}

func TestChangedDropOffGetsItsOwnReminder(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	putDropOff(t, f.motorist, job.ID, buildMarchTime(9, 9, 0)).RequireStatus(t, http.StatusOK)
	f.sendDropOffRemindersAt(t, buildMarchTime(8, 18, 0))

	putDropOff(t, f.motorist, job.ID, buildMarchTime(12, 9, 0)).RequireStatus(t, http.StatusOK)

	assert.Len(t, f.sendDropOffRemindersAt(t, buildMarchTime(11, 18, 0)), 2)
}

func TestCancelledJobGetsNoDropOffReminder(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	putDropOff(t, f.motorist, job.ID, buildMarchTime(9, 9, 0)).RequireStatus(t, http.StatusOK)

	f.motorist.MoveJob(t, job.ID, cancelled)

	assert.Empty(t, f.sendDropOffRemindersAt(t, buildMarchTime(8, 18, 0)))
}

func (f fixture) notifyNewRequests(t *testing.T) []string {
	t.Helper()
	runOnTwoInstances(t, f.Repairs.NotifyNewRequests)
	return f.listNotificationTexts(t, f.workshop, "new_requests")
}

func TestNewRequestsPushCountsUnquotedRequestsInServedAreas(t *testing.T) {
	f := startFixture(t, fields{"areas": []string{"bishan"}})
	f.createQuote(t)
	for _, area := range []string{"bishan", "bishan", "anywhere", "tampines"} {
		f.motorist.CreateRequest(t, fields{"area": area})
	}

	assert.Equal(t, []string{"3 new requests in your areas: Take a look and send a quote."}, f.notifyNewRequests(t))
}

func TestNewRequestsPushIsSentAtMostEveryFifteenMinutes(t *testing.T) {
	f := startFixture(t)
	f.motorist.CreateRequest(t)
	f.notifyNewRequests(t)
	f.motorist.CreateRequest(t)

	f.Clock.Advance(13 * time.Minute)
	assert.Len(t, f.notifyNewRequests(t), 1)

	f.Clock.Advance(2 * time.Minute)
	assert.Equal(t, slices.Repeat([]string{"1 new request in your areas: Take a look and send a quote."}, 2), f.notifyNewRequests(t))
}

func TestNewRequestsPushIgnoresRequestsOlderThanOneHour(t *testing.T) {
	f := startFixture(t)
	f.motorist.CreateRequest(t)
	f.Clock.Advance(time.Hour)

	assert.Empty(t, f.notifyNewRequests(t))
}

func TestNewRequestsPushHonoursSwitch(t *testing.T) {
	f := startFixture(t)
	f.ExecSQL(t, "UPDATE users SET notify_new_requests = false WHERE id = ?", f.workshop.User.ID)
	f.motorist.CreateRequest(t)

	assert.Empty(t, f.notifyNewRequests(t))
}

func TestNewRequestsPushSkipsUnapprovedWorkshop(t *testing.T) {
	f := startFixture(t)
	f.RevokeApproval(t, f.workshop)
	f.motorist.CreateRequest(t)

	assert.Empty(t, f.notifyNewRequests(t))
}

func TestNewRequestsPushIgnoresMotoristWhoBlockedWorkshop(t *testing.T) {
	f := startFixture(t)
	f.motorist.Post(t, "/blocks", fields{"partyId": f.workshop.WorkshopID()}).RequireStatus(t, http.StatusCreated)
	f.motorist.CreateRequest(t)

	assert.Empty(t, f.notifyNewRequests(t))
}
