package wire

import (
	"github.com/google/uuid"

	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/repair"
)

// ToRequest converts a request that the domain has redacted for its viewer.
func ToRequest(view repair.RequestView) openapi.RepairRequest {
	request := openapi.RepairRequest{
		ID:               view.ID,
		Status:           openapi.RequestStatus(view.Status),
		VehicleID:        view.VehicleID,
		Vehicle:          ToVehicleSnapshot(view.Vehicle),
		Category:         view.Category,
		CategoryName:     catalog.GetCategoryName(view.Category),
		Description:      view.Description,
		PhotoUrls:        append([]string{}, view.PhotoURLs...),
		Area:             view.Area,
		AreaName:         catalog.GetAreaName(view.Area),
		Lat:              view.Lat,
		Lng:              view.Lng,
		QuoteCount:       view.QuoteCount,
		LowestPriceCents: view.LowestPriceCents,
		MotoristName:     view.MotoristName,
		CreatedAt:        view.CreatedAt,
		ExpiresAt:        view.ExpiresAt,
	}
	if job := view.Job; job.ID != uuid.Nil {
		request.Job = &openapi.JobReference{
			ID: job.ID, Status: openapi.JobStatus(job.Status), WorkshopName: job.WorkshopName, AgreedTotalCents: job.AgreedTotalCents,
		}
	}
	if view.OwnQuote != nil {
		request.OwnQuote = new(ToQuote(*view.OwnQuote))
	}
	return request
}

// FromRequestInput converts a request body.
func FromRequestInput(input openapi.RequestInput) repair.RequestInput {
	return repair.RequestInput{
		VehicleID:   input.VehicleID,
		Category:    input.Category,
		Description: input.Description,
		Area:        input.Area,
		PhotoURLs:   GetOrDefault(input.PhotoUrls, nil),
		Lat:         input.Lat,
		Lng:         input.Lng,
	}
}
