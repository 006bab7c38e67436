// Package events signals to subscribers that an account has changed.
//
// A signal carries no data: the subscriber reads the current state from PostgreSQL. Signals may
// therefore be merged, repeated or reordered.
package events

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

// Bus delivers change signals. Publish never blocks and is called after the commit.
type Bus interface {
	Publish(accountID uuid.UUID)
	Subscribe(accountID uuid.UUID) (signals <-chan struct{}, unsubscribe func())
}

// Hub is the Bus of one process.
type Hub struct {
	mutex       sync.Mutex
	subscribers map[uuid.UUID][]chan struct{}
}

// NewHub returns a Hub without subscribers.
func NewHub() *Hub {
	return &Hub{subscribers: map[uuid.UUID][]chan struct{}{}}
}

// Publish signals every subscriber of accountID.
func (h *Hub) Publish(accountID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, signals := range h.subscribers[accountID] {
		select {
		case signals <- struct{}{}:
		default: // A signal is already pending.
		}
	}
}

// Subscribe returns the signals of accountID and the function that ends the subscription.
func (h *Hub) Subscribe(accountID uuid.UUID) (<-chan struct{}, func()) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	signals := make(chan struct{}, 1)
	h.subscribers[accountID] = append(h.subscribers[accountID], signals)
	return signals, func() { h.removeSubscriber(accountID, signals) }
}

func (h *Hub) removeSubscriber(accountID uuid.UUID, signals chan struct{}) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscribers[accountID] = slices.DeleteFunc(h.subscribers[accountID], func(candidate chan struct{}) bool {
		return candidate == signals
	})
	if len(h.subscribers[accountID]) == 0 {
		delete(h.subscribers, accountID)
	}
}
