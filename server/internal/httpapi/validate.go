package httpapi

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/contract"
)

// validateRequest checks parameters and the JSON body against the contract, and trims the body's strings.
func validateRequest(apiContract *contract.Contract) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := getOperation(apiContract, c)
		if err := validateParameters(c, operation); err != nil {
			writeError(c, err)
			return
		}
		if err := normalizeBody(c, operation); err != nil {
			writeError(c, err)
		}
	}
}

func validateParameters(c *gin.Context, operation contract.Operation) error {
	input := &openapi3filter.RequestValidationInput{Request: c.Request}
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		// Every path parameter is an id.
		if parameter.In == openapi3.ParameterInPath {
			if uuid.Validate(c.Param(parameter.Name)) != nil {
				return apperror.NotFound("page")
			}
			continue
		}
		if err := contract.CheckText(parameter.Name, c.Query(parameter.Name)); err != nil {
			return err
		}
		if openapi3filter.ValidateParameter(c.Request.Context(), input, parameter) != nil {
			return apperror.InvalidField(parameter.Name, "This value is not valid.")
		}
	}
	return nil
}

func normalizeBody(c *gin.Context, operation contract.Operation) error {
	if operation.RequestBody == nil {
		return nil
	}
	requestBody := operation.RequestBody.Value
	media := requestBody.Content[gin.MIMEJSON]
	if media == nil {
		return nil
	}
	content, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return toUnreadableError(err)
	}
	if len(content) == 0 && !requestBody.Required {
		content = []byte("{}")
	}
	var value any
	if err := json.Unmarshal(content, &value); err != nil {
		return toUnreadableError(err)
	}
	normalized, err := contract.NormalizeValue(media.Schema.Value, value)
	if err != nil {
		return err
	}
	if content, err = json.Marshal(normalized); err != nil {
		return fmt.Errorf("encode normalized body: %w", err)
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(content))
	return nil
}
