package wire

import (
	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/repair"
)

// ToJob converts a job for one of its two parties.
func ToJob(view repair.JobView) openapi.Job {
	job := openapi.Job{
		ID:                   view.ID,
		RequestID:            view.RequestID,
		QuoteID:              view.QuoteID,
		WorkshopID:           view.WorkshopID,
		VehicleID:            view.VehicleID,
		Status:               openapi.JobStatus(view.Status),
		Vehicle:              ToVehicleSnapshot(view.Request.Vehicle),
		Category:             view.Request.Category,
		CategoryName:         catalog.GetCategoryName(view.Request.Category),
		Description:          view.Request.Description,
		PhotoUrls:            append([]string{}, view.Request.PhotoURLs...),
		Workshop:             ToWorkshopSummary(view.Workshop),
		WorkshopPhone:        view.Workshop.Phone,
		WorkshopOpeningHours: ToList(view.Workshop.OpeningHours, ToOpeningHours),
		MotoristName:         FromOptionalText(&view.Motorist.DisplayName),
		MotoristPhone:        view.Motorist.Phone,
		QuotePriceCents:      view.Quote.PriceCents,
		QuoteNote:            view.Quote.Note,
		EstHours:             view.Quote.EstHours,
		WarrantyMonths:       view.Quote.WarrantyMonths,
		EarliestDropOffDate:  ToOptionalDate(view.Quote.EarliestDropOffDate),
		ChangeOrders:         ToList(view.ChangeOrders, ToChangeOrder),
		AgreedTotalCents:     view.AgreedTotalCents,
		DropOffAt:            view.DropOffAt,
		EstimatedReadyAt:     view.EstimatedReadyAt(),
		RevisedReadyAt:       view.RevisedReadyAt,
		DelayReason:          view.DelayReason,
		ReadyAt:              view.ReadyAt,
		CollectedAt:          view.CollectedAt,
		FinalPriceCents:      view.FinalPriceCents,
		WorkDone:             view.WorkDone,
		DefaultWorkDone:      view.DefaultWorkDone(),
		MileageKm:            view.MileageKm,
		CancelReason:         view.CancelReason,
		Timeline:             ToList(view.Timeline, toJobMove),
		CreatedAt:            view.CreatedAt,
	}
	if view.Rating != nil {
		job.Rating = new(ToRating(*view.Rating))
	}
	return job
}

func toJobMove(move model.JobMove) openapi.JobMove {
	return openapi.JobMove{Status: openapi.JobStatus(move.Status), ActorRole: openapi.Role(move.ActorRole), MovedAt: move.MovedAt}
}

// FromJobStatusInput converts a request body.
func FromJobStatusInput(input openapi.JobStatusInput) repair.MoveInput {
	return repair.MoveInput{
		Status: model.JobStatus(input.Status),
		Collection: repair.Collection{
			FinalPriceCents: input.FinalPriceCents, WorkDone: FromOptionalText(input.WorkDone), MileageKm: input.MileageKm,
		},
		Reason: FromOptionalText(input.Reason),
	}
}

// ToChangeOrder converts extra work.
func ToChangeOrder(row model.ChangeOrder) openapi.ChangeOrder {
	return openapi.ChangeOrder{
		ID:          row.ID,
		JobID:       row.JobID,
		Description: row.Description,
		PriceCents:  row.PriceCents,
		ExtraHours:  row.ExtraHours,
		PhotoURL:    row.PhotoURL,
		Status:      openapi.ChangeOrderStatus(row.Status),
		CreatedAt:   row.CreatedAt,
	}
}

// FromChangeOrderInput converts a request body.
func FromChangeOrderInput(input openapi.ChangeOrderInput) repair.ChangeOrderInput {
	return repair.ChangeOrderInput{
		Description: input.Description,
		PriceCents:  input.PriceCents,
		ExtraHours:  GetOrDefault(input.ExtraHours, 0),
		PhotoURL:    input.PhotoURL,
	}
}

// ToRating converts a job's rating.
func ToRating(row model.Rating) openapi.Rating {
	return openapi.Rating{JobID: row.JobID, Stars: row.Stars, Comment: row.Comment, CreatedAt: row.CreatedAt}
}

// ToDashboard converts a workshop's dashboard.
func ToDashboard(dashboard repair.Dashboard) openapi.Dashboard {
	return openapi.Dashboard{
		OpenRequestCount:  int(dashboard.OpenRequestCount),
		PendingQuoteCount: int(dashboard.PendingQuoteCount),
		ActiveJobCount:    int(dashboard.ActiveJobCount),
		DropOffsToday:     ToList(dashboard.DropOffsToday, ToJob),
		CollectionsToday:  ToList(dashboard.CollectionsToday, ToJob),
	}
}
