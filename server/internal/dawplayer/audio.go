package dawplayer

import (
	"context"
	"sync/atomic"
	"time"

	"plughop/server/api"
	"plughop/server/api/dawapi"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/heldnotes"
	"plughop/server/internal/plugin"
	"plughop/server/internal/remote"
	"plughop/server/internal/securesocket"
)

const (
	// bounceTimeout is how long an offline render waits for a missing host, once per render.
	bounceTimeout = 15 * time.Second
	// stallTimeout exceeds the ordinary gaps of Wi-Fi.
	stallTimeout = 200 * time.Millisecond
)

// audioStream is the audio socket of an attachment.
type audioStream struct {
	socket *securesocket.Socket
	peer   *remote.Peer

	// requestedEndFrame and answeredEndFrame are equal while no request is pending.
	requestedEndFrame, answeredEndFrame atomic.Int64
	isOffline                           atomic.Bool
}

// requestRelay holds the state of forwardRequests. It allocates nothing per block.
type requestRelay struct {
	player *Player
	// stream is where the previous request went, or nil.
	stream    *audioStream
	heldNotes heldnotes.Tracker
	// playedNotes also holds the notes and pedals that have been released.
	playedNotes          heldnotes.Tracker
	nextFrame            int64
	isOffline            bool
	hasTimedOut          bool
	events               audiomessage.Events
	message              []byte
	lastAnsweredEndFrame int64
	lastProgressTime     time.Time
}

// forwardRequests passes the DAW's blocks to the host, with each slot replaced by its parameter.
func (p *Player) forwardRequests() {
	defer p.config.Connection.Close()
	relay := requestRelay{player: p}
	for {
		request, err := p.config.Connection.ReadRequest()
		if err != nil {
			return
		}
		relay.forwardRequest(request)
	}
}

func (r *requestRelay) forwardRequest(request audiomessage.Request) {
	if request.IsOffline && !r.isOffline {
		r.hasTimedOut = false
		r.player.setBounceIncomplete(false)
	}
	r.isOffline = request.IsOffline
	if request.IsOffline && !r.hasTimedOut && r.player.stream.Load() == nil {
		r.hasTimedOut = !r.player.waitForStream()
	}

	request.Events = r.translateEvents(request)
	if request.HasTransport {
		// Ardour 7 reports the start of the next bar.
		request.Transport.AlignBarStart()
	}
	r.nextFrame = request.StartFrame + int64(request.FrameCount)
	if (r.stream == nil || r.sendRequest(r.stream, request) != nil) && request.IsOffline {
		r.player.abandonFrames(r.nextFrame)
	}
}

func (r *requestRelay) translateEvents(request audiomessage.Request) audiomessage.Events {
	r.events = r.events[:0]
	if stream := r.player.stream.Load(); stream != r.stream {
		r.stream = stream
		r.repeatReleases()
	}
	// The DAW was reset, or blocks were dropped with their note-offs.
	if request.StartFrame != r.nextFrame {
		for release := range r.heldNotes.Releases {
			r.events = audiomessage.AppendEvent(r.events, audiomessage.NewMIDIEvent(release))
		}
		r.heldNotes = heldnotes.Tracker{}
	}
	for index := range min(request.Events.Len(), api.MaxEventCount-r.events.Len()) {
		event, isForwarded := request.Events.At(index), true
		if event.Kind == audiomessage.EventParameter {
			event.Index, event.Value, isForwarded = r.player.recordDawPosition(event.Index, event.Value)
		} else {
			r.recordMIDIEvent(event.MIDIMessage())
			if canChangeState(event.MIDIMessage()) {
				r.player.requestExport()
			}
		}
		if isForwarded {
			r.events = audiomessage.AppendEvent(r.events, event)
		}
	}
	return r.events
}

func (r *requestRelay) recordMIDIEvent(message plugin.MIDIEvent) {
	r.heldNotes.RecordEvent(message)
	if !r.playedNotes.IsRelease(message) {
		r.playedNotes.RecordEvent(message)
	}
}

// repeatReleases ends the notes and pedals whose releases were lost with an earlier stream.
func (r *requestRelay) repeatReleases() {
	for release := range r.playedNotes.Releases {
		if !r.heldNotes.IsRelease(release) {
			r.events = audiomessage.AppendEvent(r.events, audiomessage.NewMIDIEvent(release))
		}
	}
}

// canChangeState reports a controller that a plugin, such as an organ, may keep outside its parameters.
func canChangeState(message plugin.MIDIEvent) bool {
	return message.MessageType() == plugin.MIDIControlChange && !heldnotes.IsNoteOrPedal(message)
}

func (r *requestRelay) sendRequest(stream *audioStream, request audiomessage.Request) error {
	answeredEndFrame, now := stream.answeredEndFrame.Load(), time.Now()
	isIdle := stream.requestedEndFrame.Swap(r.nextFrame) == answeredEndFrame
	stream.isOffline.Store(request.IsOffline)
	// A bounce has no deadline, and a move to another link would cost it the pending blocks.
	if isIdle || answeredEndFrame != r.lastAnsweredEndFrame || request.IsOffline {
		r.lastAnsweredEndFrame, r.lastProgressTime = answeredEndFrame, now
	} else if now.Sub(r.lastProgressTime) > stallTimeout {
		r.lastProgressTime = now
		stream.peer.ReportStall()
	}
	r.message = audiomessage.AppendRequest(r.message[:0], request)
	return stream.socket.WriteMessage(r.message)
}

// waitForStream returns false after bounceTimeout. It does not wait for a host that has refused the plugin.
func (p *Player) waitForStream() bool {
	ctx, cancel := context.WithTimeout(p.ctx, bounceTimeout)
	defer cancel()
	p.waitUntil(ctx, func() bool {
		return p.stream.Load() != nil || p.state == dawapi.DawInstanceStateIncomplete || p.state == dawapi.DawInstanceStateFailed
	})
	return ctx.Err() == nil
}

// forwardBlocks passes the host's answers to the DAW until the socket fails.
func (p *Player) forwardBlocks(stream *audioStream, handleFirstBlock func()) {
	for {
		message, err := stream.socket.ReadMessage()
		if err != nil {
			break
		}
		header, samples, err := audiomessage.DecodeBlock(message)
		if err != nil {
			p.config.Logger.Warn("a DAW instance's host sent malformed audio", "error", err)
			break
		}
		if stream.answeredEndFrame.Swap(header.StartFrame+int64(samples.FrameCount())) == 0 {
			handleFirstBlock()
		}
		p.config.Connection.WriteAudio(message)
	}

	p.stream.CompareAndSwap(stream, nil)
	stream.socket.Abort()
	if endFrame := stream.requestedEndFrame.Load(); stream.isOffline.Load() && endFrame != stream.answeredEndFrame.Load() {
		p.abandonFrames(endFrame)
	}
}

// abandonFrames tells an offline render not to wait for the frames before endFrame.
func (p *Player) abandonFrames(endFrame int64) {
	p.setBounceIncomplete(true)
	p.config.Connection.WriteAudio(audiomessage.AppendBlock(nil, audiomessage.BlockHeader{StartFrame: endFrame}, plugin.StereoBuffer{}))
}

func (p *Player) setBounceIncomplete(isIncomplete bool) {
	defer p.reportChange()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isBounceIncomplete = isIncomplete
}
