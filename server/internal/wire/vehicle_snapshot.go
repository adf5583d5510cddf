package wire

import (
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
)

// ToVehicleSnapshot converts a snapshot from which the domain has removed what the viewer may not see.
func ToVehicleSnapshot(snapshot model.VehicleSnapshot) openapi.VehicleSnapshot {
	return openapi.VehicleSnapshot{
		Plate:     snapshot.Plate,
		Make:      snapshot.Make,
		Model:     snapshot.Model,
		Year:      snapshot.Year,
		MileageKm: snapshot.MileageKm,
	}
}
