package gtfs

import (
	"cmp"
	"encoding/binary"
	"math"
	"slices"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/timetable"
)

const (
	shapeToleranceM = 2
	// A shape is replaced by a line through the stops when one of them is farther from it than this.
	maxStopToShapeDistanceM = 500
	// maxShapeMatchCount bounds stops × segments, which is the time and memory of matchSegments.
	maxShapeMatchCount = 10_000_000
)

type shapePointRow struct {
	sequence int
	point    geo.Point
}

// shapeFit is a shape and the index of each call's point in it.
type shapeFit struct {
	shape        timetable.ShapeIndex
	pointIndexes []int32
}

func (p *parser) parseShapePoint(t *table) error {
	fields := fieldParser{table: t}
	row := shapePointRow{
		sequence: fields.parseInteger("shape_pt_sequence", math.MaxInt32),
		point:    fields.parsePoint("shape_pt_lat", "shape_pt_lon"),
	}
	if fields.err != nil {
		return skippedRowError{fields.err}
	}
	id := t.get("shape_id")
	p.shapes[id] = append(p.shapes[id], row)
	return nil
}

// addShape returns a trip's shape from its first stop to its last, with a point at each stop.
func (b *builder) addShape(row *tripRow) shapeFit {
	key := appendStrings(nil, row.shapeID)
	stops := make([]geo.Point, len(row.calls))
	for index, call := range row.calls {
		key = binary.AppendUvarint(key, uint64(call.stop.ordinal))
		stops[index] = call.stop.point
	}
	if fit, isAdded := b.shapeFits[string(key)]; isAdded {
		return fit
	}
	if _, isKnown := b.rows.shapes[row.shapeID]; !isKnown && row.shapeID != "" {
		b.report.addWarning("%v; a line joins the stops", newFieldError("trips.txt", row.rowNumber, "shape_id", row.shapeID, "is not in shapes.txt"))
	}
	sections, isMatched := splitShape(sortShape(b.rows.shapes[row.shapeID]), stops)
	if !isMatched {
		sections = connectStops(stops)
	}
	fit := shapeFit{shape: timetable.ShapeIndex(len(b.schedule.Shapes)), pointIndexes: []int32{0}}
	points := []geo.Point{sections[0][0]}
	for _, section := range sections {
		points = append(points, geo.SimplifyLine(section, shapeToleranceM)[1:]...)
		fit.pointIndexes = append(fit.pointIndexes, int32(len(points)-1))
	}
	b.schedule.Shapes = append(b.schedule.Shapes, points)
	b.shapeFits[string(key)] = fit
	return fit
}

func sortShape(rows []shapePointRow) []geo.Point {
	slices.SortStableFunc(rows, func(a, b shapePointRow) int { return cmp.Compare(a.sequence, b.sequence) })
	points := make([]geo.Point, len(rows))
	for index, row := range rows {
		points[index] = row.point
	}
	return points
}

func connectStops(stops []geo.Point) [][]geo.Point {
	sections := make([][]geo.Point, len(stops)-1)
	for index := range sections {
		sections[index] = stops[index : index+2]
	}
	return sections
}

// splitShape returns the part of shape between each two consecutive stops.
func splitShape(shape, stops []geo.Point) (sections [][]geo.Point, isMatched bool) {
	if len(shape) < 2 || len(shape)*len(stops) > maxShapeMatchCount {
		return nil, false
	}
	segments := matchSegments(shape, stops)
	var previousPoint geo.Point
	for index, segment := range segments {
		start, end := shape[segment], shape[segment+1]
		fraction, distanceM := geo.NewProjection(stops[index]).ProjectOnSegment(start, end)
		if distanceM > maxStopToShapeDistanceM {
			return nil, false
		}
		point := geo.Interpolate(start, end, fraction)
		if index > 0 {
			vertices := shape[segments[index-1]+1 : segment+1]
			sections = append(sections, slices.Concat([]geo.Point{previousPoint}, vertices, []geo.Point{point}))
		}
		previousPoint = point
	}
	return sections, true
}

// matchSegments assigns the stops to non-decreasing segments of shape with the least total distance.
// Each stop's nearest segment would be wrong on a shape that uses one street twice.
func matchSegments(shape, stops []geo.Point) []int {
	segmentCount := len(shape) - 1
	// With the latest stop on segment j, costs[j] is the least total distance and fractions[j] the stop's
	// position. With stop i on segment j, previousSegments[i][j] is the segment of stop i-1.
	costs, fractions := make([]float64, segmentCount), make([]float64, segmentCount)
	previousSegments := make([][]int32, len(stops))
	for stopIndex, stop := range stops {
		projection := geo.NewProjection(stop)
		previousSegments[stopIndex] = make([]int32, segmentCount)
		earlierCost, earlierSegment := math.Inf(1), 0
		for segment := range segmentCount {
			fraction, distanceM := projection.ProjectOnSegment(shape[segment], shape[segment+1])
			cost, previousSegment := costs[segment], segment
			if fraction < fractions[segment] && cost < earlierCost {
				// Moving backwards along a segment costs the distance moved.
				cost += (fractions[segment] - fraction) * geo.DistanceM(shape[segment], shape[segment+1])
			}
			if earlierCost <= cost {
				cost, previousSegment = earlierCost, earlierSegment
			}
			if costs[segment] < earlierCost {
				earlierCost, earlierSegment = costs[segment], segment
			}
			costs[segment], fractions[segment] = cost+distanceM, fraction
			previousSegments[stopIndex][segment] = int32(previousSegment)
		}
	}
	segments := make([]int, len(stops))
	segment := slices.Index(costs, slices.Min(costs))
	for stopIndex := len(stops) - 1; stopIndex >= 0; stopIndex-- {
		segments[stopIndex] = segment
		segment = int(previousSegments[stopIndex][segment])
	}
	return segments
}
