package httpapi

import (
	"context"

	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) CreateChangeOrder(ctx context.Context, request openapi.CreateChangeOrderRequestObject) (openapi.CreateChangeOrderResponseObject, error) {
	changeOrder, err := h.Repairs.CreateChangeOrder(ctx, getActor(ctx), request.ID, request.Body.ID, wire.FromChangeOrderInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateChangeOrder201JSONResponse(wire.ToChangeOrder(changeOrder)), nil
}

func (h *handlers) ApproveChangeOrder(ctx context.Context, request openapi.ApproveChangeOrderRequestObject) (openapi.ApproveChangeOrderResponseObject, error) {
	changeOrder, err := h.Repairs.ResolveChangeOrder(ctx, getActor(ctx), request.ID, model.ChangeOrderApproved)
	if err != nil {
		return nil, err
	}
	return openapi.ApproveChangeOrder200JSONResponse(wire.ToChangeOrder(changeOrder)), nil
}

func (h *handlers) DeclineChangeOrder(ctx context.Context, request openapi.DeclineChangeOrderRequestObject) (openapi.DeclineChangeOrderResponseObject, error) {
	changeOrder, err := h.Repairs.ResolveChangeOrder(ctx, getActor(ctx), request.ID, model.ChangeOrderDeclined)
	if err != nil {
		return nil, err
	}
	return openapi.DeclineChangeOrder200JSONResponse(wire.ToChangeOrder(changeOrder)), nil
}

func (h *handlers) WithdrawChangeOrder(ctx context.Context, request openapi.WithdrawChangeOrderRequestObject) (openapi.WithdrawChangeOrderResponseObject, error) {
	changeOrder, err := h.Repairs.ResolveChangeOrder(ctx, getActor(ctx), request.ID, model.ChangeOrderWithdrawn)
	if err != nil {
		return nil, err
	}
	return openapi.WithdrawChangeOrder200JSONResponse(wire.ToChangeOrder(changeOrder)), nil
}
