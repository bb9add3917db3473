package realtime

import (
	"context"
	"maps"
	"slices"
	"sync"
)

type pathSet map[string]struct{}

func (s pathSet) addPaths(apiPaths []string) {
	for _, apiPath := range apiPaths {
		s[apiPath] = struct{}{}
	}
}

func (s pathSet) listPaths() []string { return slices.Sorted(maps.Keys(s)) }

// subscriber is one socket's queue. Events merge into a set, so the backlog of a slow client is bounded by
// the number of API paths.
type subscriber struct {
	// audiences is guarded by Hub.mutex.
	audiences  []Audience
	disconnect context.CancelFunc
	// pendingSignal holds a value after each change of pendingPaths.
	pendingSignal chan struct{}

	mutex        sync.Mutex
	pendingPaths pathSet
}

func newSubscriber(disconnect context.CancelFunc) *subscriber {
	return &subscriber{disconnect: disconnect, pendingSignal: make(chan struct{}, 1), pendingPaths: pathSet{}}
}

func (s *subscriber) enqueuePaths(apiPaths []string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.pendingPaths.addPaths(apiPaths)
	select {
	case s.pendingSignal <- struct{}{}:
	default:
	}
}

func (s *subscriber) dequeuePaths() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	apiPaths := s.pendingPaths.listPaths()
	clear(s.pendingPaths)
	return apiPaths
}
