package realtime

// CountSockets returns the number of clients connected to this instance.
func (hub *Hub) CountSockets() int { return hub.server.Sockets().Sockets().Len() }
