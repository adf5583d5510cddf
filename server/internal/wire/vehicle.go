package wire

import (
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/vehicle"
)

// ToVehicle converts a vehicle for its owner.
func ToVehicle(row model.Vehicle) openapi.Vehicle {
	return openapi.Vehicle{
		ID:              row.ID,
		Plate:           row.Plate,
		Make:            row.Make,
		Model:           row.Model,
		Year:            row.Year,
		MileageKm:       row.MileageKm,
		RoadTaxExpiry:   ToOptionalDate(row.RoadTaxExpiry),
		InsuranceExpiry: ToOptionalDate(row.InsuranceExpiry),
		RemindRoadTax:   row.RemindRoadTax,
		RemindInsurance: row.RemindInsurance,
		Source:          openapi.VehicleSource(row.Source),
	}
}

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

// FromVehicleInput converts a request body. Reminders default to on.
func FromVehicleInput(input openapi.VehicleInput) vehicle.Input {
	return vehicle.Input{
		Plate:           input.Plate,
		Make:            FromOptionalText(input.Make),
		Model:           FromOptionalText(input.Model),
		Year:            input.Year,
		MileageKm:       input.MileageKm,
		RoadTaxExpiry:   FromOptionalDate(input.RoadTaxExpiry),
		InsuranceExpiry: FromOptionalDate(input.InsuranceExpiry),
		RemindRoadTax:   GetOrDefault(input.RemindRoadTax, true),
		RemindInsurance: GetOrDefault(input.RemindInsurance, true),
	}
}
