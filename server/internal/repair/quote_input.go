package repair

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/model"
)

const maxEarliestDropOffDays = 180

// QuoteInput holds the fields of a new quote.
type QuoteInput struct {
	PriceCents int
	EstHours   int
	Note       string
	// ValidUntil defaults to the request's expiry date.
	ValidUntil          *time.Time
	Breakdown           *PriceBreakdown
	PartsGrade          *string
	WarrantyMonths      *int
	EarliestDropOffDate *time.Time
}

// PriceBreakdown splits a quote's price.
type PriceBreakdown struct {
	FeesCents   int
	LabourCents int
	PartsCents  int
}

func validateQuoteInput(input QuoteInput, now time.Time) error {
	today := calendar.ToDate(now)
	fields := map[string]string{}
	if input.ValidUntil != nil && input.ValidUntil.Before(today) {
		fields["validUntil"] = "Choose today or a later date."
	}
	if date := input.EarliestDropOffDate; date != nil && (date.Before(today) || date.After(today.AddDate(0, 0, maxEarliestDropOffDays))) {
		fields["earliestDropOffDate"] = fmt.Sprintf("Choose a date from today to %d days ahead.", maxEarliestDropOffDays)
	}
	if breakdown := input.Breakdown; breakdown != nil {
		if sumCents := breakdown.PartsCents + breakdown.LabourCents + breakdown.FeesCents; sumCents != input.PriceCents {
			fields["breakdown"] = fmt.Sprintf("Parts, labour and fees add up to %s, but the price is %s.",
				formatPrice(sumCents), formatPrice(input.PriceCents))
		}
	}
	if len(fields) > 0 {
		return apperror.InvalidFields(fields)
	}
	return nil
}

func buildQuote(id uuid.UUID, request model.Request, actor model.Actor, input QuoteInput) model.Quote {
	quote := model.Quote{
		ID:                  id,
		RequestID:           request.ID,
		WorkshopID:          actor.WorkshopID,
		PriceCents:          input.PriceCents,
		EstHours:            input.EstHours,
		Note:                input.Note,
		ValidUntil:          calendar.ToDate(request.ExpiresAt),
		PartsGrade:          input.PartsGrade,
		WarrantyMonths:      input.WarrantyMonths,
		EarliestDropOffDate: input.EarliestDropOffDate,
		Status:              model.QuotePending,
	}
	if input.ValidUntil != nil {
		quote.ValidUntil = *input.ValidUntil
	}
	if breakdown := input.Breakdown; breakdown != nil {
		quote.PartsCents, quote.LabourCents, quote.FeesCents = &breakdown.PartsCents, &breakdown.LabourCents, &breakdown.FeesCents
	}
	return quote
}
