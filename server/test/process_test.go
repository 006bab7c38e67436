package test

import (
	"net/http"
	"os/exec"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bobbin/server/internal/api"
	"bobbin/server/internal/jobs"
	"bobbin/server/test/harness"
)

// startProcess returns a child process, an account on it, and an instance that shares its data.
func startProcess(t *testing.T) (*harness.Process, *harness.Client, *harness.Instance) {
	server := startServer(t)
	client := server.CreateAccount()
	process := server.StartProcess(harness.GetDefaultExecutable(), nil)
	return process, client.WithURL(process.URL), server
}

// writeUntilFailure uploads media and puts a project that refers to it, until a request fails.
// It records the media key of each acknowledged project.
func writeUntilFailure(client *harness.Client, mediaKeysByProjectID *sync.Map) {
	for {
		projectID, content := uuid.New(), generateBytes(1000)
		mediaKey := harness.ComputeMediaKey(content)
		if _, err := client.SendUnchecked(client.NewRequest(http.MethodPut, "/media/"+mediaKey, content)); err != nil {
			return
		}
		response, _ := client.SendUnchecked(client.NewRequest(http.MethodPut, "/projects/"+projectID.String(), harness.NewEdit(0, mediaKey)))
		if response.Status != http.StatusOK {
			return
		}
		mediaKeysByProjectID.Store(projectID, mediaKey)
	}
}

func TestKillLosesNoAcknowledgedWrite(t *testing.T) {
	process, client, server := startProcess(t)
	var acknowledged sync.Map
	var writers sync.WaitGroup
	for range 4 {
		writers.Go(func() { writeUntilFailure(client, &acknowledged) })
	}
	harness.WaitUntil(t, "30 projects are stored", func() bool { return server.CountRows("records") >= 30 })

	process.Kill()
	writers.Wait()

	client = client.WithURL(server.StartProcess(harness.GetDefaultExecutable(), nil).URL)
	projects, _ := client.PullAllProjects(0)
	for projectID, mediaKey := range acknowledged.Range {
		assert.Contains(t, indexVersionsByID(projects), projectID)
		assert.Equal(t, mediaKey, harness.ComputeMediaKey(client.DownloadMedia(mediaKey.(string)).Body))
	}
}

func TestUploadInterruptedByKillIsErased(t *testing.T) {
	process, client, server := startProcess(t)
	content := generateBytes(100)
	beginUpload(t, server, client, content).WriteBody(content[:50])
	process.Kill()

	server.ExecuteSQL("UPDATE orphaned_objects SET erase_after = erase_after - interval '24 hours'")
	server.EnqueueJob(jobs.EraseObjects)

	waitUntilOrphansAreErased(t, server)
	assertNoMediaStored(t, server)
}

func TestShutdownFinishesRunningRequest(t *testing.T) {
	process, client, server := startProcess(t)
	content := generateBytes(100)
	upload := beginUpload(t, server, client, content)

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))
	harness.WaitUntil(t, "the process drains", func() bool { return strings.Contains(process.ReadLog(), "draining requests") })
	upload.WriteBody(content)

	upload.ReadResponse().RequireStatus(http.StatusNoContent)
	assert.NoError(t, process.Wait())
}

func TestShutdownClosesSockets(t *testing.T) {
	process, client, _ := startProcess(t)
	socket := client.SubscribeToChanges()

	require.NoError(t, process.Process.Signal(syscall.SIGTERM))

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
	assert.NoError(t, process.Wait())
}

func TestLogContainsNoSecretOrUserText(t *testing.T) {
	process, client, server := startProcess(t)
	client.Send(http.MethodGet, "/account?accessToken="+client.AccessToken, nil)
	client.RefreshTokens()
	client.VerifyCode(email, "secret-code")
	server.ExecuteSQL("ALTER TABLE records ADD CHECK (false)")
	edit := harness.NewEdit(0)
	client.PutProject(uuid.New(), edit).RequireError(http.StatusInternalServerError, api.ErrorCodeInternal)

	log := process.ReadLog()

	require.Contains(t, log, "INSERT INTO")
	for _, secret := range []string{client.AccessToken, client.RefreshToken, email, "secret-code", edit.Title} {
		assert.NotContains(t, log, secret)
	}
}

func TestProductionServerRefusesInvalidConfiguration(t *testing.T) {
	command := newEnvironment(t).NewCommand(harness.ProductionServer, harness.Variables{"REDIS_URL": ""})

	output, err := command.CombinedOutput()

	assert.Error(t, err)
	assert.Contains(t, string(output), "REDIS_URL (required)")
}

func TestProductionServerLinksNoDevelopmentCode(t *testing.T) {
	t.Parallel()
	packages, err := exec.Command("go", "list", "-deps", "bobbin/server/cmd/server").Output()

	require.NoError(t, err)
	assert.NotRegexp(t, `bobbin/server/(dev|test)`, string(packages))
}

func TestDevelopmentServerRevealsCodeOnceSent(t *testing.T) {
	process := newEnvironment(t).StartProcess(harness.DevelopmentServer, harness.Variables{"MEDIA_DIRECTORY": t.TempDir()})
	guest := harness.NewClient(t, process.URL)
	getCode := func() harness.Response {
		response, err := guest.SendUnchecked(guest.NewRequest(http.MethodGet, "/dev/verification-code?email="+email, nil))
		require.NoError(t, err)
		return response
	}
	getCode().RequireStatus(http.StatusNotFound)

	guest.RequestCode(email).RequireStatus(http.StatusNoContent)

	guest.VerifyCode(email, harness.DecodeBody[map[string]string](getCode())["code"]).RequireStatus(http.StatusOK)
}
