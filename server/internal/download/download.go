// Package download reads http, https and file addresses within a timeout and a size limit.
package download

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"strconv"
	"time"
)

const (
	maxRedirectCount = 10
	userAgent        = "Mimosa"
)

// Request describes one download.
type Request struct {
	URL string
	// Headers are sent only to the origin of URL, not to the target of a redirect to another origin.
	Headers map[string]string
	// Timeout covers the connection, the redirects and the body.
	Timeout time.Duration
	// MaxBytes limits the content after its Content-Encoding is decoded.
	MaxBytes int64
}

// StatusError is an HTTP response with a status other than 200.
type StatusError struct {
	StatusCode int
	// RetryAfter is zero without a valid Retry-After header.
	RetryAfter time.Duration
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("HTTP status %d %s", e.StatusCode, http.StatusText(e.StatusCode))
}

// ReadAll returns the content at request.URL.
func ReadAll(ctx context.Context, request Request) ([]byte, error) {
	var content bytes.Buffer
	if err := CopyTo(ctx, request, &content); err != nil {
		return nil, err
	}
	return content.Bytes(), nil
}

// CopyTo writes the content at request.URL to destination. Its errors name the address as Redact does.
func CopyTo(ctx context.Context, request Request, destination io.Writer) error {
	ctx, cancel := context.WithTimeoutCause(ctx, request.Timeout, fmt.Errorf("timeout after %s", request.Timeout))
	defer cancel()
	err := copyContent(ctx, request, destination)
	if err == nil {
		return nil
	}
	if ctx.Err() != nil {
		err = context.Cause(ctx)
	}
	// A url.Error prints the whole address.
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		err = urlError.Err
	}
	return fmt.Errorf("download %s: %w", Redact(request.URL), err)
}

// Redact returns an http or https address without its credentials, path and query, any of which can
// hold an API key. It returns a file address unchanged.
func Redact(address string) string {
	parsed, err := url.Parse(address)
	switch {
	case err != nil:
		return "(invalid address)"
	case parsed.Scheme == "file":
		return address
	default:
		return parsed.Scheme + "://" + parsed.Host
	}
}

func copyContent(ctx context.Context, request Request, destination io.Writer) error {
	content, err := openContent(ctx, request)
	if err != nil {
		return err
	}
	defer content.Close()
	byteCount, err := io.Copy(destination, io.LimitReader(content, request.MaxBytes+1))
	if byteCount > request.MaxBytes {
		return request.newTooLargeError()
	}
	return err
}

func openContent(ctx context.Context, request Request) (io.ReadCloser, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodGet, request.URL, nil)
	if err != nil {
		return nil, err
	}
	if httpRequest.URL.Scheme == "file" {
		return os.Open(httpRequest.URL.Path)
	}
	httpRequest.Header.Set("User-Agent", userAgent)
	for name, value := range request.Headers {
		httpRequest.Header.Set(name, value)
	}
	client := http.Client{CheckRedirect: request.prepareRedirect}
	response, err := client.Do(httpRequest)
	if err != nil {
		return nil, err
	}
	if response.StatusCode != http.StatusOK {
		_ = response.Body.Close()
		return nil, &StatusError{response.StatusCode, parseRetryAfter(response.Header.Get("Retry-After"))}
	}
	if response.ContentLength > request.MaxBytes {
		_ = response.Body.Close()
		return nil, request.newTooLargeError()
	}
	return response.Body, nil
}

func (r Request) newTooLargeError() error {
	return fmt.Errorf("content exceeds the size limit of %d bytes", r.MaxBytes)
}

// prepareRedirect enforces the redirect limit and removes the headers that can hold an API key.
func (r Request) prepareRedirect(next *http.Request, previous []*http.Request) error {
	if len(previous) > maxRedirectCount {
		return fmt.Errorf("more than %d redirects", maxRedirectCount)
	}
	next.Header.Del("Referer")
	if first := previous[0].URL; next.URL.Scheme != first.Scheme || next.URL.Host != first.Host {
		for name := range r.Headers {
			next.Header.Del(name)
		}
	}
	return nil
}

func parseRetryAfter(header string) time.Duration {
	if seconds, err := strconv.ParseUint(header, 10, 31); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if instant, err := http.ParseTime(header); err == nil {
		return max(time.Until(instant), 0)
	}
	return 0
}
