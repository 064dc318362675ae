//go:build linux && cgo

package formats_test

import (
	"bufio"
	"encoding/binary"
	"image"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/xproto"
	"github.com/jezek/xgb/xtest"
	"github.com/stretchr/testify/require"

	"plughop/server/internal/testenv"
)

const leftButton, rightButton = 1, 3

// All tests share one X server, because a GUI toolkit exits the process when its display closes.
var (
	displayServer *exec.Cmd
	displayName   string
)

func startDisplayServer(t *testing.T) {
	t.Helper()
	server := exec.Command(testenv.RequireCommand(t, "Xvfb", "xvfb"), "-displayfd", "1", "-screen", "0", "1280x800x24", "-nolisten", "tcp", "-noreset")
	// Ends the server if a plugin crashes the test process.
	server.SysProcAttr = &syscall.SysProcAttr{Pdeathsig: syscall.SIGTERM}
	output, err := server.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, server.Start())
	number, err := bufio.NewReader(output).ReadString('\n')
	require.NoError(t, err)
	displayServer, displayName = server, ":"+strings.TrimSpace(number)
}

func stopDisplayServer() {
	if displayServer != nil && displayServer.Process.Signal(syscall.SIGTERM) == nil {
		_ = displayServer.Wait()
	}
}

// testDisplay observes and operates the plugin's window as a user would.
type testDisplay struct {
	t          *testing.T
	connection *xgb.Conn
	root       xproto.Window
}

func connectDisplay(t *testing.T) *testDisplay {
	t.Helper()
	if displayServer == nil {
		startDisplayServer(t)
	}
	t.Setenv("DISPLAY", displayName)
	connection, err := xgb.NewConn()
	require.NoError(t, err)
	t.Cleanup(connection.Close)
	require.NoError(t, xtest.Init(connection))
	return &testDisplay{t: t, connection: connection, root: xproto.Setup(connection).DefaultScreen(connection).Root}
}

// getVisibleBounds returns the union of the mapped top-level windows.
func (d *testDisplay) getVisibleBounds() (bounds image.Rectangle) {
	tree, err := xproto.QueryTree(d.connection, d.root).Reply()
	require.NoError(d.t, err)
	for _, window := range tree.Children {
		attributes, attributesError := xproto.GetWindowAttributes(d.connection, window).Reply()
		geometry, geometryError := xproto.GetGeometry(d.connection, xproto.Drawable(window)).Reply()
		if attributesError == nil && geometryError == nil && attributes.MapState == xproto.MapStateViewable {
			bounds = bounds.Union(image.Rect(0, 0, int(geometry.Width), int(geometry.Height)).Add(image.Pt(int(geometry.X), int(geometry.Y))))
		}
	}
	return bounds
}

func (d *testDisplay) getColor(point image.Point) uint32 {
	const rgbMask = 0xFFFFFF
	reply, err := xproto.GetImage(d.connection, xproto.ImageFormatZPixmap, xproto.Drawable(d.root), int16(point.X), int16(point.Y), 1, 1, rgbMask).Reply()
	require.NoError(d.t, err)
	return binary.LittleEndian.Uint32(reply.Data) & rgbMask
}

func (d *testDisplay) dragPointer(button byte, start, end image.Point) {
	d.sendInput(xproto.MotionNotify, 0, start)
	d.sendInput(xproto.ButtonPress, button, start)
	d.sendInput(xproto.MotionNotify, 0, end)
	d.sendInput(xproto.ButtonRelease, button, end)
}

func (d *testDisplay) sendInput(eventType, button byte, point image.Point) {
	require.NoError(d.t, xtest.FakeInputChecked(d.connection, eventType, button, 0, d.root, int16(point.X), int16(point.Y), 0).Check())
}
