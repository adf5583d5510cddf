package repair_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func getDashboard(t *testing.T, workshop *testserver.Client) openapi.Dashboard {
	t.Helper()
	return testserver.Decode[openapi.Dashboard](t, workshop.Get(t, "/dashboard"))
}

func TestDashboardCountsOpenRequestsPendingQuotesAndActiveJobs(t *testing.T) {
	f := startFixture(t)
	f.createJob(t, cancelled)
	testserver.CreateJob(t, f.motorist, f.workshop)
	for range 2 {
		f.workshop.CreateQuote(t, f.motorist.CreateRequest(t).ID)
	}
	for range 3 {
		f.motorist.CreateRequest(t)
	}

	assert.Equal(t, openapi.Dashboard{
		OpenRequestCount: 3, PendingQuoteCount: 2, ActiveJobCount: 1, DropOffsToday: []openapi.Job{}, CollectionsToday: []openapi.Job{},
	}, getDashboard(t, f.workshop))
}

func TestDashboardListsDropOffsOfSingaporeDay(t *testing.T) {
	f := startFixture(t)
	todayJob := testserver.Decode[openapi.Job](t, putDropOff(t, f.workshop, f.createJob(t).ID, buildMarchTime(8, 23, 30)))
	putDropOff(t, f.workshop, testserver.CreateJob(t, f.motorist, f.workshop).ID, buildMarchTime(9, 0, 0)).RequireStatus(t, http.StatusOK)

	assert.Equal(t, []openapi.Job{todayJob}, getDashboard(t, f.workshop).DropOffsToday)
}

func TestDashboardListsJobsReadyOrDueTodayAsCollections(t *testing.T) {
	f := startFixture(t)
	dueJob := f.workshop.MoveJob(t, f.motorist.AcceptQuote(t, f.createQuote(t, fields{"estHours": 4}).ID).ID, inProgress)
	readyJob := f.workshop.MoveJob(t, testserver.CreateJob(t, f.motorist, f.workshop).ID, inProgress, ready)
	f.workshop.MoveJob(t, testserver.CreateJob(t, f.motorist, f.workshop).ID, inProgress)

	assert.Equal(t, []openapi.Job{readyJob, dueJob}, getDashboard(t, f.workshop).CollectionsToday)
}
