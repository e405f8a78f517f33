package download

import (
	"compress/gzip"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"mimosa/server/internal/expect"
)

func startServer(t *testing.T, handler http.HandlerFunc) string {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

func newRequest(address string) Request {
	return Request{URL: address, Timeout: time.Minute, MaxBytes: 1000, Headers: map[string]string{"X-Api-Key": "secret"}}
}

func readText(t *testing.T, request Request) string {
	t.Helper()
	content, err := ReadAll(t.Context(), request)
	expect.NoError(t, err)
	return string(content)
}

func TestReadAllReadsAFileOfExactlyMaxBytes(t *testing.T) {
	path := filepath.Join(t.TempDir(), "my feed.zip")
	content := strings.Repeat("x", 1000)
	expect.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	expect.Equal(t, readText(t, newRequest("file://"+path)), content)
}

func TestMissingFileIsNamed(t *testing.T) {
	_, err := ReadAll(t.Context(), newRequest("file://"+filepath.Join(t.TempDir(), "absent.zip")))
	expect.ErrorText(t, err, "absent.zip: no such file")
}

func TestHeadersFollowARedirectWithinTheOrigin(t *testing.T) {
	address := startServer(t, func(w http.ResponseWriter, r *http.Request) {
		if r.URL.Path == "/" {
			http.Redirect(w, r, "/feed", http.StatusFound)
			return
		}
		fmt.Fprint(w, r.Header.Get("X-Api-Key"))
	})
	expect.Equal(t, readText(t, newRequest(address)), "secret")
}

func TestRedirectToAnotherOriginDisclosesNoKey(t *testing.T) {
	target := startServer(t, func(w http.ResponseWriter, r *http.Request) {
		fmt.Fprintf(w, "key=%s referer=%s", r.Header.Get("X-Api-Key"), r.Referer())
	})
	address := startServer(t, http.RedirectHandler(target, http.StatusFound).ServeHTTP)
	expect.Equal(t, readText(t, newRequest(address+"/?key=secret")), "key= referer=")
}

func TestRedirectLoopIsRefused(t *testing.T) {
	address := startServer(t, http.RedirectHandler("/", http.StatusFound).ServeHTTP)
	_, err := ReadAll(t.Context(), newRequest(address))
	expect.ErrorText(t, err, "more than 10 redirects")
}

func TestRedirectToAFileIsRefused(t *testing.T) {
	path := filepath.Join(t.TempDir(), "local.txt")
	expect.NoError(t, os.WriteFile(path, []byte("local"), 0o600))
	address := startServer(t, http.RedirectHandler("file://"+path, http.StatusFound).ServeHTTP)
	_, err := ReadAll(t.Context(), newRequest(address))
	expect.ErrorText(t, err, `unsupported protocol scheme "file"`)
}

func TestBodyThatHangsTimesOut(t *testing.T) {
	request := newRequest(startServer(t, func(w http.ResponseWriter, r *http.Request) {
		_ = http.NewResponseController(w).Flush()
		<-r.Context().Done()
	}))
	request.Timeout = 50 * time.Millisecond
	_, err := ReadAll(t.Context(), request)
	expect.ErrorText(t, err, "timeout after 50ms")
}

func TestBodyThatExpandsWithoutBoundIsRefused(t *testing.T) {
	address := startServer(t, func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Encoding", "gzip")
		writer := gzip.NewWriter(w)
		for err := error(nil); err == nil; {
			_, err = writer.Write(make([]byte, 1<<20))
		}
	})
	_, err := ReadAll(t.Context(), newRequest(address))
	expect.ErrorText(t, err, "exceeds the size limit of 1000 bytes")
}

func TestDeclaredLengthPastTheLimitIsRefusedUnread(t *testing.T) {
	address := startServer(t, func(w http.ResponseWriter, _ *http.Request) { w.Header().Set("Content-Length", "1001") })
	_, err := ReadAll(t.Context(), newRequest(address))
	expect.ErrorText(t, err, "exceeds the size limit of 1000 bytes")
}

func TestTruncatedBodyIsAnError(t *testing.T) {
	address := startServer(t, func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Length", "100")
		fmt.Fprint(w, "partial")
	})
	_, err := ReadAll(t.Context(), newRequest(address))
	expect.ErrorText(t, err, "unexpected EOF")
}

func TestStatusErrorHasRetryAfter(t *testing.T) {
	for header, expected := range map[string]time.Duration{
		"7200": 2 * time.Hour,
		time.Now().Add(3 * time.Hour).UTC().Format(http.TimeFormat): 3 * time.Hour,
		"-3600": 0,
	} {
		address := startServer(t, func(w http.ResponseWriter, _ *http.Request) {
			w.Header().Set("Retry-After", header)
			w.WriteHeader(http.StatusTooManyRequests)
		})
		_, err := ReadAll(t.Context(), newRequest(address))
		statusError, isStatusError := errors.AsType[*StatusError](err)
		if !isStatusError || statusError.StatusCode != http.StatusTooManyRequests || statusError.RetryAfter.Round(time.Hour) != expected {
			t.Errorf("Retry-After %q: error = %#v, expected status 429 and %s", header, statusError, expected)
		}
	}
}

func TestErrorsDiscloseNoKey(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"status":           http.NotFound,
		"aborted response": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
		"redirect loop":    http.RedirectHandler("/secret", http.StatusFound).ServeHTTP,
	} {
		address := strings.Replace(startServer(t, handler), "://", "://secret:secret@", 1) + "/secret?key=secret"
		if _, err := ReadAll(t.Context(), newRequest(address)); err == nil || strings.Contains(err.Error(), "secret") {
			t.Errorf("%s: error = %v", name, err)
		}
	}
}
