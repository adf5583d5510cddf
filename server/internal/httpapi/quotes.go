package httpapi

import (
	"context"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/repair"
	"pitkaki/server/internal/wire"
)

func (h *handlers) ListRequestQuotes(ctx context.Context, request openapi.ListRequestQuotesRequestObject) (openapi.ListRequestQuotesResponseObject, error) {
	quotes, err := h.Repairs.ListRequestQuotes(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ListRequestQuotes200JSONResponse{Items: wire.ToList(quotes, wire.ToQuote)}, nil
}

func (h *handlers) ListWorkshopQuotes(ctx context.Context, request openapi.ListWorkshopQuotesRequestObject) (openapi.ListWorkshopQuotesResponseObject, error) {
	filter := repair.QuoteFilter{
		Status:   model.QuoteStatus(wire.GetOrDefault(request.Params.Status, "")),
		Category: wire.GetOrDefault(request.Params.Category, ""),
	}
	pageRequest := database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Repairs.ListWorkshopQuotes(ctx, getActor(ctx), filter, pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListWorkshopQuotes200JSONResponse{Items: wire.ToList(page.Items, wire.ToQuoteWithRequest), NextCursor: page.NextCursor}, nil
}

func (h *handlers) CreateQuote(ctx context.Context, request openapi.CreateQuoteRequestObject) (openapi.CreateQuoteResponseObject, error) {
	quote, err := h.Repairs.CreateQuote(ctx, getActor(ctx), request.ID, request.Body.ID, wire.FromQuoteInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateQuote201JSONResponse(wire.ToQuote(quote)), nil
}

func (h *handlers) WithdrawQuote(ctx context.Context, request openapi.WithdrawQuoteRequestObject) (openapi.WithdrawQuoteResponseObject, error) {
	quote, err := h.Repairs.WithdrawQuote(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.WithdrawQuote200JSONResponse(wire.ToQuote(quote)), nil
}

func (h *handlers) AcceptQuote(ctx context.Context, request openapi.AcceptQuoteRequestObject) (openapi.AcceptQuoteResponseObject, error) {
	body := wire.GetOrDefault(request.Body, openapi.DropOffInput{})
	job, err := h.Repairs.AcceptQuote(ctx, getActor(ctx), request.ID, body.DropOffAt)
	if err != nil {
		return nil, err
	}
	return openapi.AcceptQuote200JSONResponse(wire.ToJob(job)), nil
}
