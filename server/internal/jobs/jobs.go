// Package jobs declares the background jobs and runs them with asynq.
package jobs

import (
	"context"
	"errors"
	"time"
)

var (
	// ErrQueueUnavailable means that a job could not be enqueued.
	ErrQueueUnavailable = errors.New("job queue is unavailable")
	// ErrObsolete is returned by a Handler to discard its job without a retry.
	ErrObsolete = errors.New("job is obsolete")
)

// Type describes how one kind of job runs.
type Type struct {
	Name       string
	MaxRetries int
	Timeout    time.Duration
	// Schedule is a cron expression in UTC, or empty for a job that runs only on request.
	Schedule string
}

// The job types. Only SendCode has a payload: a challenge ID.
var (
	SendCode     = Type{Name: "send-code", MaxRetries: 2, Timeout: 30 * time.Second}
	EraseObjects = Type{Name: "erase-objects", MaxRetries: 3, Timeout: 10 * time.Minute, Schedule: "*/10 * * * *"}
	CollectMedia = Type{Name: "collect-media", MaxRetries: 2, Timeout: 6 * time.Hour, Schedule: "@daily"}
	ExpireRows   = Type{Name: "expire-rows", MaxRetries: 2, Timeout: 10 * time.Minute, Schedule: "@hourly"}
)

// Handler runs one job. Delivery is at least once, so it must be idempotent.
type Handler func(ctx context.Context, payload string) error

// Queue delivers jobs to their handlers between Start and Stop.
type Queue interface {
	Enqueue(ctx context.Context, jobType Type, payload string) error
	Start(handlers map[Type]Handler) error
	Stop()
	Ping(ctx context.Context) error
}
