package jobs

import (
	"fmt"
	"os"
	"os/exec"
	"strconv"
	"syscall"

	"golang.org/x/sys/unix"
)

// startAtLowestPriority starts command under SCHED_IDLE. A nice value is not enough: Linux counts a core
// that runs a niced process as busy, and then puts the server's threads together on another one.
func startAtLowestPriority(command *exec.Cmd) error {
	// The child ends when the server is killed, since an orphan would keep the import lock from the
	// replica that takes over.
	command.SysProcAttr = &syscall.SysProcAttr{Setpgid: true, Pdeathsig: syscall.SIGKILL}
	if err := command.Start(); err != nil {
		return err
	}
	// The policy belongs to each thread, and later threads inherit it. Setting it needs no privilege,
	// and fails only for a thread that has already ended.
	threads, _ := os.ReadDir(fmt.Sprintf("/proc/%d/task", command.Process.Pid))
	for _, thread := range threads {
		if threadID, err := strconv.Atoi(thread.Name()); err == nil {
			_ = unix.SchedSetAttr(threadID, &unix.SchedAttr{Policy: unix.SCHED_IDLE}, 0)
		}
	}
	return nil
}
