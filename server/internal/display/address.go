// Package display runs the private X server on which a worker's plugins open their windows.
package display

import (
	"fmt"
	"net"
)

// Address is what an X client needs to connect to a display.
type Address struct {
	Number int
	// Cookie is the MIT-MAGIC-COOKIE-1 secret. The display refuses a client without it.
	Cookie []byte
}

// Dial connects to the display's abstract Unix socket, its only listener.
func (a Address) Dial() (net.Conn, error) {
	return net.Dial("unix", fmt.Sprintf("@/tmp/.X11-unix/X%d", a.Number))
}
