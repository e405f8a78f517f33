package geocode

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"math"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"mimosa/server/internal/geo"
)

// MaxFileBytes is the size of the largest address file that CompileAddresses accepts, once decompressed.
const MaxFileBytes = 512 << 20

const (
	// maxRecordBytes bounds the memory that a file without line breaks can take.
	maxRecordBytes = 1 << 20
	maxValueLength = 200
	// unnumberedHouse is the Base Adresse Nationale's number for a street without addresses.
	unnumberedHouse = 99999
	postcodeLength  = 5
)

var requiredColumns = []string{"numero", "nom_voie", "nom_commune", "lon", "lat"}

// addressRow is one row of a Base Adresse Nationale CSV file.
type addressRow struct {
	// number is zero for a row that only names a street.
	number                    int32
	suffix, street, district  string
	commune, postcode, office string
	point                     geo.Point
}

// rowError is a fault that affects one row only.
type rowError struct {
	line  int
	cause error
}

func (e *rowError) Error() string { return fmt.Sprintf("line %d: %v", e.line, e.cause) }

type addressReader struct {
	records       *csv.Reader
	source        *io.LimitedReader
	columnIndexes map[string]int
	columnCount   int
	// shortRow is the error of the previous row if it lacked columns.
	shortRow error
}

// newAddressReader reads the header of source, which can be gzip-compressed.
func newAddressReader(source io.Reader) (*addressReader, error) {
	buffered := bufio.NewReader(source)
	source = buffered
	if magic, _ := buffered.Peek(2); bytes.Equal(magic, []byte{0x1f, 0x8b}) {
		decompressed, err := gzip.NewReader(buffered)
		if err != nil {
			return nil, describeReadError(err)
		}
		source = decompressed
	}
	text := bufio.NewReader(transform.NewReader(source, unicode.BOMOverride(transform.Nop)))
	start, err := text.Peek(text.Size())
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, describeReadError(err)
	}

	r := &addressReader{source: &io.LimitedReader{R: text}, columnIndexes: map[string]int{}}
	r.records = csv.NewReader(r.source)
	r.records.Comma = findSeparator(start)
	r.records.FieldsPerRecord, r.records.LazyQuotes, r.records.ReuseRecord = -1, true, true
	return r, r.readHeader()
}

// findSeparator returns the most frequent separator of the first line. Spreadsheets replace the
// publisher's semicolon.
func findSeparator(start []byte) rune {
	firstLine, _, _ := bytes.Cut(bytes.TrimSpace(start), []byte("\n"))
	return slices.MaxFunc([]rune{';', ',', '\t'}, func(a, b rune) int {
		return bytes.Count(firstLine, []byte(string(a))) - bytes.Count(firstLine, []byte(string(b)))
	})
}

func (r *addressReader) readHeader() error {
	header, err := r.readRecord()
	if errors.Is(err, io.EOF) {
		return errors.New("the file is empty")
	}
	if err != nil {
		return err
	}
	for index, name := range header {
		if strings.Contains(name, "\r") {
			return errors.New("the file's lines end with CR alone; save it with LF or CRLF line endings")
		}
		if name != "" {
			r.columnIndexes[strings.ToLower(name)], r.columnCount = index, index+1
		}
	}
	for _, name := range requiredColumns {
		if _, exists := r.columnIndexes[name]; !exists {
			return fmt.Errorf("the first line must be the header of a Base Adresse Nationale CSV file, but it has no column %q: it starts with %.40q",
				name, strings.Join(header, string(r.records.Comma)))
		}
	}
	return nil
}

// readRecord returns the trimmed fields of the next record that is not blank.
func (r *addressReader) readRecord() ([]string, error) {
	for {
		r.source.N = maxRecordBytes
		record, err := r.records.Read()
		switch {
		case r.source.N == 0:
			return nil, fmt.Errorf("a row is longer than %d bytes; check for an unclosed quote", maxRecordBytes)
		case r.records.InputOffset() > MaxFileBytes:
			return nil, fmt.Errorf("the file is larger than %d bytes", MaxFileBytes)
		case err != nil:
			return nil, describeReadError(err)
		}
		isBlank := true
		for index, field := range record {
			record[index] = strings.TrimSpace(field)
			isBlank = isBlank && record[index] == ""
		}
		if !isBlank {
			return record, nil
		}
	}
}

