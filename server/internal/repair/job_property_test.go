package repair_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

// predictMoveStatus returns the HTTP status that the product rules give a move.
func predictMoveStatus(role openapi.Role, current, target openapi.JobStatus) int {
	stages := []openapi.JobStatus{booked, inProgress, ready, collected}
	switch {
	case role == openapi.RoleMotorist && (target == inProgress || target == ready):
		return http.StatusForbidden
	case target == current,
		target == cancelled && (current == booked || current == inProgress),
		current != cancelled && slices.Index(stages, target) == slices.Index(stages, current)+1:
		return http.StatusOK
	default:
		return http.StatusConflict
	}
}

func TestJobFollowsItsStateMachine(t *testing.T) {
	f := startFixture(t)
	vehicle := f.motorist.CreateVehicle(t)
	clients := map[openapi.Role]*testserver.Client{openapi.RoleMotorist: f.motorist, openapi.RoleWorkshop: f.workshop}
	// Repeated entries make it likelier that a sequence reaches the later stages.
	roles := rapid.SampledFrom([]openapi.Role{openapi.RoleWorkshop, openapi.RoleWorkshop, openapi.RoleMotorist})
	targets := rapid.SampledFrom([]openapi.JobStatus{inProgress, ready, collected, inProgress, ready, collected, cancelled, booked})

	rapid.Check(t, func(check *rapid.T) {
		request := f.motorist.CreateRequest(t, fields{"vehicleId": vehicle.ID})
		job := f.motorist.AcceptQuote(t, f.workshop.CreateQuote(t, request.ID).ID)
		expectedTimeline := []openapi.JobMove{{Status: booked, ActorRole: openapi.RoleMotorist}}
		currentStatus := booked

		for range 10 {
			role, target := roles.Draw(check, "role"), targets.Draw(check, "target")
			expectedStatus := predictMoveStatus(role, currentStatus, target)
			require.Equal(check, expectedStatus, clients[role].Post(t, formatJobPath(job.ID)+"/status", fields{"status": target}).Status)
			if expectedStatus == http.StatusOK && target != currentStatus {
				currentStatus = target
				expectedTimeline = append(expectedTimeline, openapi.JobMove{Status: target, ActorRole: role})
			}
		}

		job = f.motorist.GetJob(t, job.ID)
		for index := range job.Timeline {
			job.Timeline[index].MovedAt = time.Time{}
		}
		require.Equal(check, currentStatus, job.Status)
		require.Equal(check, expectedTimeline, job.Timeline)
	})
}
