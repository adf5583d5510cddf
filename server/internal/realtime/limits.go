package realtime

import (
	"sync/atomic"

	"github.com/zishang520/socket.io/servers/engine/v3"
	"golang.org/x/time/rate"
)

const (
	// maxEventBytes fits a message of 2,000 characters even when each is JSON-escaped as a surrogate pair.
	maxEventBytes = 32 << 10
	// packetBurst fits a queue of 200 messages with a read receipt for each.
	packetBurst      = 500
	packetsPerSecond = 20
	// maxUnsentPacketCount bounds the memory that a client which stops reading can hold.
	maxUnsentPacketCount = 1000
)

// limitConnection closes connection when it sends too fast or reads too slowly. The library queues both
// directions without a bound. A closed client reconnects and catches up, so it loses nothing.
func limitConnection(connection engine.Socket) {
	limiter := rate.NewLimiter(packetsPerSecond, packetBurst)
	_ = connection.On("packet", func(...any) {
		if !limiter.Allow() {
			connection.Close(true)
		}
	})

	var unsentPacketCount atomic.Int64
	_ = connection.On("drain", func(...any) { unsentPacketCount.Store(0) })
	_ = connection.On("packetCreate", func(...any) {
		if unsentPacketCount.Add(1) == maxUnsentPacketCount {
			// This listener runs inside a broadcast, which must not wait for the socket to leave its rooms.
			go connection.Close(true)
		}
	})
}
