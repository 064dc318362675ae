// Package window streams the windows on a worker's private display to a player, and injects the player's
// pointer and keyboard. It runs in the server, so capture and encoding cannot delay the audio thread.
package window

import (
	"context"
	"errors"
	"image"
	"net"
	"time"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/damage"
	"github.com/jezek/xgb/xproto"

	"plughop/server/api"
	"plughop/server/internal/display"
)

const (
	// maxQueuedInputCount holds several seconds of pointer movement.
	maxQueuedInputCount = 1024
	// requestTimeout bounds connecting and closing, in case a plugin has grabbed the X server.
	requestTimeout = 5 * time.Second
)

// ErrNoWindow means that no window appeared on the display in time.
var ErrNoWindow = errors.New("no window appeared")

// Stream sends one display's picture. Its methods are safe for concurrent use and do not block.
type Stream struct {
	sendFrame func(api.WindowFrame)
	// actions holds the player's input for the stream's goroutine.
	actions chan func()
	cancel  context.CancelFunc

	// The remaining fields belong to the stream's goroutine.
	socket         net.Conn
	connection     *xgb.Conn
	events         <-chan xgb.Event
	damage         damage.Damage
	desktop        *desktop
	devices        *inputDevices
	picture        picture
	pacer          pacer
	isSending      bool
	isLayoutStale  bool
	lastSentBounds image.Rectangle
}

// OpenStream waits up to appearTimeout for a window. The stream sends nothing before SendPicture, and
// ends with ctx, the display or Close.
func OpenStream(ctx context.Context, address display.Address, appearTimeout time.Duration, sendFrame func(api.WindowFrame)) (*Stream, error) {
	socket, err := address.Dial()
	if err != nil {
		return nil, err
	}
	s := &Stream{sendFrame: sendFrame, actions: make(chan func(), maxQueuedInputCount), socket: socket}
	s.picture.capture = s.captureArea

	connectTimer := time.AfterFunc(appearTimeout+requestTimeout, func() { socket.Close() })
	defer connectTimer.Stop()
	if err = s.connect(address.Cookie); err == nil {
		err = s.waitForWindow(ctx, appearTimeout)
	}
	if err != nil {
		s.disconnect()
		return nil, err
	}
	s.pacer.shownOrigin = s.picture.bounds.Min
	ctx, s.cancel = context.WithCancel(ctx)
	context.AfterFunc(ctx, func() { _ = socket.SetDeadline(time.Now().Add(requestTimeout)) })
	go s.run(ctx)
	return s, nil
}

// SendPicture sends the whole picture, and from then on its changes.
func (s *Stream) SendPicture() error {
	return s.queueAction(func() {
		s.isSending, s.pacer.unacknowledged = true, nil
		s.picture.invalidateTiles()
	})
}

// AcknowledgeFrame reports that the player has drawn the frames up to body.Sequence.
func (s *Stream) AcknowledgeFrame(body api.WindowFrameAcknowledgement) error {
	return s.queueAction(func() { s.pacer.acknowledgeFrames(body.Sequence) })
}

// SetPointer accepts a position outside of the frame, because a drag may leave the window.
func (s *Stream) SetPointer(body api.WindowPointerBody) error {
	return s.queueAction(func() {
		screen := s.desktop.screenBounds.Sub(s.pacer.shownOrigin)
		position := image.Pt(min(max(body.X, screen.Min.X), screen.Max.X-1), min(max(body.Y, screen.Min.Y), screen.Max.Y-1)).Add(s.pacer.shownOrigin)
		s.devices.movePointer(position)
		if body.ButtonMask != 0 && s.devices.buttonMask == 0 {
			s.desktop.focusWindowAt(position)
		}
		s.devices.setButtons(body.ButtonMask)
		if body.ScrollSteps != nil {
			s.devices.scrollWheel(*body.ScrollSteps)
		}
	})
}

// TypeKeys types into the focused window.
func (s *Stream) TypeKeys(body api.WindowKeyboardBody) error {
	return s.queueAction(func() {
		if body.Text != nil {
			s.devices.typeText(*body.Text)
		}
		if body.Key != nil {
			s.devices.typeKeysym(keysyms[*body.Key])
		}
	})
}

// Close releases held buttons, and dismisses menus and dialogs, which may block the plugin's main thread.
func (s *Stream) Close() {
	s.cancel()
}

func (s *Stream) queueAction(action func()) error {
	select {
	case s.actions <- action:
		return nil
	default:
		return api.Errorf(api.ErrorCodeLimitExceeded, "waiting window input exceeds the limit of %d messages", maxQueuedInputCount)
	}
}

func (s *Stream) connect(cookie []byte) (err error) {
	var screen *xproto.ScreenInfo
	if s.connection, screen, err = connectDisplay(s.socket, cookie); err != nil {
		return err
	}
	s.events = receiveEvents(s.connection)
	if s.desktop, err = newDesktop(s.connection, screen); err != nil {
		return err
	}
	if s.devices, err = newInputDevices(s.connection, screen.Root); err != nil {
		return err
	}
	if s.damage, err = damage.NewDamageId(s.connection); err != nil {
		return err
	}
	return damage.CreateChecked(s.connection, s.damage, xproto.Drawable(screen.Root), damage.ReportLevelDeltaRectangles).Check()
}

func (s *Stream) disconnect() {
	s.socket.Close()
	if s.events != nil {
		for range s.events {
		}
	}
}
