package testserver

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"pitkaki/server/internal/openapi"
)

// CreateRequest posts a problem, for a new vehicle unless overrides names vehicleId.
func (client *Client) CreateRequest(t testing.TB, overrides ...Fields) openapi.RepairRequest {
	t.Helper()
	body := MergeFields(Fields{"category": "brakes", "description": "Grinding from the front wheels.", "area": "bishan"}, overrides)
	if body["vehicleId"] == nil {
		body["vehicleId"] = client.CreateVehicle(t).ID
	}
	return Decode[openapi.RepairRequest](t, client.Post(t, "/requests", body))
}

// GetRequest returns a request as the client sees it.
func (client *Client) GetRequest(t testing.TB, requestID uuid.UUID) openapi.RepairRequest {
	t.Helper()
	return Decode[openapi.RepairRequest](t, client.Get(t, "/requests/"+requestID.String()))
}

// ListOpenRequests returns the first page of the workshop's Open requests.
func (client *Client) ListOpenRequests(t testing.TB) []openapi.RepairRequest {
	t.Helper()
	return Decode[openapi.RepairRequestPage](t, client.Get(t, "/open-requests")).Items
}

// PostQuote posts a quote of S$250 for 24 hours.
func (client *Client) PostQuote(t testing.TB, requestID uuid.UUID, overrides ...Fields) Response {
	t.Helper()
	return client.Post(t, fmt.Sprintf("/requests/%s/quotes", requestID), MergeFields(Fields{"priceCents": 25000, "estHours": 24}, overrides))
}

// CreateQuote requires that PostQuote succeeds, and returns the quote.
func (client *Client) CreateQuote(t testing.TB, requestID uuid.UUID, overrides ...Fields) openapi.Quote {
	t.Helper()
	return Decode[openapi.Quote](t, client.PostQuote(t, requestID, overrides...))
}

// AcceptQuote accepts a quote and returns its job.
func (client *Client) AcceptQuote(t testing.TB, quoteID uuid.UUID) openapi.Job {
	t.Helper()
	return Decode[openapi.Job](t, client.Post(t, fmt.Sprintf("/quotes/%s/accept", quoteID), nil))
}

// GetJob returns one of the client's jobs.
func (client *Client) GetJob(t testing.TB, jobID uuid.UUID) openapi.Job {
	t.Helper()
	return Decode[openapi.Job](t, client.Get(t, "/jobs/"+jobID.String()))
}

// MoveJob moves a job through each of statuses and returns it.
func (client *Client) MoveJob(t testing.TB, jobID uuid.UUID, statuses ...openapi.JobStatus) openapi.Job {
	t.Helper()
	var job openapi.Job
	for _, status := range statuses {
		job = Decode[openapi.Job](t, client.Post(t, fmt.Sprintf("/jobs/%s/status", jobID), Fields{"status": status}))
	}
	return job
}

// CreateJob returns a booked job between motorist and workshop, for a new vehicle.
func CreateJob(t testing.TB, motorist, workshop *Client) openapi.Job {
	t.Helper()
	return motorist.AcceptQuote(t, workshop.CreateQuote(t, motorist.CreateRequest(t).ID).ID)
}

// CreateCollectedJob returns a collected job between motorist and workshop, for a new vehicle.
func CreateCollectedJob(t testing.TB, motorist, workshop *Client) openapi.Job {
	t.Helper()
	job := CreateJob(t, motorist, workshop)
	return workshop.MoveJob(t, job.ID, openapi.JobStatusInProgress, openapi.JobStatusReady, openapi.JobStatusCollected)
}
