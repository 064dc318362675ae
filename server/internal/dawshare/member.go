package dawshare

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"plughop/server/api/dawapi"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/dawprotocol"
	"plughop/server/internal/dawstate"
	"plughop/server/internal/heldnotes"
)

const (
	// maxQueuedEventCount is reached only while the DAW processes no audio. Further events are dropped,
	// except those that end a held note or pedal, for which eventQueueCapacity has a reserve.
	maxQueuedEventCount = 4096
	eventQueueCapacity  = maxQueuedEventCount + heldnotes.MaxReleaseCount
)

// Member is one Plughop Share instance.
type Member struct {
	registry   *Registry
	connection *dawprotocol.Connection
	events     chan audiomessage.Event

	// share is replaced, never modified. It is nil while the project's state is unreadable.
	share              *dawstate.Share
	dawName, trackName string
}

// AddMember restores an instance from document, and serves it until ctx ends.
func (r *Registry) AddMember(ctx context.Context, connection *dawprotocol.Connection, document []byte, report dawprotocol.Report) *Member {
	saved, err := dawstate.ParseDocument(document)
	if err != nil {
		r.logger.Warn("cannot read the project's state", "error", err)
	}
	member := &Member{
		registry:   r,
		connection: connection,
		events:     make(chan audiomessage.Event, eventQueueCapacity),
		share:      saved.Share,
		dawName:    report.DawName.String(),
		trackName:  report.TrackName.String(),
	}
	r.update(func() {
		if len(document) == 0 {
			member.share = r.createShareLocked(member)
		}
		r.members = append(r.members, member)
	})
	context.AfterFunc(ctx, func() {
		r.update(func() { r.members = slices.DeleteFunc(r.members, func(other *Member) bool { return other == member }) })
	})
	go member.sendUpdates(ctx, saved.Share)
	go member.sendEvents(ctx)
	go member.forwardAudio()
	return member
}

// SetTrackName changes the name of a channel that the producer has not named.
func (m *Member) SetTrackName(trackName string) {
	m.registry.update(func() { m.trackName = trackName })
}

// Describe sets the fields of instance that a Member knows.
func (m *Member) Describe(instance *dawapi.DawInstance) {
	m.registry.mutex.Lock()
	defer m.registry.mutex.Unlock()
	state, status := m.getStatusLocked()
	instance.State, instance.Status = state, status.Text
	if m.share != nil {
		instance.Share = &dawapi.ShareSettings{ChannelID: m.share.ChannelID, Name: m.share.Name, Role: dawapi.ShareRoleNotes}
		if m.share.IsAfterSynth {
			instance.Share.Role = dawapi.ShareRoleAudio
		}
	}
}

func (m *Member) getChannelNameLocked() string {
	return cmp.Or(m.share.Name, m.trackName, defaultChannelName)
}

// findChannelLocked returns nil unless the member is linked.
func (m *Member) findChannelLocked() *channel {
	if !m.registry.isActiveMemberLocked(m) {
		return nil
	}
	return m.registry.channels[m.share.ChannelID]
}

func (m *Member) getStatusLocked() (dawapi.DawInstanceState, dawprotocol.Status) {
	if m.share == nil {
		return dawapi.DawInstanceStateFailed, dawprotocol.Status{Text: dawstate.UnreadableStatus}
	}
	side, otherSide := "Before", "after"
	if m.share.IsAfterSynth {
		side, otherSide = "After", "before"
	}
	switch linked := m.findChannelLocked(); {
	case !m.registry.isActiveMemberLocked(m):
		return dawapi.DawInstanceStateIncomplete, dawprotocol.Status{Text: "This is a copy of another Plughop Share", WindowAction: "link it"}
	case linked == nil:
		return dawapi.DawInstanceStateIncomplete, dawprotocol.Status{Text: fmt.Sprintf("Add a second Plughop Share %s the synth", otherSide)}
	default:
		text := fmt.Sprintf("%s the synth, shared as “%s”", side, linked.notesMember.getChannelNameLocked())
		return dawapi.DawInstanceStateOpen, dawprotocol.Status{Text: text}
	}
}

// listSubscriptions returns the players that hear this member's audio. The caller must not modify the result.
func (m *Member) listSubscriptions() []*subscription {
	m.registry.mutex.Lock()
	defer m.registry.mutex.Unlock()
	if linked := m.findChannelLocked(); linked != nil && linked.audioMember == m {
		return linked.subscriptions
	}
	return nil
}

// sendUpdates sends a document only once the settings are no longer savedShare.
func (m *Member) sendUpdates(ctx context.Context, savedShare *dawstate.Share) {
	for {
		_, changed := m.registry.changes.Watch()
		update := dawprotocol.Update{HasPlayers: len(m.listSubscriptions()) > 0}
		m.registry.mutex.Lock()
		share := m.share
		_, update.Status = m.getStatusLocked()
		m.registry.mutex.Unlock()

		var err error
		if share != savedShare {
			savedShare = share
			update.Document, err = dawstate.Document{Share: share}.Encode()
		}
		if err != nil || m.connection.WriteUpdate(update) != nil {
			return
		}
		select {
		case <-ctx.Done():
			return
		case <-changed:
		}
	}
}

// queueEvent never blocks.
func (m *Member) queueEvent(event audiomessage.Event) {
	select {
	case m.events <- event:
	default:
	}
}

func (m *Member) sendEvents(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case event := <-m.events:
			m.connection.WriteAudio(audiomessage.AppendRequest(nil, audiomessage.Request{FrameCount: 1, Events: audiomessage.AppendEvent(nil, event)}))
		}
	}
}

func (m *Member) forwardAudio() {
	defer m.connection.Close()
	for {
		request, err := m.connection.ReadRequest()
		if err != nil {
			return
		}
		for _, subscriber := range m.listSubscriptions() {
			subscriber.queueAudio(request)
		}
	}
}
