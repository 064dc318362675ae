//go:build linux && cgo

// Package workeraudio clocks a worker's engine, from the player's render requests or from the sound card.
// It allocates nothing per block.
package workeraudio

import (
	"errors"
	"io"
	"runtime"
	"sync"
	"time"
	"unsafe"

	"golang.org/x/sys/unix"

	"plughop/server/internal/audiomessage"
	"plughop/server/internal/denormals"
	"plughop/server/internal/engine"
	"plughop/server/internal/plugin"
	"plughop/server/internal/workerprotocol"
)

const (
	// requestTimeout is how long render requests may stop before held notes are released.
	requestTimeout = time.Second
	// maxPacketsPerCycle exceeds what the event socket can buffer, and keeps a flood from delaying a render forever.
	maxPacketsPerCycle = 512
)

// Loop connects an engine to the worker's audio and event sockets.
type Loop struct {
	audioDescriptor, eventsDescriptor int
	renderStopwatch, offlineStopwatch workerprotocol.Stopwatch

	// mutex makes the thread that holds it the engine's audio thread, and guards the fields below it. It
	// is contended only while the sound card is open.
	mutex  sync.Mutex
	engine *engine.Engine
	// card is nil unless the sound card is the clock.
	card        *cardOutput
	eventBuffer [workerprotocol.MaxEventPacketBytes]byte

	// The remaining fields belong to Run.
	requestBuffer [audiomessage.MaxRequestBytes]byte
	blockBuffer   [audiomessage.MaxBlockBytes]byte
	// unsentPacket is an answer that waits for room in the audio socket.
	unsentPacket []byte
	// releaseDeadline is zero unless real-time requests are being answered.
	releaseDeadline time.Time
	priorityPolicy  priorityPolicy
	priority        threadPriority
}

// NewLoop takes two packet sockets, which the caller keeps open.
func NewLoop(renderer *engine.Engine, audioDescriptor, eventsDescriptor int) (*Loop, error) {
	if err := errors.Join(unix.SetNonblock(audioDescriptor, true), unix.SetNonblock(eventsDescriptor, true)); err != nil {
		return nil, err
	}
	return &Loop{engine: renderer, audioDescriptor: audioDescriptor, eventsDescriptor: eventsDescriptor}, nil
}

// MeasureRender returns how long the current real-time or offline render has taken so far.
func (l *Loop) MeasureRender() (realTimeDuration, offlineDuration time.Duration) {
	return l.renderStopwatch.Elapsed(), l.offlineStopwatch.Elapsed()
}

// Run serves the sockets until one fails or is closed, which gives io.EOF. It blocks in the kernel on its
// own thread, so no goroutine is scheduled between a request and its render. The thread ends with the
// calling goroutine.
func (l *Loop) Run() error {
	runtime.LockOSThread()
	denormals.Disable()
	for {
		if err := l.serveCycle(); err != nil && !errors.Is(err, unix.EINTR) && !errors.Is(err, unix.EAGAIN) {
			return err
		}
	}
}

func (l *Loop) serveCycle() error {
	// poll examines the sockets in order, so it never reports a request without the events sent before it.
	descriptors := [...]unix.PollFd{
		{Fd: int32(l.audioDescriptor), Events: unix.POLLIN},
		{Fd: int32(l.eventsDescriptor), Events: unix.POLLIN},
	}
	if l.unsentPacket != nil {
		descriptors[0].Events = unix.POLLOUT
	}
	timeoutMs := -1
	if !l.releaseDeadline.IsZero() {
		timeoutMs = max(int(time.Until(l.releaseDeadline).Milliseconds())+1, 0)
	}
	if _, err := unix.Poll(descriptors[:], timeoutMs); err != nil {
		return err
	}
	isAudioReady, hasEvents := descriptors[0].Revents != 0, descriptors[1].Revents != 0

	// The priority lasts until the answer has been sent.
	defer l.priority.restore()
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if !isAudioReady {
		l.releaseNotesAfterTimeout()
	}
	if hasEvents {
		if err := l.receiveEvents(); err != nil {
			return err
		}
	}
	if !isAudioReady {
		return nil
	}
	return l.serveAudioSocket()
}

