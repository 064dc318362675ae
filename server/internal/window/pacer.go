package window

import (
	"image"
	"slices"
	"time"
)

const (
	// maxBytesPerSecond leaves most of a 1 MB/s link to audio, which needs 400 kB/s.
	maxBytesPerSecond = 280_000
	// minFrameInterval allows 40 frames a second.
	minFrameInterval = 25 * time.Millisecond
	// targetFrameBytes is what maxBytesPerSecond allows in minFrameInterval. A frame is one burst on the
	// link, and audio queues behind it.
	targetFrameBytes = int(maxBytesPerSecond * minFrameInterval / time.Second)
	// minCaptureInterval bounds the cost of a plugin that redraws all the time without changing a pixel.
	minCaptureInterval = 12 * time.Millisecond
	// maxUnacknowledgedFrameCount lets one frame travel while the player draws the one before.
	maxUnacknowledgedFrameCount = 2
)

type sentFrame struct {
	sequence int
	// origin is the screen position of the frame's top left corner.
	origin image.Point
}

// pacer decides when the next frame may be sent. Changes accumulate meanwhile, so a slow link or player
// skips frames.
type pacer struct {
	nextFrameTime  time.Time
	lastSequence   int
	unacknowledged []sentFrame
	// shownOrigin belongs to the newest frame that the player has drawn, to which its pointer refers.
	shownOrigin image.Point
}

func (p *pacer) isWaitingForPlayer() bool {
	return len(p.unacknowledged) >= maxUnacknowledgedFrameCount
}

// recordFrame returns the sequence number of a frame that was captured at captureTime.
func (p *pacer) recordFrame(captureTime time.Time, byteCount int, origin image.Point) int {
	p.nextFrameTime = captureTime.Add(max(minFrameInterval, time.Duration(byteCount)*time.Second/maxBytesPerSecond))
	p.lastSequence++
	p.unacknowledged = append(p.unacknowledged, sentFrame{sequence: p.lastSequence, origin: origin})
	return p.lastSequence
}

func (p *pacer) recordUnchangedCapture(captureTime time.Time) {
	p.nextFrameTime = captureTime.Add(minCaptureInterval)
}

// acknowledgeFrames ignores a sequence that is not in flight, such as one from an earlier stream.
func (p *pacer) acknowledgeFrames(sequence int) {
	if index := slices.IndexFunc(p.unacknowledged, func(frame sentFrame) bool { return frame.sequence == sequence }); index >= 0 {
		p.shownOrigin = p.unacknowledged[index].origin
		p.unacknowledged = slices.Delete(p.unacknowledged, 0, index+1)
	}
}
