package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// HealthHandler serves the liveness and readiness probes.
type HealthHandler struct{}

// GetHealth answers 200 whenever the process serves requests.
func (HealthHandler) GetHealth(c *gin.Context) { c.Status(http.StatusOK) }

// GetReadiness answers 200. The router answers 503 in its place until a timetable is loaded.
func (HealthHandler) GetReadiness(c *gin.Context) { c.Status(http.StatusOK) }
