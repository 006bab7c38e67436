package harness

import (
	"context"
	"os"
	"testing"

	"github.com/minio/minio-go/v7"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"bobbin/server/dev/standin"
	"bobbin/server/internal/app"
	"bobbin/server/internal/config"
	"bobbin/server/internal/events"
	"bobbin/server/internal/mail"
	"bobbin/server/internal/s3"
)

// backend is either Redis with S3, or their stand-ins.
type backend interface {
	openDependencies(variables Variables) app.Dependencies
	countObjects() int
}

// HasRealServices reports whether the tests run on Redis and S3.
func HasRealServices() bool {
	return os.Getenv("TEST_REDIS_URL") != "" || os.Getenv("TEST_S3_ENDPOINT") != ""
}

// newBackend adds the backend's settings to variables.
func newBackend(t testing.TB, variables Variables) backend {
	if !HasRealServices() {
		variables["MEDIA_DIRECTORY"] = t.TempDir()
		return standInBackend{t: t, hub: events.NewHub(), mediaDirectory: variables["MEDIA_DIRECTORY"]}
	}
	for _, name := range []string{"REDIS_URL", "S3_ENDPOINT", "S3_ACCESS_KEY", "S3_SECRET_KEY"} {
		variables[name] = os.Getenv("TEST_" + name)
	}
	variables["REDIS_NAMESPACE"] = generateResourceName()
	variables["S3_BUCKET"] = generateResourceName()
	settings := loadSettings[config.Production](t, variables)
	t.Cleanup(func() { deleteRedisNamespace(t, settings.Redis) })
	return realBackend{t: t, store: createBucket(t, settings.S3)}
}

type standInBackend struct {
	t              testing.TB
	hub            *events.Hub
	mediaDirectory string
}

func (b standInBackend) openDependencies(variables Variables) app.Dependencies {
	objects, err := standin.NewDiskStore(b.mediaDirectory)
	require.NoError(b.t, err)
	mailer, err := mail.NewMailer(loadSettings[config.SMTP](b.t, variables))
	require.NoError(b.t, err)
	return app.Dependencies{Queue: &standin.InlineQueue{}, Bus: b.hub, Objects: objects, Mailer: mailer}
}

func (b standInBackend) countObjects() int {
	files, err := os.ReadDir(b.mediaDirectory)
	require.NoError(b.t, err)
	return len(files)
}

type realBackend struct {
	t     testing.TB
	store *s3.Store
}

func (b realBackend) openDependencies(variables Variables) app.Dependencies {
	dependencies, closeDependencies, err := app.OpenDependencies(loadSettings[config.Production](b.t, variables))
	require.NoError(b.t, err)
	b.t.Cleanup(func() { require.NoError(b.t, closeDependencies()) })
	return dependencies
}

func (b realBackend) countObjects() int {
	objectCount := 0
	for object := range b.store.Client.ListObjects(b.t.Context(), b.store.Bucket, minio.ListObjectsOptions{}) {
		require.NoError(b.t, object.Err)
		objectCount++
	}
	// Without a prefix, MinIO lists the unfinished uploads of every bucket.
	for _, objectName := range b.listUnfinishedUploads("") {
		objectCount += len(b.listUnfinishedUploads(objectName))
	}
	return objectCount
}

func (b realBackend) listUnfinishedUploads(prefix string) (objectNames []string) {
	for upload := range b.store.Client.ListIncompleteUploads(b.t.Context(), b.store.Bucket, prefix, true) {
		require.NoError(b.t, upload.Err)
		objectNames = append(objectNames, upload.Key)
	}
	return objectNames
}

func createBucket(t testing.TB, settings config.S3) *s3.Store {
	store, err := s3.NewStore(settings)
	require.NoError(t, err)
	require.NoError(t, store.Client.MakeBucket(t.Context(), store.Bucket, minio.MakeBucketOptions{}))
	t.Cleanup(func() {
		options := minio.RemoveBucketOptions{ForceDelete: true}
		require.NoError(t, store.Client.RemoveBucketWithOptions(context.Background(), store.Bucket, options))
	})
	return store
}

func deleteRedisNamespace(t testing.TB, settings config.Redis) {
	options, err := redis.ParseURL(settings.URL)
	require.NoError(t, err)
	client, ctx := redis.NewClient(options), context.Background()
	defer client.Close()
	for _, redisKey := range client.Keys(ctx, "asynq:{"+settings.Namespace+"}:*").Val() {
		require.NoError(t, client.Del(ctx, redisKey).Err())
	}
	require.NoError(t, client.SRem(ctx, "asynq:queues", settings.Namespace).Err())
}

func loadSettings[T any](t testing.TB, variables Variables) T {
	settings, err := config.Load[T](variables)
	require.NoError(t, err)
	return settings
}
