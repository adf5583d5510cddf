package httpapi

import (
	"context"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) ListNotifications(ctx context.Context, request openapi.ListNotificationsRequestObject) (openapi.ListNotificationsResponseObject, error) {
	pageRequest := database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	inbox, err := h.Notifications.ListNotifications(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListNotifications200JSONResponse{
		Items:       wire.ToList(inbox.Items, wire.ToNotification),
		NextCursor:  inbox.NextCursor,
		UnreadCount: inbox.UnreadCount,
	}, nil
}

func (h *handlers) MarkNotificationsRead(ctx context.Context, request openapi.MarkNotificationsReadRequestObject) (openapi.MarkNotificationsReadResponseObject, error) {
	body := wire.GetOrDefault(request.Body, openapi.NotificationReadInput{})
	return openapi.MarkNotificationsRead204Response{}, h.Notifications.MarkRead(ctx, getActor(ctx), body.Ids)
}
