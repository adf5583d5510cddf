package wire

import (
	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/workshop"
)

// ToWorkshopPage converts a page of the directory or of the favourites.
func ToWorkshopPage(page database.Page[workshop.Listing]) openapi.WorkshopPage {
	return openapi.WorkshopPage{Items: ToList(page.Items, toWorkshopListing), NextCursor: page.NextCursor}
}

func toWorkshopListing(listing workshop.Listing) openapi.Workshop {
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
	result := toWorkshopListing(profile.Listing)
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

// FromDirectoryParameters converts the directory's query parameters. The default order is by rating.
func FromDirectoryParameters(parameters openapi.ListWorkshopsParams) workshop.DirectoryFilter {
	return workshop.DirectoryFilter{
		Search:       GetOrDefault(parameters.Search, ""),
		ServiceID:    GetOrDefault(parameters.Service, ""),
		IsByDistance: GetOrDefault(parameters.Sort, openapi.WorkshopSortRating) == openapi.WorkshopSortDistance,
		Lat:          parameters.Lat,
		Lng:          parameters.Lng,
	}
}

// ToReview converts a review.
func ToReview(review workshop.Review) openapi.Review {
	return openapi.Review{
		ID:           review.ID,
		Stars:        review.Stars,
		Comment:      review.Comment,
		FirstName:    review.FirstName,
		VehicleModel: review.VehicleModel,
		CategoryName: catalog.GetCategoryName(review.Category),
		CreatedAt:    review.CreatedAt,
		Reply:        review.Reply,
		RepliedAt:    review.RepliedAt,
	}
}

// ToStaffMember converts a user for their colleagues, who do not see contacts.
func ToStaffMember(user model.User) openapi.StaffMember {
	return openapi.StaffMember{
		ID:          user.ID,
		DisplayName: user.DisplayName,
		IsOwner:     user.IsWorkshopOwner,
		JoinedAt:    GetOrDefault(user.WorkshopJoinedAt, user.CreatedAt),
	}
}
