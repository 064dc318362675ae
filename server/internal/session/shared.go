package session

import (
	"context"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/control"
	"plughop/server/internal/workerprotocol"
)

// SharedChannel is a DAW's mixer channel that players open as an instrument.
type SharedChannel interface {
	// Subscribe adds a player until ctx ends, and then releases its notes.
	Subscribe(ctx context.Context, sampleRate int) ChannelSubscription
	// Context ends when the DAW stops sharing the channel.
	Context() context.Context
}

// ChannelSubscription is safe for concurrent use. Only ReadRequest blocks.
type ChannelSubscription interface {
	SendMIDI(event audiomessage.Event)
	ReleaseNotes()
	// ReadRequest returns the channel's next audio as the input of a render request, at the player's sample
	// rate. The result is valid until the next call.
	ReadRequest(ctx context.Context) ([]byte, error)
	// DiscardAudio drops the audio that has not been read.
	DiscardAudio()
}

func (s *session) subscribeToChannel(channel SharedChannel) {
	subscription := channel.Subscribe(s.ctx, s.target.SampleRate)
	stopWatching := context.AfterFunc(channel.Context(), func() {
		s.end(newNotFoundError(s.key.sessionID))
		// With this reason the player reconnects, which carries it across a reload of the project.
		s.notifyPlayer(api.MessageTypeClose, api.CloseBody{Reason: api.CloseReasonShutdown})
	})
	context.AfterFunc(s.ctx, func() { stopWatching() })

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.subscription = subscription
}

// getSubscription returns nil unless the session plays a shared channel.
func (s *session) getSubscription() ChannelSubscription {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.subscription
}

// forwardToChannel sends the message of a midi request to the DAW, if the session plays a shared channel.
func (s *session) forwardToChannel(request control.Envelope, packet workerprotocol.EventPacket) {
	if subscription := s.getSubscription(); subscription != nil && request.Type == api.MessageTypeMIDI && s.ctx.Err() == nil {
		subscription.SendMIDI(packet.Events.At(0))
	}
}

// executeOutput opens no sound card for a shared channel, which its DAW plays in every route.
func (s *session) executeOutput(next task) error {
	if s.getSubscription() == nil {
		return s.executeInWorker(next)
	}
	next.sendReply(next.request.Body)
	return nil
}

// sharedAudioSocket makes the DAW the session's clock: the requests come from the channel, and the player
// receives their answers as pushed blocks.
type sharedAudioSocket struct {
	playerSocket AudioSocket
	subscription ChannelSubscription
	ctx          context.Context
	cancel       context.CancelFunc
}

func newSharedAudioSocket(playerSocket AudioSocket, subscription ChannelSubscription) *sharedAudioSocket {
	ctx, cancel := context.WithCancel(context.Background())
	subscription.DiscardAudio()
	// Reading detects the socket's end. The player's own requests are ignored.
	go func() {
		defer cancel()
		for {
			if _, err := playerSocket.ReadMessage(); err != nil {
				return
			}
		}
	}()
	return &sharedAudioSocket{playerSocket: playerSocket, subscription: subscription, ctx: ctx, cancel: cancel}
}

func (s *sharedAudioSocket) ReadMessage() ([]byte, error) {
	return s.subscription.ReadRequest(s.ctx)
}

func (s *sharedAudioSocket) WriteMessage(block []byte) error {
	audiomessage.MarkPushed(block)
	return s.playerSocket.WriteMessage(block)
}

func (s *sharedAudioSocket) Close() error {
	s.cancel()
	return s.playerSocket.Close()
}
