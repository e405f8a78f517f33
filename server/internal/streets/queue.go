package streets

type queueEntry struct {
	priority, distance decimetres
	node               int32
}

// priorityQueue is a binary min-heap. container/heap would allocate for each entry.
type priorityQueue []queueEntry

func (q *priorityQueue) push(entry queueEntry) {
	*q = append(*q, entry)
	heap := *q
	index := len(heap) - 1
	for index > 0 && heap[(index-1)/2].priority > entry.priority {
		heap[index] = heap[(index-1)/2]
		index = (index - 1) / 2
	}
	heap[index] = entry
}

func (q *priorityQueue) pop() queueEntry {
	heap := *q
	size := len(heap) - 1
	first, last := heap[0], heap[size]
	index := 0
	for child := 1; child < size; child = 2*index + 1 {
		if child+1 < size && heap[child+1].priority < heap[child].priority {
			child++
		}
		if heap[child].priority >= last.priority {
			break
		}
		heap[index] = heap[child]
		index = child
	}
	heap[index] = last
	*q = heap[:size]
	return first
}
