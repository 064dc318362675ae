// Package dawplayer serves one Plughop Remote or Plughop Effect: it keeps a session open on the chosen host,
// relays the DAW's blocks, and keeps the project's state and the DAW's slots current.
package dawplayer

import (
	"cmp"
	"context"
	"crypto/sha256"
	"log/slog"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"

	"plughop/server/api/dawapi"
	"plughop/server/internal/dawprotocol"
	"plughop/server/internal/dawstate"
	"plughop/server/internal/observable"
	"plughop/server/internal/remote"
)

// Config holds the dependencies of a Player.
type Config struct {
	Connection *dawprotocol.Connection
	Directory  *remote.Directory
	Logger     *slog.Logger
}

// Player is safe for concurrent use.
type Player struct {
	config Config
	ctx    context.Context
	// changes wakes sendUpdates, and a bounce that waits for the host.
	changes        observable.Value[struct{}]
	exportRequests chan struct{}
	// stream is nil while no host takes render requests.
	stream atomic.Pointer[audioStream]
	// choiceMutex serializes ChoosePlugin.
	choiceMutex sync.Mutex

	// mutex guards the fields below it and those of attachment. It is not held during I/O.
	mutex sync.Mutex
	// pluginState is nil until a plugin is chosen.
	pluginState *dawstate.PluginState
	// isStateRefused is set if the plugin could not load StateBlob, which its own state must then not replace.
	isStateRefused     bool
	exportError        error
	isDocumentStale    bool
	isBounceIncomplete bool
	latency            dawprotocol.Latency
	slots              [dawprotocol.SlotCount]slotState
	state              dawapi.DawInstanceState
	status             dawprotocol.Status
	stopSession        context.CancelFunc
	// attachment is nil unless the session is open.
	attachment *attachment
	openCount  int
}

// Start restores saved, and serves the instance until ctx ends.
func Start(ctx context.Context, config Config, saved dawprotocol.State) *Player {
	p := &Player{
		config:         config,
		ctx:            ctx,
		exportRequests: make(chan struct{}, 1),
		latency:        saved.Latency,
		state:          dawapi.DawInstanceStateIncomplete,
		status:         dawprotocol.Status{Text: "No plugin chosen", WindowAction: "choose one"},
		stopSession:    func() {},
	}
	document, err := dawstate.ParseDocument(saved.Document)
	if err != nil {
		config.Logger.Warn("cannot read the project's state", "error", err)
		p.state, p.status = dawapi.DawInstanceStateFailed, dawprotocol.Status{Text: dawstate.UnreadableStatus}
	}

	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.pluginState = document.PluginState
	p.restoreSlotsLocked(saved.SlotValues)
	if p.pluginState != nil {
		p.startSessionLocked(uuid.NewString())
	}
	go p.sendUpdates(sha256.Sum256(saved.Document))
	go p.forwardRequests()
	go p.exportSounds()
	return p
}

// Describe sets the fields of instance that a Player knows.
func (p *Player) Describe(instance *dawapi.DawInstance) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	instance.State, instance.Status = p.state, p.getStatusLocked().Text
	instance.Player = &dawapi.DawPlayer{LinkLatencyMs: int(p.latency.LinkMs), OpenCount: p.openCount, HasWarning: p.findWarningLocked() != ""}
	if state := p.pluginState; state != nil {
		instance.Player.Plugin = &dawapi.ChosenPlugin{
			DeviceID:   state.HostDeviceID,
			DeviceName: state.HostDeviceName,
			PluginID:   state.PluginID,
			Name:       state.PluginName,
			ParamMap:   slices.Clone(state.ParamMap),
		}
	}
}

// SetLinkLatency takes a value within the range of api/daw.yaml.
func (p *Player) SetLinkLatency(linkLatencyMs int) {
	defer p.reportChange()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.latency.LinkMs = uint32(linkLatencyMs)
}

func (p *Player) setPluginLatencyLocked(frameCount int) {
	p.latency.PluginFrames = uint32(min(max(frameCount, 0), dawprotocol.MaxPluginLatencyFrames))
}

func (p *Player) reportChange() {
	p.changes.Set(struct{}{})
}

func (p *Player) getStatusLocked() dawprotocol.Status {
	if p.state != dawapi.DawInstanceStateOpen {
		return p.status
	}
	return dawprotocol.Status{Text: cmp.Or(p.findWarningLocked(), p.pluginState.PluginName+" on "+p.pluginState.HostDeviceName)}
}

// findWarningLocked returns the problem of an open session, or "".
func (p *Player) findWarningLocked() string {
	switch {
	case p.state != dawapi.DawInstanceStateOpen:
		return ""
	case p.isBounceIncomplete:
		return "The last bounce is missing sound, because the host did not answer"
	case p.exportError != nil:
		return "Only the parameters can be saved. " + p.exportError.Error()
	case p.isStateRefused:
		return "Only the parameters were restored. The saved sound is kept until you edit it."
	default:
		return ""
	}
}
