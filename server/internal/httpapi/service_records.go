package httpapi

import (
	"context"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) ListServiceRecords(ctx context.Context, request openapi.ListServiceRecordsRequestObject) (openapi.ListServiceRecordsResponseObject, error) {
	pageRequest := database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Vehicles.ListRecords(ctx, getActor(ctx), request.ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListServiceRecords200JSONResponse{
		Items:          wire.ToList(page.Items, wire.ToServiceRecord),
		NextCursor:     page.NextCursor,
		YearSpendCents: page.YearSpendCents,
	}, nil
}

func (h *handlers) CreateServiceRecord(ctx context.Context, request openapi.CreateServiceRecordRequestObject) (openapi.CreateServiceRecordResponseObject, error) {
	record, err := h.Vehicles.CreateRecord(ctx, getActor(ctx), request.ID, request.Body.ID, wire.FromServiceRecordInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateServiceRecord201JSONResponse(wire.ToServiceRecord(record)), nil
}

func (h *handlers) GetServiceRecord(ctx context.Context, request openapi.GetServiceRecordRequestObject) (openapi.GetServiceRecordResponseObject, error) {
	record, err := h.Vehicles.GetRecord(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetServiceRecord200JSONResponse(wire.ToServiceRecord(record)), nil
}

func (h *handlers) UpdateServiceRecord(ctx context.Context, request openapi.UpdateServiceRecordRequestObject) (openapi.UpdateServiceRecordResponseObject, error) {
	record, err := h.Vehicles.UpdateRecord(ctx, getActor(ctx), request.ID, wire.FromServiceRecordInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateServiceRecord200JSONResponse(wire.ToServiceRecord(record)), nil
}

func (h *handlers) DeleteServiceRecord(ctx context.Context, request openapi.DeleteServiceRecordRequestObject) (openapi.DeleteServiceRecordResponseObject, error) {
	return openapi.DeleteServiceRecord204Response{}, h.Vehicles.DeleteRecord(ctx, getActor(ctx), request.ID)
}
