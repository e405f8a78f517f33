package streets

import "slices"

// minMainLength is the total length from which a group of streets is a network of its own, such as
// an island's. A smaller group is an isolated path, unless the extract has no larger one.
const minMainLength decimetres = 10_000 * 10

// markConnectivity sets boundaryDistances, main and snappable for profile.
//
// An edge stays snappable if it is strongly connected to a main network or to the boundary: a
// street that the extract's edge cuts off is connected in reality.
func (g *Graph) markConnectivity(profile Profile, boundaryNodes []int32) {
	mainNodes := g.findMainNodes(profile)
	isMain := g.findStronglyConnected(profile, mainNodes)
	isConnected := g.findStronglyConnected(profile, slices.Concat(mainNodes, boundaryNodes))
	for index := range g.edges {
		e := &g.edges[index]
		if isMain[e.from] && isMain[e.to] {
			e.main |= profile.toSet()
		}
		if !isConnected[e.from] || !isConnected[e.to] {
			e.snappable &^= profile.toSet()
		}
	}

	distances := g.measureFromNodes(profile, Outbound, boundaryNodes)
	for node, distance := range g.measureFromNodes(profile, Inbound, boundaryNodes) {
		distances[node] = min(distances[node], distance)
	}
	g.boundaryDistances[profile] = distances
}

// findMainNodes returns one node of each large group of two-way streets.
func (g *Graph) findMainNodes(profile Profile) []int32 {
	var groupNodes []int32
	var groupLengths []int64
	isVisited := make([]bool, g.nodeCount)
	for node := range int32(g.nodeCount) {
		if !isVisited[node] {
			groupNodes = append(groupNodes, node)
			groupLengths = append(groupLengths, g.visitTwoWayGroup(profile, node, isVisited))
		}
	}
	threshold := min(slices.Max(groupLengths), int64(minMainLength))
	var mainNodes []int32
	for group, length := range groupLengths {
		if length >= threshold {
			mainNodes = append(mainNodes, groupNodes[group])
		}
	}
	return mainNodes
}

// visitTwoWayGroup marks the nodes that two-way edges connect to start and returns those edges' length.
func (g *Graph) visitTwoWayGroup(profile Profile, start int32, isVisited []bool) int64 {
	var arcLength int64
	isVisited[start] = true
	for stack := []int32{start}; len(stack) > 0; {
		node := stack[len(stack)-1]
		stack = stack[:len(stack)-1]
		for _, a := range g.arcs[g.arcStarts[node]:g.arcStarts[node+1]] {
			if !(a.profiles[Outbound] & a.profiles[Inbound]).has(profile) {
				continue
			}
			arcLength += int64(a.length)
			if !isVisited[a.head] {
				isVisited[a.head] = true
				stack = append(stack, a.head)
			}
		}
	}
	return arcLength / 2
}

// findStronglyConnected reports, for each node, whether it has a path to one of seeds and from one.
func (g *Graph) findStronglyConnected(profile Profile, seeds []int32) []bool {
	outbound := g.measureFromNodes(profile, Outbound, seeds)
	inbound := g.measureFromNodes(profile, Inbound, seeds)
	isConnected := make([]bool, g.nodeCount)
	for node := range isConnected {
		isConnected[node] = outbound[node] < unreachable && inbound[node] < unreachable
	}
	return isConnected
}

// measureFromNodes returns the distance between each node and the nearest of sources.
func (g *Graph) measureFromNodes(profile Profile, direction Direction, sources []int32) []decimetres {
	s := g.acquireSearch(profile, direction, unreachable-1)
	defer s.release()
	for _, node := range sources {
		s.relax(node, 0, noEdge)
	}
	s.run()
	return slices.Clone(s.distances)
}
