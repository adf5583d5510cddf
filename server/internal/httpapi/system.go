package httpapi

import (
	"context"
	"time"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

const readinessTimeout = 2 * time.Second

func (h *handlers) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth200Response{}, nil
}

func (h *handlers) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	return openapi.GetReadiness200Response{}, h.pool.PingContext(ctx)
}

func (h *handlers) GetCatalog(context.Context, openapi.GetCatalogRequestObject) (openapi.GetCatalogResponseObject, error) {
	return openapi.GetCatalog200JSONResponse(wire.ToCatalog(h.providers)), nil
}
