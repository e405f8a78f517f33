package geo

import (
	"iter"
	"math"
)

// maxGridSide bounds the memory of a grid whose items are far apart: its cells grow instead.
const maxGridSide = 1024

// Grid is an immutable spatial index of items that have a bounding box.
type Grid struct {
	bounds                BoundingBox
	cellWidth, cellHeight float64 // degrees
	columnCount, rowCount int
	// The items of cell c are itemIndexes[cellStarts[c]:cellStarts[c+1]]. Cells are in row order.
	cellStarts  []int32
	itemIndexes []int32
}

// NewGrid indexes boxes in square cells of about cellSizeM.
func NewGrid(boxes []BoundingBox, cellSizeM float64) *Grid {
	if len(boxes) == 0 {
		return &Grid{}
	}
	bounds := boxes[0]
	for _, box := range boxes {
		bounds = bounds.Extend(Point{Lat: box.South, Lon: box.West}).Extend(Point{Lat: box.North, Lon: box.East})
	}
	grid := &Grid{
		bounds:     bounds,
		cellWidth:  max(cellSizeM/NewProjection(bounds.Center()).metresPerDegreeLon, (bounds.East-bounds.West)/maxGridSide),
		cellHeight: max(cellSizeM/metresPerDegree, (bounds.North-bounds.South)/maxGridSide),
	}
	grid.columnCount = int((bounds.East-bounds.West)/grid.cellWidth) + 1
	grid.rowCount = int((bounds.North-bounds.South)/grid.cellHeight) + 1

	// Counting sort: cellStarts[c] first becomes the end of cell c, then moves back to its start.
	grid.cellStarts = make([]int32, grid.columnCount*grid.rowCount+1)
	for _, box := range boxes {
		for cell := range grid.findCells(box) {
			grid.cellStarts[cell]++
		}
	}
	for cell := 1; cell < len(grid.cellStarts); cell++ {
		grid.cellStarts[cell] += grid.cellStarts[cell-1]
	}
	grid.itemIndexes = make([]int32, grid.cellStarts[len(grid.cellStarts)-1])
	for index := len(boxes) - 1; index >= 0; index-- {
		for cell := range grid.findCells(boxes[index]) {
			grid.cellStarts[cell]--
			grid.itemIndexes[grid.cellStarts[cell]] = int32(index)
		}
	}
	return grid
}

// FindCandidates yields the index of every item that intersects box, and of some that are only
// near it. An item that spans several cells can be yielded more than once.
func (g *Grid) FindCandidates(box BoundingBox) iter.Seq[int] {
	return func(yield func(int) bool) {
		if len(g.itemIndexes) == 0 {
			return
		}
		for cell := range g.findCells(box) {
			for _, index := range g.itemIndexes[g.cellStarts[cell]:g.cellStarts[cell+1]] {
				if !yield(int(index)) {
					return
				}
			}
		}
	}
}

func (g *Grid) findCells(box BoundingBox) iter.Seq[int] {
	return func(yield func(int) bool) {
		firstColumn, lastColumn := findCellRange(box.West-g.bounds.West, box.East-g.bounds.West, g.cellWidth, g.columnCount)
		firstRow, lastRow := findCellRange(box.South-g.bounds.South, box.North-g.bounds.South, g.cellHeight, g.rowCount)
		for row := firstRow; row <= lastRow; row++ {
			for column := firstColumn; column <= lastColumn; column++ {
				if !yield(row*g.columnCount + column) {
					return
				}
			}
		}
	}
}

// findCellRange returns the cells of one axis that the offsets from low to high overlap.
func findCellRange(low, high, cellSize float64, cellCount int) (first, last int) {
	first = int(min(max(math.Floor(low/cellSize), 0), float64(cellCount)))
	last = int(min(max(math.Floor(high/cellSize), -1), float64(cellCount-1)))
	return first, last
}
