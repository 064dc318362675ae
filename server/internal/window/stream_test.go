//go:build linux

package window

import (
	"crypto/rand"
	"image"
	"image/color"
	"testing"
	"time"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/xproto"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"plughop/server/api"
	"plughop/server/internal/display"
	"plughop/server/internal/testenv"
	"plughop/server/internal/window/windowtest"
)

const (
	waitTimeout = 30 * time.Second
	// quietDuration is several frame intervals.
	quietDuration = 150 * time.Millisecond
)

var (
	red   = color.RGBA{R: 255, A: 255}
	green = color.RGBA{G: 255, A: 255}
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// testDisplay is a real display with an X client in the role of the plugin, and a viewer in that of the player.
type testDisplay struct {
	windowtest.Viewer
	t          *testing.T
	address    display.Address
	connection *xgb.Conn
	root       xproto.Window
	events     <-chan xgb.Event
	mainWindow xproto.Window
	stream     *Stream
	frames     chan api.WindowFrame
}

func startDisplay(t *testing.T) *testDisplay {
	t.Parallel()
	testenv.RequireCommand(t, "Xvfb", "xvfb")
	server, err := display.StartServer()
	require.NoError(t, err)
	t.Cleanup(server.Close)
	socket, err := server.Address.Dial()
	require.NoError(t, err)
	connection, screen, err := connectDisplay(socket, server.Address.Cookie)
	require.NoError(t, err)
	return &testDisplay{
		t: t, address: server.Address, connection: connection, root: screen.Root,
		events: receiveEvents(connection), frames: make(chan api.WindowFrame, 100),
	}
}

// startStream shows a red window of 300 x 200 pixels, with noise in its top left corner.
func startStream(t *testing.T) *testDisplay {
	d := startDisplay(t)
	d.mainWindow = d.createWindow(image.Rect(0, 0, 300, 200), red, false)
	d.drawNoise()
	var err error
	d.stream, err = OpenStream(t.Context(), d.address, waitTimeout, func(frame api.WindowFrame) { d.frames <- frame })
	require.NoError(t, err)
	require.NoError(t, d.stream.SendPicture())
	d.waitForPicture(image.Pt(300, 200), red)
	return d
}

func (d *testDisplay) createWindow(bounds image.Rectangle, fill color.RGBA, isPopup bool) xproto.Window {
	id, err := xproto.NewWindowId(d.connection)
	require.NoError(d.t, err)
	attributes := []uint32{uint32(fill.R)<<16 | uint32(fill.G)<<8, 0, xproto.EventMaskButtonPress | xproto.EventMaskButtonRelease | xproto.EventMaskKeyPress}
	if isPopup {
		attributes[1] = 1
	}
	xproto.CreateWindow(d.connection, 0, id, d.root, int16(bounds.Min.X), int16(bounds.Min.Y), uint16(bounds.Dx()), uint16(bounds.Dy()), 0,
		xproto.WindowClassInputOutput, 0, xproto.CwBackPixel|xproto.CwOverrideRedirect|xproto.CwEventMask, attributes)
	require.NoError(d.t, xproto.MapWindowChecked(d.connection, id).Check())
	return id
}

// drawNoise fills 128 x 128 pixels of the main window with what compresses worst.
func (d *testDisplay) drawNoise() {
	const size, depth = 128, 24
	graphics, err := xproto.NewGcontextId(d.connection)
	require.NoError(d.t, err)
	pixels := make([]byte, size*size*bytesPerPixel)
	rand.Read(pixels)
	xproto.CreateGC(d.connection, graphics, xproto.Drawable(d.mainWindow), 0, nil)
	require.NoError(d.t, xproto.PutImageChecked(d.connection, xproto.ImageFormatZPixmap, xproto.Drawable(d.mainWindow), graphics, size, size, 0, 0, 0, depth, pixels).Check())
}

func (d *testDisplay) receiveFrame() api.WindowFrame {
	select {
	case frame := <-d.frames:
		return frame
	case <-time.After(waitTimeout):
		require.FailNow(d.t, "no frame arrived")
		return api.WindowFrame{}
	}
}

func (d *testDisplay) acknowledgeFrame(frame api.WindowFrame) {
	require.NoError(d.t, d.stream.AcknowledgeFrame(api.WindowFrameAcknowledgement{Sequence: frame.Sequence}))
}

func (d *testDisplay) waitForPicture(size image.Point, lastPixel color.RGBA) {
	for !d.IsComplete() || d.Picture.Rect.Max != size || d.Picture.RGBAAt(size.X-1, size.Y-1) != lastPixel {
		frame := d.receiveFrame()
		d.DrawFrame(d.t, frame)
		d.acknowledgeFrame(frame)
	}
}

func (d *testDisplay) assertNoFrame() {
	assert.Never(d.t, func() bool { return len(d.frames) > 0 }, quietDuration, quietDuration/5)
}

// tapFrame returns the window that received the tap, and the position in that window.
func (d *testDisplay) tapFrame(x, y int) (xproto.Window, image.Point) {
	require.NoError(d.t, d.stream.SetPointer(api.WindowPointerBody{X: x, Y: y, ButtonMask: 1}))
	require.NoError(d.t, d.stream.SetPointer(api.WindowPointerBody{X: x, Y: y}))
	press := waitForEvent[xproto.ButtonPressEvent](d)
	return press.Event, image.Pt(int(press.EventX), int(press.EventY))
}

func waitForEvent[Event xgb.Event](d *testDisplay) Event {
	for {
		select {
		case event := <-d.events:
			if expected, isExpected := event.(Event); isExpected {
				return expected
			}
		case <-time.After(waitTimeout):
			require.FailNow(d.t, "no event arrived")
		}
	}
}

func TestDisplayRefusesAWrongCookie(t *testing.T) {
	d := startDisplay(t)
	socket, err := d.address.Dial()
	require.NoError(t, err)
	defer socket.Close()
	_, _, err = connectDisplay(socket, make([]byte, len(d.address.Cookie)))
	assert.ErrorContains(t, err, "authentication refused")
}

func TestOpenFailsIfNoWindowAppears(t *testing.T) {
	_, err := OpenStream(t.Context(), startDisplay(t).address, time.Millisecond, nil)
	assert.ErrorIs(t, err, ErrNoWindow)
}

func TestOpenWaitsUntilAMappedWindowIsPainted(t *testing.T) {
	d, result := startDisplay(t), make(chan error, 1)
	d.mainWindow = d.createWindow(image.Rect(0, 0, 300, 200), red, false)
	go func() {
		_, err := OpenStream(t.Context(), d.address, waitTimeout, nil)
		result <- err
	}()
	assert.Never(t, func() bool { return len(result) > 0 }, quietDuration, quietDuration/5)

	d.drawNoise()
	assert.NoError(t, <-result)
}

func TestStillWindowSendsNothingAlthoughItRedraws(t *testing.T) {
	d := startStream(t)
	require.NoError(t, xproto.ClearAreaChecked(d.connection, false, d.mainWindow, 150, 0, 150, 200).Check())
	d.assertNoFrame()
}

func TestMenuPastTheWindowIsVisibleAndTakesATap(t *testing.T) {
	d := startStream(t)
	menu := d.createWindow(image.Rect(250, -50, 400, 260).Add(firstWindowPosition), green, true)
	d.waitForPicture(image.Pt(400, 310), green)

	tapped, position := d.tapFrame(399, 309)
	assert.Equal(t, menu, tapped)
	assert.Equal(t, image.Pt(149, 309), position)
}

func TestTapOnACornerIsExactAfterAMoveAndResize(t *testing.T) {
	d := startStream(t)
	const geometryMask = xproto.ConfigWindowX | xproto.ConfigWindowY | xproto.ConfigWindowWidth | xproto.ConfigWindowHeight
	xproto.ConfigureWindow(d.connection, d.mainWindow, geometryMask, []uint32{2400, 77, 333, 222})
	d.waitForPicture(image.Pt(333, 222), red)

	for _, corner := range []image.Point{{0, 0}, {332, 221}} {
		_, position := d.tapFrame(corner.X, corner.Y)
		assert.Equal(t, corner, position)
	}
}

func TestFramesWaitForAcknowledgements(t *testing.T) {
	d := startStream(t)
	var lastFrame api.WindowFrame
	for range maxUnacknowledgedFrameCount {
		d.drawNoise()
		lastFrame = d.receiveFrame()
	}
	for range 5 {
		d.drawNoise()
	}
	d.assertNoFrame()

	d.acknowledgeFrame(lastFrame)
	assert.Len(t, d.receiveFrame().Tiles, 1)
	d.assertNoFrame()
}

func TestBusyWindowLeavesMostOfAOneMegabyteLinkToAudio(t *testing.T) {
	d := startStream(t)
	startTime, byteCount := time.Now(), 0
	for range 8 {
		d.drawNoise()
		frame := d.receiveFrame()
		assert.LessOrEqual(t, float64(byteCount), 300_000*time.Since(startTime).Seconds())
		byteCount += len(frame.Tiles[0].ImageURI)
		d.acknowledgeFrame(frame)
	}
}

func TestCloseReleasesAHeldButton(t *testing.T) {
	d := startStream(t)
	require.NoError(t, d.stream.SetPointer(api.WindowPointerBody{X: 5, Y: 5, ButtonMask: 2}))
	d.stream.Close()
	assert.EqualValues(t, rightButton, waitForEvent[xproto.ButtonReleaseEvent](d).Detail)
}

func TestScrollStepsTurnTheWheel(t *testing.T) {
	d := startStream(t)
	require.NoError(t, d.stream.SetPointer(api.WindowPointerBody{X: 5, Y: 5, ScrollSteps: new(-1)}))
	assert.EqualValues(t, scrollUpButton, waitForEvent[xproto.ButtonPressEvent](d).Detail)
}

func TestTypedTextReachesTheWindowWithoutAClick(t *testing.T) {
	d := startStream(t)
	require.NoError(t, d.stream.TypeKeys(api.WindowKeyboardBody{Text: new("aZ%é♯"), Key: new(api.WindowKeyEnter)}))

	expected := []xproto.Keysym{'a', shiftKeysym, 'Z', shiftKeysym, '%', 'é', unicodeKeysymOffset + '♯', keysyms[api.WindowKeyEnter]}
	for _, keysym := range expected {
		press := waitForEvent[xproto.KeyPressEvent](d)
		mapping, err := xproto.GetKeyboardMapping(d.connection, press.Detail, 1).Reply()
		require.NoError(t, err)
		assert.Equal(t, keysym, mapping.Keysyms[press.State&xproto.ModMaskShift])
	}
}
