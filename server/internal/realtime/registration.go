package realtime

import (
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"
)

// registeredEvent is local to this process; it is never sent to the client.
const registeredEvent = "registered"

// registrationTimeout bounds the wait for a client that disconnects before it is registered.
const registrationTimeout = 5 * time.Second

// holdFirstPacket delays the next packet of client until releaseFirstPacket. The library confirms a
// connection before it registers the socket, and closes one whose first event arrives in between.
func holdFirstPacket(client *socket.Socket) {
	registered := make(chan struct{})
	_ = client.Once(registeredEvent, func(...any) { close(registered) })
	// The transport's reader emits "packet" before it passes the packet on.
	_ = client.Conn().Once("packet", func(...any) {
		select {
		case <-registered:
		case <-time.After(registrationTimeout):
		}
	})
}

func releaseFirstPacket(client *socket.Socket) { client.EmitReserved(registeredEvent) }
