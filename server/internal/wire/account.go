package wire

import (
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
)

// ToUser converts the caller's own row.
func ToUser(user model.User) openapi.User {
	return openapi.User{
		ID:                user.ID,
		Role:              (*openapi.Role)(user.Role),
		DisplayName:       user.DisplayName,
		Email:             user.Email,
		Phone:             user.Phone,
		WorkshopID:        user.WorkshopID,
		IsWorkshopOwner:   user.IsWorkshopOwner,
		NotifyNewRequests: user.NotifyNewRequests,
		CreatedAt:         user.CreatedAt,
	}
}

// ToDriverProfile converts the caller's driver details.
func ToDriverProfile(profile model.DriverProfile) openapi.DriverProfile {
	return openapi.DriverProfile{
		LicenceClass:    profile.LicenceClass,
		LicenceValidity: profile.LicenceValidity,
		ImportedAt:      profile.ImportedAt,
	}
}
