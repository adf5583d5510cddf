package httpapi

import (
	"context"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) ListHotlines(ctx context.Context, _ openapi.ListHotlinesRequestObject) (openapi.ListHotlinesResponseObject, error) {
	hotlines, err := h.Content.ListHotlines(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.ListHotlines200JSONResponse{Items: wire.ToList(hotlines, wire.ToHotline)}, nil
}

func (h *handlers) ListArticles(ctx context.Context, request openapi.ListArticlesRequestObject) (openapi.ListArticlesResponseObject, error) {
	pageRequest := database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Content.ListArticles(ctx, (*string)(request.Params.Category), pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListArticles200JSONResponse{Items: wire.ToList(page.Items, wire.ToArticle), NextCursor: page.NextCursor}, nil
}

func (h *handlers) GetArticle(ctx context.Context, request openapi.GetArticleRequestObject) (openapi.GetArticleResponseObject, error) {
	article, err := h.Content.GetArticle(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetArticle200JSONResponse(wire.ToArticle(article)), nil
}
