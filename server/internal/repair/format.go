package repair

import (
	"fmt"
	"strconv"
	"time"

	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/model"
)

// formatPrice formats a non-negative amount as users read it, such as "S$250" or "S$1,250.50".
func formatPrice(cents int) string {
	dollars := strconv.Itoa(cents / 100)
	for index := len(dollars) - 3; index > 0; index -= 3 {
		dollars = dollars[:index] + "," + dollars[index:]
	}
	if cents%100 == 0 {
		return "S$" + dollars
	}
	return fmt.Sprintf("S$%s.%02d", dollars, cents%100)
}

// formatDateTime formats instant in Singapore time, such as "Mon 15 Mar, 9:30 am".
func formatDateTime(instant time.Time) string {
	return instant.In(calendar.Singapore).Format("Mon 2 Jan, 3:04 pm")
}

// formatCount joins count and noun, which takes a plural s.
func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}

// truncateText limits text to maxLength code points, the last of which is then an ellipsis.
func truncateText(text string, maxLength int) string {
	codePoints := []rune(text)
	if len(codePoints) <= maxLength {
		return text
	}
	return string(codePoints[:maxLength-1]) + "…"
}

// getWorkName returns the category's name, unless the motorist was not sure of it.
func getWorkName(request model.Request) string {
	if request.Category == "not-sure" {
		return "Diagnosis and repair"
	}
	return catalog.GetCategoryName(request.Category)
}

// getPlate returns the request's plate, or a generic noun once account deletion has erased it.
func getPlate(request model.Request) string {
	if request.Vehicle.Plate == nil {
		return "the vehicle"
	}
	return *request.Vehicle.Plate
}
