package dawshare

import (
	"context"
	"slices"
	"sync"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/heldnotes"
	"plughop/server/internal/plugin"
	"plughop/server/internal/resample"
	"plughop/server/internal/session"
)

// channel is two linked instances. It implements session.SharedChannel.
type channel struct {
	registry                 *Registry
	notesMember, audioMember *Member
	// ctx ends when either instance leaves.
	ctx context.Context
	end context.CancelFunc
	// subscriptions is replaced, never modified.
	subscriptions []*subscription
}

func newChannel(registry *Registry, notesMember, audioMember *Member) *channel {
	ctx, end := context.WithCancel(context.Background())
	return &channel{registry: registry, notesMember: notesMember, audioMember: audioMember, ctx: ctx, end: end}
}

func (c *channel) Context() context.Context {
	return c.ctx
}

func (c *channel) Subscribe(ctx context.Context, sampleRate int) session.ChannelSubscription {
	added := &subscription{
		notesMember:         c.notesMember,
		maxQueuedFrameCount: sampleRate,
		hasAudio:            make(chan struct{}, 1),
		converter:           resample.NewConverter(int(c.audioMember.connection.Hello.SampleRate), sampleRate),
		input:               plugin.NewStereoBuffer(api.MaxFrameCount),
	}
	c.registry.update(func() { c.subscriptions = append(slices.Clone(c.subscriptions), added) })
	context.AfterFunc(ctx, func() {
		added.ReleaseNotes()
		c.registry.update(func() {
			c.subscriptions = slices.DeleteFunc(slices.Clone(c.subscriptions), func(other *subscription) bool { return other == added })
		})
	})
	return added
}

// subscription is one player's use of a channel. It implements session.ChannelSubscription.
type subscription struct {
	notesMember *Member
	// maxQueuedFrameCount is one second of frames. A player that falls further behind loses audio, and delays no other.
	maxQueuedFrameCount int
	hasAudio            chan struct{}

	// mutex guards the fields below it.
	mutex     sync.Mutex
	heldNotes heldnotes.Tracker
	converter *resample.Converter
	input     plugin.StereoBuffer
	// queued holds audio at the player's sample rate.
	queued plugin.StereoBuffer
	// request has the next start frame and the DAW's latest transport.
	request audiomessage.Request
	message []byte
}

func (s *subscription) SendMIDI(event audiomessage.Event) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	message := event.MIDIMessage()
	if len(s.notesMember.events) >= maxQueuedEventCount && !s.heldNotes.IsRelease(message) {
		return
	}
	s.heldNotes.RecordEvent(message)
	s.notesMember.queueEvent(event)
}

func (s *subscription) ReleaseNotes() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for release := range s.heldNotes.Releases {
		s.notesMember.queueEvent(audiomessage.NewMIDIEvent(release))
	}
	s.heldNotes = heldnotes.Tracker{}
}

func (s *subscription) DiscardAudio() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.removeQueuedFramesLocked(len(s.queued[0]))
}

func (s *subscription) ReadRequest(ctx context.Context) ([]byte, error) {
	for ctx.Err() == nil {
		if message := s.takeRequest(); message != nil {
			return message, nil
		}
		select {
		case <-ctx.Done():
		case <-s.hasAudio:
		}
	}
	return nil, ctx.Err()
}

// takeRequest returns nil if no audio is queued.
func (s *subscription) takeRequest() []byte {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	frameCount := min(len(s.queued[0]), api.MaxFrameCount)
	if frameCount == 0 {
		return nil
	}
	s.request.FrameCount = frameCount
	s.request.Input = audiomessage.AppendSamples(s.request.Input[:0], s.queued.Slice(0, frameCount))
	s.message = audiomessage.AppendRequest(s.message[:0], s.request)
	s.request.StartFrame += int64(frameCount)
	s.removeQueuedFramesLocked(frameCount)
	return s.message
}

// queueAudio never waits for the player.
func (s *subscription) queueAudio(request audiomessage.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.queued[0]) > s.maxQueuedFrameCount {
		s.removeQueuedFramesLocked(len(s.queued[0]))
	}
	input := s.input.Slice(0, request.Input.FrameCount())
	request.Input.CopyTo(input, 0)
	for channelIndex, samples := range s.converter.Convert(input) {
		s.queued[channelIndex] = append(s.queued[channelIndex], samples...)
	}
	s.request.HasTransport, s.request.Transport = request.HasTransport, request.Transport
	select {
	case s.hasAudio <- struct{}{}:
	default:
	}
}

func (s *subscription) removeQueuedFramesLocked(frameCount int) {
	for channelIndex := range s.queued {
		s.queued[channelIndex] = slices.Delete(s.queued[channelIndex], 0, frameCount)
	}
}
