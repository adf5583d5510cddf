package workshop

import (
	"slices"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/phone"
)

// Input holds the fields that staff may set.
type Input struct {
	Name     string
	Address  string
	Lat      float64
	Lng      float64
	Services []string
	// Areas is nil for every area.
	Areas        []string
	Phone        *string
	OpeningHours []model.OpeningHours
}

// buildWorkshop returns input in canonical form, or a message for each invalid field.
func buildWorkshop(input Input) (model.Workshop, error) {
	workshop := model.Workshop{Name: input.Name, Address: input.Address, Lat: input.Lat, Lng: input.Lng}
	fields := map[string]string{}

	var ok bool
	if workshop.Services, ok = selectCatalogIDs(catalog.ListEntryIDs(catalog.Services), input.Services); !ok {
		fields["services"] = "Choose services from the list."
	}
	if input.Areas == nil {
		workshop.Areas = catalog.ListAreaIDs()
	} else if workshop.Areas, ok = selectCatalogIDs(catalog.ListAreaIDs(), input.Areas); !ok {
		fields["areas"] = "Choose areas from the list."
	}
	if input.Phone != nil {
		number, ok := phone.ParseNumber(*input.Phone)
		if !ok {
			fields["phone"] = "Enter an 8-digit Singapore number, such as 6123 4567."
		}
		workshop.Phone = &number
	}
	workshop.OpeningHours = sortOpeningHours(input.OpeningHours)
	if message := findOpeningHoursError(workshop.OpeningHours); message != "" {
		fields["openingHours"] = message
	}

	if len(fields) > 0 {
		return model.Workshop{}, apperror.InvalidFields(fields)
	}
	return workshop, nil
}

// selectCatalogIDs returns chosenIDs in catalog order without duplicates, and whether catalogIDs holds them all.
func selectCatalogIDs(catalogIDs, chosenIDs []string) ([]string, bool) {
	if slices.ContainsFunc(chosenIDs, func(id string) bool { return !slices.Contains(catalogIDs, id) }) {
		return nil, false
	}
	return slices.DeleteFunc(slices.Clone(catalogIDs), func(id string) bool { return !slices.Contains(chosenIDs, id) }), true
}

// sortOpeningHours returns a non-nil copy of days, Monday first.
func sortOpeningHours(days []model.OpeningHours) []model.OpeningHours {
	sortedDays := append([]model.OpeningHours{}, days...)
	slices.SortFunc(sortedDays, func(first, second model.OpeningHours) int { return first.Weekday - second.Weekday })
	return sortedDays
}

// findOpeningHoursError returns the user's message for the first invalid entry of sortedDays, or "".
func findOpeningHoursError(sortedDays []model.OpeningHours) string {
	for index, day := range sortedDays {
		if index > 0 && sortedDays[index-1].Weekday == day.Weekday {
			return "Give each day one set of hours."
		}
		if day.ClosesAt <= day.OpensAt {
			return "Closing time must be after opening time."
		}
	}
	return ""
}
