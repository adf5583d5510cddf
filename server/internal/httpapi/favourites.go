package httpapi

import (
	"context"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) ListFavourites(ctx context.Context, request openapi.ListFavouritesRequestObject) (openapi.ListFavouritesResponseObject, error) {
	pageRequest := database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Workshops.ListFavourites(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListFavourites200JSONResponse(wire.ToWorkshopPage(page)), nil
}

func (h *handlers) AddFavourite(ctx context.Context, request openapi.AddFavouriteRequestObject) (openapi.AddFavouriteResponseObject, error) {
	return openapi.AddFavourite204Response{}, h.Workshops.AddFavourite(ctx, getActor(ctx), request.WorkshopID)
}

func (h *handlers) RemoveFavourite(ctx context.Context, request openapi.RemoveFavouriteRequestObject) (openapi.RemoveFavouriteResponseObject, error) {
	return openapi.RemoveFavourite204Response{}, h.Workshops.RemoveFavourite(ctx, getActor(ctx), request.WorkshopID)
}
