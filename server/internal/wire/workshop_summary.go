package wire

import (
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
)

// ToWorkshopSummary converts the fields that a quote or job card shows.
func ToWorkshopSummary(row model.Workshop) openapi.WorkshopSummary {
	return openapi.WorkshopSummary{
		ID:          row.ID,
		Name:        row.Name,
		Address:     row.Address,
		Lat:         row.Lat,
		Lng:         row.Lng,
		RatingAvg:   row.RatingAvg,
		RatingCount: row.RatingCount,
	}
}

// ToOpeningHours converts one open day.
func ToOpeningHours(hours model.OpeningHours) openapi.OpeningHours {
	return openapi.OpeningHours{Weekday: hours.Weekday, OpensAt: hours.OpensAt, ClosesAt: hours.ClosesAt}
}
