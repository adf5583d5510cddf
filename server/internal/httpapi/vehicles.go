package httpapi

import (
	"context"

	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

func (h *handlers) ListVehicles(ctx context.Context, _ openapi.ListVehiclesRequestObject) (openapi.ListVehiclesResponseObject, error) {
	vehicles, err := h.Vehicles.ListVehicles(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListVehicles200JSONResponse{Items: wire.ToList(vehicles, wire.ToVehicle)}, nil
}

func (h *handlers) CreateVehicle(ctx context.Context, request openapi.CreateVehicleRequestObject) (openapi.CreateVehicleResponseObject, error) {
	vehicle, err := h.Vehicles.CreateVehicle(ctx, getActor(ctx), request.Body.ID, wire.FromVehicleInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateVehicle201JSONResponse(wire.ToVehicle(vehicle)), nil
}

func (h *handlers) GetVehicle(ctx context.Context, request openapi.GetVehicleRequestObject) (openapi.GetVehicleResponseObject, error) {
	vehicle, err := h.Vehicles.GetVehicle(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetVehicle200JSONResponse(wire.ToVehicle(vehicle)), nil
}

func (h *handlers) UpdateVehicle(ctx context.Context, request openapi.UpdateVehicleRequestObject) (openapi.UpdateVehicleResponseObject, error) {
	vehicle, err := h.Vehicles.UpdateVehicle(ctx, getActor(ctx), request.ID, wire.FromVehicleInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateVehicle200JSONResponse(wire.ToVehicle(vehicle)), nil
}

func (h *handlers) DeleteVehicle(ctx context.Context, request openapi.DeleteVehicleRequestObject) (openapi.DeleteVehicleResponseObject, error) {
	return openapi.DeleteVehicle204Response{}, h.Vehicles.DeleteVehicle(ctx, getActor(ctx), request.ID)
}
