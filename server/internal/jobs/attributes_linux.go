package jobs

import "syscall"

// newProcessAttributes also ends the child when the server is killed, since an orphan would keep the
// import lock from the replica that takes over.
func newProcessAttributes() *syscall.SysProcAttr {
	return &syscall.SysProcAttr{Setpgid: true, Pdeathsig: syscall.SIGKILL}
}
