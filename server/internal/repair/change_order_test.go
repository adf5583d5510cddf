package repair_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func TestFinalPriceNeverExceedsQuotePlusApprovedExtraWork(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress)
	f.approveChangeOrder(t, f.createChangeOrder(t, job.ID, fields{"priceCents": 8000}).ID)
	declinedID := f.createChangeOrder(t, job.ID, fields{"priceCents": 12000}).ID
	f.motorist.Post(t, formatChangeOrderPath(declinedID)+"/decline", nil).RequireStatus(t, http.StatusOK)
	f.workshop.MoveJob(t, job.ID, ready)

	refusal := postCollection(t, f.workshop, job.ID, fields{"finalPriceCents": 33001})
	job = testserver.Decode[openapi.Job](t, postCollection(t, f.workshop, job.ID, fields{"finalPriceCents": 33000}))

	assert.Equal(t, "The final price cannot be more than the agreed total of S$330.", refusal.RequireFieldErrors(t)["finalPriceCents"])
	assert.Equal(t, new(33000), job.FinalPriceCents)
}

func TestRepeatedApprovalCountsAndNotifiesOnce(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	changeOrder := f.createChangeOrder(t, job.ID)

	f.approveChangeOrder(t, changeOrder.ID)
	f.approveChangeOrder(t, changeOrder.ID)

	assert.Equal(t, 33000, f.workshop.GetJob(t, job.ID).AgreedTotalCents)
	assert.Equal(t, []string{"Extra work approved: Mei Lin Tan approved S$80 of extra work on SGX1234A. The agreed total is S$330."},
		f.listNotificationTexts(t, f.workshop, "change_order_approved"))
}

func TestRepeatedChangeOrderIDReturnsSameRowAndNotifiesOnce(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	changeOrder := f.createChangeOrder(t, job.ID, fields{"id": uuid.New()})

	assert.Equal(t, changeOrder, f.createChangeOrder(t, job.ID, fields{"id": changeOrder.ID}))
	assert.Equal(t, []string{"Extra work needs your approval: Sin Ming Auto proposes S$80 more for SGX1234A: Replace the rotors"},
		f.listNotificationTexts(t, f.motorist, "change_order_proposed"))
}

func TestPendingChangeOrderLapsesAtReadyOrCancellation(t *testing.T) {
	f := startFixture(t)

	for _, status := range []openapi.JobStatus{ready, cancelled} {
		job := testserver.CreateJob(t, f.motorist, f.workshop)
		changeOrder := f.createChangeOrder(t, job.ID)

		f.workshop.MoveJob(t, job.ID, inProgress, status)

		assertConflict(t, f.motorist.Post(t, formatChangeOrderPath(changeOrder.ID)+"/approve", nil), "change_order_lapsed")
	}
}

func TestReadyJobTakesNoExtraWork(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress, ready)

	assertConflict(t, f.workshop.Post(t, formatJobPath(job.ID)+"/change-orders", fields{"description": "Wipers", "priceCents": 3000}), "job_ready")
	assert.Empty(t, f.motorist.GetJob(t, job.ID).ChangeOrders)
}

func TestJobTakesAtMostTwentyChangeOrders(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	f.ExecSQL(t, "INSERT INTO change_orders (job_id, description, price_cents) SELECT ?, 'Wipers', 100 FROM generate_series(1, 19)", job.ID)
	f.createChangeOrder(t, job.ID)

	response := f.workshop.Post(t, formatJobPath(job.ID)+"/change-orders", fields{"description": "Wipers", "priceCents": 3000})

	assertConflict(t, response, "change_order_limit")
}

func TestLongDefaultWorkDoneIsStillValidInput(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t)
	for range 2 {
		f.approveChangeOrder(t, f.createChangeOrder(t, job.ID, fields{"description": strings.Repeat("油", 500)}).ID)
	}
	job = f.workshop.MoveJob(t, job.ID, inProgress, ready)

	postCollection(t, f.workshop, job.ID, fields{"workDone": job.DefaultWorkDone}).RequireStatus(t, http.StatusOK)
}
