package httpapi

import (
	"context"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) ListFavourites(ctx context.Context, request openapi.ListFavouritesRequestObject) (openapi.ListFavouritesResponseObject, error) {
	page := database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	listings, err := h.Workshops.ListFavourites(ctx, getActor(ctx), page)
	if err != nil {
		return nil, err
	}
	return openapi.ListFavourites200JSONResponse(wire.ToWorkshopPage(listings)), nil
}

func (h *handlers) AddFavourite(ctx context.Context, request openapi.AddFavouriteRequestObject) (openapi.AddFavouriteResponseObject, error) {
	if err := h.Workshops.AddFavourite(ctx, getActor(ctx), request.WorkshopID); err != nil {
		return nil, err
	}
	return openapi.AddFavourite204Response{}, nil
}

func (h *handlers) RemoveFavourite(ctx context.Context, request openapi.RemoveFavouriteRequestObject) (openapi.RemoveFavouriteResponseObject, error) {
	if err := h.Workshops.RemoveFavourite(ctx, getActor(ctx), request.WorkshopID); err != nil {
		return nil, err
	}
	return openapi.RemoveFavourite204Response{}, nil
}
