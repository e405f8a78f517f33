package cli

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/postgres/postgrestest"
)

// startTimeVariable makes the test binary run as the mimosa command, from that time.
const startTimeVariable = "MIMOSA_TEST_START_TIME"

func TestMain(m *testing.M) {
	startTime, err := time.Parse(time.RFC3339, os.Getenv(startTimeVariable))
	if err != nil {
		os.Exit(m.Run())
	}
	environment, offset := NewEnvironment(), time.Until(startTime)
	environment.Hooks.Now = func() time.Time { return time.Now().Add(offset) }
	os.Exit(Run(context.Background(), os.Args[1:], environment))
}

// deployment is a database and a region file, on which tests run commands as separate processes.
type deployment struct {
	t           testing.TB
	databaseURL string
	regionPath  string
	startTime   string
	variables   []string
	// commandPrefix is a program, with its arguments, that runs each command.
	commandPrefix []string
}

// newDeployment returns a migrated deployment. Its network "bus" has the default test feed, with
// networkOptions as further YAML keys. The clock starts 10 minutes before that feed's trip.
func newDeployment(t testing.TB, networkOptions string) *deployment {
	d := &deployment{
		t:           t,
		databaseURL: postgrestest.NewDatabaseURL(t),
		regionPath:  filepath.Join(t.TempDir(), "region.yaml"),
		startTime:   "2027-03-02T07:50:00+01:00",
	}
	d.writeRegion(gtfstest.NewFeed().WriteFile(t), networkOptions)
	return d
}

func (d *deployment) writeRegion(feedPath, networkOptions string) {
	d.writeRegionFile(fmt.Sprintf(`networks:
  - {id: bus, name: Bus, area: Antibes, colour: "#0A6FC2", gtfsFeedUrl: "file://%s", %s}`, feedPath, networkOptions))
}

func (d *deployment) writeRegionFile(sources string) {
	content := "timezone: Europe/Paris\nboundingBox: [6.6, 43.4, 7.45, 43.95]\n" + sources
	expect.NoError(d.t, os.WriteFile(d.regionPath, []byte(content), 0o600))
}

func (d *deployment) appendToRegion(line string) {
	content, err := os.ReadFile(d.regionPath)
	expect.NoError(d.t, err)
	expect.NoError(d.t, os.WriteFile(d.regionPath, append(content, "\n"+line...), 0o600))
}

func (d *deployment) newCommand(arguments ...string) *exec.Cmd {
	commandLine := slices.Concat(d.commandPrefix, os.Args[:1], arguments)
	command := exec.Command(commandLine[0], commandLine[1:]...)
	command.Env = append(os.Environ(),
		startTimeVariable+"="+d.startTime, "DATABASE_URL="+d.databaseURL, "REGION_CONFIG="+d.regionPath,
		"HTTP_ADDR=127.0.0.1:0", "METRICS_ADDR=127.0.0.1:0", "POLL_INTERVAL=1s", "RATE_LIMIT_PER_MINUTE=0", "REDIS_URL=", "SMTP_URL=")
	command.Env = append(command.Env, d.variables...)
	return command
}

// expectCommand runs a command to its end, and checks its exit code and output.
func (d *deployment) expectCommand(name string, expectedCode int, expectedOutput string) {
	d.t.Helper()
	command := d.newCommand(name)
	output, _ := command.CombinedOutput()
	if code := command.ProcessState.ExitCode(); code != expectedCode || !bytes.Contains(output, []byte(expectedOutput)) {
		d.t.Fatalf("%s: exit code = %d, expected %d with %q in the output:\n%s", name, code, expectedCode, expectedOutput, output)
	}
}

func (d *deployment) importFeeds() {
	d.t.Helper()
	d.expectCommand("import", exitSuccess, "")
}

// replica is a running `mimosa serve`.
type replica struct {
	t          testing.TB
	command    *exec.Cmd
	url        string
	metricsURL string
	// wait returns the result of command.Wait, however often it is called.
	wait func() error
}

// startReplica returns once the replica listens, and stops it after the test. A log line that is not
// JSON fails the test.
func (d *deployment) startReplica() *replica {
	d.t.Helper()
	r := &replica{t: d.t, command: d.newCommand("serve")}
	logReader, logWriter := io.Pipe()
	r.command.Stderr = logWriter
	expect.NoError(d.t, r.command.Start())
	r.wait = sync.OnceValue(func() error {
		defer logWriter.Close()
		return r.command.Wait()
	})
	go func() { _ = r.wait() }()
	var logReading sync.WaitGroup
	d.t.Cleanup(func() {
		_ = r.command.Process.Signal(syscall.SIGTERM)
		_ = r.wait()
		logReading.Wait()
	})

	lines := bufio.NewScanner(logReader)
	defer logReading.Go(func() {
		for lines.Scan() {
			if !json.Valid(lines.Bytes()) {
				d.t.Errorf("log line is not JSON: %s", lines.Text())
			}
		}
	})
	for r.url == "" || r.metricsURL == "" {
		var entry struct{ Msg, Address string }
		if !lines.Scan() || json.Unmarshal(lines.Bytes(), &entry) != nil {
			d.t.Fatalf("serve did not start: %s", lines.Text())
		}
		switch entry.Msg {
		case "listening":
			r.url = "http://" + entry.Address
		case "serving metrics":
			r.metricsURL = "http://" + entry.Address + "/metrics"
		}
	}
	return r
}

func (d *deployment) startReadyReplica() *replica {
	d.t.Helper()
	r := d.startReplica()
	expect.WaitUntil(d.t, "the replica is ready", func() bool { return r.get("/readyz").status == http.StatusOK })
	return r
}

// httpResult has status 0, and the error as its body, when no response arrived.
type httpResult struct {
	status int
	body   string
}

func (r *replica) get(target string) httpResult { return readResult(http.Get(r.url + target)) }

func (r *replica) post(target, body string) httpResult {
	return readResult(http.Post(r.url+target, "application/json", strings.NewReader(body)))
}

func readResult(response *http.Response, err error) httpResult {
	if err != nil {
		return httpResult{body: err.Error()}
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return httpResult{body: err.Error()}
	}
	return httpResult{response.StatusCode, string(body)}
}

func expectResult(t testing.TB, actual httpResult, expectedStatus int, expectedText string) {
	t.Helper()
	if actual.status != expectedStatus || !strings.Contains(actual.body, expectedText) {
		t.Errorf("response = %d %s, expected %d with %q", actual.status, actual.body, expectedStatus, expectedText)
	}
}
