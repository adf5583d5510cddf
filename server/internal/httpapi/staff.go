package httpapi

import (
	"context"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) ListStaff(ctx context.Context, _ openapi.ListStaffRequestObject) (openapi.ListStaffResponseObject, error) {
	staff, err := h.Workshops.ListStaff(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListStaff200JSONResponse{Items: wire.ToList(staff, wire.ToStaffMember)}, nil
}

func (h *handlers) RemoveStaffMember(ctx context.Context, request openapi.RemoveStaffMemberRequestObject) (openapi.RemoveStaffMemberResponseObject, error) {
	return openapi.RemoveStaffMember204Response{}, h.Workshops.RemoveStaffMember(ctx, getActor(ctx), request.ID)
}

func (h *handlers) CreateInvitation(ctx context.Context, _ openapi.CreateInvitationRequestObject) (openapi.CreateInvitationResponseObject, error) {
	invitation, err := h.Workshops.CreateInvitation(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.CreateInvitation201JSONResponse{Code: invitation.Code, ExpiresAt: invitation.ExpiresAt}, nil
}

func (h *handlers) JoinWorkshop(ctx context.Context, request openapi.JoinWorkshopRequestObject) (openapi.JoinWorkshopResponseObject, error) {
	profile, err := h.Workshops.JoinWorkshop(ctx, getActor(ctx), request.Body.Code)
	if err != nil {
		return nil, err
	}
	return openapi.JoinWorkshop200JSONResponse(wire.ToWorkshopProfile(profile)), nil
}
