package wire

import (
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/workshop"
)

// ToWorkshopListing converts a row of the directory or of the favourites.
func ToWorkshopListing(listing workshop.Listing) openapi.Workshop {
	return openapi.Workshop{
		ID:           listing.ID,
		Name:         listing.Name,
		Address:      listing.Address,
		Lat:          listing.Lat,
		Lng:          listing.Lng,
		Services:     listing.Services,
		Areas:        listing.Areas,
		Phone:        listing.Phone,
		OpeningHours: ToList(listing.OpeningHours, ToOpeningHours),
		RatingAvg:    listing.RatingAvg,
		RatingCount:  listing.RatingCount,
		Approved:     listing.Approved,
		IsFavourite:  listing.IsFavourite,
	}
}

// ToWorkshopProfile converts a workshop's own page.
func ToWorkshopProfile(profile workshop.Profile) openapi.Workshop {
	result := ToWorkshopListing(profile.Listing)
	result.StarCounts = new(profile.StarCounts[:])
	if record := profile.TrackRecord; record != nil {
		result.TrackRecord = &openapi.TrackRecord{
			JobCount:            record.JobCount,
			BilledAsQuotedCount: record.BilledAsQuotedCount,
			OnTimeCount:         record.OnTimeCount,
		}
	}
	return result
}

// FromWorkshopInput converts a request body.
func FromWorkshopInput(input openapi.WorkshopInput) workshop.Input {
	return workshop.Input{
		Name:         input.Name,
		Address:      input.Address,
		Lat:          input.Lat,
		Lng:          input.Lng,
		Services:     input.Services,
		Areas:        GetOrDefault(input.Areas, nil),
		Phone:        FromOptionalText(input.Phone),
		OpeningHours: ToList(GetOrDefault(input.OpeningHours, nil), fromOpeningHours),
	}
}

func fromOpeningHours(hours openapi.OpeningHours) model.OpeningHours {
	return model.OpeningHours{Weekday: hours.Weekday, OpensAt: hours.OpensAt, ClosesAt: hours.ClosesAt}
}
