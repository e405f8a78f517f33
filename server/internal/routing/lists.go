package routing

import "slices"

// packedLists holds many short lists in one array, so that a search reads them with few cache misses.
type packedLists[Element any] struct {
	elements []Element
	// List i is elements[offsets[i]:offsets[i+1]].
	offsets []int32
}

func packLists[Element any](lists [][]Element) packedLists[Element] {
	offsets := make([]int32, len(lists)+1)
	for index, list := range lists {
		offsets[index+1] = offsets[index] + int32(len(list))
	}
	return packedLists[Element]{slices.Concat(lists...), offsets}
}

func (l *packedLists[Element]) get(index int32) []Element {
	return l.elements[l.offsets[index]:l.offsets[index+1]]
}

func fill[Element any](elements []Element, value Element) {
	if len(elements) == 0 {
		return
	}
	elements[0] = value
	for count := 1; count < len(elements); count *= 2 {
		copy(elements[count:], elements[:count])
	}
}

// refill returns length copies of value, in the memory of reused if that is large enough.
func refill[Element any](reused []Element, length int, value Element) []Element {
	filled := slices.Grow(reused[:0], length)[:length]
	fill(filled, value)
	return filled
}

func newFilled(length int, value int32) []int32 { return refill(nil, length, value) }
