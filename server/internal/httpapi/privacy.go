package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
	"mimosa/server/internal/postgres"
)

const databaseWriteTimeout = 5 * time.Second

// PrivacyHandler receives diagnostic reports and deletion requests.
type PrivacyHandler struct {
	Store *postgres.Store
}

// CreateDiagnosticReport serves POST /diagnostics.
func (h *PrivacyHandler) CreateDiagnosticReport(c *gin.Context) {
	var body api.DiagnosticReport
	if !bindJSON(c, &body) {
		return
	}
	acceptWrite(c, func(ctx context.Context) error {
		return h.Store.AddDiagnosticReport(ctx, postgres.DiagnosticReport{
			InstallID:  body.InstallID,
			ErrorName:  replaceNUL(body.ErrorName),
			Stack:      replaceNUL(body.Stack),
			AppVersion: replaceNUL(body.AppVersion),
			Platform:   replaceNUL(body.Platform),
		})
	})
}

// CreateDeletionRequest serves POST /deletion-requests.
func (h *PrivacyHandler) CreateDeletionRequest(c *gin.Context) {
	var body api.DeletionRequest
	if !bindJSON(c, &body) {
		return
	}
	acceptWrite(c, func(ctx context.Context) error { return h.Store.AddDeletionRequest(ctx, body.InstallID) })
}

// acceptWrite responds with 202 once write has committed, and with 503 when it fails.
func acceptWrite(c *gin.Context, write func(context.Context) error) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), databaseWriteTimeout)
	defer cancel()
	if err := write(ctx); err != nil {
		_ = c.Error(err)
		c.Header("Retry-After", "10")
		writeProblem(c, http.StatusServiceUnavailable, api.ProblemCodeUnavailable, "the database is unavailable")
		return
	}
	c.Status(http.StatusAccepted)
}

// replaceNUL replaces the one character that JSON allows and PostgreSQL text does not.
func replaceNUL(text string) string { return strings.ReplaceAll(text, "\x00", "\uFFFD") }
