package vehicle_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func TestHistoryIsOrderedByServiceDate(t *testing.T) {
	owner := startOwner(t)
	middleRecord := owner.createRecord(t, fields{"date": "2026-08-14"})
	latestRecord := owner.createRecord(t, fields{"date": "2027-01-09"})
	earliestRecord := owner.createRecord(t, fields{"date": "2026-03-02"})

	page := owner.listRecords(t, "")

	assert.Equal(t, []openapi.ServiceRecord{latestRecord, middleRecord, earliestRecord}, page.Items)
}

func TestPagingGivesEachRecordOfOneDateOnce(t *testing.T) {
	owner := startOwner(t)
	expectedRecords := []openapi.ServiceRecord{owner.createRecord(t), owner.createRecord(t), owner.createRecord(t)}

	firstPage := owner.listRecords(t, "?limit=2")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := owner.listRecords(t, "?limit=2&cursor="+*firstPage.NextCursor)

	assert.ElementsMatch(t, expectedRecords, append(firstPage.Items, secondPage.Items...))
	assert.Nil(t, secondPage.NextCursor)
}

func TestYearSpendCoversLastTwelveMonthsOfEveryPage(t *testing.T) {
	owner := startOwner(t)
	owner.createRecord(t, fields{"date": "2027-03-15", "priceCents": 100})
	owner.createRecord(t, fields{"date": "2026-12-01"})
	owner.createRecord(t, fields{"date": "2026-03-16", "priceCents": 20})
	owner.createRecord(t, fields{"date": "2026-03-15", "priceCents": 3})

	page := owner.listRecords(t, "?limit=1")

	assert.Equal(t, 120, page.YearSpendCents)
}

func TestHistoryLeavesOutOtherVehicles(t *testing.T) {
	owner := startOwner(t)
	otherPath := buildHistoryPath(owner.CreateVehicle(t).ID)
	owner.Post(t, otherPath, buildRecordBody(fields{"priceCents": 100})).RequireStatus(t, http.StatusCreated)

	page := owner.listRecords(t, "")

	assert.Equal(t, openapi.ServiceRecordPage{Items: []openapi.ServiceRecord{}}, page)
}

func TestOnlyOwnerReachesHistory(t *testing.T) {
	owner := startOwner(t)
	historyPath, recordPath := buildHistoryPath(owner.vehicle.ID), buildRecordPath(owner.createRecord(t).ID)

	for expectedStatus, client := range map[int]*testserver.Client{
		http.StatusNotFound:  owner.server.CreateMotorist(t),
		http.StatusForbidden: owner.server.CreateWorkshop(t),
	} {
		client.Get(t, historyPath).RequireStatus(t, expectedStatus)
		client.Post(t, historyPath, buildRecordBody()).RequireStatus(t, expectedStatus)
		client.Get(t, recordPath).RequireStatus(t, expectedStatus)
		client.Put(t, recordPath, buildRecordBody()).RequireStatus(t, expectedStatus)
		client.Delete(t, recordPath).RequireStatus(t, expectedStatus)
	}
}
