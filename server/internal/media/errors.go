package media

import (
	"errors"
	"fmt"
	"time"
)

// The failures that are reported to the client.
var (
	ErrNotFound         = errors.New("media key does not exist")
	ErrIncompleteBody   = errors.New("body ended before Content-Length bytes")
	ErrDigestMismatch   = errors.New("SHA-256 of the body differs from the media key")
	ErrStoreUnavailable = errors.New("object store is unavailable")
)

// TooLargeError means that one upload exceeds Service.MaxMediaBytes.
type TooLargeError struct{ LimitBytes int64 }

func (e *TooLargeError) Error() string {
	return fmt.Sprintf("Content-Length exceeds the media object limit of %d bytes", e.LimitBytes)
}

// QuotaError means that an upload or a reference would take the account past Service.QuotaBytes.
type QuotaError struct{ LimitBytes int64 }

func (e *QuotaError) Error() string {
	return fmt.Sprintf("media exceeds the account quota of %d bytes", e.LimitBytes)
}

// StorageLimitError means that an upload fits in the quota, but not beside the released items that
// a sync may still be using.
type StorageLimitError struct {
	LimitBytes int64
	RetryAfter time.Duration
}

func (e *StorageLimitError) Error() string {
	return fmt.Sprintf("current and recently deleted media exceed the limit of %d bytes", e.LimitBytes)
}

// MissingError lists the referenced media keys that the account has not uploaded.
type MissingError struct{ MediaKeys []string }

func (e *MissingError) Error() string {
	return fmt.Sprintf("%d of mediaKeys are not uploaded, starting with %s", len(e.MediaKeys), e.MediaKeys[0])
}
