//go:build linux && cgo

package workeraudio

import (
	"sync/atomic"
	"time"

	"golang.org/x/sys/unix"

	"plughop/server/internal/audiomessage"
	"plughop/server/internal/denormals"
	"plughop/server/internal/engine"
	"plughop/server/internal/plugin"
	"plughop/server/internal/soundcard"
	"plughop/server/internal/workercontrol"
	"plughop/server/internal/workerprotocol"
)

const (
	// cardTimeout is how long a device may ask for no audio. A suspended or Bluetooth sink takes up to 2 s to start.
	cardTimeout = 3 * time.Second
	// fadeOutTimeout bounds the wait for a device that stopped during the fade.
	fadeOutTimeout = 250 * time.Millisecond
)

// cardOutput renders in the sound card's callback, and pushes each block to the player.
type cardOutput struct {
	loop   *Loop
	device *soundcard.Output
	// idleStopwatch runs from the latest callback.
	idleStopwatch workerprotocol.Stopwatch
	isClosing     atomic.Bool
	fadedOut      chan struct{}
	// priority belongs to the callback's thread.
	priority threadPriority

	// loop.mutex guards the remaining fields.
	gain        engine.Ramp
	blockBuffer [audiomessage.MaxBlockBytes]byte
	// releaseFrame is where held notes end unless another acknowledgement arrives. It is 0 before the first.
	releaseFrame int64
}

// OpenSoundCard makes the host's sound output the clock, and fades it in. Main thread only.
func (l *Loop) OpenSoundCard(outputName string) (workercontrol.SoundCard, error) {
	sampleRate := l.engine.SampleRate()
	card := &cardOutput{loop: l, gain: engine.NewRamp(sampleRate, 0), fadedOut: make(chan struct{})}
	card.gain.SetTarget(1)
	var err error
	if card.device, err = soundcard.Open(outputName, sampleRate, card.renderPeriod); err != nil {
		return nil, err
	}
	card.idleStopwatch.Start()
	l.setCard(card)
	return card, nil
}

func (l *Loop) setCard(card *cardOutput) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.card = card
}

func (c *cardOutput) HasFailed() bool {
	return c.idleStopwatch.Elapsed() > cardTimeout
}

func (c *cardOutput) Close() {
	c.isClosing.Store(true)
	select {
	case <-c.fadedOut:
	case <-time.After(fadeOutTimeout):
		c.loop.setCard(nil)
	}
	time.AfterFunc(workercontrol.SoundCardDrainDuration, c.device.Close)
}

func (c *cardOutput) renderPeriod(frameCount int) plugin.StereoBuffer {
	c.priority.raise()
	defer c.priority.restore()
	c.idleStopwatch.Start()
	loop := c.loop
	loop.mutex.Lock()
	defer loop.mutex.Unlock()
	if loop.card != c {
		return plugin.StereoBuffer{}
	}
	// miniaudio restores the floating-point mode after each callback.
	denormals.Disable()

	// The player's frame numbers do not follow this clock.
	loop.engine.FlushEvents()
	if c.releaseFrame != 0 && loop.engine.NextFrame() >= c.releaseFrame {
		c.releaseFrame = 0
		loop.engine.ReleaseNotes()
	}
	header, samples := loop.render(audiomessage.Request{StartFrame: loop.engine.NextFrame(), FrameCount: frameCount})
	header.IsPushed = true
	// If the player does not keep up, the block is dropped: the sound card must not wait for the network.
	_, _ = unix.Write(loop.audioDescriptor, audiomessage.AppendBlock(c.blockBuffer[:0], header, samples))

	if c.isClosing.Load() {
		c.gain.SetTarget(0)
	}
	c.gain.Scale(samples)
	if c.gain.IsConstantAt(0) {
		loop.card = nil
		close(c.fadedOut)
	}
	return samples
}
