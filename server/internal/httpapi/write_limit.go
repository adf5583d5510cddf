package httpapi

import (
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"pitkaki/server/internal/apperror"
)

// writeCounter counts each user's writes on this instance. It starts afresh each minute, which bounds its memory.
type writeCounter struct {
	mutex       sync.Mutex
	windowEnd   time.Time
	writeCounts map[uuid.UUID]int
}

// countWrite returns the user's writes in the current window, this one included, and the window's remaining time.
func (counter *writeCounter) countWrite(userID uuid.UUID) (int, time.Duration) {
	counter.mutex.Lock()
	defer counter.mutex.Unlock()
	now := time.Now()
	if !now.Before(counter.windowEnd) {
		counter.windowEnd, counter.writeCounts = now.Add(time.Minute), map[uuid.UUID]int{}
	}
	counter.writeCounts[userID]++
	return counter.writeCounts[userID], counter.windowEnd.Sub(now)
}

// limitWrites refuses a signed-in user's writes past writesPerMinute. Sign-in has limits of its own.
func limitWrites(writesPerMinute int) gin.HandlerFunc {
	counter := &writeCounter{}
	return func(c *gin.Context) {
		if _, isSignedIn := c.Get(actorKey); !isSignedIn || c.Request.Method == http.MethodGet {
			return
		}
		if writeCount, remaining := counter.countWrite(getActor(c).UserID); writeCount > writesPerMinute {
			writeError(c, apperror.RateLimited("You're going too fast. Try again in a minute.", remaining))
		}
	}
}
