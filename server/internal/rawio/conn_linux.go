package rawio

import (
	"io"
	"net"
	"os"
	"sync"
	"syscall"
	"unsafe"

	"golang.org/x/sys/unix"
)

// WrapConn replaces the Read and Write of connection, whose deadlines and Close still apply. It returns
// a connection that is not an open socket unchanged.
func WrapConn(connection net.Conn) net.Conn {
	socket, isSocket := connection.(syscall.Conn)
	if !isSocket {
		return connection
	}
	poller, err := socket.SyscallConn()
	if err != nil {
		return connection
	}
	return &conn{
		Conn:   connection,
		reads:  newDirection("read", unix.SYS_READ, poller.Read),
		writes: newDirection("write", unix.SYS_WRITE, poller.Write),
	}
}

type conn struct {
	net.Conn
	reads, writes *direction
}

func (c *conn) Read(buffer []byte) (int, error) {
	c.reads.mutex.Lock()
	defer c.reads.mutex.Unlock()
	byteCount, err := c.reads.transferBytes(buffer)
	if byteCount == 0 && len(buffer) > 0 && err == nil {
		return 0, io.EOF
	}
	return byteCount, err
}

func (c *conn) Write(buffer []byte) (int, error) {
	c.writes.mutex.Lock()
	defer c.writes.mutex.Unlock()
	for offset := 0; offset < len(buffer); {
		byteCount, err := c.writes.transferBytes(buffer[offset:])
		if err != nil {
			return offset, err
		}
		offset += byteCount
	}
	return len(buffer), nil
}

// direction keeps a call's argument and results in fields, because a closure for each call would allocate.
type direction struct {
	name string
	// poll runs attemptCall whenever the socket is ready, until it returns true.
	poll        func(attemptCall func(descriptor uintptr) bool) error
	attemptCall func(descriptor uintptr) bool

	// mutex guards the fields below it.
	mutex     sync.Mutex
	buffer    []byte
	byteCount uintptr
	errno     syscall.Errno
}

func newDirection(name string, trap uintptr, poll func(func(uintptr) bool) error) *direction {
	d := &direction{name: name, poll: poll}
	d.attemptCall = func(descriptor uintptr) bool {
		for {
			d.byteCount, _, d.errno = unix.RawSyscall(trap, descriptor, uintptr(unsafe.Pointer(unsafe.SliceData(d.buffer))), uintptr(len(d.buffer)))
			if d.errno != unix.EINTR {
				return d.errno != unix.EAGAIN
			}
		}
	}
	return d
}

func (d *direction) transferBytes(buffer []byte) (int, error) {
	d.buffer = buffer
	err := d.poll(d.attemptCall)
	d.buffer = nil
	if err != nil {
		return 0, err
	}
	if d.errno != 0 {
		return 0, os.NewSyscallError(d.name, d.errno)
	}
	return int(d.byteCount), nil
}
