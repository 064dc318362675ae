package endpoint

import (
	"context"
	"encoding/json"
	"fmt"
	"net/netip"
	"reflect"
	"sync"
	"sync/atomic"
	"time"

	"github.com/coder/websocket"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/devices"
	"plughop/server/internal/printable"
	"plughop/server/internal/session"
)

const (
	// controlIdleTimeout is four of the player's 2 s ping intervals.
	controlIdleTimeout  = 8 * time.Second
	maxWaitingListCount = 16
	// maxFirstMessageBytes holds any `hello`. That message is decoded before the throttle applies.
	maxFirstMessageBytes = 8 << 10
)

// playerLimits belongs to a pairing key, so that a player gains nothing from more sockets.
type playerLimits struct {
	messages control.Throttle
	lists    listThrottle
}

// playerConnection is one authenticated control socket. It implements session.Connection.
type playerConnection struct {
	endpoint      *Endpoint
	connection    *control.Connection
	pairing       devices.Pairing
	handshakeHash []byte
	localAddress  netip.Addr
	sourceAddress netip.Addr
	limits        playerLimits
	listRequests  chan control.Envelope

	// name comes from the player's latest `hello`.
	name atomic.Pointer[string]
	// isRecording admits one database write for `hello` at a time.
	isRecording atomic.Bool
	tasks       sync.WaitGroup
}

func (p *playerConnection) Player() session.Player {
	return session.Player{KeyID: p.pairing.Key.ID, DeviceID: p.pairing.Player.ID, Name: *p.name.Load()}
}

func (p *playerConnection) Send(message control.Message) {
	p.connection.Send(message)
}

func (p *playerConnection) isPaired() bool {
	_, err := p.endpoint.config.Devices.FindPairing(p.pairing.Key.ID)
	return err == nil
}

// serveMessages returns when the socket is closed.
func (p *playerConnection) serveMessages(firstMessage []byte) {
	config := p.endpoint.config
	if err := p.endpoint.addPlayer(p); err != nil {
		p.connection.Close(websocket.StatusGoingAway, err.Error())
		return
	}
	defer p.tasks.Wait()
	defer p.endpoint.removePlayer(p)

	initialInfo := p.endpoint.DescribeDevice(p.localAddress)
	if err := p.handleFirstMessage(firstMessage); err != nil {
		p.connection.Close(websocket.StatusPolicyViolation, "the first message must be a valid hello: "+err.Error())
		return
	}
	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	p.tasks.Go(func() { p.sendDeviceChanges(ctx, initialInfo) })
	p.tasks.Go(func() { p.answerListRequests(ctx) })
	err := p.connection.ReadMessages(p.limits.messages, p.handleMessage)

	config.Sessions.DetachConnection(p)
	config.Logger.Info("player disconnected", "playerName", p.Player().Name)
	if !p.isPaired() {
		// The player may have opened a session while its socket was being closed.
		config.Sessions.CloseUnpairedSessions(p.pairing.Key.ID)
	}
	config.Logger.Debug("control socket closed", "error", err)
	// Every failure but the idle timeout has already closed the socket, with its own reason.
	p.connection.Close(websocket.StatusGoingAway, "no message arrived for "+controlIdleTimeout.String())
}

func (p *playerConnection) handleFirstMessage(message []byte) error {
	if len(message) > maxFirstMessageBytes {
		return fmt.Errorf("it exceeds the limit of %d bytes", maxFirstMessageBytes)
	}
	envelope, err := p.endpoint.decoder.DecodeMessage(message)
	if err != nil {
		return err
	}
	if envelope.Type != api.MessageTypeHello {
		return fmt.Errorf("type is %q", envelope.Type)
	}
	return p.handleHello(envelope)
}

func (p *playerConnection) handleMessage(envelope control.Envelope, err error) {
	if err == nil {
		err = p.dispatchMessage(envelope)
	}
	if err != nil {
		p.connection.Send(envelope.NewErrorReply(err))
	}
}

