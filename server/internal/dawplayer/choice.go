package dawplayer

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/dawprotocol"
	"plughop/server/internal/dawstate"
	"plughop/server/internal/remote"
)

// wifiLinkLatencyMs covers the 99.9th percentile of the round trip on a quiet Wi-Fi network.
const wifiLinkLatencyMs = 40

// ChoosePlugin replaces the session once the new plugin is open, so a failure changes nothing. The same
// plugin keeps its sound and slots, on any device.
func (p *Player) ChoosePlugin(deviceID api.UUID, pluginID api.PluginID) error {
	p.choiceMutex.Lock()
	defer p.choiceMutex.Unlock()
	defer p.config.Directory.Acquire()()
	ctx, cancel := context.WithTimeout(p.ctx, openTimeout)
	defer cancel()

	peer := p.config.Directory.FindPeer(deviceID)
	if peer == nil {
		return api.Errorf(api.ErrorCodeNotFound, hostMissingStatus)
	}
	connection, err := peer.Connect(ctx)
	if err != nil {
		return err
	}
	if err := p.checkPluginKind(ctx, connection, pluginID); err != nil {
		return err
	}

	sessionID := uuid.NewString()
	response, err := remote.Request[api.OpenResponse](ctx, connection, p.createOpenMessage(sessionID, pluginID))
	instance, err := findMainInstance(response, err)
	if err != nil {
		closeSession(connection, sessionID)
		if errors.Is(err, context.DeadlineExceeded) {
			return remote.ErrUnreachable
		}
		return err
	}
	// A gated bundle has a provisional id until the helper has read it, and a resume must repeat the first id.
	if instance.PluginID != pluginID {
		closeSession(connection, sessionID)
		sessionID = uuid.NewString()
	}
	p.commitChoice(peer.GetDevice(), sessionID, instance, len(response.Chain.Problems) > 0)
	return nil
}

func (p *Player) checkPluginKind(ctx context.Context, connection *remote.Connection, pluginID api.PluginID) error {
	list, err := remote.Request[api.PluginList](ctx, connection, control.Message{Type: api.MessageTypeList, Body: api.EmptyBody{}})
	index := slices.IndexFunc(list.Plugins, func(entry api.PluginEntry) bool { return entry.ID == pluginID })
	// The reply to `open` tells why a plugin is not listed.
	if err != nil || index < 0 {
		return err
	}
	entry, isEffect := list.Plugins[index], p.config.Connection.Hello.Kind == dawprotocol.KindEffect
	switch {
	case entry.Format == api.PluginFormatShared:
		return api.Errorf(api.ErrorCodeInvalidMessage, "%s is a shared channel, which a DAW cannot play", entry.Name)
	case isEffect && entry.Kind == api.PluginKindInstrument:
		return api.Errorf(api.ErrorCodeInvalidMessage, "%s is an instrument. Use Plughop Remote for it.", entry.Name)
	case !isEffect && entry.Kind == api.PluginKindEffect:
		return api.Errorf(api.ErrorCodeInvalidMessage, "%s is an effect. Use Plughop Effect for it.", entry.Name)
	}
	return nil
}

// commitChoice starts a session that resumes sessionID.
func (p *Player) commitChoice(device remote.Device, sessionID api.UUID, instance api.Instance, isStateRefused bool) {
	defer p.reportChange()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if device.Link == remote.LinkWifi && (p.pluginState == nil || p.pluginState.HostDeviceID != device.ID) {
		p.latency.LinkMs = max(p.latency.LinkMs, wifiLinkLatencyMs)
	}
	if p.pluginState == nil || p.pluginState.PluginID != instance.PluginID {
		p.pluginState = dawstate.NewPluginState(instance)
		p.setPluginLatencyLocked(instance.LatencyFrames)
		p.requestExport()
	}
	p.pluginState.HostDeviceID, p.pluginState.HostDeviceName = device.ID, device.Name
	p.isDocumentStale, p.isStateRefused, p.isBounceIncomplete, p.exportError = true, isStateRefused, false, nil
	p.adoptInstanceLocked(instance)
	p.startSessionLocked(sessionID)
}