func describeReadError(err error) error {
	switch {
	case errors.Is(err, io.EOF):
		return io.EOF
	case errors.Is(err, io.ErrUnexpectedEOF):
		return errors.New("the file is truncated: its gzip stream is incomplete")
	}
	return fmt.Errorf("the file is corrupt: %w", err)
}

// readRow returns the next row, a *rowError after which reading can continue, or io.EOF.
func (r *addressReader) readRow() (addressRow, error) {
	record, err := r.readRecord()
	if errors.Is(err, io.EOF) && r.shortRow != nil {
		return addressRow{}, fmt.Errorf("the file is truncated: %s", r.shortRow.Error())
	}
	if err != nil {
		return addressRow{}, err
	}
	line, _ := r.records.FieldPos(0)
	r.shortRow = nil
	if len(record) < r.columnCount {
		r.shortRow = &rowError{line, fmt.Errorf("the row has %d columns and the header has %d", len(record), r.columnCount)}
		return addressRow{}, r.shortRow
	}
	if index := slices.IndexFunc(record, func(field string) bool { return !utf8.ValidString(field) }); index >= 0 {
		return addressRow{}, fmt.Errorf("line %d: %.40q is not valid UTF-8; save the file as UTF-8", line, record[index])
	}
	row, err := r.parseRow(record)
	if err != nil {
		return addressRow{}, &rowError{line, err}
	}
	return row, nil
}

func (r *addressReader) parseRow(record []string) (row addressRow, err error) {
	getField := func(column string) string {
		if index, exists := r.columnIndexes[column]; exists {
			return record[index]
		}
		return ""
	}
	row = addressRow{
		suffix: strings.ToLower(getField("rep")), street: getField("nom_voie"), district: getField("nom_ld"),
		commune: getField("nom_commune"), postcode: getField("code_postal"), office: getField("libelle_acheminement"),
	}
	if row.street == "" || row.commune == "" {
		return row, errors.New("nom_voie or nom_commune is blank")
	}
	for _, value := range []string{row.suffix, row.street, row.district, row.commune, row.postcode, row.office} {
		if len(value) > maxValueLength {
			return row, fmt.Errorf("%.40q is longer than %d bytes", value, maxValueLength)
		}
	}
	// A spreadsheet drops the leading zero of 06400.
	if len(row.postcode) == postcodeLength-1 {
		row.postcode = "0" + row.postcode
	}
	if row.number, err = parseHouseNumber(getField("numero")); err != nil {
		return row, err
	}
	if row.point.Lat, err = parseDegrees("lat", getField("lat"), 90); err != nil {
		return row, err
	}
	row.point.Lon, err = parseDegrees("lon", getField("lon"), 180)
	return row, err
}

// parseHouseNumber accepts "12.0", which a data frame writes for a column with blanks.
func parseHouseNumber(value string) (int32, error) {
	if value == "" {
		return 0, nil
	}
	number, err := strconv.ParseInt(strings.TrimSuffix(value, ".0"), 10, 32)
	if err != nil || number < 0 || number > unnumberedHouse {
		return 0, fmt.Errorf("numero %.40q is not a whole number from 0 to %d", value, unnumberedHouse)
	}
	if number == unnumberedHouse {
		return 0, nil
	}
	return int32(number), nil
}

// parseDegrees accepts a decimal comma, which a French spreadsheet writes.
func parseDegrees(column, value string, limit float64) (float64, error) {
	degrees, err := strconv.ParseFloat(strings.Replace(value, ",", ".", 1), 64)
	if err != nil || math.IsNaN(degrees) || math.Abs(degrees) > limit {
		return 0, fmt.Errorf("%s %.40q is not a number from -%g to %g", column, value, limit, limit)
	}
	return degrees, nil
}
