package reminder

import (
	"fmt"
	"time"

	"pitkaki/server/internal/calendar"
)

// expiryKind is one of a vehicle's expiry dates.
type expiryKind struct {
	name         string
	dateColumn   string
	switchColumn string
	label        string
	// advice is added while more than one day is left.
	advice string
}

var expiryKinds = []expiryKind{
	{
		name: "road_tax", dateColumn: "road_tax_expiry", switchColumn: "remind_road_tax", label: "Road tax",
		advice: "Settle insurance, any inspection and fines 3 working days before you renew.",
	},
	{
		name: "insurance", dateColumn: "insurance_expiry", switchColumn: "remind_insurance", label: "Insurance",
		advice: "You need valid cover to drive and to renew road tax.",
	},
}

func (kind expiryKind) formatTitle(daysLeft int) string {
	switch daysLeft {
	case 0:
		return kind.label + " expires today"
	case 1:
		return kind.label + " expires tomorrow"
	default:
		return fmt.Sprintf("%s expires in %d days", kind.label, daysLeft)
	}
}

func (kind expiryKind) formatBody(plate string, expiryDate time.Time, daysLeft int) string {
	body := fmt.Sprintf("Renew for %s by %s.", plate, calendar.FormatDate(expiryDate))
	if daysLeft > 1 {
		return body + " " + kind.advice
	}
	return body
}
