package wire

import (
	"errors"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/openapi"
)

// ClassifyError returns the user-safe form of any error.
func ClassifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if database.IsUnavailable(err) {
		return apperror.Unavailable("unavailable", "Pitkaki is unavailable right now. Try again in a moment.")
	}
	return apperror.Internal()
}

// ToError converts a refusal.
func ToError(appError *apperror.Error) openapi.ErrorResponse {
	response := openapi.ErrorResponse{Code: appError.Code, Message: appError.Message}
	if len(appError.Fields) > 0 {
		response.Fields = &appError.Fields
	}
	return response
}
