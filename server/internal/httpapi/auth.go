package httpapi

import (
	"context"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) RequestSignInCode(ctx context.Context, request openapi.RequestSignInCodeRequestObject) (openapi.RequestSignInCodeResponseObject, error) {
	return openapi.RequestSignInCode204Response{}, h.Accounts.RequestSignInCode(ctx, request.Body.Contact, getClientAddress(ctx))
}

func (h *handlers) VerifySignInCode(ctx context.Context, request openapi.VerifySignInCodeRequestObject) (openapi.VerifySignInCodeResponseObject, error) {
	token, user, err := h.Accounts.VerifySignInCode(ctx, request.Body.Contact, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return openapi.VerifySignInCode200JSONResponse{Token: token, User: wire.ToUser(user)}, nil
}

func (h *handlers) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	return openapi.SignOut204Response{}, h.Accounts.SignOut(ctx, getActor(ctx))
}

func (h *handlers) SignOutOtherDevices(ctx context.Context, _ openapi.SignOutOtherDevicesRequestObject) (openapi.SignOutOtherDevicesResponseObject, error) {
	return openapi.SignOutOtherDevices204Response{}, h.Accounts.SignOutOtherDevices(ctx, getActor(ctx))
}
