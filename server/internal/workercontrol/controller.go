// Package workercontrol is the main thread of a session worker. It loads the plugins, executes the
// server's commands in order, and reports what the plugins change by themselves.
package workercontrol

import (
	"encoding/json"
	"fmt"
	"io"
	"time"

	"plughop/server/api"
	"plughop/server/internal/engine"
	"plughop/server/internal/plugin"
	"plughop/server/internal/workerprotocol"
)

// pollInterval is the rate at which plugins expect their timers and windows to be served.
const pollInterval = time.Second / 60

// SoundCardDrainDuration is how long a device needs after SoundCard.Close to play the buffered fade.
const SoundCardDrainDuration = 200 * time.Millisecond

// AudioLoop is the running audio thread.
type AudioLoop interface {
	OpenSoundCard(outputName string) (SoundCard, error)
	// MeasureRender is safe for concurrent use.
	MeasureRender() (realTimeDuration, offlineDuration time.Duration)
}

// SoundCard is the host's sound output while it is the session's clock.
type SoundCard interface {
	// HasFailed reports that the device no longer asks for audio.
	HasFailed() bool
	// Close fades out. Render requests are answered again once it returns.
	Close()
}

// Config holds the dependencies of Run.
type Config struct {
	Socket         io.ReadWriter
	Options        workerprotocol.SessionOptions
	NewLoader      func(format api.PluginFormat) (plugin.Loader, error)
	StartAudioLoop func(renderer *engine.Engine) (AudioLoop, error)
}

type controller struct {
	config  Config
	channel *channel
	loaders map[api.PluginFormat]plugin.Loader
	// sequence is that of the latest command.
	sequence uint64

	// The fields below are set by the open command, which the server sends first.
	sampleRate int
	engine     *engine.Engine
	audioLoop  AudioLoop
	// plugins holds the main plugin and the effects of effectSlots.
	plugins        map[api.InstanceID]*loadedPlugin
	effectSlots    []api.EffectSlot
	removedEffects []removedEffect
	// soundCard is nil unless the route is there, and windowPlugin is nil unless a window is open.
	soundCard    SoundCard
	windowPlugin *loadedPlugin
}

// Run serves commands until the socket closes, and then closes the plugins. It calls every plugin from
// the calling goroutine, which must be locked to the process's first thread.
func Run(config Config) {
	c := &controller{
		config:  config,
		channel: openChannel(config.Socket),
		loaders: map[api.PluginFormat]plugin.Loader{},
		plugins: map[api.InstanceID]*loadedPlugin{},
	}
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case command, isOpen := <-c.channel.commands:
			if !isOpen {
				c.closeSession()
				return
			}
			c.channel.operationStopwatch.Start()
			c.handleCommand(command)
		case <-ticker.C:
			c.channel.operationStopwatch.Start()
			c.pollSession()
		}
		c.channel.operationStopwatch.Stop()
	}
}

func (c *controller) handleCommand(command workerprotocol.Command) {
	c.sequence = command.Sequence
	c.recordAutomatedValues()
	reply := workerprotocol.Message{Type: command.Type, IsReply: true}
	body, err := c.executeCommand(command)
	if err != nil {
		reply.Error = api.ToErrorBody(err)
	}
	if snapshot, isSnapshot := body.(snapshotReply); isSnapshot {
		reply.States = snapshot.states
	}
	c.sendMessage(reply, body)
}

func (c *controller) executeCommand(command workerprotocol.Command) (any, error) {
	if isOpen := c.audioLoop != nil; isOpen == (command.Type == api.MessageTypeOpen) {
		return nil, fmt.Errorf("command %q is out of order: open must come first and only once", command.Type)
	}
	switch command.Type {
	case api.MessageTypeOpen:
		return callHandler(c.openSession, command)
	case workerprotocol.TypeDescribe:
		return c.describeChain(c.listPlugins(), nil), nil
	case api.MessageTypeEffects:
		return callHandler(c.replaceEffects, command)
	case api.MessageTypeParam:
		return callHandler(c.recordPlayerValues, command)
	case api.MessageTypeParamParse:
		return callHandler(c.parseText, command)
	case api.MessageTypeParamCurve:
		return callHandler(c.computeCurves, command)
	case api.MessageTypeKnobs:
		return callHandler(c.replaceKnobs, command)
	case api.MessageTypePreset:
		return callHandler(c.loadPreset, command)
	case api.MessageTypeSnapshot:
		return callHandler(c.handleSnapshot, command)
	case api.MessageTypeOutput:
		return callHandler(c.routeOutput, command)
	case api.MessageTypeWindow:
		return callHandler(c.selectWindow, command)
	default:
		return nil, fmt.Errorf("command type %q is unknown", command.Type)
	}
}

