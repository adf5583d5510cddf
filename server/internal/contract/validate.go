package contract

import (
	"errors"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"pitkaki/server/internal/apperror"
)

// bodyField is the key of an error about the value as a whole.
const bodyField = "body"

const invalidTextMessage = "Remove the unsupported characters."

// NormalizeValue trims every string in a decoded JSON value and validates the result against schema.
// The error has a message for each invalid top-level field.
func NormalizeValue(schema *openapi3.Schema, value any) (any, error) {
	fields := map[string]string{}
	normalized := trimStrings(value, bodyField, fields)
	if err := schema.VisitJSON(normalized, openapi3.MultiErrors()); err != nil {
		collectFieldMessages(err, fields)
	}
	if len(fields) > 0 {
		return nil, apperror.InvalidFields(fields)
	}
	return normalized, nil
}

// CheckText refuses text that PostgreSQL cannot store.
func CheckText(field, text string) error {
	if !isStorable(text) {
		return apperror.InvalidField(field, invalidTextMessage)
	}
	return nil
}

func isStorable(text string) bool { return utf8.ValidString(text) && !strings.ContainsRune(text, 0) }

// trimStrings trims value in place and records unstorable text in fields, under the top-level field.
func trimStrings(value any, field string, fields map[string]string) any {
	switch typed := value.(type) {
	case string:
		if !isStorable(typed) {
			fields[field] = invalidTextMessage
		}
		return strings.TrimSpace(typed)
	case []any:
		for index, item := range typed {
			typed[index] = trimStrings(item, field, fields)
		}
	case map[string]any:
		for key, item := range typed {
			itemField := field
			if field == bodyField {
				itemField = key
			}
			typed[key] = trimStrings(item, itemField, fields)
		}
	}
	return value
}

func collectFieldMessages(err error, fields map[string]string) {
	if multiError, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, item := range multiError {
			collectFieldMessages(item, fields)
		}
		return
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		fields[bodyField] = "This value is not valid."
		return
	}
	if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
		fields[pointer[0]] = formatMessage(schemaError)
		return
	}
	// An unknown property is reported on its object, with no pointer.
	object, _ := schemaError.Value.(map[string]any)
	for key := range object {
		if schemaError.Schema.Properties[key] == nil {
			fields[key] = "This field cannot be set."
		}
	}
	if object == nil {
		fields[bodyField] = "The request could not be read."
	}
}

func formatMessage(schemaError *openapi3.SchemaError) string {
	schema := schemaError.Schema
	if message, ok := schema.Extensions["x-message"].(string); ok {
		return message
	}
	switch {
	case schemaError.SchemaField == "required", schemaError.SchemaField == "nullable",
		schemaError.SchemaField == "minLength" && schema.MinLength == 1:
		return "This is required."
	case schemaError.SchemaField == "minLength":
		return fmt.Sprintf("Enter at least %d characters.", schema.MinLength)
	case schemaError.SchemaField == "maxLength":
		return fmt.Sprintf("Use %d characters or fewer.", *schema.MaxLength)
	case schemaError.SchemaField == "maxItems":
		return fmt.Sprintf("Choose %d or fewer.", *schema.MaxItems)
	case schema.Format == "date", schema.Format == "date-time":
		return "Enter a real date."
	default:
		return "This value is not valid."
	}
}
