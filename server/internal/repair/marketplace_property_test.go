package repair_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

// Each query selects the rows that violate the invariant in its key.
var invariantQueries = map[string]string{
	"a request is accepted exactly when it has a job": `SELECT FROM requests
		WHERE (status = 'accepted') <> EXISTS (SELECT FROM jobs WHERE request_id = requests.id)`,
	"a quote is accepted exactly when it has a job": `SELECT FROM quotes
		WHERE (status = 'accepted') <> EXISTS (SELECT FROM jobs WHERE quote_id = quotes.id)`,
	"only an open request has pending quotes": `SELECT FROM quotes JOIN requests ON requests.id = request_id
		WHERE quotes.status = 'pending' AND requests.status <> 'open'`,
	"no job is booked after its request expires": `SELECT FROM jobs JOIN requests ON requests.id = request_id
		WHERE jobs.created_at >= expires_at`,
	"the agreed total and hours are the quote plus approved change orders": `SELECT FROM jobs JOIN quotes ON quotes.id = quote_id
		WHERE (agreed_total_cents - quotes.price_cents, agreed_hours - est_hours) <> (
			SELECT COALESCE(sum(price_cents), 0), COALESCE(sum(extra_hours), 0) FROM change_orders WHERE job_id = jobs.id AND status = 'approved')`,
	"only a job before ready has pending change orders": `SELECT FROM change_orders JOIN jobs ON jobs.id = job_id
		WHERE change_orders.status = 'pending' AND jobs.status NOT IN ('booked', 'in_progress')`,
	"a job is collected exactly when it has a record at its final price": `SELECT FROM jobs
		WHERE (status = 'collected') <> EXISTS (SELECT FROM service_records WHERE job_id = jobs.id AND price_cents = final_price_cents)`,
	"a job's last move is its status": `SELECT FROM jobs
		WHERE status IS DISTINCT FROM (SELECT status FROM job_moves WHERE job_id = jobs.id ORDER BY moved_at DESC LIMIT 1)`,
	"a job that became ready has one ready notification": `SELECT FROM jobs
		WHERE num_nonnulls(ready_at) <> (SELECT count(*) FROM notifications WHERE subject_id = jobs.id AND kind = 'job_ready')`,
	"only a collected job is rated": `SELECT FROM ratings JOIN jobs ON jobs.id = job_id WHERE status <> 'collected'`,
	"a workshop's rating matches its rows": `SELECT FROM workshops, LATERAL (
			SELECT round(avg(stars), 1) AS mean, count(*) AS row_count FROM ratings WHERE workshop_id = workshops.id
		) AS actual WHERE (rating_avg, rating_count) IS DISTINCT FROM (mean, row_count)`,
}

// simulation plays random calls, valid or not, against the rows that earlier calls created.
type simulation struct {
	fixture
	random       *rand.Rand
	workshops    []*testserver.Client
	vehicleID    uuid.UUID
	successCount map[string]int
}

// pickID returns one of the newest rows of table that match condition or, at times, any of the newest.
func (s simulation) pickID(t *testing.T, table, condition string) uuid.UUID {
	t.Helper()
	if s.random.IntN(4) == 0 {
		condition = "true"
	}
	var ids []uuid.UUID
	require.NoError(t, s.DB.Table(table).Where(condition).Order("created_at DESC").Limit(3).Pluck("id", &ids).Error)
	if len(ids) == 0 {
		return uuid.New()
	}
	return ids[s.random.IntN(len(ids))]
}

// postAsWorkshops posts as each workshop until one owns the row.
func (s simulation) postAsWorkshops(t *testing.T, path string, body any) testserver.Response {
	t.Helper()
	var response testserver.Response
	for _, index := range s.random.Perm(len(s.workshops)) {
		if response = s.workshops[index].Post(t, path, body); response.Status != http.StatusNotFound {
			break
		}
	}
	return response
}

type action struct {
	name   string
	weight int
	run    pendingCall
}