func (p *playerConnection) dispatchMessage(envelope control.Envelope) error {
	switch envelope.Type {
	case api.MessageTypeHello:
		return p.handleHello(envelope)
	case api.MessageTypePing:
		p.connection.Send(envelope.NewReply(api.EmptyBody{}))
	case api.MessageTypeList:
		return p.queueListRequest(envelope)
	default:
		p.endpoint.config.Sessions.HandleRequest(p, envelope)
	}
	return nil
}

func (p *playerConnection) queueListRequest(envelope control.Envelope) error {
	select {
	case p.listRequests <- envelope:
		return nil
	default:
		return api.Errorf(api.ErrorCodeLimitExceeded, "waiting list requests exceed the limit of %d", maxWaitingListCount)
	}
}

// answerListRequests has its own goroutine, so that no note waits while a list is delayed or encoded.
func (p *playerConnection) answerListRequests(ctx context.Context) {
	catalog := p.endpoint.config.Catalog
	for {
		select {
		case <-ctx.Done():
			return
		case envelope := <-p.listRequests:
			if p.limits.lists.delayList(ctx, catalog.GetView().List) == nil {
				p.connection.Send(envelope.NewReply(catalog.GetView().List))
			}
		}
	}
}

func (p *playerConnection) handleHello(envelope control.Envelope) error {
	var info api.DeviceInfo
	if err := json.Unmarshal(envelope.Body, &info); err != nil {
		return api.Errorf(api.ErrorCodeInvalidMessage, "%v", err)
	}
	if info.ID != p.pairing.Player.ID {
		return api.Errorf(api.ErrorCodeForbidden, "body.id is %s, but the key belongs to device %s", info.ID, p.pairing.Player.ID)
	}
	name := printable.SanitizeText(info.Name)
	hostInfo := p.endpoint.DescribeDevice(p.localAddress)
	if p.name.Swap(&name) == nil {
		p.endpoint.config.Logger.Info("player connected", "playerName", name, "interfaceKind", hostInfo.InterfaceKind)
	}
	p.recordConnection(name)
	p.reportAddress(info)
	p.connection.Send(envelope.NewReply(hostInfo))
	return nil
}

// reportAddress uses the socket's source address, because a phone cannot list the address of its tether.
func (p *playerConnection) reportAddress(info api.DeviceInfo) {
	port := api.DefaultPort
	if len(info.Addresses) > 0 {
		port = info.Addresses[0].Port
	}
	if !p.sourceAddress.IsLoopback() {
		p.endpoint.config.ReportPlayerAddress(netip.AddrPortFrom(p.sourceAddress, uint16(port)))
	}
}

// recordConnection works in the background, because no message may wait for the database.
func (p *playerConnection) recordConnection(name string) {
	if !p.isRecording.CompareAndSwap(false, true) {
		return
	}
	p.tasks.Go(func() {
		defer p.isRecording.Store(false)
		if err := p.endpoint.config.Devices.RecordConnection(context.Background(), p.pairing.Key.ID, name); err != nil {
			p.endpoint.config.Logger.Debug("cannot record the connection", "error", err)
		}
	})
}

// sendDeviceChanges sends an unsolicited `hello` whenever the host's description changes.
func (p *playerConnection) sendDeviceChanges(ctx context.Context, sentInfo api.DeviceInfo) {
	for {
		_, identityChanged := p.endpoint.config.WatchIdentity()
		_, catalogChanged := p.endpoint.config.Catalog.WatchView()
		_, addressesChanged := p.endpoint.listeners.addresses.Watch()
		if info := p.endpoint.DescribeDevice(p.localAddress); !reflect.DeepEqual(info, sentInfo) {
			p.connection.Send(control.Message{Type: api.MessageTypeHello, Body: info})
			sentInfo = info
		}
		select {
		case <-ctx.Done():
			return
		case <-identityChanged:
		case <-catalogChanged:
		case <-addressesChanged:
		}
	}
}