func (l *Loop) releaseNotesAfterTimeout() {
	if l.releaseDeadline.IsZero() || time.Now().Before(l.releaseDeadline) {
		return
	}
	l.releaseDeadline = time.Time{}
	if l.card == nil {
		l.engine.ReleaseNotes()
	}
}

func (l *Loop) receiveEvents() error {
	for range maxPacketsPerCycle {
		encoded, err := receivePacket(l.eventsDescriptor, l.eventBuffer[:], 0)
		if errors.Is(err, unix.EAGAIN) {
			break
		}
		if err != nil {
			return err
		}
		l.applyPacket(workerprotocol.DecodeEventPacket(encoded))
	}
	return nil
}

func (l *Loop) applyPacket(packet workerprotocol.EventPacket) {
	switch packet.Kind {
	case workerprotocol.PacketEvents:
		for index := range packet.Events.Len() {
			l.engine.PushEvent(engine.Event{Event: packet.Events.At(index), Frame: packet.Frame, Sequence: packet.Sequence})
		}
	case workerprotocol.PacketTempo:
		l.engine.SetTempo(packet.Value)
	case workerprotocol.PacketVolume:
		l.engine.SetVolume(packet.Value)
	case workerprotocol.PacketRelease:
		l.releaseDeadline = time.Time{}
		l.engine.ReleaseNotes()
	}
}

// serveAudioSocket removes a request from the socket only after its answer. The removal makes the server's end
// writable, which wakes Go's poller there. In this order, that wake-up coincides with the one for the answer.
func (l *Loop) serveAudioSocket() error {
	if l.unsentPacket == nil {
		message, err := receivePacket(l.audioDescriptor, l.requestBuffer[:], unix.MSG_PEEK)
		if err != nil {
			return err
		}
		if l.unsentPacket, err = l.answerMessage(message); err != nil {
			return err
		}
	}
	if l.unsentPacket != nil {
		if _, err := unix.Write(l.audioDescriptor, l.unsentPacket); err != nil {
			return err
		}
		l.unsentPacket = nil
	}
	// A short buffer discards the rest of the packet. The call cannot block, so no signal interrupts it.
	_, err := receivePacket(l.audioDescriptor, l.requestBuffer[:1], 0)
	return err
}

// answerMessage returns nil for a render request while the sound card is the clock. Such a request only
// acknowledges the pushed blocks.
func (l *Loop) answerMessage(message []byte) ([]byte, error) {
	if string(message) == workerprotocol.AudioBarrier {
		return message, nil
	}
	request, err := audiomessage.DecodeRequest(message)
	if err != nil {
		return nil, err
	}
	if l.card != nil {
		l.card.releaseFrame = l.engine.NextFrame() + int64(requestTimeout.Seconds()*float64(l.engine.SampleRate()))
		return nil, nil
	}

	audioDuration := time.Duration(request.FrameCount) * time.Second / time.Duration(l.engine.SampleRate())
	if l.priorityPolicy.recordRequest(time.Now(), audioDuration) && !request.IsOffline {
		l.priority.raise()
	}
	header, samples := l.render(request)
	l.releaseDeadline = time.Time{}
	if !request.IsOffline {
		l.releaseDeadline = time.Now().Add(requestTimeout)
	}
	return audiomessage.AppendBlock(l.blockBuffer[:0], header, samples), nil
}

func (l *Loop) render(request audiomessage.Request) (audiomessage.BlockHeader, plugin.StereoBuffer) {
	stopwatch := &l.renderStopwatch
	if request.IsOffline {
		stopwatch = &l.offlineStopwatch
	}
	stopwatch.Start()
	defer stopwatch.Stop()
	return l.engine.Render(request)
}

// receivePacket avoids unix.Recvfrom, which allocates the sender's address.
func receivePacket(descriptor int, buffer []byte, flags uintptr) ([]byte, error) {
	byteCount, _, errno := unix.Syscall6(unix.SYS_RECVFROM, uintptr(descriptor), uintptr(unsafe.Pointer(&buffer[0])), uintptr(len(buffer)), flags, 0, 0)
	if errno != 0 {
		return nil, errno
	}
	if byteCount == 0 {
		return nil, io.EOF
	}
	return buffer[:byteCount], nil
}