func callHandler[Body any](handler func(Body, workerprotocol.Command) (any, error), command workerprotocol.Command) (any, error) {
	var body Body
	if err := json.Unmarshal(command.Body, &body); err != nil {
		return nil, api.Errorf(api.ErrorCodeInvalidMessage, "%s body: %v", command.Type, err)
	}
	return handler(body, command)
}

func (c *controller) notifyPlayer(messageType string, body any) {
	c.sendMessage(workerprotocol.Message{Type: messageType}, body)
}

func (c *controller) sendMessage(message workerprotocol.Message, body any) {
	var err error
	if message.Body, err = json.Marshal(body); err != nil {
		message.Error = api.ToErrorBody(err)
	}
	message.ParameterCounts = make(map[api.InstanceID]int, len(c.plugins))
	for id, loaded := range c.plugins {
		message.ParameterCounts[id] = len(loaded.parameters)
	}
	c.channel.send(message)
}

// pollSession allocates nothing unless something changed.
func (c *controller) pollSession() {
	if c.audioLoop == nil {
		return
	}
	c.recordAutomatedValues()
	for _, loaded := range c.plugins {
		c.pollPlugin(loaded)
	}
	c.closeFadedEffects()
	if c.soundCard != nil && c.soundCard.HasFailed() {
		c.closeSoundCard()
		c.notifyPlayer(api.MessageTypeOutput, api.OutputBody{Route: api.OutputRouteHere})
	}
	if c.engine.TakeMIDIOverflow() {
		c.notifyPlayer(api.MessageTypeError, api.Errorf(api.ErrorCodeLimitExceeded,
			"unrendered events exceed the limit of %d, so notes were discarded", engine.EventQueueCapacity))
	}
}

func (c *controller) routeOutput(request api.OutputBody, command workerprotocol.Command) (any, error) {
	if request.Route != api.OutputRouteThere {
		c.closeSoundCard()
	} else if c.soundCard == nil {
		soundCard, err := c.audioLoop.OpenSoundCard(command.SoundOutputName)
		if err != nil {
			return nil, api.WrapError(api.ErrorCodeOutputUnavailable, "The host has no sound output", err)
		}
		c.soundCard = soundCard
	}
	return request, nil
}

func (c *controller) closeSoundCard() {
	if c.soundCard != nil {
		c.soundCard.Close()
		c.soundCard = nil
	}
}

func (c *controller) selectWindow(request api.WindowRequest, _ workerprotocol.Command) (any, error) {
	if request.InstanceID == nil {
		c.closeWindow()
		return api.EmptyBody{}, nil
	}
	loaded, err := c.findPlugin(*request.InstanceID)
	if err != nil || loaded == c.windowPlugin {
		return api.EmptyBody{}, err
	}
	c.closeWindow()
	if err := loaded.plugin.OpenWindow(); err != nil {
		return nil, api.Errorf(api.ErrorCodeWindowUnavailable, "%s could not open its window: %v", loaded.descriptor.Name, err)
	}
	c.windowPlugin = loaded
	return api.EmptyBody{}, nil
}

func (c *controller) closeWindow() {
	if c.windowPlugin != nil {
		c.windowPlugin.plugin.CloseWindow()
		c.windowPlugin = nil
	}
}

func (c *controller) closeSession() {
	if c.soundCard != nil {
		c.closeSoundCard()
		time.Sleep(SoundCardDrainDuration)
	}
	c.closeWindow()
	for _, removed := range c.removedEffects {
		removed.plugin.close()
	}
	for _, loaded := range c.plugins {
		loaded.close()
	}
}
