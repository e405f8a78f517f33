package streets

import (
	"math"

	"mimosa/server/internal/geo"
)

const (
	noEdge = -1
	noNode = -1
)

// search is the reusable state of Dijkstra's algorithm, or of A* when it has a goal.
type search struct {
	graph     *Graph
	profile   Profile
	direction Direction
	// limit is the length of the longest path that is still of interest.
	limit decimetres

	origin, goal   location
	goalProjection geo.Projection

	distances    []decimetres
	parentEdges  []int32
	reachedNodes []int32
	queue        priorityQueue
}

func newSearch(graph *Graph) *search {
	s := &search{graph: graph, distances: make([]decimetres, graph.nodeCount), parentEdges: make([]int32, graph.nodeCount)}
	for node := range s.distances {
		s.distances[node] = unreachable
	}
	return s
}

// acquireSearch returns a search that has reached no node. The caller must release it.
func (g *Graph) acquireSearch(profile Profile, direction Direction, limit decimetres) *search {
	s, _ := g.searches.Get().(*search)
	s.profile, s.direction, s.limit, s.goal = profile, direction, limit, location{}
	return s
}

func (s *search) release() {
	for _, node := range s.reachedNodes {
		s.distances[node] = unreachable
	}
	s.reachedNodes, s.queue = s.reachedNodes[:0], s.queue[:0]
	s.graph.searches.Put(s)
}

// setGoal makes the search stop once it has the shortest path to goal. It precedes setOrigin.
func (s *search) setGoal(goal location) {
	s.goal, s.goalProjection = goal, geo.NewProjection(goal.streetPoint)
}

func (s *search) setOrigin(origin location) {
	s.origin = origin
	e := &s.graph.edges[origin.edgeIndex]
	towardsTo, towardsFrom := e.getProfiles(s.direction)
	s.relax(e.from, origin.connector+measurePartialEdge(origin.offset, towardsFrom, s.profile), noEdge)
	s.relax(e.to, origin.connector+measurePartialEdge(e.length-origin.offset, towardsTo, s.profile), noEdge)
}

func (s *search) run() {
	g := s.graph
	goalFrom, goalTo := int32(noNode), int32(noNode)
	if s.goal.isCovered {
		goalFrom, goalTo = g.edges[s.goal.edgeIndex].from, g.edges[s.goal.edgeIndex].to
	}
	for len(s.queue) > 0 {
		entry := s.queue.pop()
		if entry.priority > s.limit {
			return
		}
		if entry.distance > s.distances[entry.node] {
			continue
		}
		if entry.node == goalFrom || entry.node == goalTo {
			distance, _ := s.measureTo(&s.goal)
			s.limit = min(s.limit, distance)
		}
		for _, a := range g.arcs[g.arcStarts[entry.node]:g.arcStarts[entry.node+1]] {
			if distance := entry.distance + a.length; distance < s.distances[a.head] && a.profiles[s.direction].has(s.profile) {
				s.relax(a.head, distance, a.edgeIndex)
			}
		}
	}
}

func (s *search) relax(node int32, distance decimetres, parentEdge int32) {
	priority := distance
	if s.goal.isCovered {
		priority += s.estimateToGoal(node)
	}
	if priority > s.limit || distance >= s.distances[node] {
		return
	}
	if s.distances[node] == unreachable {
		s.reachedNodes = append(s.reachedNodes, node)
	}
	s.distances[node], s.parentEdges[node] = distance, parentEdge
	s.queue.push(queueEntry{priority: priority, distance: distance, node: node})
}

// estimateToGoal returns a lower bound of the distance from node to the goal. The factor and the
// margin absorb the errors of the projection and of rounding.
func (s *search) estimateToGoal(node int32) decimetres {
	const factor, margin = 0.99, 2
	x, y := s.goalProjection.Project(s.graph.vertices.Get(s.graph.nodeVertices[node]))
	return max(toDecimetres(factor*math.Sqrt(x*x+y*y))-margin, 0)
}

// measureTo returns the shortest known distance to target, and the last node of that path: noNode
// when the path stays on the origin's edge.
func (s *search) measureTo(target *location) (distance decimetres, lastNode int32) {
	e := &s.graph.edges[target.edgeIndex]
	towardsTo, towardsFrom := e.getProfiles(s.direction)
	distance, lastNode = unreachable, noNode
	if target.edgeIndex == s.origin.edgeIndex {
		if difference := target.offset - s.origin.offset; difference >= 0 {
			distance = s.origin.connector + measurePartialEdge(difference, towardsTo, s.profile)
		} else {
			distance = s.origin.connector + measurePartialEdge(-difference, towardsFrom, s.profile)
		}
	}
	if viaFrom := s.distances[e.from] + measurePartialEdge(target.offset, towardsTo, s.profile); viaFrom < distance {
		distance, lastNode = viaFrom, e.from
	}
	if viaTo := s.distances[e.to] + measurePartialEdge(e.length-target.offset, towardsFrom, s.profile); viaTo < distance {
		distance, lastNode = viaTo, e.to
	}
	return distance + target.connector, lastNode
}
