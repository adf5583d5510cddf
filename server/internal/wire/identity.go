package wire

import (
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
)

// ToIdentityResult converts the details that wait for confirmation.
func ToIdentityResult(details model.ImportedDetails) openapi.IdentityResult {
	return openapi.IdentityResult{
		LicenceClass:    details.LicenceClass,
		LicenceValidity: details.LicenceValidity,
		Vehicles:        ToList(details.Vehicles, toImportedVehicle),
	}
}

func toImportedVehicle(imported model.ImportedVehicle) openapi.ImportedVehicle {
	return openapi.ImportedVehicle{
		Plate:         imported.Plate,
		Make:          imported.Make,
		Model:         imported.Model,
		Year:          imported.Year,
		RoadTaxExpiry: ToOptionalDate(imported.RoadTaxExpiry),
		IsExisting:    imported.IsExisting,
	}
}
