package window

import (
	"context"
	"image"
	"time"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/damage"
	"github.com/jezek/xgb/xproto"

	"plughop/server/api"
)

// run is the stream's goroutine. It reports no failure, because a display that fails takes its worker
// with it, and the session reports that.
func (s *Stream) run(ctx context.Context) {
	defer s.disconnect()
	defer s.cancel()
	frameTimer := time.NewTimer(0)
	defer frameTimer.Stop()
	for {
		var frameDue <-chan time.Time
		if s.isSending && !s.pacer.isWaitingForPlayer() && s.hasChanges() {
			frameTimer.Reset(time.Until(s.pacer.nextFrameTime))
			frameDue = frameTimer.C
		}
		select {
		case <-ctx.Done():
			s.releaseInput()
			return
		case action := <-s.actions:
			action()
		case event, isConnected := <-s.events:
			if !isConnected {
				return
			}
			s.handleEvent(event)
		case <-frameDue:
			if s.sendChanges(ctx) != nil {
				return
			}
		}
	}
}

func (s *Stream) handleEvent(event xgb.Event) {
	switch event := event.(type) {
	case damage.NotifyEvent:
		area := image.Rect(0, 0, int(event.Area.Width), int(event.Area.Height))
		s.picture.markDamaged(area.Add(image.Pt(int(event.Area.X), int(event.Area.Y))))
	case xproto.MapNotifyEvent, xproto.UnmapNotifyEvent, xproto.ConfigureNotifyEvent, xproto.ReparentNotifyEvent:
		s.isLayoutStale = true
	}
}

func (s *Stream) hasChanges() bool {
	return s.isLayoutStale || len(s.picture.staleCells) > 0 || s.chooseBounds() != s.lastSentBounds
}

// chooseBounds keeps the current bounds while a button is pressed, and while a plugin replaces its only window.
func (s *Stream) chooseBounds() image.Rectangle {
	if bounds := s.desktop.computeBounds(); s.devices.buttonMask == 0 && !bounds.Empty() {
		return bounds
	}
	return s.picture.bounds
}

func (s *Stream) refreshLayout() error {
	if s.isLayoutStale {
		s.isLayoutStale = false
		if err := s.desktop.refreshWindows(); err != nil {
			return err
		}
	}
	s.picture.setBounds(s.chooseBounds())
	return nil
}

func (s *Stream) sendChanges(ctx context.Context) error {
	for range len(s.events) {
		s.handleEvent(<-s.events)
	}
	if err := s.refreshLayout(); err != nil {
		return err
	}
	s.resetDamage()
	captureTime, bounds := time.Now(), s.picture.bounds
	tiles, byteCount, err := s.picture.collectTiles(targetFrameBytes)
	if err != nil || ctx.Err() != nil {
		return err
	}
	if len(tiles) == 0 && bounds == s.lastSentBounds {
		s.pacer.recordUnchangedCapture(captureTime)
		return nil
	}
	s.lastSentBounds = bounds
	sequence := s.pacer.recordFrame(captureTime, byteCount, bounds.Min)
	s.sendFrame(api.WindowFrame{Sequence: sequence, Width: bounds.Dx(), Height: bounds.Dy(), Tiles: tiles})
	return nil
}

// resetDamage must precede a capture, because the X server reports an area only once between resets.
func (s *Stream) resetDamage() {
	damage.Subtract(s.connection, s.damage, 0, 0)
}

func (s *Stream) captureArea(area image.Rectangle) ([]byte, error) {
	const allPlanes = 1<<32 - 1
	reply, err := xproto.GetImage(s.connection, xproto.ImageFormatZPixmap, xproto.Drawable(s.desktop.root),
		int16(area.Min.X), int16(area.Min.Y), uint16(area.Dx()), uint16(area.Dy()), allPlanes).Reply()
	if err != nil {
		return nil, err
	}
	return reply.Data, nil
}

func (s *Stream) releaseInput() {
	for range len(s.actions) {
		(<-s.actions)()
	}
	s.devices.setButtons(0)
	if s.desktop.refreshWindows() == nil {
		for range s.desktop.countWindows(popupWindow) {
			s.devices.typeKeysym(keysyms[api.WindowKeyEscape])
		}
		s.desktop.closeDialogs()
	}
	s.connection.Sync()
}
