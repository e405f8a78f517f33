package timetable

import (
	"encoding/binary"
	"slices"
)

// Intersect returns the dates that are in both s and other.
func (s Service) Intersect(other Service) Service {
	return slices.DeleteFunc(slices.Clone(s), func(date Date) bool { return !other.RunsOn(date) })
}

// Subtract returns the dates of s that are not in other.
func (s Service) Subtract(other Service) Service {
	return slices.DeleteFunc(slices.Clone(s), other.RunsOn)
}

// ServiceSet collects distinct services. Its zero value is empty.
type ServiceSet struct {
	Services []Service
	indexes  map[string]ServiceIndex
}

// Add returns the index of service in Services, to which it appends service unless an equal one is there.
func (s *ServiceSet) Add(service Service) ServiceIndex {
	key := make([]byte, 0, 4*len(service))
	for _, date := range service {
		key = binary.LittleEndian.AppendUint32(key, uint32(date))
	}
	index, isAdded := s.indexes[string(key)]
	if !isAdded {
		if s.indexes == nil {
			s.indexes = map[string]ServiceIndex{}
		}
		index = ServiceIndex(len(s.Services))
		s.Services = append(s.Services, service)
		s.indexes[string(key)] = index
	}
	return index
}
