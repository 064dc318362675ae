// Package dawshare serves Plughop Share. It links the instances before and after a DAW's synth into a
// channel, which players open like any instrument.
package dawshare

import (
	"cmp"
	"log/slog"
	"slices"
	"strings"
	"sync"

	"github.com/google/uuid"

	"plughop/server/api"
	"plughop/server/internal/dawstate"
	"plughop/server/internal/observable"
	"plughop/server/internal/plugin"
	"plughop/server/internal/printable"
	"plughop/server/internal/session"
)

const defaultChannelName = "DAW channel"

// Registry holds every Share instance of this computer. It is safe for concurrent use.
type Registry struct {
	publish func([]session.InstalledPlugin)
	logger  *slog.Logger
	changes observable.Value[struct{}]

	// mutex guards the fields below it, and the mutable fields of each Member and channel.
	mutex sync.Mutex
	// members is in the order of arrival.
	members []*Member
	// channels holds the channels that have both of their instances.
	channels map[api.UUID]*channel
}

// NewRegistry returns a Registry that calls publish with its channels after each change.
func NewRegistry(publish func([]session.InstalledPlugin), logger *slog.Logger) *Registry {
	return &Registry{publish: publish, logger: logger, channels: map[api.UUID]*channel{}}
}

// update calls change with the mutex held, and then derives the channels from the members.
func (r *Registry) update(change func()) {
	defer r.changes.Set(struct{}{})
	r.mutex.Lock()
	defer r.mutex.Unlock()
	change()

	for id, current := range r.channels {
		if current.notesMember != r.findActiveMemberLocked(id, false) || current.audioMember != r.findActiveMemberLocked(id, true) {
			current.end()
			delete(r.channels, id)
		}
	}
	var plugins []session.InstalledPlugin
	for _, member := range r.members {
		audioMember := r.findLinkedMemberLocked(member)
		if audioMember == nil || member.share.IsAfterSynth {
			continue
		}
		id := member.share.ChannelID
		if r.channels[id] == nil {
			r.channels[id] = newChannel(r, member, audioMember)
		}
		plugins = append(plugins, session.InstalledPlugin{SharedChannel: r.channels[id], Descriptor: plugin.Descriptor{
			ID:     plugin.FormatID(api.PluginFormatShared, id),
			Name:   member.getChannelNameLocked(),
			Vendor: member.dawName,
			Kind:   api.PluginKindInstrument,
			Format: api.PluginFormatShared,
		}})
	}
	r.publish(plugins)
}

// findActiveMemberLocked returns the first member with that channel and role, or nil. A copy of it, as on a
// duplicated track, has no function until the producer links it anew.
func (r *Registry) findActiveMemberLocked(channelID api.UUID, isAfterSynth bool) *Member {
	for _, member := range r.members {
		if member.share != nil && member.share.ChannelID == channelID && member.share.IsAfterSynth == isAfterSynth {
			return member
		}
	}
	return nil
}

func (r *Registry) isActiveMemberLocked(member *Member) bool {
	return member.share != nil && r.findActiveMemberLocked(member.share.ChannelID, member.share.IsAfterSynth) == member
}

// findLinkedMemberLocked returns the instance that member is linked to, or nil.
func (r *Registry) findLinkedMemberLocked(member *Member) *Member {
	if !r.isActiveMemberLocked(member) {
		return nil
	}
	return r.findActiveMemberLocked(member.share.ChannelID, !member.share.IsAfterSynth)
}

// createShareLocked links a newly inserted instance to the latest single one on its track, or starts a channel.
func (r *Registry) createShareLocked(added *Member) *dawstate.Share {
	for _, member := range slices.Backward(r.members) {
		isSameTrack := member.connection.Hello.ProcessID == added.connection.Hello.ProcessID &&
			cmp.Or(added.trackName, member.trackName) == member.trackName
		if isSameTrack && r.isActiveMemberLocked(member) && r.findLinkedMemberLocked(member) == nil {
			return createLinkedShare(*member.share)
		}
	}
	return &dawstate.Share{ChannelID: uuid.NewString()}
}

func createLinkedShare(share dawstate.Share) *dawstate.Share {
	share.IsAfterSynth = !share.IsAfterSynth
	return &share
}

// Configure replaces the member's settings. If the channel stays the same, its other instance follows.
func (m *Member) Configure(share dawstate.Share) {
	share.Name = strings.TrimSpace(printable.SanitizeText(share.Name))
	if !printable.HasVisibleCharacter(share.Name) {
		share.Name = ""
	}
	m.registry.update(func() {
		if linkedMember := m.registry.findLinkedMemberLocked(m); linkedMember != nil && share.ChannelID == m.share.ChannelID {
			linkedMember.share = createLinkedShare(share)
		}
		m.share = &share
	})
}
