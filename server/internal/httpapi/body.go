package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

var bodyValidationOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
	openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateDateTime)),
}

func validateDateTime(text string) error {
	if new(time.Time).UnmarshalText([]byte(text)) != nil {
		return errors.New("expected RFC 3339 with an offset, such as 2026-12-01T08:00:00+01:00")
	}
	return nil
}

// validateBody reads the body as JSON, whatever its Content-Type, and replaces it with the part that
// schema has validated. encoding/json ignores the case of names, so a handler that decoded the
// original body would take an unchecked "MAXWALKM" for maxWalkM.
func validateBody(request *http.Request, schema *openapi3.Schema) error {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return err
	}
	var value any
	if err := json.Unmarshal(content, &value); err != nil {
		return fmt.Errorf("invalid JSON: %w", err)
	}
	removeIgnoredFields(value, schema)
	if err := schema.VisitJSON(value, bodyValidationOptions...); err != nil {
		return err
	}
	content, err = json.Marshal(value)
	request.Body = io.NopCloser(bytes.NewReader(content))
	return err
}

// removeIgnoredFields deletes, at every depth, the fields that are null or that schema does not declare.
func removeIgnoredFields(value any, schema *openapi3.Schema) {
	switch value := value.(type) {
	case map[string]any:
		for name, field := range value {
			if property := schema.Properties[name]; property == nil || field == nil {
				delete(value, name)
			} else {
				removeIgnoredFields(field, property.Value)
			}
		}
	case []any:
		for _, item := range value {
			if schema.Items != nil {
				removeIgnoredFields(item, schema.Items.Value)
			}
		}
	}
}

// bindJSON decodes the validated body into target. When it returns false, it has written a problem.
func bindJSON(c *gin.Context, target any) bool {
	if err := c.ShouldBindJSON(target); err != nil {
		writeFieldProblem(c, "body", err.Error())
		return false
	}
	return true
}
