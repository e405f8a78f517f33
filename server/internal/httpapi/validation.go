package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
)

const (
	maxBodyBytes = 64 << 10
	// maxQueryBytes fits 50 percent-encoded stop ids of about 150 characters.
	maxQueryBytes = 8 << 10
)

func limitRequestSize(c *gin.Context) {
	if len(c.Request.URL.RawQuery) > maxQueryBytes {
		writeProblem(c, http.StatusRequestURITooLong, api.ProblemCodeQueryTooLong,
			fmt.Sprintf("the query string exceeds %d bytes", maxQueryBytes))
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
}

// newRequestValidator returns middleware that checks parameters and bodies against openapi.yaml.
func newRequestValidator() (gin.HandlerFunc, error) {
	document, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the embedded OpenAPI document: %w", err)
	}
	// For a 3.1 document, kin-openapi compiles each schema again on every request and reports no
	// field path. Its 3.0 validator has neither fault and knows every keyword that requests use.
	document.OpenAPI = "3.0.3"
	options := &openapi3filter.Options{ExcludeRequestBody: true}
	return func(c *gin.Context) {
		route := findRoute(document, c.Request.Method, c.FullPath())
		input := &openapi3filter.RequestValidationInput{Request: c.Request, Route: route, Options: options}
		err := openapi3filter.ValidateRequest(c.Request.Context(), input)
		if body := route.Operation.RequestBody; err == nil && body != nil {
			err = validateBody(c.Request, body.Value.GetMediaType(gin.MIMEJSON).Schema.Value)
		}
		if err != nil {
			writeValidationProblem(c, err)
		}
	}, nil
}

func findRoute(document *openapi3.T, method, path string) *routers.Route {
	pathItem := document.Paths.Value(path)
	return &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: pathItem.GetOperation(method)}
}

func writeValidationProblem(c *gin.Context, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		writeProblem(c, http.StatusRequestEntityTooLarge, api.ProblemCodeBodyTooLarge,
			fmt.Sprintf("the request body exceeds %d bytes", maxBodyBytes))
		return
	}
	field, reason := "body", err.Error()
	if schemaError, isFound := errors.AsType[*openapi3.SchemaError](err); isFound {
		reason = schemaError.Reason
		if path := schemaError.JSONPointer(); len(path) > 0 {
			field = strings.Join(path, ".")
		}
	}
	if requestError, isFound := errors.AsType[*openapi3filter.RequestError](err); isFound && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	writeFieldProblem(c, field, reason)
}
