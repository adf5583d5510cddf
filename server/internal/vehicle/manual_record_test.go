package vehicle_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
)

func TestServiceDateMayBeTodayInSingapore(t *testing.T) {
	record := startOwner(t).createRecord(t, fields{"date": "2027-03-15"})

	assert.Equal(t, "2027-03-15", record.Date.String())
}

func TestFutureServiceDateIsRefused(t *testing.T) {
	owner := startOwner(t)

	response := owner.Post(t, buildHistoryPath(owner.vehicle.ID), buildRecordBody(fields{"date": "2027-03-16"}))

	assert.Equal(t, map[string]string{"date": "Choose today or an earlier date."}, response.RequireFieldErrors(t))
}

func TestEditCannotMoveServiceDateIntoFuture(t *testing.T) {
	owner := startOwner(t)

	response := owner.Put(t, buildRecordPath(owner.createRecord(t).ID), buildRecordBody(fields{"date": "2027-03-16"}))

	assert.Contains(t, response.RequireFieldErrors(t), "date")
}

func TestServiceDateWithTwoDigitYearIsRefused(t *testing.T) {
	owner := startOwner(t)

	response := owner.Post(t, buildHistoryPath(owner.vehicle.ID), buildRecordBody(fields{"date": "0026-08-14"}))

	assert.Contains(t, response.RequireFieldErrors(t), "date")
}

func TestManualRecordDoesNotChangeVehicleMileage(t *testing.T) {
	owner := startOwner(t)

	owner.createRecord(t, fields{"mileageKm": 99000})

	assert.Equal(t, new(82000), owner.getVehicle(t).MileageKm)
}

func TestUneditedRecordIsUnchangedBySave(t *testing.T) {
	owner := startOwner(t)
	body := buildRecordBody(fields{"priceCents": 125050, "mileageKm": 85000, "workshopName": "Eastside Auto"})
	record := owner.createRecord(t, body)

	owner.Put(t, buildRecordPath(record.ID), body).RequireStatus(t, http.StatusOK)

	assert.Equal(t, record, owner.getRecord(t, record.ID))
}

func TestEditClearsOmittedFields(t *testing.T) {
	owner := startOwner(t)
	record := owner.createRecord(t, fields{"priceCents": 12800, "mileageKm": 85000, "workshopName": "Eastside Auto"})

	owner.Put(t, buildRecordPath(record.ID), buildRecordBody(fields{"workDone": "Wipers"})).RequireStatus(t, http.StatusOK)

	expectedRecord := openapi.ServiceRecord{ID: record.ID, VehicleID: record.VehicleID, Date: record.Date, WorkDone: "Wipers"}
	assert.Equal(t, expectedRecord, owner.getRecord(t, record.ID))
}

func TestDeletingManualRecordKeepsOthers(t *testing.T) {
	owner := startOwner(t)
	deletedRecord, keptRecord := owner.createRecord(t), owner.createRecord(t)

	owner.Delete(t, buildRecordPath(deletedRecord.ID)).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, []openapi.ServiceRecord{keptRecord}, owner.listRecords(t, "").Items)
}

func TestJobRecordCannotBeEdited(t *testing.T) {
	owner := startOwner(t)

	response := owner.Put(t, buildRecordPath(owner.createJobRecord(t).ID), buildRecordBody())

	assert.Equal(t, "record_not_manual", response.RequireError(t, http.StatusConflict).Code)
}

func TestJobRecordCannotBeDeleted(t *testing.T) {
	owner := startOwner(t)

	response := owner.Delete(t, buildRecordPath(owner.createJobRecord(t).ID))

	assert.Equal(t, "record_not_manual", response.RequireError(t, http.StatusConflict).Code)
}

func TestOwnerCannotMarkRecordAsFromWorkshop(t *testing.T) {
	owner := startOwner(t)

	response := owner.Post(t, buildHistoryPath(owner.vehicle.ID), buildRecordBody(fields{"jobId": owner.createJob(t).ID}))

	assert.Contains(t, response.RequireFieldErrors(t), "jobId")
}

func TestRepeatedClientIDReturnsSameRecord(t *testing.T) {
	owner := startOwner(t)
	body := fields{"id": uuid.New()}
	owner.createRecord(t, body)

	record := owner.createRecord(t, body)

	assert.Equal(t, []openapi.ServiceRecord{record}, owner.listRecords(t, "").Items)
}

func TestClientIDOfAnotherMotoristRevealsNoRecord(t *testing.T) {
	owner := startOwner(t)
	otherMotorist := owner.server.CreateMotorist(t)
	body := buildRecordBody(fields{"id": owner.createRecord(t).ID})

	response := otherMotorist.Post(t, buildHistoryPath(otherMotorist.CreateVehicle(t).ID), body)

	response.RequireStatus(t, http.StatusNotFound)
}
