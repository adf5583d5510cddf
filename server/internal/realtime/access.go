package realtime

import (
	"context"
	"slices"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/wire"
)

const closeDelay = 2 * time.Second

func (hub *Hub) authenticateSocket(client *socket.Socket, next func(*socket.ExtendedError)) {
	ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
	defer cancel()
	if err := hub.joinRooms(ctx, client); err != nil {
		refusal := wire.ToError(wire.ClassifyError(err))
		next(socket.NewExtendedError(refusal.Message, refusal))
		return
	}
	holdFirstPacket(client)
	next(nil)
}

// authenticate checks the session of client against the database.
func (hub *Hub) authenticate(ctx context.Context, client *socket.Socket) (model.Actor, error) {
	token, _ := client.Handshake().Auth["token"].(string)
	return hub.Accounts.Authenticate(ctx, token)
}

// joinRooms puts client in exactly the rooms that its user may hear.
func (hub *Hub) joinRooms(ctx context.Context, client *socket.Socket) error {
	actor, err := hub.authenticate(ctx, client)
	if err != nil {
		return err
	}
	rooms := []event.Room{event.UserRoom(actor.UserID)}
	if actor.RequireWorkshop() == nil {
		areaIDs, err := hub.Workshops.ListServedAreas(ctx, actor)
		if err != nil {
			return err
		}
		rooms = append(rooms, event.WorkshopRoom(actor.WorkshopID), event.AreaRoom(catalog.AnywhereID))
		for _, areaID := range areaIDs {
			rooms = append(rooms, event.AreaRoom(areaID))
		}
	}
	allowedRooms := append(toSocketRooms(rooms), socket.Room(client.Id()))
	for _, room := range client.Rooms().Keys() {
		if !slices.Contains(allowedRooms, room) {
			client.Leave(room)
		}
	}
	client.Join(allowedRooms...)
	client.SetData(actor)
	return nil
}

// acceptSocket runs on the socket's own queue, ahead of its first event.
func (hub *Hub) acceptSocket(client *socket.Socket) {
	client.OnAny(func(arguments ...any) { hub.handleEvent(client, arguments) })
	releaseFirstPacket(client)

	// An access change that committed during the handshake did not find client in its room.
	ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
	defer cancel()
	if actor, err := hub.authenticate(ctx, client); err != nil || actor != client.Data() {
		hub.refreshAccess(ctx, client)
	}
}

func (hub *Hub) refreshAccess(ctx context.Context, client *socket.Socket) {
	switch err := hub.joinRooms(ctx, client); {
	case err == nil:
		_ = client.Emit(string(event.AccessChanged))
	case isSignedOut(err):
		disconnectSignedOut(client)
	default:
		// Access is unknown, so the client must reconnect and be checked then.
		client.Conn().Close(false)
	}
}

// disconnectSignedOut removes client from its rooms at once. The transport stays open for closeDelay,
// because closing it discards the packets that tell the client why.
func disconnectSignedOut(client *socket.Socket) {
	client.Disconnect(false)
	time.AfterFunc(closeDelay, func() { client.Conn().Close(true) })
}

func isSignedOut(err error) bool {
	return err != nil && wire.ClassifyError(err).Kind == apperror.KindUnauthenticated
}
