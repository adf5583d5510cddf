package testserver

import (
	"fmt"
	"testing"

	"pitkaki/server/internal/openapi"
)

// CreateVehicle adds a vehicle with a new plate.
func (client *Client) CreateVehicle(t testing.TB, overrides ...Fields) openapi.Vehicle {
	t.Helper()
	plate := fmt.Sprintf("SKA%dT", fixtureCount.Add(1)%10000)
	body := MergeFields(Fields{"plate": plate, "make": "Toyota", "model": "Corolla", "year": 2019, "mileageKm": 82000}, overrides)
	return Decode[openapi.Vehicle](t, client.Post(t, "/vehicles", body))
}
