package media

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bobbin/server/internal/account"
)

// referenceTimeout is how long an upload counts towards the quota while no record refers to it.
const referenceTimeout = 2 * time.Hour

// Upload is a stream that claims to have the digest MediaKey and the length SizeBytes.
type Upload struct {
	OwnerID   uuid.UUID
	MediaKey  string
	SizeBytes int64
	Body      io.Reader
}

// StoreUpload streams upload to the object store and publishes it once its digest matches.
// Repeating an upload verifies the body and stores nothing.
func (s *Service) StoreUpload(ctx context.Context, upload Upload) error {
	if upload.SizeBytes > s.MaxMediaBytes {
		return &TooLargeError{LimitBytes: s.MaxMediaBytes}
	}
	_, err := s.GetItem(ctx, upload.OwnerID, upload.MediaKey)
	if errors.Is(err, ErrNotFound) {
		return s.storeNewItem(ctx, upload)
	}
	if err != nil {
		return err
	}
	return copyAndVerify(io.Discard, upload)
}

func (s *Service) storeNewItem(ctx context.Context, upload Upload) error {
	if err := s.admitUpload(ctx, upload); err != nil {
		return err
	}
	objectName, err := s.reserveObjectName(ctx)
	if err != nil {
		return err
	}
	defer s.discardUnlessPublished(ctx, objectName)
	if err := s.streamObject(ctx, objectName, upload); err != nil {
		return err
	}
	return s.publishItem(ctx, Item{OwnerID: upload.OwnerID, MediaKey: upload.MediaKey, ObjectName: objectName, SizeBytes: upload.SizeBytes})
}

// admitUpload checks the limits before the body is read. A full account first collects what it can.
func (s *Service) admitUpload(ctx context.Context, upload Upload) error {
	db := s.DB.WithContext(ctx)
	owner, err := account.Get(db, upload.OwnerID)
	if err != nil || !s.mayExceedQuota(owner, upload.SizeBytes) {
		return err
	}
	if err := s.collectAccountMedia(ctx, owner.ID, minReleasedRetention); err != nil {
		return fmt.Errorf("collect media of account %s: %w", owner.ID, err)
	}
	if owner, err = account.Get(db, owner.ID); err != nil {
		return err
	}
	return s.checkUploadLimits(db, owner, upload.SizeBytes)
}

// streamObject puts a pipe between the client and the store to tell which of the two has failed.
func (s *Service) streamObject(ctx context.Context, objectName string, upload Upload) error {
	// After a disconnect, the store needs a live context to abort its multipart upload.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), TransferTimeout)
	defer cancel()
	pipeReader, pipeWriter := io.Pipe()
	putResult := make(chan error, 1)
	go func() {
		defer pipeReader.Close()
		putResult <- s.Objects.PutObject(ctx, objectName, pipeReader, upload.SizeBytes)
	}()
	copyErr := copyAndVerify(pipeWriter, upload)
	pipeWriter.CloseWithError(copyErr)
	putErr := <-putResult

	isClientFault := copyErr != nil && !errors.Is(copyErr, io.ErrClosedPipe)
	if putErr != nil && !isClientFault {
		return fmt.Errorf("put object %s: %w: %w", objectName, ErrStoreUnavailable, putErr)
	}
	return copyErr
}

func copyAndVerify(destination io.Writer, upload Upload) error {
	digest := sha256.New()
	if _, err := io.CopyN(io.MultiWriter(digest, destination), upload.Body, upload.SizeBytes); err != nil {
		return fmt.Errorf("%w: %w", ErrIncompleteBody, err)
	}
	if hex.EncodeToString(digest.Sum(nil)) != upload.MediaKey {
		return ErrDigestMismatch
	}
	return nil
}

// publishItem checks the limits again under the account lock, because uploads run concurrently.
func (s *Service) publishItem(ctx context.Context, item Item) error {
	return account.RunWithLock(ctx, s.DB, item.OwnerID, func(tx *gorm.DB, owner account.Account) error {
		// If the item exists, a concurrent upload has published the same bytes.
		if _, err := findItem(tx, owner.ID, item.MediaKey); !errors.Is(err, ErrNotFound) {
			return err
		}
		if err := s.checkUploadLimits(tx, owner, item.SizeBytes); err != nil {
			return err
		}
		item.ReleasedAt = new(time.Now().Add(referenceTimeout))
		if err := tx.Create(&item).Error; err != nil {
			return fmt.Errorf("insert media %s: %w", item.MediaKey, err)
		}
		if err := account.AddStorageBytes(tx, owner, item.SizeBytes); err != nil {
			return err
		}
		return tx.Delete(&orphanedObject{Name: item.ObjectName}).Error
	})
}
