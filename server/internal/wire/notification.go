package wire

import (
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
)

// ToNotification converts a notification for its recipient.
func ToNotification(row model.Notification) openapi.Notification {
	return openapi.Notification{
		ID:          row.ID,
		Kind:        string(row.Kind),
		Title:       row.Title,
		Body:        row.Body,
		SubjectType: openapi.SubjectType(row.SubjectType),
		SubjectID:   row.SubjectID,
		CreatedAt:   row.CreatedAt,
		ReadAt:      row.ReadAt,
	}
}
