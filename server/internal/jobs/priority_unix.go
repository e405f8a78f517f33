//go:build unix

package jobs

import (
	"os/exec"
	"syscall"
)

const maxNiceValue = 19

// startAtLowestPriority starts command in a process group of its own. On Linux, the priority of a
// process applies to its first thread only, whereas that of a group applies to every thread.
func startAtLowestPriority(command *exec.Cmd) error {
	command.SysProcAttr = newProcessAttributes()
	if err := command.Start(); err != nil {
		return err
	}
	// Lowering a child's priority needs no privilege, and fails only when the child has already ended.
	_ = syscall.Setpriority(syscall.PRIO_PGRP, command.Process.Pid, maxNiceValue)
	return nil
}
