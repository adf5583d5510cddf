package wire

import (
	"github.com/oapi-codegen/runtime/types"

	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/repair"
)

// ToQuote converts a quote without its request.
func ToQuote(view repair.QuoteView) openapi.Quote {
	quote := openapi.Quote{
		ID:                  view.ID,
		RequestID:           view.RequestID,
		WorkshopID:          view.WorkshopID,
		Workshop:            ToWorkshopSummary(view.Workshop),
		PriceCents:          view.PriceCents,
		EstHours:            view.EstHours,
		Note:                view.Note,
		ValidUntil:          types.Date{Time: view.ValidUntil},
		Status:              openapi.QuoteStatus(view.Status),
		IsExpired:           view.IsExpired,
		PartsGrade:          (*openapi.PartsGrade)(view.PartsGrade),
		WarrantyMonths:      view.WarrantyMonths,
		EarliestDropOffDate: ToOptionalDate(view.EarliestDropOffDate),
		CreatedAt:           view.CreatedAt,
	}
	if view.PartsCents != nil {
		quote.Breakdown = &openapi.PriceBreakdown{PartsCents: *view.PartsCents, LabourCents: *view.LabourCents, FeesCents: *view.FeesCents}
	}
	return quote
}

// ToQuoteWithRequest converts a row of a workshop's own quotes.
func ToQuoteWithRequest(view repair.QuoteView) openapi.Quote {
	quote := ToQuote(view)
	quote.Request = &openapi.QuotedRequest{
		Category:     view.Request.Category,
		CategoryName: catalog.GetCategoryName(view.Request.Category),
		Description:  view.Request.Description,
		AreaName:     catalog.GetAreaName(view.Request.Area),
		Vehicle:      ToVehicleSnapshot(view.Request.Vehicle),
	}
	if view.Job != nil {
		quote.Request.JobID = &view.Job.ID
	}
	return quote
}

// FromQuoteInput converts a request body.
func FromQuoteInput(input openapi.QuoteInput) repair.QuoteInput {
	return repair.QuoteInput{
		PriceCents:          input.PriceCents,
		EstHours:            input.EstHours,
		Note:                GetOrDefault(input.Note, ""),
		ValidUntil:          FromOptionalDate(input.ValidUntil),
		Breakdown:           (*repair.PriceBreakdown)(input.Breakdown),
		PartsGrade:          (*string)(input.PartsGrade),
		WarrantyMonths:      input.WarrantyMonths,
		EarliestDropOffDate: FromOptionalDate(input.EarliestDropOffDate),
	}
}
