package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/calendar"
)

func TestToDateUsesSingaporeMidnight(t *testing.T) {
	instant := time.Date(2027, 3, 14, 16, 30, 0, 0, time.UTC)

	assert.Equal(t, "15 Mar 2027", calendar.FormatDate(calendar.ToDate(instant)))
}

func TestAddMonthsStopsAtEndOfShorterMonth(t *testing.T) {
	for _, testCase := range []struct {
		date       string
		monthCount int
		expected   string
	}{
		{"2028-02-29", 12, "2029-02-28"},
		{"2027-08-31", 6, "2028-02-29"},
		{"2027-03-31", -1, "2027-02-28"},
		{"2027-01-15", 6, "2027-07-15"},
	} {
		date, err := time.Parse(time.DateOnly, testCase.date)
		require.NoError(t, err)

		assert.Equal(t, testCase.expected, calendar.AddMonths(date, testCase.monthCount).Format(time.DateOnly))
	}
}