func (s simulation) listActions(t *testing.T) []action {
	pickRequest := func() string { return formatRequestPath(s.pickID(t, "requests", "status = 'open'")) }
	pickQuote := func() string { return formatQuotePath(s.pickID(t, "quotes", "status = 'pending'")) }
	pickChangeOrder := func() string { return formatChangeOrderPath(s.pickID(t, "change_orders", "status = 'pending'")) }
	pickJob := func(status openapi.JobStatus) string {
		return formatJobPath(s.pickID(t, "jobs", "status = '"+string(status)+"'"))
	}
	pickCents := func() int { return 100 + s.random.IntN(50000) }
	move := func(from, to openapi.JobStatus) pendingCall {
		return func() testserver.Response {
			return s.postAsWorkshops(t, pickJob(from)+"/status", fields{"status": to, "finalPriceCents": pickCents()})
		}
	}
	return []action{
		{"post", 4, preparePost(t, s.motorist, "/requests", buildRequestBody(s.vehicleID))},
		{"cancel request", 1, func() testserver.Response { return s.motorist.Post(t, pickRequest()+"/cancel", nil) }},
		{"quote", 6, func() testserver.Response {
			return s.postAsWorkshops(t, pickRequest()+"/quotes", fields{"priceCents": pickCents(), "estHours": 24})
		}},
		{"withdraw quote", 1, func() testserver.Response { return s.postAsWorkshops(t, pickQuote()+"/withdraw", nil) }},
		{"accept", 4, func() testserver.Response { return s.motorist.Post(t, pickQuote()+"/accept", nil) }},
		{"start", 3, move(booked, inProgress)},
		{"mark ready", 2, move(inProgress, ready)},
		{"collect", 3, move(ready, collected)},
		{"cancel job", 1, move(inProgress, cancelled)},
		{"propose", 4, func() testserver.Response {
			return s.postAsWorkshops(t, pickJob(inProgress)+"/change-orders", fields{"description": "Wipers", "priceCents": pickCents(), "extraHours": 2})
		}},
		{"approve", 2, func() testserver.Response { return s.motorist.Post(t, pickChangeOrder()+"/approve", nil) }},
		{"decline", 1, func() testserver.Response { return s.motorist.Post(t, pickChangeOrder()+"/decline", nil) }},
		{"withdraw change order", 1, func() testserver.Response { return s.postAsWorkshops(t, pickChangeOrder()+"/withdraw", nil) }},
		{"rate", 2, func() testserver.Response {
			return s.motorist.Post(t, pickJob(collected)+"/rating", fields{"stars": 1 + s.random.IntN(5)})
		}},
	}
}

func TestRandomMarketplaceActionsKeepInvariants(t *testing.T) {
	f := startFixture(t)
	s := simulation{
		fixture: f, random: rand.New(rand.NewPCG(1, 1)), successCount: map[string]int{},
		workshops: []*testserver.Client{f.workshop, f.CreateWorkshop(t)}, vehicleID: f.motorist.CreateVehicle(t).ID,
	}
	var weightedActions []action
	for _, candidate := range s.listActions(t) {
		weightedActions = append(weightedActions, slices.Repeat([]action{candidate}, candidate.weight)...)
	}

	for step := range 400 {
		s.Clock.Advance(time.Duration(s.random.IntN(12)) * time.Hour)
		if s.random.IntN(20) == 0 {
			require.NoError(t, s.Repairs.ExpireRequests(t.Context()))
		}
		next := weightedActions[s.random.IntN(len(weightedActions))]

		response := next.run()

		require.Less(t, response.Status, http.StatusInternalServerError, "step %d, %s", step, next.name)
		if response.Status < http.StatusBadRequest {
			s.successCount[next.name]++
		}
		for invariant, query := range invariantQueries {
			result := s.DB.Exec(query)
			require.NoError(t, result.Error)
			require.Zero(t, result.RowsAffected, "step %d, %s: %s", step, next.name, invariant)
		}
	}

	for _, candidate := range s.listActions(t) {
		assert.Positive(t, s.successCount[candidate.name], "%s never succeeded, so the sequence is too weak", candidate.name)
	}
}
