package httpapi

import (
	"context"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) CreateReport(ctx context.Context, request openapi.CreateReportRequestObject) (openapi.CreateReportResponseObject, error) {
	report, err := h.Moderation.CreateReport(ctx, getActor(ctx), wire.FromReportInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateReport201JSONResponse(wire.ToReport(report)), nil
}

func (h *handlers) ListBlocks(ctx context.Context, _ openapi.ListBlocksRequestObject) (openapi.ListBlocksResponseObject, error) {
	blocks, err := h.Moderation.ListBlocks(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListBlocks200JSONResponse{Items: wire.ToList(blocks, wire.ToBlock)}, nil
}

func (h *handlers) CreateBlock(ctx context.Context, request openapi.CreateBlockRequestObject) (openapi.CreateBlockResponseObject, error) {
	block, err := h.Moderation.CreateBlock(ctx, getActor(ctx), request.Body.PartyID)
	if err != nil {
		return nil, err
	}
	return openapi.CreateBlock201JSONResponse(wire.ToBlock(block)), nil
}

func (h *handlers) DeleteBlock(ctx context.Context, request openapi.DeleteBlockRequestObject) (openapi.DeleteBlockResponseObject, error) {
	return openapi.DeleteBlock204Response{}, h.Moderation.DeleteBlock(ctx, getActor(ctx), request.ID)
}
