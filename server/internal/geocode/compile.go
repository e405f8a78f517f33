package geocode

import (
	"cmp"
	"errors"
	"fmt"
	"io"

	"mimosa/server/internal/geo"
)

// maxInvalidRowPercent is the share of invalid rows above which a file counts as damaged.
const maxInvalidRowPercent = 5

// AddressReport summarises an address import.
type AddressReport struct {
	AddressCount, StreetCount int
	// OutsideCount counts the rows outside the region.
	OutsideCount int
	InvalidCount int
	// FirstInvalidRow names the line, the column and the value of the first invalid row.
	FirstInvalidRow string
}

func (r AddressReport) String() string {
	summary := fmt.Sprintf("%d addresses in %d streets, %d outside the region", r.AddressCount, r.StreetCount, r.OutsideCount)
	if r.InvalidCount > 0 {
		summary += fmt.Sprintf(", %d invalid rows skipped (first: %s)", r.InvalidCount, r.FirstInvalidRow)
	}
	return summary
}

// CompileAddresses reads a Base Adresse Nationale CSV file, gzip-compressed or not, and encodes the
// addresses in region for Load.
func CompileAddresses(source io.Reader, region geo.BoundingBox) ([]byte, AddressReport, error) {
	var report AddressReport
	reader, err := newAddressReader(source)
	if err != nil {
		return nil, report, err
	}
	compiler := newAddressCompiler()
	rowCount := 0
	for ; ; rowCount++ {
		row, err := reader.readRow()
		if errors.Is(err, io.EOF) {
			break
		}
		switch _, isRowError := errors.AsType[*rowError](err); {
		case isRowError:
			report.InvalidCount++
			report.FirstInvalidRow = cmp.Or(report.FirstInvalidRow, err.Error())
		case err != nil:
			return nil, report, err
		case region.Contains(row.point):
			compiler.addRow(row)
		default:
			report.OutsideCount++
		}
	}
	switch {
	case rowCount == 0:
		return nil, report, errors.New("the file has a header and no address")
	case report.InvalidCount*100 > rowCount*maxInvalidRowPercent:
		return nil, report, fmt.Errorf("%d of %d rows are invalid (first: %s)", report.InvalidCount, rowCount, report.FirstInvalidRow)
	case len(compiler.streets) == 0:
		return nil, report, fmt.Errorf("none of the file's %d addresses is in the region's boundingBox", rowCount)
	}

	addresses := compiler.build()
	addresses.Center = region.Center()
	report.AddressCount, report.StreetCount = len(addresses.Houses.Numbers), len(addresses.Streets)
	data, err := encodeStored(addresses)
	return data, report, err
}
