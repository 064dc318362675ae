package dawshare

import (
	"context"
	"slices"
	"sync"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/engine"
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
		notesMember:    c.notesMember,
		maxQueuedCount: sampleRate,
		hasAudio:       make(chan struct{}, 1),
		converter:      resample.NewConverter(int(c.audioMember.connection.Hello.SampleRate), sampleRate),
		input:          engine.NewBuffer(api.MaxFrameCount),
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
	// maxQueuedCount is one second of frames. A player that falls further behind loses audio, and delays no other.
	maxQueuedCount int
	hasAudio       chan struct{}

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
	s.heldNotes.RecordEvent(event)
	s.notesMember.queueEvent(event)
}

func (s *subscription) ReleaseNotes() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	releases := s.heldNotes.AppendReleases(nil)
	for index := range releases.Len() {
		s.notesMember.queueEvent(releases.At(index))
	}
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
	s.request.Input = audiomessage.AppendSamples(s.request.Input[:0], truncateBuffer(s.queued, frameCount))
	s.message = audiomessage.AppendRequest(s.message[:0], s.request)
	s.request.StartFrame += int64(frameCount)
	s.removeQueuedFramesLocked(frameCount)
	return s.message
}

// queueAudio never waits for the player.
func (s *subscription) queueAudio(request audiomessage.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.queued[0]) > s.maxQueuedCount {
		s.removeQueuedFramesLocked(len(s.queued[0]))
	}
	input := truncateBuffer(s.input, request.Input.FrameCount())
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

func truncateBuffer(buffer plugin.StereoBuffer, frameCount int) plugin.StereoBuffer {
	return plugin.StereoBuffer{buffer[0][:frameCount], buffer[1][:frameCount]}
}
