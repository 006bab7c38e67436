package auth

import (
	"fmt"
	"time"
)

// RateLimitError reports which limit was reached and when the next request can succeed.
type RateLimitError struct {
	RetryAfter time.Duration
	limit      rateLimit
}

func (e *RateLimitError) Error() string {
	return fmt.Sprintf("%s are limited to %d in %s", e.limit.subject, e.limit.maxCount, e.limit.window)
}

// rateLimit allows maxCount events in a sliding window.
type rateLimit struct {
	subject     string
	maxCount    int
	window      time.Duration
	countEvents func(challenge) int
}

var (
	resendLimit       = rateLimit{subject: "unused codes per address", maxCount: 1, window: time.Minute, countEvents: countUnusedCodes}
	hourlyCodeLimit   = rateLimit{subject: "codes per address", maxCount: 5, window: time.Hour, countEvents: countCodes}
	dailyFailureLimit = rateLimit{subject: "wrong codes per address", maxCount: 10, window: 24 * time.Hour, countEvents: countFailures}
)

func newIPLimit(hourlyCodeCount int) rateLimit {
	return rateLimit{subject: "codes per IP address", maxCount: hourlyCodeCount, window: time.Hour, countEvents: countCodes}
}

func countCodes(challenge) int { return 1 }

func countFailures(c challenge) int { return c.FailureCount }

// countUnusedCodes lets a second device request a code as soon as the first has signed in.
func countUnusedCodes(c challenge) int {
	if c.Used {
		return 0
	}
	return 1
}

// checkHistory returns a *RateLimitError if history, newest first, allows no further event.
func (l rateLimit) checkHistory(history []challenge) error {
	eventCount := 0
	for _, entry := range history {
		remaining := l.window - time.Since(entry.CreatedAt)
		if remaining <= 0 {
			break
		}
		eventCount += l.countEvents(entry)
		if eventCount >= l.maxCount {
			return &RateLimitError{RetryAfter: remaining, limit: l}
		}
	}
	return nil
}
