//go:build unix && !linux

package jobs

import (
	"os/exec"
	"syscall"
)

const maxNiceValue = 19

// startAtLowestPriority starts command in a process group of its own, with the highest nice value.
func startAtLowestPriority(command *exec.Cmd) error {
	command.SysProcAttr = &syscall.SysProcAttr{Setpgid: true}
	if err := command.Start(); err != nil {
		return err
	}
	// Lowering a child's priority needs no privilege, and fails only when the child has already ended.
	_ = syscall.Setpriority(syscall.PRIO_PGRP, command.Process.Pid, maxNiceValue)
	return nil
}
