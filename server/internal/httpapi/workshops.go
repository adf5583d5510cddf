package httpapi

import (
	"context"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) GetOwnWorkshop(ctx context.Context, _ openapi.GetOwnWorkshopRequestObject) (openapi.GetOwnWorkshopResponseObject, error) {
	profile, err := h.Workshops.GetOwnProfile(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetOwnWorkshop200JSONResponse(wire.ToWorkshopProfile(profile)), nil
}

func (h *handlers) SaveOwnWorkshop(ctx context.Context, request openapi.SaveOwnWorkshopRequestObject) (openapi.SaveOwnWorkshopResponseObject, error) {
	profile, err := h.Workshops.SaveOwnProfile(ctx, getActor(ctx), wire.FromWorkshopInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.SaveOwnWorkshop200JSONResponse(wire.ToWorkshopProfile(profile)), nil
}

func (h *handlers) GetWorkshop(ctx context.Context, request openapi.GetWorkshopRequestObject) (openapi.GetWorkshopResponseObject, error) {
	profile, err := h.Workshops.GetProfile(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetWorkshop200JSONResponse(wire.ToWorkshopProfile(profile)), nil
}
