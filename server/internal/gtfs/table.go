package gtfs

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const rowsPerCancellationCheck = 4096

// table streams the rows of one CSV file.
type table struct {
	fileName string
	reader   *csv.Reader
	// rowLimiter bounds the bytes that reader buffers for one row.
	rowLimiter *io.LimitedReader
	header     []string
	row        []string
	// rowNumber is the line on which row starts. The header is on line 1.
	rowNumber int
	rowCount  int
}

// readTable calls readRow for each row of file. A nil or empty file has no rows, and a file without
// rows needs no column.
func readTable(ctx context.Context, file *zip.File, requiredColumns []string, readRow func(*table) error) error {
	if file == nil {
		return nil
	}
	_, fileName := splitEntryName(file)
	content, err := file.Open()
	if err != nil {
		return fmt.Errorf("%s: %w", fileName, err)
	}
	defer content.Close()
	t := newTable(fileName, content)
	if err := t.readAll(ctx, requiredColumns, readRow); !errors.Is(err, io.EOF) {
		return err
	}
	if t.rowCount == 0 && slices.Contains(nonEmptyFileNames, fileName) {
		return fmt.Errorf("no usable trip: %s has no rows", fileName)
	}
	return nil
}

// readAll returns io.EOF when it succeeds.
func (t *table) readAll(ctx context.Context, requiredColumns []string, readRow func(*table) error) error {
	if err := t.readHeader(); err != nil {
		return err
	}
	for {
		if t.rowCount%rowsPerCancellationCheck == 0 && ctx.Err() != nil {
			return context.Cause(ctx)
		}
		if err := t.advance(); err != nil {
			return err
		}
		if t.rowCount == 0 {
			if err := t.checkColumns(requiredColumns); err != nil {
				return err
			}
		}
		if t.rowCount++; t.rowCount > maxRowCount {
			return fmt.Errorf("%s exceeds the limit of %d rows", t.fileName, maxRowCount)
		}
		if err := readRow(t); err != nil {
			return err
		}
	}
}

func newTable(fileName string, content io.Reader) *table {
	text := transform.NewReader(content, transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator))
	t := &table{fileName: fileName, rowLimiter: &io.LimitedReader{R: nulRejectingReader{text}}}
	t.reader = csv.NewReader(t.rowLimiter)
	t.reader.FieldsPerRecord = -1
	t.reader.TrimLeadingSpace = true
	t.reader.ReuseRecord = true
	return t
}

// nulRejectingReader fails on a NUL character, which PostgreSQL cannot store in text.
type nulRejectingReader struct {
	io.Reader
}

func (r nulRejectingReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.Reader.Read(buffer)
	if index := bytes.IndexByte(buffer[:byteCount], 0); index >= 0 {
		return index, errors.New("NUL character: the file is not UTF-8 text")
	}
	return byteCount, err
}

func (t *table) readHeader() error {
	if err := t.advance(); err != nil {
		return err
	}
	for _, name := range t.row {
		if strings.Contains(name, "\r") {
			return fmt.Errorf("%s: lines must end with LF or CRLF, not with CR alone", t.fileName)
		}
		t.header = append(t.header, strings.ToLower(strings.TrimSpace(name)))
	}
	return nil
}

func (t *table) checkColumns(requiredColumns []string) error {
	for _, name := range requiredColumns {
		if !slices.Contains(t.header, name) {
			return fmt.Errorf("%s: required column %s is missing from the comma-separated header %.120q",
				t.fileName, name, strings.Join(t.header, ","))
		}
	}
	return nil
}

// advance reads the next row that has a value. It returns io.EOF after the last one.
func (t *table) advance() error {
	t.rowLimiter.N = maxRowBytes
	for {
		row, err := t.reader.Read()
		switch {
		case t.rowLimiter.N <= 0:
			return fmt.Errorf("%s row %d exceeds the limit of %d bytes", t.fileName, t.rowNumber+1, maxRowBytes)
		case errors.Is(err, io.EOF):
			return io.EOF
		case errors.Is(err, encoding.ErrInvalidUTF8):
			return fmt.Errorf("%s row %d: invalid UTF-8", t.fileName, t.rowNumber+1)
		case err != nil:
			return fmt.Errorf("%s: %w", t.fileName, err)
		}
		t.row = row
		t.rowNumber, _ = t.reader.FieldPos(0)
		if t.header != nil && len(row) > len(t.header) && hasValue(row[len(t.header):]) {
			return fmt.Errorf("%s row %d has %d values for %d columns: a value with a comma needs quotes",
				t.fileName, t.rowNumber, len(row), len(t.header))
		}
		if hasValue(row) {
			return nil
		}
	}
}

func hasValue(fields []string) bool {
	return slices.ContainsFunc(fields, func(field string) bool { return field != "" })
}

// get returns the current row's trimmed value, or "" when the file or the row lacks the column.
func (t *table) get(column string) string {
	index := slices.Index(t.header, column)
	if index < 0 || index >= len(t.row) {
		return ""
	}
	return strings.TrimSpace(t.row[index])
}

// newError returns an error that names the file, the current row, the column and its value.
func (t *table) newError(column, reason string) error {
	return newFieldError(t.fileName, t.rowNumber, column, t.get(column), reason)
}

func newFieldError(fileName string, rowNumber int, column, value, reason string) error {
	return fmt.Errorf("%s row %d: %s %.200q %s", fileName, rowNumber, column, value, reason)
}
