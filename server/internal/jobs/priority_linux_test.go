package jobs

import (
	"os/exec"
	"testing"

	"golang.org/x/sys/unix"

	"mimosa/server/internal/expect"
)

func TestChildProcessGetsTheLowestPriority(t *testing.T) {
	command := exec.CommandContext(t.Context(), "sleep", "60")
	expect.NoError(t, startAtLowestPriority(command))
	t.Cleanup(func() { _ = command.Wait() })

	attributes, err := unix.SchedGetAttr(command.Process.Pid, 0)

	expect.NoError(t, err)
	expect.Equal(t, attributes.Policy, unix.SCHED_IDLE)
}
