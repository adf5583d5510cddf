package httpapi

import (
	"context"

	"pitkaki/server/internal/database"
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

func (h *handlers) ListWorkshops(ctx context.Context, request openapi.ListWorkshopsRequestObject) (openapi.ListWorkshopsResponseObject, error) {
	pageRequest := database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Workshops.ListDirectory(ctx, getActor(ctx), wire.FromDirectoryParameters(request.Params), pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListWorkshops200JSONResponse(wire.ToWorkshopPage(page)), nil
}

func (h *handlers) ListReviews(ctx context.Context, request openapi.ListReviewsRequestObject) (openapi.ListReviewsResponseObject, error) {
	pageRequest := database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Workshops.ListReviews(ctx, getActor(ctx), request.ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListReviews200JSONResponse{Items: wire.ToList(page.Items, wire.ToReview), NextCursor: page.NextCursor}, nil
}

func (h *handlers) ReplyToReview(ctx context.Context, request openapi.ReplyToReviewRequestObject) (openapi.ReplyToReviewResponseObject, error) {
	review, err := h.Workshops.ReplyToReview(ctx, getActor(ctx), request.ID, request.Body.Reply)
	if err != nil {
		return nil, err
	}
	return openapi.ReplyToReview200JSONResponse(wire.ToReview(review)), nil
}
