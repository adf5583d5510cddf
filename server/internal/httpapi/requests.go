package httpapi

import (
	"context"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/repair"
	"pitkaki/server/internal/wire"
)

func (h *handlers) ListRequests(ctx context.Context, request openapi.ListRequestsRequestObject) (openapi.ListRequestsResponseObject, error) {
	group := repair.RequestGroup(wire.GetOrDefault(request.Params.Group, ""))
	pageRequest := database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Repairs.ListRequests(ctx, getActor(ctx), group, pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListRequests200JSONResponse{Items: wire.ToList(page.Items, wire.ToRequest), NextCursor: page.NextCursor}, nil
}

func (h *handlers) ListOpenRequests(ctx context.Context, request openapi.ListOpenRequestsRequestObject) (openapi.ListOpenRequestsResponseObject, error) {
	pageRequest := database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Repairs.ListOpenRequests(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListOpenRequests200JSONResponse{Items: wire.ToList(page.Items, wire.ToRequest), NextCursor: page.NextCursor}, nil
}

func (h *handlers) CreateRequest(ctx context.Context, request openapi.CreateRequestRequestObject) (openapi.CreateRequestResponseObject, error) {
	view, err := h.Repairs.CreateRequest(ctx, getActor(ctx), request.Body.ID, wire.FromRequestInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateRequest201JSONResponse(wire.ToRequest(view)), nil
}

func (h *handlers) GetRequest(ctx context.Context, request openapi.GetRequestRequestObject) (openapi.GetRequestResponseObject, error) {
	view, err := h.Repairs.GetRequest(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetRequest200JSONResponse(wire.ToRequest(view)), nil
}

func (h *handlers) CancelRequest(ctx context.Context, request openapi.CancelRequestRequestObject) (openapi.CancelRequestResponseObject, error) {
	view, err := h.Repairs.CancelRequest(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.CancelRequest200JSONResponse(wire.ToRequest(view)), nil
}
