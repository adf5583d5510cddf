package vehicle_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func (o owner) deleteVehicle(t *testing.T) {
	t.Helper()
	o.Delete(t, buildVehiclePath(o.vehicle.ID)).RequireStatus(t, http.StatusNoContent)
}

func TestActiveJobBlocksDeletion(t *testing.T) {
	for name, statuses := range map[string][]openapi.JobStatus{
		"booked":      {},
		"in progress": {openapi.JobStatusInProgress},
		"ready":       {openapi.JobStatusInProgress, openapi.JobStatusReady},
	} {
		t.Run(name, func(t *testing.T) {
			owner := startOwner(t)
			owner.createJob(t, statuses...)

			response := owner.Delete(t, buildVehiclePath(owner.vehicle.ID))

			assert.Equal(t, "vehicle_has_active_job", response.RequireError(t, http.StatusConflict).Code)
			assert.Equal(t, owner.vehicle, owner.getVehicle(t))
		})
	}
}

func TestPastJobKeepsSnapshotOfDeletedVehicle(t *testing.T) {
	owner := startOwner(t)
	record := owner.createJobRecord(t)

	owner.deleteVehicle(t)

	job := owner.GetJob(t, *record.JobID)
	assert.Equal(t, &owner.vehicle.Plate, job.Vehicle.Plate)
}

func TestDeletionRemovesRecords(t *testing.T) {
	owner := startOwner(t)
	owner.createRecord(t)

	owner.deleteVehicle(t)

	assert.Zero(t, owner.server.CountRows(t, "service_records", "true"))
}

func TestDeletionKeepsOtherVehicles(t *testing.T) {
	owner := startOwner(t)
	otherVehicle := owner.CreateVehicle(t)

	owner.deleteVehicle(t)

	assert.Equal(t, []openapi.Vehicle{otherVehicle}, testserver.Decode[openapi.VehiclePage](t, owner.Get(t, "/vehicles")).Items)
}

func TestDeletedPlateCanBeAddedAgain(t *testing.T) {
	owner := startOwner(t)
	owner.deleteVehicle(t)

	response := owner.Post(t, "/vehicles", fields{"plate": owner.vehicle.Plate})

	response.RequireStatus(t, http.StatusCreated)
}

func TestAnotherMotoristCannotDeleteVehicle(t *testing.T) {
	owner := startOwner(t)

	response := owner.server.CreateMotorist(t).Delete(t, buildVehiclePath(owner.vehicle.ID))

	response.RequireStatus(t, http.StatusNotFound)
}
