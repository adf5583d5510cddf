package account

import (
	"context"
	"fmt"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// GetUser returns the actor's own row.
func (service *Service) GetUser(ctx context.Context, actor model.Actor) (model.User, error) {
	return database.TakeRow[model.User](service.db.WithContext(ctx).Where("id = ?", actor.UserID), "account")
}

// RegisterUser sets the role and name once. Repeating the same role changes nothing.
func (service *Service) RegisterUser(ctx context.Context, actor model.Actor, role model.Role, displayName string) (model.User, error) {
	err := service.db.WithContext(ctx).Model(&model.User{}).Where("id = ? AND role IS NULL AND deleted_at IS NULL", actor.UserID).
		Updates(map[string]any{"role": role, "display_name": displayName}).Error
	if err != nil {
		return model.User{}, fmt.Errorf("register user %s: %w", actor.UserID, err)
	}
	user, err := service.GetUser(ctx, actor)
	if err != nil {
		return model.User{}, err
	}
	if user.Role == nil || *user.Role != role {
		return model.User{}, apperror.Conflict("already_registered", "This account is already set up with another role.")
	}
	return user, nil
}
