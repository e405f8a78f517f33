package httpapi

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
	"mimosa/server/internal/bundle"
)

const jsonContentType = "application/json; charset=utf-8"

// TimetableHandler serves the static timetable.
type TimetableHandler struct {
	GetBundle func() *bundle.Bundle
}

// GetTimetableVersion serves GET /timetable/version.
func (h *TimetableHandler) GetTimetableVersion(c *gin.Context) {
	current := h.GetBundle()
	body, err := json.Marshal(api.TimetableVersion{Version: current.Version, Networks: current.Freshness})
	if err != nil {
		writeInternalError(c, err)
		return
	}
	// The import times change more often than the version, so the ETag covers the whole body.
	if !respondIfNotModified(c, fmt.Sprintf("%.12x", sha256.Sum256(body))) {
		c.Data(http.StatusOK, jsonContentType, body)
	}
}

// GetTimetableBundle serves GET /timetable/bundle.
func (h *TimetableHandler) GetTimetableBundle(c *gin.Context) {
	current := h.GetBundle()
	if respondIfNotModified(c, current.Version) {
		return
	}
	compressed := bytes.NewReader(current.Gzip)
	if acceptsGzip(c.GetHeader("Accept-Encoding")) {
		c.DataFromReader(http.StatusOK, compressed.Size(), jsonContentType, compressed, map[string]string{"Content-Encoding": "gzip"})
		return
	}
	decompressed, err := gzip.NewReader(compressed)
	if err != nil {
		writeInternalError(c, err)
		return
	}
	c.DataFromReader(http.StatusOK, -1, jsonContentType, decompressed, nil)
}

// respondIfNotModified sets the validation headers, and responds with 304 when If-None-Match has tag.
// The ETag is weak because it stands for every content encoding.
func respondIfNotModified(c *gin.Context, tag string) bool {
	quotedTag := strconv.Quote(tag)
	c.Header("ETag", "W/"+quotedTag)
	c.Header("Cache-Control", "no-cache")
	if condition := c.GetHeader("If-None-Match"); condition != "*" && !strings.Contains(condition, quotedTag) {
		return false
	}
	c.Status(http.StatusNotModified)
	return true
}

func acceptsGzip(acceptEncoding string) bool {
	for item := range strings.SplitSeq(acceptEncoding, ",") {
		coding, parameter, _ := strings.Cut(item, ";")
		if strings.EqualFold(strings.TrimSpace(coding), "gzip") {
			quality, err := strconv.ParseFloat(strings.TrimPrefix(strings.TrimSpace(parameter), "q="), 64)
			return err != nil || quality > 0
		}
	}
	return false
}
