package gtfs

import (
	"cmp"
	"slices"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/searchtext"
	"mimosa/server/internal/timetable"
)

const parentRadiusM = 250

// ParentAssignment records the parent stop that an import generated for a platform. Later imports
// reuse it, so that the id of a rider's favorite stop stays valid.
type ParentAssignment struct {
	PlatformID   string
	PlatformName string
	Point        geo.Point
	ParentID     string
}

// generateParents gives a parent stop to each platform that has none, and returns the assignments.
func (b *builder) generateParents() []ParentAssignment {
	stops := b.schedule.Stops
	platforms := slices.SortedFunc(slices.Values(b.parentlessPlatforms), func(x, y timetable.StopIndex) int {
		return cmp.Compare(stops[x].ID, stops[y].ID)
	})
	assignments := make([]ParentAssignment, len(platforms))
	for index, platform := range platforms {
		stop := stops[platform]
		assignments[index] = ParentAssignment{PlatformID: stop.ID, PlatformName: stop.Name, Point: stop.Point}
	}
	restoreParentIDs(assignments, b.options.ParentAssignments)
	b.assignParentIDs(assignments)

	platformsByParentID := map[string][]timetable.StopIndex{}
	for index, assignment := range assignments {
		platformsByParentID[assignment.ParentID] = append(platformsByParentID[assignment.ParentID], platforms[index])
	}
	for _, parentID := range getSortedKeys(platformsByParentID) {
		b.addParent(parentID, platformsByParentID[parentID])
	}
	return assignments
}

// restoreParentIDs keeps the parent of each platform that has not moved, whatever its new name.
func restoreParentIDs(assignments, stored []ParentAssignment) {
	storedByPlatformID := make(map[string]ParentAssignment, len(stored))
	for _, assignment := range stored {
		storedByPlatformID[assignment.PlatformID] = assignment
	}
	for index, assignment := range assignments {
		previous, isStored := storedByPlatformID[assignment.PlatformID]
		if isStored && geo.DistanceM(previous.Point, assignment.Point) <= parentRadiusM {
			assignments[index].ParentID = previous.ParentID
		}
	}
}

// assignParentIDs fills each empty ParentID with that of a matching platform, current or stored, or
// else with a new id.
func (b *builder) assignParentIDs(assignments []ParentAssignment) {
	candidates := slices.Concat(assignments, b.options.ParentAssignments)
	isUsedID := map[string]bool{}
	for _, stop := range b.schedule.Stops {
		isUsedID[stop.ID] = true
	}
	for _, candidate := range candidates {
		isUsedID[candidate.ParentID] = true
	}
	for _, cluster := range clusterPlatforms(candidates) {
		parentID := ""
		for _, member := range cluster {
			parentID = cmp.Or(parentID, candidates[member].ParentID)
		}
		if parentID == "" {
			parentID = candidates[cluster[0]].PlatformID
			for isUsedID[parentID] {
				parentID += "-parent"
			}
			isUsedID[parentID] = true
		}
		for _, member := range cluster {
			if member < len(assignments) && assignments[member].ParentID == "" {
				assignments[member].ParentID = parentID
			}
		}
	}
}

// clusterPlatforms returns the connected components, as ascending indexes, of the graph that joins
// platforms with matching names within parentRadiusM.
func clusterPlatforms(platforms []ParentAssignment) [][]int {
	names := make([]string, len(platforms))
	points := make([]geo.Point, len(platforms))
	for index, platform := range platforms {
		names[index] = searchtext.NormalizeWithoutArticles(platform.PlatformName)
		points[index] = platform.Point
	}
	pointIndex := geo.NewPointIndex(points)
	isClustered := make([]bool, len(platforms))
	var clusters [][]int
	for first := range platforms {
		if isClustered[first] {
			continue
		}
		isClustered[first] = true
		cluster := []int{first}
		for next := 0; next < len(cluster); next++ {
			for neighbor := range pointIndex.FindWithin(points[cluster[next]], parentRadiusM) {
				if !isClustered[neighbor] && names[neighbor] == names[first] {
					isClustered[neighbor] = true
					cluster = append(cluster, neighbor)
				}
			}
		}
		slices.Sort(cluster)
		clusters = append(clusters, cluster)
	}
	return clusters
}

// addParent adds a parent stop at the centroid of platforms, with their most frequent name.
func (b *builder) addParent(id string, platforms []timetable.StopIndex) {
	parent := timetable.Stop{ID: id, Parent: timetable.NoIndex}
	nameCounts := map[string]int{}
	for _, index := range platforms {
		platform := &b.schedule.Stops[index]
		platform.Parent = timetable.StopIndex(len(b.schedule.Stops))
		parent.Point.Lat += platform.Point.Lat / float64(len(platforms))
		parent.Point.Lon += platform.Point.Lon / float64(len(platforms))
		nameCounts[platform.Name]++
		if nameCounts[platform.Name] > nameCounts[parent.Name] {
			parent.Name = platform.Name
		}
	}
	b.schedule.Stops = append(b.schedule.Stops, parent)
}
