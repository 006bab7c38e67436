package media

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bobbin/server/internal/account"
)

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
	owner, err := account.Get(s.DB.WithContext(ctx), upload.OwnerID)
	if err != nil {
		return err
	}
	if err := s.checkQuota(owner, upload.SizeBytes); err != nil {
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
	return s.publishItem(ctx, Item{OwnerID: owner.ID, MediaKey: upload.MediaKey, ObjectName: objectName, SizeBytes: upload.SizeBytes})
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

// publishItem checks the quota again under the account lock, because uploads run concurrently.
func (s *Service) publishItem(ctx context.Context, item Item) error {
	return account.RunWithLock(ctx, s.DB, item.OwnerID, func(tx *gorm.DB, owner account.Account) error {
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&item)
		if insertion.Error != nil {
			return fmt.Errorf("insert media %s: %w", item.MediaKey, insertion.Error)
		}
		if insertion.RowsAffected == 0 {
			return nil // A concurrent upload has published the same bytes.
		}
		if err := s.checkQuota(owner, item.SizeBytes); err != nil {
			return err
		}
		if err := account.AddStorageBytes(tx, owner, item.SizeBytes); err != nil {
			return err
		}
		return tx.Delete(&orphanedObject{Name: item.ObjectName}).Error
	})
}

func (s *Service) checkQuota(owner account.Account, addedBytes int64) error {
	if addedBytes > s.QuotaBytes-owner.StorageBytes {
		return &QuotaError{LimitBytes: s.QuotaBytes}
	}
	return nil
}
