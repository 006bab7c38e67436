package harness

import (
	"fmt"
	"log"
	"log/slog"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9/logging"
	"github.com/stretchr/testify/require"
)

// The executables that StartProcess can run.
const (
	ProductionServer  = "server"
	DevelopmentServer = "dev"
)

var (
	executableDirectory string
	listenURLPattern    = regexp.MustCompile(`listening.*(http://127\.0\.0\.1:\d+)`)

	buildExecutables = sync.OnceValues(func() ([]byte, error) {
		return exec.Command("go", "build", "-tags", "nomsgpack", "-ldflags=-s", "-o", executableDirectory,
			"bobbin/server/cmd/server", "bobbin/server/dev").CombinedOutput()
	})
)

// RunTests is the body of TestMain.
func RunTests(m *testing.M) {
	var err error
	if executableDirectory, err = os.MkdirTemp("", "bobbin-test-"); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(executableDirectory)
	slog.SetDefault(slog.New(slog.DiscardHandler))
	logging.Disable()
	m.Run()
}

// Process is a server that runs as a child process.
type Process struct {
	*exec.Cmd
	URL string

	t       testing.TB
	logPath string
}

// GetDefaultExecutable returns the executable that runs on the services of the tests.
func GetDefaultExecutable() string {
	if HasRealServices() {
		return ProductionServer
	}
	return DevelopmentServer
}

// NewCommand builds the executables and returns a command that runs one on a free port.
func (e *Environment) NewCommand(executable string, overrides Variables) *exec.Cmd {
	output, err := buildExecutables()
	require.NoError(e.t, err, string(output))
	command := exec.Command(filepath.Join(executableDirectory, executable))
	command.Env = append(os.Environ(), "PORT=0", "LISTEN_ADDRESS=127.0.0.1:0")
	for name, value := range e.mergeVariables(overrides) {
		command.Env = append(command.Env, fmt.Sprintf("%s=%s", name, value))
	}
	return command
}

// StartProcess waits until executable listens. The process is killed when the test ends.
func (e *Environment) StartProcess(executable string, overrides Variables) *Process {
	logFile, err := os.Create(filepath.Join(e.t.TempDir(), "server.log"))
	require.NoError(e.t, err)
	defer logFile.Close()
	process := &Process{Cmd: e.NewCommand(executable, overrides), t: e.t, logPath: logFile.Name()}
	process.Stdout, process.Stderr = logFile, logFile
	require.NoError(e.t, process.Start())
	e.t.Cleanup(process.Kill)

	WaitUntil(e.t, "the process listens", func() bool {
		require.NotContains(e.t, process.ReadLog(), "server failed")
		return listenURLPattern.MatchString(process.ReadLog())
	})
	process.URL = listenURLPattern.FindStringSubmatch(process.ReadLog())[1]
	return process
}

// Kill sends SIGKILL and waits. Both steps fail harmlessly if the process has already exited.
func (p *Process) Kill() {
	_ = p.Process.Kill()
	_ = p.Wait()
}

// ReadLog returns the output of the process so far.
func (p *Process) ReadLog() string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(content)
}
