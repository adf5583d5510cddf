// Package fake holds the stand-ins that the dev server and the tests hand to the app.
package fake

import (
	"sync/atomic"
	"time"

	"pitkaki/server/internal/calendar"
)

// Clock runs at normal speed from a settable time. The zero value follows the system clock.
type Clock struct{ offset atomic.Int64 }

// Now implements calendar.Clock.
func (clock *Clock) Now() time.Time {
	return calendar.SystemClock{}.Now().Add(time.Duration(clock.offset.Load())).Truncate(time.Microsecond)
}

// Set makes the clock run on from now.
func (clock *Clock) Set(now time.Time) {
	clock.offset.Store(int64(now.Sub(calendar.SystemClock{}.Now())))
}

// Advance moves the clock forward by duration.
func (clock *Clock) Advance(duration time.Duration) { clock.offset.Add(int64(duration)) }

// Reset returns to the system clock.
func (clock *Clock) Reset() { clock.offset.Store(0) }
