package httpapi

import (
	"context"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/repair"
	"pitkaki/server/internal/wire"
)

func (h *handlers) ListJobs(ctx context.Context, request openapi.ListJobsRequestObject) (openapi.ListJobsResponseObject, error) {
	filter := repair.JobFilter{
		Group:  repair.JobGroup(wire.GetOrDefault(request.Params.Group, "")),
		Status: model.JobStatus(wire.GetOrDefault(request.Params.Status, "")),
	}
	pageRequest := database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.Repairs.ListJobs(ctx, getActor(ctx), filter, pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListJobs200JSONResponse{Items: wire.ToList(page.Items, wire.ToJob), NextCursor: page.NextCursor}, nil
}

func (h *handlers) GetJob(ctx context.Context, request openapi.GetJobRequestObject) (openapi.GetJobResponseObject, error) {
	job, err := h.Repairs.GetJob(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetJob200JSONResponse(wire.ToJob(job)), nil
}

func (h *handlers) MoveJob(ctx context.Context, request openapi.MoveJobRequestObject) (openapi.MoveJobResponseObject, error) {
	job, err := h.Repairs.MoveJob(ctx, getActor(ctx), request.ID, wire.FromJobStatusInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.MoveJob200JSONResponse(wire.ToJob(job)), nil
}

func (h *handlers) SetJobDropOff(ctx context.Context, request openapi.SetJobDropOffRequestObject) (openapi.SetJobDropOffResponseObject, error) {
	job, err := h.Repairs.SetDropOff(ctx, getActor(ctx), request.ID, request.Body.DropOffAt)
	if err != nil {
		return nil, err
	}
	return openapi.SetJobDropOff200JSONResponse(wire.ToJob(job)), nil
}

func (h *handlers) ReportJobDelay(ctx context.Context, request openapi.ReportJobDelayRequestObject) (openapi.ReportJobDelayResponseObject, error) {
	job, err := h.Repairs.ReportDelay(ctx, getActor(ctx), request.ID, request.Body.ReadyAt, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return openapi.ReportJobDelay200JSONResponse(wire.ToJob(job)), nil
}

func (h *handlers) RateJob(ctx context.Context, request openapi.RateJobRequestObject) (openapi.RateJobResponseObject, error) {
	rating, err := h.Repairs.RateJob(ctx, getActor(ctx), request.ID, request.Body.Stars, wire.FromOptionalText(request.Body.Comment))
	if err != nil {
		return nil, err
	}
	return openapi.RateJob201JSONResponse(wire.ToRating(rating)), nil
}

func (h *handlers) GetDashboard(ctx context.Context, _ openapi.GetDashboardRequestObject) (openapi.GetDashboardResponseObject, error) {
	dashboard, err := h.Repairs.GetDashboard(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetDashboard200JSONResponse(wire.ToDashboard(dashboard)), nil
}
