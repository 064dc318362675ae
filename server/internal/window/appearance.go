package window

import (
	"context"
	"io"
	"slices"
	"time"
)

// appearanceCheckInterval limits how often a window that is being built is captured.
const appearanceCheckInterval = 40 * time.Millisecond

// waitForWindow waits until a window is painted, because a toolkit maps it while it is blank. At the timeout
// it accepts a window of one color.
func (s *Stream) waitForWindow(ctx context.Context, timeout time.Duration) error {
	deadline, checkDue := time.After(timeout), time.After(0)
	s.isLayoutStale = true
	for {
		select {
		case <-ctx.Done():
			return context.Cause(ctx)
		case <-deadline:
			if s.picture.bounds.Empty() {
				return ErrNoWindow
			}
			return nil
		case event, isConnected := <-s.events:
			if !isConnected {
				return io.ErrUnexpectedEOF
			}
			s.handleEvent(event)
			if checkDue == nil {
				checkDue = time.After(appearanceCheckInterval)
			}
		case <-checkDue:
			checkDue = nil
			s.resetDamage()
			if err := s.refreshLayout(); err != nil || slices.ContainsFunc(s.desktop.windows, s.isPainted) {
				return err
			}
		}
	}
}

// isPainted reports whether window has pixels of more than one color.
func (s *Stream) isPainted(window topLevel) bool {
	pixels, err := s.captureArea(window.bounds.Intersect(s.desktop.screenBounds))
	if err != nil {
		return false
	}
	for pixel := range slices.Chunk(pixels, bytesPerPixel) {
		if !isSameColor(pixel, pixels) {
			return true
		}
	}
	return false
}
