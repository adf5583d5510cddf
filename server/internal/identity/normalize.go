package identity

import (
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/vehicle"
)

// The limits are those of the vehicle and driver forms, so that an imported value can be edited and saved.
const (
	maxMakeLength            = 40
	maxModelLength           = 60
	maxLicenceClassLength    = 40
	maxLicenceValidityLength = 60
	minYear                  = 1900
	maxYear                  = 2100
)

// normalizePerson turns each malformed value into nil, and drops a vehicle without a usable plate of its own.
func normalizePerson(person Person) model.ImportedDetails {
	details := model.ImportedDetails{
		LicenceClass:    normalizeText(strings.Join(strings.Fields(strings.Join(person.LicenceClasses, " ")), ", "), maxLicenceClassLength),
		LicenceValidity: normalizeText(formatValidity(person), maxLicenceValidityLength),
	}
	for _, source := range person.Vehicles {
		plate, err := vehicle.ParsePlate(source.Plate)
		if err != nil || findVehicleIndex(details, plate) >= 0 {
			continue
		}
		details.Vehicles = append(details.Vehicles, model.ImportedVehicle{
			Plate: plate,
			Make:  normalizeText(source.Make, maxMakeLength),
			// The register often repeats the make in the model, as in "AUDI R8".
			Model:         normalizeText(strings.TrimPrefix(source.Model, source.Make+" "), maxModelLength),
			Year:          parseYear(source.Year),
			RoadTaxExpiry: parseDate(source.RoadTaxExpiry),
		})
	}
	return details
}

func findVehicleIndex(details model.ImportedDetails, plate string) int {
	return slices.IndexFunc(details.Vehicles, func(imported model.ImportedVehicle) bool { return imported.Plate == plate })
}

func formatValidity(person Person) string {
	characters := []rune(strings.ToLower(strings.TrimSpace(person.LicenceValidity)))
	if len(characters) == 0 {
		return ""
	}
	characters[0] = unicode.ToUpper(characters[0])
	validity := string(characters)
	if expiry := parseDate(person.LicenceExpiry); expiry != nil && validity == "Valid" {
		return "Valid until " + calendar.FormatDate(*expiry)
	}
	return validity
}

func normalizeText(text string, maxLength int) *string {
	words := strings.FieldsFunc(text, func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) })
	characters := []rune(strings.Join(words, " "))
	if len(characters) == 0 {
		return nil
	}
	return new(strings.TrimSpace(string(characters[:min(len(characters), maxLength)])))
}

func parseYear(text string) *int {
	year, err := strconv.Atoi(strings.TrimSpace(text))
	if err != nil || year < minYear || year > maxYear {
		return nil
	}
	return &year
}

func parseDate(text string) *time.Time {
	date, err := time.Parse(time.DateOnly, strings.TrimSpace(text))
	if err != nil || date.Year() < minYear || date.Year() > maxYear {
		return nil
	}
	return &date
}
