package harness

import (
	"sync"
	"testing"
	"time"
)

const (
	waitTimeout  = 60 * time.Second
	pollInterval = 20 * time.Millisecond
)

// WaitUntil polls isDone and fails the test after waitTimeout.
func WaitUntil(t testing.TB, description string, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(pollInterval) {
		if time.Now().After(deadline) {
			t.Fatalf("timeout of %s while waiting until %s", waitTimeout, description)
		}
	}
}

// SendConcurrently makes requestCount simultaneous calls of send and returns their responses.
func SendConcurrently(requestCount int, send func(index int) Response) []Response {
	responses := make([]Response, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { responses[index] = send(index) })
	}
	requests.Wait()
	return responses
}

// CountByStatus returns the number of responses with each HTTP status.
func CountByStatus(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
