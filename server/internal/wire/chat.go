package wire

import (
	"pitkaki/server/internal/catalog"
	"pitkaki/server/internal/chat"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
)

// ToThread converts a thread for the side of viewerRole.
func ToThread(row chat.ThreadDetail, viewerRole model.Role) openapi.Thread {
	_, unreadCount := row.GetReadState(viewerRole)
	otherPartyReadSequence, _ := row.GetReadState(viewerRole.Opposite())
	thread := openapi.Thread{
		ID:                     row.ID,
		Kind:                   openapi.ThreadKind(row.Kind),
		RequestID:              row.RequestID,
		JobID:                  row.JobID,
		MotoristID:             row.MotoristID,
		WorkshopID:             row.WorkshopID,
		OtherPartyName:         getOtherPartyName(row, viewerRole),
		LastMessageAt:          row.LastMessageAt,
		UnreadCount:            unreadCount,
		OtherPartyReadSequence: otherPartyReadSequence,
	}
	if row.LastMessage != nil {
		thread.LastMessage = new(ToMessage(*row.LastMessage))
	}
	if row.Category != nil {
		thread.CategoryName = new(catalog.GetCategoryName(*row.Category))
		thread.Vehicle = new(ToVehicleSnapshot(row.Vehicle))
	}
	return thread
}

func getOtherPartyName(row chat.ThreadDetail, viewerRole model.Role) string {
	switch {
	case viewerRole == model.RoleMotorist:
		return row.WorkshopName
	case row.IsMotoristDeleted:
		return "Deleted account"
	case row.MotoristName == "":
		return "Motorist"
	default:
		return row.MotoristName
	}
}

// ToMessage converts a message.
func ToMessage(row model.Message) openapi.Message {
	return openapi.Message{
		ID:         row.ID,
		ThreadID:   row.ThreadID,
		SenderID:   row.SenderID,
		SenderRole: openapi.Role(row.SenderRole),
		ClientID:   row.ClientID,
		Sequence:   row.Sequence,
		Body:       row.Body,
		PhotoURL:   row.PhotoURL,
		SentAt:     row.SentAt,
		ReadAt:     row.ReadAt,
	}
}

// ToMessageReadEvent converts the last message that its recipient has read.
func ToMessageReadEvent(lastRead model.Message) openapi.MessageReadEvent {
	return openapi.MessageReadEvent{
		ThreadID:   lastRead.ThreadID,
		ReaderRole: openapi.Role(lastRead.RecipientRole()),
		Sequence:   lastRead.Sequence,
		ReadAt:     GetOrDefault(lastRead.ReadAt, lastRead.SentAt),
	}
}

// FromMessageInput converts the payload of message:send.
func FromMessageInput(input openapi.MessageInput) chat.MessageInput {
	return chat.MessageInput{
		ThreadID: input.ThreadID,
		ClientID: input.ClientID,
		Body:     GetOrDefault(input.Body, ""),
		PhotoURL: input.PhotoURL,
	}
}
