package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
)

// writeProblem ends the request with an RFC 9457 problem response.
func writeProblem(c *gin.Context, status int, code api.ProblemCode, detail string) {
	abortWithProblem(c, api.Problem{Status: status, Code: code, Detail: detail})
}

// writeFieldProblem ends the request with a 400 response that names the invalid field.
func writeFieldProblem(c *gin.Context, field, detail string) {
	abortWithProblem(c, api.Problem{
		Status: http.StatusBadRequest,
		Code:   api.ProblemCodeInvalidRequest,
		Detail: field + ": " + detail,
		Field:  &field,
	})
}

// writeInternalError records err for the request log and ends the request with a 500 response that
// does not disclose it.
func writeInternalError(c *gin.Context, err error) {
	_ = c.Error(err)
	writeProblem(c, http.StatusInternalServerError, api.ProblemCodeInternalError, "the request failed on the server")
}

func abortWithProblem(c *gin.Context, problem api.Problem) {
	problem.Title = http.StatusText(problem.Status)
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(problem.Status, problem)
}
