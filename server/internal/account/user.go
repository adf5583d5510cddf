package account

import (
	"context"
	"fmt"

	"gorm.io/gorm/clause"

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

// UpdateUser sets the name and, unless notifyNewRequests is nil, the new-requests preference.
func (service *Service) UpdateUser(ctx context.Context, actor model.Actor, displayName string, notifyNewRequests *bool) (model.User, error) {
	if err := actor.RequireRegistered(); err != nil {
		return model.User{}, err
	}
	columns := map[string]any{"display_name": displayName}
	if notifyNewRequests != nil {
		columns["notify_new_requests"] = *notifyNewRequests
	}
	return service.updateUserColumns(ctx, actor, columns)
}

func (service *Service) updateUserColumns(ctx context.Context, actor model.Actor, columns map[string]any) (model.User, error) {
	var user model.User
	result := service.db.WithContext(ctx).Model(&user).Clauses(clause.Returning{}).
		Where("id = ? AND deleted_at IS NULL", actor.UserID).Updates(columns)
	return user, database.RequireAffectedRow(result, "account")
}
