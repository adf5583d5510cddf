package httpapi

import (
	"context"

	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) RegisterUser(ctx context.Context, request openapi.RegisterUserRequestObject) (openapi.RegisterUserResponseObject, error) {
	user, err := h.Accounts.RegisterUser(ctx, getActor(ctx), model.Role(request.Body.Role), request.Body.DisplayName)
	if err != nil {
		return nil, err
	}
	return openapi.RegisterUser200JSONResponse(wire.ToUser(user)), nil
}

func (h *handlers) GetCurrentUser(ctx context.Context, _ openapi.GetCurrentUserRequestObject) (openapi.GetCurrentUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetCurrentUser200JSONResponse(wire.ToUser(user)), nil
}

func (h *handlers) SetPushToken(ctx context.Context, request openapi.SetPushTokenRequestObject) (openapi.SetPushTokenResponseObject, error) {
	return openapi.SetPushToken204Response{}, h.Accounts.SetPushToken(ctx, getActor(ctx), request.Body.Token, string(request.Body.Platform))
}
