package window

import (
	"encoding/hex"
	"fmt"
	"io"
	"net"
	"sync"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/damage"
	"github.com/jezek/xgb/xproto"
	"github.com/jezek/xgb/xtest"
)

const damageExtensionName = "DAMAGE"

// xgb logs each read error to stderr, although a display ends whenever its session does.
func init() {
	xgb.Logger.SetOutput(io.Discard)
}

var (
	// connectMutex guards isDamageRegistered, and keeps other connections from starting before it is set.
	connectMutex       sync.Mutex
	isDamageRegistered bool
)

// connectDisplay authenticates on socket, and subscribes to drawing and to changes of top-level windows.
func connectDisplay(socket net.Conn, cookie []byte) (*xgb.Conn, *xproto.ScreenInfo, error) {
	connection, err := connectWithDamage(socket, cookie)
	if err != nil {
		return nil, nil, err
	}
	if err := xtest.Init(connection); err != nil {
		return nil, nil, err
	}
	if _, err := damage.QueryVersion(connection, 1, 1).Reply(); err != nil {
		return nil, nil, err
	}
	screen := xproto.Setup(connection).DefaultScreen(connection)
	eventMask := []uint32{xproto.EventMaskSubstructureNotify}
	return connection, screen, xproto.ChangeWindowAttributesChecked(connection, screen.Root, xproto.CwEventMask, eventMask).Check()
}

// connectWithDamage calls damage.Init only for the first connection. Init writes package-level maps of
// xgb that every connection reads without a lock, which would end the server with a fatal error. Each
// Xvfb uses the same event numbers, so later connections need only the opcode.
func connectWithDamage(socket net.Conn, cookie []byte) (*xgb.Conn, error) {
	connectMutex.Lock()
	defer connectMutex.Unlock()
	connection, err := xgb.NewConnNetWithCookieHex(socket, hex.EncodeToString(cookie))
	if err != nil {
		return nil, err
	}
	if !isDamageRegistered {
		err := damage.Init(connection)
		isDamageRegistered = err == nil
		return connection, err
	}
	extension, err := xproto.QueryExtension(connection, uint16(len(damageExtensionName)), damageExtensionName).Reply()
	if err != nil {
		return nil, fmt.Errorf("query the %s extension: %w", damageExtensionName, err)
	}
	connection.Extensions[damageExtensionName] = extension.MajorOpcode
	return connection, nil
}

// receiveEvents closes the returned channel when the connection ends. The caller must drain it. Errors of
// unchecked requests are dropped: they only say that a plugin destroyed a window first.
func receiveEvents(connection *xgb.Conn) <-chan xgb.Event {
	const bufferedEventCount = 256
	events := make(chan xgb.Event, bufferedEventCount)
	go func() {
		defer close(events)
		for {
			event, requestErr := connection.WaitForEvent()
			if event != nil {
				events <- event
			} else if requestErr == nil {
				return
			}
		}
	}()
	return events
}
