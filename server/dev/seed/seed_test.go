package seed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pitkaki/server/dev/seed"
	"pitkaki/server/internal/calendar"
	"pitkaki/server/internal/testserver"
)

func TestSeedSucceedsAtEdgesOfDayWeekAndMonth(t *testing.T) {
	for name, now := range map[string]time.Time{
		"last minute of a Sunday and a month": time.Date(2027, time.January, 31, 23, 59, 0, 0, calendar.Singapore),
		"first minute of a Monday":            time.Date(2027, time.February, 1, 0, 0, 0, 0, calendar.Singapore),
		"afternoon of a leap day":             time.Date(2028, time.February, 29, 15, 30, 0, 0, calendar.Singapore),
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.Start(t)
			server.Clock.Set(now)

			assert.NoError(t, seed.Run(t.Context(), server.App, server.Clock, server.Codes))
		})
	}
}
