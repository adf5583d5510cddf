package workshop

import (
	"context"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// ListServedAreas returns the area ids of the actor's workshop.
func (service *Service) ListServedAreas(ctx context.Context, actor model.Actor) ([]string, error) {
	query := service.db.WithContext(ctx).Select("areas").Where("id = ?", actor.WorkshopID)
	workshop, err := database.TakeRow[model.Workshop](query, "workshop")
	return workshop.Areas, err
}
