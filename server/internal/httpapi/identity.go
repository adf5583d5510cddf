package httpapi

import (
	"context"

	"pitkaki/server/internal/identity"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) StartIdentityImport(ctx context.Context, request openapi.StartIdentityImportRequestObject) (openapi.StartIdentityImportResponseObject, error) {
	body := wire.GetOrDefault(request.Body, openapi.IdentityStartInput{})
	url, err := h.Identity.StartImport(ctx, getActor(ctx), wire.GetOrDefault(body.ReturnURL, ""))
	if err != nil {
		return nil, err
	}
	return openapi.StartIdentityImport200JSONResponse{URL: url}, nil
}

func (h *handlers) CompleteIdentityAuthorization(ctx context.Context, request openapi.CompleteIdentityAuthorizationRequestObject) (openapi.CompleteIdentityAuthorizationResponseObject, error) {
	location := h.Identity.CompleteAuthorization(ctx, wire.GetOrDefault(request.Params.State, ""), wire.GetOrDefault(request.Params.Code, ""))
	return openapi.CompleteIdentityAuthorization302Response{
		Headers: openapi.CompleteIdentityAuthorization302ResponseHeaders{Location: location},
	}, nil
}

func (h *handlers) GetIdentityKeys(context.Context, openapi.GetIdentityKeysRequestObject) (openapi.GetIdentityKeysResponseObject, error) {
	keySet, err := h.Identity.GetPublicKeys()
	if err != nil {
		return nil, err
	}
	return openapi.GetIdentityKeys200JSONResponse{"keys": keySet.Keys}, nil
}

func (h *handlers) GetIdentityResult(ctx context.Context, request openapi.GetIdentityResultRequestObject) (openapi.GetIdentityResultResponseObject, error) {
	details, err := h.Identity.GetDetails(ctx, getActor(ctx), request.Params.Code)
	if err != nil {
		return nil, err
	}
	return openapi.GetIdentityResult200JSONResponse(wire.ToIdentityResult(details)), nil
}

func (h *handlers) ConfirmIdentityImport(ctx context.Context, request openapi.ConfirmIdentityImportRequestObject) (openapi.ConfirmIdentityImportResponseObject, error) {
	selection := identity.Selection{Plates: request.Body.Plates, IncludeLicence: request.Body.IncludeLicence}
	return openapi.ConfirmIdentityImport204Response{}, h.Identity.ConfirmImport(ctx, getActor(ctx), request.Body.Code, selection)
}
