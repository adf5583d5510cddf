package account_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

// findValue returns the tables and stored files that hold value.
func findValue(t *testing.T, server *testserver.Server, value string) []string {
	t.Helper()
	locations := listTablesContaining(t, server, value)
	for _, key := range server.ListStoredFiles(t) {
		if strings.Contains(key, value) {
			locations = append(locations, key)
		}
	}
	return locations
}

func assertDeletionErases(t *testing.T, server *testserver.Server, client *testserver.Client, personalData []string) {
	t.Helper()
	for _, value := range personalData {
		require.NotEmpty(t, findValue(t, server, value), "%q before deletion", value)
	}

	client.DeleteAccount(t)

	for _, value := range personalData {
		assert.Empty(t, findValue(t, server, value), value)
	}
}

func TestMotoristDeletionLeavesNoPersonalDataInAnyTableOrFile(t *testing.T) {
	h := createHistory(t)

	assertDeletionErases(t, h.server, h.motorist, h.motoristData)
}

func TestWorkshopUserDeletionLeavesNoPersonalDataInAnyTableOrFile(t *testing.T) {
	h := createHistory(t)

	assertDeletionErases(t, h.server, h.workshop, h.workshopData)
}

func TestOnlySharedRowsReferenceDeletedMotorist(t *testing.T) {
	h := createHistory(t)

	h.motorist.DeleteAccount(t)

	expectedTables := []string{"users", "requests", "jobs", "job_moves", "threads"}
	assert.ElementsMatch(t, expectedTables, listTablesContaining(t, h.server, h.motorist.User.ID.String()))
}

func TestWorkshopKeepsItsJobsAndRatingAfterMotoristDeletion(t *testing.T) {
	h := createHistory(t)

	h.motorist.DeleteAccount(t)

	h.assertSharedDataOpens(t, h.workshop, h.workshopData)
	assert.Equal(t, new(4.0), testserver.Decode[openapi.Workshop](t, h.workshop.Get(t, "/me/workshop")).RatingAvg)
}

func TestMotoristKeepsJobsAndRecordsAfterWorkshopUserDeletion(t *testing.T) {
	h := createHistory(t)

	h.workshop.DeleteAccount(t)

	h.assertSharedDataOpens(t, h.motorist, h.motoristData)
	records := testserver.Decode[openapi.ServiceRecordPage](t, h.motorist.Get(t, fmt.Sprintf("/vehicles/%s/service-records", h.vehicle.ID)))
	assert.Len(t, records.Items, 2)
}

func (h *history) assertSharedDataOpens(t *testing.T, client *testserver.Client, personalData []string) {
	t.Helper()
	for _, job := range h.jobs {
		assert.Equal(t, 25000, client.GetJob(t, job.ID).AgreedTotalCents)
	}
	for _, path := range []string{"/jobs", "/notifications", "/threads?kind=job", fmt.Sprintf("/threads/%s/messages", h.thread.ID)} {
		assert.NotEmpty(t, testserver.Decode[struct{ Items []any }](t, client.Get(t, path)).Items, path)
	}
	for _, value := range personalData {
		assert.NotEmpty(t, findValue(t, h.server, value), value)
	}
}
