package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// flushInterval is how long a signal waits to share one Redis message with others.
const flushInterval = 50 * time.Millisecond

// RedisBus is a Hub that also exchanges its signals with other instances through Redis pub/sub.
// While Redis is down, signals reach only local subscribers.
type RedisBus struct {
	*Hub
	client       *redis.Client
	channel      string
	subscription *redis.PubSub
	stopSending  context.CancelFunc
	loops        sync.WaitGroup

	pendingMutex      sync.Mutex
	pendingAccountIDs []uuid.UUID
}

// NewRedisBus exchanges signals on channel until Close.
func NewRedisBus(client *redis.Client, channel string) *RedisBus {
	ctx, cancel := context.WithCancel(context.Background())
	bus := &RedisBus{
		Hub:          NewHub(),
		client:       client,
		channel:      channel,
		subscription: client.Subscribe(ctx, channel),
		stopSending:  cancel,
	}
	bus.loops.Go(func() { bus.sendSignals(ctx) })
	bus.loops.Go(bus.receiveSignals)
	return bus
}

// Publish signals the subscribers of accountID on every instance.
func (b *RedisBus) Publish(accountID uuid.UUID) {
	b.Hub.Publish(accountID)
	b.pendingMutex.Lock()
	defer b.pendingMutex.Unlock()
	b.pendingAccountIDs = append(b.pendingAccountIDs, accountID)
}

// Close sends the pending signals and ends the subscription.
func (b *RedisBus) Close() error {
	defer b.loops.Wait()
	b.stopSending()
	return b.subscription.Close()
}

func (b *RedisBus) sendSignals(ctx context.Context) {
	ticks := time.Tick(flushInterval)
	for ctx.Err() == nil {
		select {
		case <-ticks:
		case <-ctx.Done():
		}
		if err := b.flushSignals(); err != nil {
			slog.Warn("change signals were not published", "error", err)
		}
	}
}

func (b *RedisBus) flushSignals() error {
	b.pendingMutex.Lock()
	accountIDs := b.pendingAccountIDs
	b.pendingAccountIDs = nil
	b.pendingMutex.Unlock()

	if len(accountIDs) == 0 {
		return nil
	}
	payload, err := json.Marshal(accountIDs)
	if err != nil {
		return err
	}
	return b.client.Publish(context.Background(), b.channel, payload).Err()
}

// receiveSignals runs until Close; the subscription reconnects by itself after an outage.
func (b *RedisBus) receiveSignals() {
	for message := range b.subscription.Channel() {
		var accountIDs []uuid.UUID
		if err := json.Unmarshal([]byte(message.Payload), &accountIDs); err != nil {
			slog.Warn("change signal is malformed", "channel", b.channel, "error", err)
			continue
		}
		for _, accountID := range accountIDs {
			b.Hub.Publish(accountID)
		}
	}
}
