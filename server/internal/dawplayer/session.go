package dawplayer

import (
	"context"
	"errors"
	"slices"
	"time"

	"plughop/server/api"
	"plughop/server/api/dawapi"
	"plughop/server/internal/control"
	"plughop/server/internal/dawprotocol"
	"plughop/server/internal/remote"
)

const (
	// openTimeout lets the host load every instance of a large project at once.
	openTimeout = 30 * time.Second
	// reconnectDelay is also the time in which the host's reason for closing the audio socket can arrive.
	reconnectDelay = 250 * time.Millisecond
	// refusalRetryDelay applies while the host lacks the plugin, its helper or a free session.
	refusalRetryDelay = 5 * time.Second
	// A plugin is restarted at most maxRestartCount times within crashWindow.
	maxRestartCount = 3
	crashWindow     = 5 * time.Minute

	hostMissingStatus = "Host device not found"
)

var (
	errNotOpen = api.Errorf(api.ErrorCodeSessionNotFound, "The plugin is not open")
	// errConnectionReplaced and errInterrupted end an attachment whose session is to be opened again.
	errConnectionReplaced = errors.New("the connection was replaced")
	errInterrupted        = errors.New("the session was interrupted")
	errStoppedByOwner     = errors.New("the host's owner stopped the session")
)

// session keeps one plugin open on one device. Its fields belong to its goroutine.
type session struct {
	player *Player
	// ctx ends, with the Player's mutex held, when another session replaces this one.
	ctx        context.Context
	id         api.UUID
	deviceID   api.UUID
	pluginID   api.PluginID
	pluginName string
	crashTimes []time.Time
}

func (p *Player) startSessionLocked(sessionID api.UUID) {
	p.stopSession()
	state := p.pluginState
	s := &session{player: p, id: sessionID, deviceID: state.HostDeviceID, pluginID: state.PluginID, pluginName: state.PluginName}
	s.ctx, p.stopSession = context.WithCancel(p.ctx)
	p.stream.Store(nil)
	p.attachment, p.state, p.status = nil, dawapi.DawInstanceStateLoading, s.getLoadingStatus()
	go s.run()
}

func (s *session) run() {
	directory := s.player.config.Directory
	defer directory.Acquire()()
	for isRetrying := true; isRetrying && s.ctx.Err() == nil; {
		_, peersChanged := directory.WatchPeers()
		peer, connection, connectionChanged := s.findConnection()
		if connection != nil {
			isRetrying = s.waitAfterFailure(peer, s.serveAttachment(peer, connection, connectionChanged))
			continue
		}
		s.setStatus(dawapi.DawInstanceStateWaiting, describeMissingHost(peer))
		select {
		case <-s.ctx.Done():
		case <-peersChanged:
		}
	}
	if _, connection, _ := s.findConnection(); connection != nil {
		closeSession(connection, s.id)
	}
}

func (s *session) findConnection() (peer *remote.Peer, connection *remote.Connection, changed <-chan struct{}) {
	if peer = s.player.config.Directory.FindPeer(s.deviceID); peer != nil {
		connection, changed = peer.WatchConnection()
	}
	return peer, connection, changed
}

func describeMissingHost(peer *remote.Peer) dawprotocol.Status {
	if peer == nil {
		return dawprotocol.Status{Text: hostMissingStatus}
	}
	switch device := peer.GetDevice(); {
	case device.Status == remote.StatusLost:
		return dawprotocol.Status{Text: hostMissingStatus}
	case device.ProtocolVersion != api.ProtocolVersion:
		return dawprotocol.Status{Text: device.Name + " has another version of Plughop. Update both."}
	case !device.IsPaired:
		return dawprotocol.Status{Text: "Not paired with " + device.Name, WindowAction: "pair"}
	default:
		return dawprotocol.Status{Text: hostMissingStatus}
	}
}

// waitAfterFailure shows why an attachment ended, and returns false if only the producer may retry.
func (s *session) waitAfterFailure(peer *remote.Peer, err error) (isRetrying bool) {
	refusal, isRefusal := errors.AsType[*api.ErrorBody](err)
	switch {
	case errors.Is(err, errConnectionReplaced):
		return true
	case errors.Is(err, errStoppedByOwner):
		s.reportFailure("Stopped on " + peer.GetDevice().Name)
		return false
	case !isRefusal || errors.Is(err, remote.ErrConnectionClosed) || refusal.Code == api.ErrorCodeSessionNotFound:
		return sleepUnlessDone(s.ctx, reconnectDelay)
	case refusal.Code != api.ErrorCodePluginCrashed:
		s.reportFailure(refusal.Message)
		return sleepUnlessDone(s.ctx, refusalRetryDelay)
	}

	s.player.config.Logger.Warn("a DAW instance's plugin crashed", "pluginId", s.pluginID, "error", err)
	s.crashTimes = slices.DeleteFunc(append(s.crashTimes, time.Now()), func(crashTime time.Time) bool { return time.Since(crashTime) > crashWindow })
	if len(s.crashTimes) > maxRestartCount {
		s.reportFailure(s.pluginName + " keeps crashing. Your sound is kept.")
		return false
	}
	return true
}

// updatePlayer calls update with the Player's mutex held, unless the session has been replaced.
func (s *session) updatePlayer(update func()) {
	defer s.player.reportChange()
	s.player.mutex.Lock()
	defer s.player.mutex.Unlock()
	if s.ctx.Err() == nil {
		update()
	}
}

func (s *session) setStatus(state dawapi.DawInstanceState, status dawprotocol.Status) {
	s.updatePlayer(func() { s.player.state, s.player.status = state, status })
}

func (s *session) reportFailure(text string) {
	s.setStatus(dawapi.DawInstanceStateFailed, dawprotocol.Status{Text: text})
}

func (s *session) getLoadingStatus() dawprotocol.Status {
	return dawprotocol.Status{Text: "Loading " + s.pluginName + "…"}
}

// createOpenMessage includes the saved sound if it belongs to pluginID. A resume keeps the host's notes,
// because requestRelay repeats the releases on each new stream.
func (p *Player) createOpenMessage(sessionID api.UUID, pluginID api.PluginID) control.Message {
	request := api.OpenRequest{PluginID: pluginID, SampleRate: int(p.config.Connection.Hello.SampleRate), KeepsNotes: new(true)}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.pluginState != nil && p.pluginState.PluginID == pluginID {
		request.Sounds = []api.Sound{p.pluginState.CreateSound()}
	}
	return control.Message{Type: api.MessageTypeOpen, SessionID: sessionID, Body: request}
}

// findMainInstance passes on the error of the request.
func findMainInstance(response api.OpenResponse, err error) (api.Instance, error) {
	if err != nil {
		return api.Instance{}, err
	}
	if response.Chain == nil || len(response.Chain.Instances) == 0 {
		return api.Instance{}, api.Errorf(api.ErrorCodeInvalidMessage, "the reply to open has no instance")
	}
	return response.Chain.Instances[0], nil
}

// closeSession ignores a failure, after which the host drops the session by its own timeout.
func closeSession(connection *remote.Connection, sessionID api.UUID) {
	connection.SendRequest(control.Message{Type: api.MessageTypeClose, SessionID: sessionID, Body: api.EmptyBody{}}, ignoreReply)
}

func ignoreReply(control.Envelope, error) {}
