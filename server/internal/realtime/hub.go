package realtime

import (
	"context"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
)

// schoolEventInterval is the minimum time between two events to one school's parents.
const schoolEventInterval = 2 * time.Second

// Session identifies the sign-in behind a socket.
type Session struct{ ID, AccountID uuid.UUID }

// Authorizer decides who may connect and what they receive. Both methods refuse with an *apperror.Error.
type Authorizer interface {
	Authenticate(ctx context.Context, accessToken string) (Session, error)
	// ListAudiences refuses a session that has ended.
	ListAudiences(ctx context.Context, session Session) ([]Audience, error)
}

// Hub delivers the events of every replica to the sockets of this one.
type Hub struct {
	authorizer   Authorizer
	stopListener func()

	mutex       sync.Mutex
	subscribers map[Audience]map[*subscriber]struct{}
	// deferredPaths has an entry for each school audience whose schoolEventInterval is running.
	deferredPaths map[Audience]pathSet
}

// NewHub returns a hub that delivers nothing until Start.
func NewHub(authorizer Authorizer) *Hub {
	return &Hub{
		authorizer:    authorizer,
		stopListener:  func() {},
		subscribers:   map[Audience]map[*subscriber]struct{}{},
		deferredPaths: map[Audience]pathSet{},
	}
}

// setAudiences replaces the audiences whose events target receives.
func (h *Hub) setAudiences(target *subscriber, audiences []Audience) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, audience := range target.audiences {
		delete(h.subscribers[audience], target)
		if len(h.subscribers[audience]) == 0 {
			delete(h.subscribers, audience)
		}
	}
	target.audiences = audiences
	for _, audience := range audiences {
		if h.subscribers[audience] == nil {
			h.subscribers[audience] = map[*subscriber]struct{}{}
		}
		h.subscribers[audience][target] = struct{}{}
	}
}

// dispatchEvent never waits for a socket.
func (h *Hub) dispatchEvent(audience Audience, apiPaths []string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if deferred, isIntervalRunning := h.deferredPaths[audience]; isIntervalRunning {
		deferred.addPaths(apiPaths)
		return
	}
	h.deliverEvent(audience, apiPaths)
}

// deliverEvent requires h.mutex.
func (h *Hub) deliverEvent(audience Audience, apiPaths []string) {
	for target := range h.subscribers[audience] {
		target.enqueuePaths(apiPaths)
	}
	if strings.HasPrefix(string(audience), schoolParentsPrefix) {
		h.deferredPaths[audience] = pathSet{}
		time.AfterFunc(schoolEventInterval, func() { h.flushDeferredPaths(audience) })
	}
}

func (h *Hub) flushDeferredPaths(audience Audience) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	deferred := h.deferredPaths[audience]
	delete(h.deferredPaths, audience)
	if len(deferred) > 0 {
		h.deliverEvent(audience, deferred.listPaths())
	}
}

// disconnectAll closes every authenticated socket. Clients then reconnect and refetch.
func (h *Hub) disconnectAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, members := range h.subscribers {
		for target := range members {
			target.disconnect()
		}
	}
}
