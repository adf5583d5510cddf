package repair_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func TestOnlyCollectedJobCanBeRated(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress, ready)

	assertConflict(t, f.motorist.Post(t, formatJobPath(job.ID)+"/rating", fields{"stars": 5}), "job_not_collected")
}

func TestJobIsRatedOnce(t *testing.T) {
	f := startFixture(t)
	job := f.createJob(t, inProgress, ready, collected)
	require.Nil(t, job.Rating)
	rating := testserver.Decode[openapi.Rating](t, f.motorist.Post(t, formatJobPath(job.ID)+"/rating", fields{"stars": 4, "comment": "Quick"}))

	assertConflict(t, f.motorist.Post(t, formatJobPath(job.ID)+"/rating", fields{"stars": 1}), "job_rated")
	assert.Equal(t, &rating, f.workshop.GetJob(t, job.ID).Rating)
}

func TestRatingAverageIsRecomputedFromRows(t *testing.T) {
	f := startFixture(t)
	var job openapi.Job

	// The mean is 4.25. Adjusting the rounded mean of the first three, 4.3, would give 4.2.
	for _, stars := range []int{5, 4, 4, 4} {
		job = testserver.CreateCollectedJob(t, f.motorist, f.workshop)
		f.motorist.Post(t, formatJobPath(job.ID)+"/rating", fields{"stars": stars}).RequireStatus(t, http.StatusCreated)
	}

	workshop := f.motorist.GetJob(t, job.ID).Workshop
	assert.Equal(t, new(4.3), workshop.RatingAvg)
	assert.Equal(t, 4, workshop.RatingCount)
}
