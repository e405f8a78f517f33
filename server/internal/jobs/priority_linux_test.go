package jobs

import (
	"os/exec"
	"syscall"
	"testing"

	"mimosa/server/internal/expect"
)

func TestChildProcessGetsTheLowestPriority(t *testing.T) {
	command := exec.CommandContext(t.Context(), "sleep", "60")
	expect.NoError(t, startAtLowestPriority(command))
	t.Cleanup(func() { _ = command.Wait() })

	priority, err := syscall.Getpriority(syscall.PRIO_PROCESS, command.Process.Pid)

	expect.NoError(t, err)
	// The system call returns 20 minus the nice value.
	expect.Equal(t, 20-priority, 19)
}
