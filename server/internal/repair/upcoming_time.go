package repair

import (
	"time"

	"pitkaki/server/internal/apperror"
)

func validateUpcomingTime(field string, instant, now time.Time) error {
	if !instant.After(now) {
		return apperror.InvalidField(field, "That time has passed. Choose a later one.")
	}
	if instant.After(now.AddDate(1, 0, 0)) {
		return apperror.InvalidField(field, "Choose a time within the next 12 months.")
	}
	return nil
}

// isSameTime compares two optional times at PostgreSQL's precision.
func isSameTime(first, second *time.Time) bool {
	if first == nil || second == nil {
		return first == second
	}
	return first.UnixMicro() == second.UnixMicro()
}
