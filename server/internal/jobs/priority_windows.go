package jobs

import (
	"os/exec"
	"syscall"
)

// idlePriorityClass is the IDLE_PRIORITY_CLASS flag of CreateProcess.
const idlePriorityClass = 0x40

func startAtLowestPriority(command *exec.Cmd) error {
	command.SysProcAttr = &syscall.SysProcAttr{CreationFlags: idlePriorityClass}
	return command.Start()
}
