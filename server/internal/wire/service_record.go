package wire

import (
	"github.com/oapi-codegen/runtime/types"

	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/vehicle"
)

// ToServiceRecord converts a record for its vehicle's owner.
func ToServiceRecord(row model.ServiceRecord) openapi.ServiceRecord {
	return openapi.ServiceRecord{
		ID:            row.ID,
		VehicleID:     row.VehicleID,
		JobID:         row.JobID,
		WorkshopID:    row.WorkshopID,
		Date:          types.Date{Time: row.Date},
		WorkshopName:  row.WorkshopName,
		WorkDone:      row.WorkDone,
		PriceCents:    row.PriceCents,
		MileageKm:     row.MileageKm,
		WarrantyUntil: ToOptionalDate(row.WarrantyUntil),
	}
}

// FromServiceRecordInput converts a request body.
func FromServiceRecordInput(input openapi.ServiceRecordInput) vehicle.RecordInput {
	return vehicle.RecordInput{
		Date:         input.Date.Time,
		WorkshopName: GetOrDefault(input.WorkshopName, ""),
		WorkDone:     input.WorkDone,
		PriceCents:   input.PriceCents,
		MileageKm:    input.MileageKm,
	}
}
