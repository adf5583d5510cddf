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

func (h *handlers) UpdateCurrentUser(ctx context.Context, request openapi.UpdateCurrentUserRequestObject) (openapi.UpdateCurrentUserResponseObject, error) {
	user, err := h.Accounts.UpdateUser(ctx, getActor(ctx), request.Body.DisplayName, request.Body.NotifyNewRequests)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateCurrentUser200JSONResponse(wire.ToUser(user)), nil
}

func (h *handlers) RequestContactCode(ctx context.Context, request openapi.RequestContactCodeRequestObject) (openapi.RequestContactCodeResponseObject, error) {
	return openapi.RequestContactCode204Response{}, h.Accounts.RequestContactCode(ctx, getActor(ctx), request.Body.Contact, getClientAddress(ctx))
}

func (h *handlers) VerifyContactCode(ctx context.Context, request openapi.VerifyContactCodeRequestObject) (openapi.VerifyContactCodeResponseObject, error) {
	user, err := h.Accounts.VerifyContactCode(ctx, getActor(ctx), request.Body.Contact, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return openapi.VerifyContactCode200JSONResponse(wire.ToUser(user)), nil
}

func (h *handlers) GetDriverProfile(ctx context.Context, _ openapi.GetDriverProfileRequestObject) (openapi.GetDriverProfileResponseObject, error) {
	profile, err := h.Accounts.GetDriverProfile(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetDriverProfile200JSONResponse(wire.ToDriverProfile(profile)), nil
}

func (h *handlers) UpdateDriverProfile(ctx context.Context, request openapi.UpdateDriverProfileRequestObject) (openapi.UpdateDriverProfileResponseObject, error) {
	licenceClass, licenceValidity := wire.FromOptionalText(request.Body.LicenceClass), wire.FromOptionalText(request.Body.LicenceValidity)
	profile, err := h.Accounts.UpdateDriverProfile(ctx, getActor(ctx), licenceClass, licenceValidity)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateDriverProfile200JSONResponse(wire.ToDriverProfile(profile)), nil
}

func (h *handlers) DeleteDriverProfile(ctx context.Context, _ openapi.DeleteDriverProfileRequestObject) (openapi.DeleteDriverProfileResponseObject, error) {
	return openapi.DeleteDriverProfile204Response{}, h.Accounts.DeleteDriverProfile(ctx, getActor(ctx))
}

func (h *handlers) DeleteAccount(ctx context.Context, _ openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	return openapi.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getActor(ctx))
}
