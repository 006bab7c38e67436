package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bobbin/server/internal/api"
	"bobbin/server/internal/jobs"
	"bobbin/server/test/harness"
)

// startServerBehindProxy returns a server that reaches the service of variable through the proxy.
func startServerBehindProxy(t *testing.T, variable string) (*harness.Instance, *harness.Proxy) {
	environment := newEnvironment(t)
	proxy := environment.StartProxy(variable)
	return environment.StartInstance(proxy.Variables), proxy
}

// assertSyncWorks calls the routes that need only PostgreSQL.
func assertSyncWorks(t *testing.T, client *harness.Client) {
	t.Helper()
	client = rotateTokens(client)
	socket := client.SubscribeToChanges()
	projectID, version := client.CreateProject()
	assert.Equal(t, version, socket.ReadVersion())
	assert.Equal(t, version, client.PullProjects(0).Cursor)
	client.DeleteProject(projectID, version).RequireStatus(http.StatusNoContent)
	client.GetAccount().RequireStatus(http.StatusOK)
}

func assertMediaWorks(t *testing.T, client *harness.Client) {
	t.Helper()
	content := generateBytes(100)
	assert.Equal(t, content, client.DownloadMedia(client.CreateMedia(content)).Body)
}

func getReadiness(server *harness.Instance) api.Readiness {
	return harness.DecodeBody[api.Readiness](server.Guest.Send(http.MethodGet, "/readyz", nil))
}

func TestRedisOutageLeavesSyncAndMediaWorking(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "REDIS_URL")
	client := server.CreateAccount()

	proxy.BeginOutage()
	defer proxy.EndOutage()

	assertSyncWorks(t, client)
	assertMediaWorks(t, client)
	assert.Equal(t, api.Readiness{Database: true, Redis: false, ObjectStore: true}, getReadiness(server))
}

func TestSignInRecoversFromRedisOutageWithoutResendDelay(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "REDIS_URL")
	proxy.BeginOutage()
	server.Guest.RequestCode(email).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	proxy.EndOutage()

	harness.WaitUntil(t, "Redis is reachable", func() bool { return getReadiness(server).Redis })
	server.SignIn(email).GetAccount().RequireStatus(http.StatusOK)
}

func TestNotificationsBetweenInstancesRecoverFromRedisOutage(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "REDIS_URL")
	client := server.CreateAccount()
	writer := client.WithURL(server.StartInstance(nil).URL)
	socket := client.SubscribeToChanges()
	proxy.BeginOutage()
	harness.WaitUntil(t, "a reconnection has failed", proxy.HasRefusedConnection)

	proxy.EndOutage()

	readResult := make(chan error, 1)
	go func() { readResult <- socket.ReadJSON(&api.ChangeEvent{}) }()
	harness.WaitUntil(t, "the socket read returns", func() bool {
		writer.CreateProject()
		return len(readResult) == 1
	})
	assert.NoError(t, <-readResult)
}

func TestAccountDeletedDuringOutageIsErasedBySchedule(t *testing.T) {
	t.Parallel()
	for _, variable := range []string{"REDIS_URL", "S3_ENDPOINT"} {
		t.Run(variable, func(t *testing.T) {
			server, proxy := startServerBehindProxy(t, variable)
			client := server.CreateAccount()
			client.CreateMedia(generateBytes(100))
			proxy.BeginOutage()
			client.DeleteAccount().RequireStatus(http.StatusNoContent)
			harness.WaitUntil(t, "the erasure has failed", proxy.HasRefusedConnection)
			proxy.EndOutage()

			server.EnqueueJob(jobs.EraseObjects)

			waitUntilOrphansAreErased(t, server)
			assert.Zero(t, server.CountObjects())
		})
	}
}

func TestS3OutageLeavesSignInAndSyncWorking(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "S3_ENDPOINT")

	proxy.BeginOutage()

	assertSyncWorks(t, server.CreateAccount())
	assert.Equal(t, api.Readiness{Database: true, Redis: true, ObjectStore: false}, getReadiness(server))
}

func TestMediaRecoversFromS3Outage(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "S3_ENDPOINT")
	client := server.CreateAccount()
	mediaKey := client.CreateMedia(generateBytes(100))
	proxy.BeginOutage()
	client.DownloadMedia(mediaKey).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	client.UploadMedia(generateBytes(100)).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	proxy.EndOutage()

	assertMediaWorks(t, client)
}

func TestSMTPOutageAffectsOnlyCodeDelivery(t *testing.T) {
	environment := newEnvironment(t)
	proxy := environment.StartSMTPProxy()
	server := environment.StartInstance(proxy.Variables)
	client := server.CreateAccount()

	proxy.BeginOutage()

	server.Guest.RequestCode(email).RequireStatus(http.StatusNoContent)
	assertSyncWorks(t, client)
	assertMediaWorks(t, client)
}

func TestCodeIsDeliveredAfterSMTPOutage(t *testing.T) {
	if !harness.HasRealServices() {
		t.Skip("TEST_REDIS_URL is not set, and the stand-in queue does not retry")
	}
	environment := newEnvironment(t)
	proxy := environment.StartSMTPProxy()
	server := environment.StartInstance(proxy.Variables)
	proxy.BeginOutage()
	server.Guest.RequestCode(email).RequireStatus(http.StatusNoContent)
	harness.WaitUntil(t, "the first delivery has failed", proxy.HasRefusedConnection)

	proxy.EndOutage()

	server.Guest.VerifyCode(email, server.Mailbox.ReceiveCode(email)).RequireStatus(http.StatusOK)
}

func TestDatabaseOutageFailsReadinessButNotLiveness(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "DATABASE_URL")

	proxy.BeginOutage()

	server.Guest.Send(http.MethodGet, "/readyz", nil).RequireStatus(http.StatusServiceUnavailable)
	server.Guest.Send(http.MethodGet, "/healthz", nil).RequireStatus(http.StatusOK)
}

func TestSyncRecoversFromDatabaseOutage(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "DATABASE_URL")
	client := server.CreateAccount()
	proxy.BeginOutage()
	// A 401 here would sign the app out.
	client.RefreshTokens().RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	proxy.EndOutage()

	harness.WaitUntil(t, "the pool has reconnected", func() bool { return client.GetAccount().Status == http.StatusOK })
	assertSyncWorks(t, client)
}
