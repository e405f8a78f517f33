package geo

import (
	"iter"
	"math"
)

// PointIndex is an immutable spatial index of points.
type PointIndex struct {
	points []Point
	grid   *Grid
}

// NewPointIndex indexes points, which the caller must not modify afterwards.
func NewPointIndex(points []Point) *PointIndex {
	const cellSizeM = 250
	boxes := make([]BoundingBox, len(points))
	for index := range points {
		boxes[index] = BoundPoints(points[index : index+1])
	}
	return &PointIndex{points: points, grid: NewGrid(boxes, cellSizeM)}
}

// FindWithin yields the index and the distance in metres of each point within radiusM of center,
// in no particular order.
func (p *PointIndex) FindWithin(center Point, radiusM float64) iter.Seq2[int, float64] {
	return func(yield func(int, float64) bool) {
		box := BoundCircle(center, radiusM)
		for index := range p.grid.FindCandidates(box) {
			if !box.Contains(p.points[index]) {
				continue
			}
			if distanceM := DistanceM(center, p.points[index]); distanceM <= radiusM && !yield(index, distanceM) {
				return
			}
		}
	}
}

// FindInBox yields the index of each point in box, in no particular order.
func (p *PointIndex) FindInBox(box BoundingBox) iter.Seq[int] {
	return func(yield func(int) bool) {
		for index := range p.grid.FindCandidates(box) {
			if box.Contains(p.points[index]) && !yield(index) {
				return
			}
		}
	}
}

// FindNearest returns the index of the point nearest to center, if one is within radiusM.
func (p *PointIndex) FindNearest(center Point, radiusM float64) (nearestIndex int, isFound bool) {
	nearestM := math.Inf(1)
	for index, distanceM := range p.FindWithin(center, radiusM) {
		if distanceM < nearestM {
			nearestIndex, nearestM, isFound = index, distanceM, true
		}
	}
	return nearestIndex, isFound
}
