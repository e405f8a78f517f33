package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"

	"mimosa/server/internal/api"
	"mimosa/server/internal/expect"
)

var getTestDocument = sync.OnceValues(api.GetSpec)

// otherHandlers fills in the operations that a test does not call.
type otherHandlers struct{ api.ServerInterface }

// testClient calls the router and checks every response against openapi.yaml.
type testClient struct {
	t      testing.TB
	router http.Handler
}

func newTestClient(t testing.TB, handlers api.ServerInterface, overrides ...func(*Options)) *testClient {
	t.Helper()
	options := Options{Now: time.Now, Logger: slog.New(slog.DiscardHandler), IsReady: func() bool { return true }}
	for _, override := range overrides {
		override(&options)
	}
	router, err := NewRouter(handlers, options)
	expect.NoError(t, err)
	handler, err := CompressResponses(router)
	expect.NoError(t, err)
	return &testClient{t, handler}
}

func (c *testClient) get(target string) *httptest.ResponseRecorder {
	c.t.Helper()
	return c.do(httptest.NewRequest(http.MethodGet, target, nil))
}

// post sends a string as it is, and any other body as JSON.
func (c *testClient) post(target string, body any) *httptest.ResponseRecorder {
	c.t.Helper()
	encoded, err := json.Marshal(body)
	expect.NoError(c.t, err)
	if text, isText := body.(string); isText {
		encoded = []byte(text)
	}
	request := httptest.NewRequest(http.MethodPost, target, bytes.NewReader(encoded))
	request.Header.Set("Content-Type", "application/json")
	return c.do(request)
}

func (c *testClient) do(request *http.Request) *httptest.ResponseRecorder {
	c.t.Helper()
	response := httptest.NewRecorder()
	c.router.ServeHTTP(response, request)
	c.checkConformance(request, response)
	return response
}

func (c *testClient) checkConformance(request *http.Request, response *httptest.ResponseRecorder) {
	c.t.Helper()
	document, err := getTestDocument()
	expect.NoError(c.t, err)
	if pathItem := document.Paths.Value(request.URL.Path); pathItem == nil || pathItem.GetOperation(request.Method) == nil {
		return
	}
	err = openapi3filter.ValidateResponse(c.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: request,
			Route:   findRoute(document, request.Method, request.URL.Path),
		},
		Status: response.Code,
		Header: response.Header(),
		Body:   io.NopCloser(bytes.NewReader(response.Body.Bytes())),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   response.Header().Get("Content-Encoding") != "",
		},
	})
	if err != nil {
		c.t.Fatalf("the response to %s %s violates openapi.yaml: %v", request.Method, request.URL.Path, err)
	}
}

// decodeBody decodes the body of a 200 response.
func decodeBody[Body any](t testing.TB, response *httptest.ResponseRecorder) Body {
	t.Helper()
	return decodeBodyWithStatus[Body](t, response, http.StatusOK)
}

func expectProblem(t testing.TB, response *httptest.ResponseRecorder, expectedStatus int, expectedCode api.ProblemCode) api.Problem {
	t.Helper()
	problem := decodeBodyWithStatus[api.Problem](t, response, expectedStatus)
	if problem.Code != expectedCode {
		t.Fatalf("problem code = %q, expected %q: %s", problem.Code, expectedCode, problem.Detail)
	}
	return problem
}

func decodeBodyWithStatus[Body any](t testing.TB, response *httptest.ResponseRecorder, expectedStatus int) Body {
	t.Helper()
	if response.Code != expectedStatus {
		t.Fatalf("status = %d, expected %d: %s", response.Code, expectedStatus, response.Body)
	}
	var body Body
	if err := json.Unmarshal(response.Body.Bytes(), &body); err != nil {
		t.Fatalf("decode the response body: %v", err)
	}
	return body
}
