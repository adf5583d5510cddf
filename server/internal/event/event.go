// Package event announces committed changes to every server instance through LISTEN/NOTIFY.
package event

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
)

const channel = "pitkaki_events"

// maxRoomsPerPayload keeps a payload under NOTIFY's limit of 8,000 bytes.
const maxRoomsPerPayload = 100

// Name identifies a kind of event. It is also the Socket.IO event name.
type Name string

// The values of Name.
const (
	RequestUpdated  Name = "request:updated"
	JobUpdated      Name = "job:updated"
	WorkshopUpdated Name = "workshop:updated"
	MessageNew      Name = "message:new"
	MessageRead     Name = "message:read"
	NotificationNew Name = "notification:new"
	// AccessChanged makes each socket in the rooms authenticate again, then rejoin its rooms or disconnect.
	AccessChanged Name = "access:changed"
)

// Room is a set of sockets.
type Room string

// UserRoom holds one user's sockets.
func UserRoom(userID uuid.UUID) Room { return Room("user:" + userID.String()) }

// WorkshopRoom holds the sockets of one workshop's staff.
func WorkshopRoom(workshopID uuid.UUID) Room { return Room("workshop:" + workshopID.String()) }

// AreaRoom holds the sockets of workshops that serve areaID. Every workshop serves catalog.AnywhereID.
func AreaRoom(areaID string) Room { return Room("area:" + areaID) }

// Event names a changed row. It carries no content, so a listener loads what it emits.
type Event struct {
	Name  Name      `json:"name"`
	ID    uuid.UUID `json:"id"`
	Rooms []Room    `json:"rooms"`
}

// Publish sends events, in one statement, when tx commits.
func Publish(tx *gorm.DB, events ...Event) error {
	var payloads pq.StringArray
	for _, event := range events {
		for rooms := range slices.Chunk(event.Rooms, maxRoomsPerPayload) {
			payload, err := json.Marshal(Event{Name: event.Name, ID: event.ID, Rooms: rooms})
			if err != nil {
				return fmt.Errorf("encode event %s: %w", event.Name, err)
			}
			payloads = append(payloads, string(payload))
		}
	}
	err := tx.Exec("SELECT pg_notify(?, payload) FROM unnest(CAST(? AS text[])) AS payload", channel, payloads).Error
	if err != nil {
		return fmt.Errorf("publish %d events: %w", len(events), err)
	}
	return nil
}

// PublishAccessChange publishes AccessChanged to room.
func PublishAccessChange(tx *gorm.DB, room Room) error {
	return Publish(tx, Event{Name: AccessChanged, Rooms: []Room{room}})
}
