package remote

import (
	"context"
	"encoding/json"
	"time"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/securesocket"
)

// handoverOverlap keeps a replaced connection open, so that its sessions play until they have resumed.
const handoverOverlap = 2 * time.Second

// Connect returns the current Connection or opens one. It fails with ErrNotPaired, ErrUnreachable or
// the code incompatible_version.
func (p *Peer) Connect(ctx context.Context) (*Connection, error) {
	if connection := p.connection.Get(); connection != nil {
		return connection, nil
	}
	_, err := p.raceRoutes(ctx, p.connectThrough)
	if connection := p.connection.Get(); connection != nil {
		return connection, nil
	}
	if err == nil {
		err = ErrUnreachable
	}
	return nil, err
}

// raceRoutes probes the candidate routes together, and returns the first on which use then succeeds. If
// none does, the error is the device's own refusal or ErrUnreachable.
func (p *Peer) raceRoutes(ctx context.Context, use func(*route) error) (*route, error) {
	type outcome struct {
		candidate *route
		err       error
	}
	candidates := p.listCandidateRoutes()
	outcomes := make(chan outcome, len(candidates))
	for _, candidate := range candidates {
		go func() {
			err := p.probeRoute(p.ctx, candidate)
			if err == nil {
				err = use(candidate)
			}
			outcomes <- outcome{candidate, err}
		}()
	}

	var failure error = ErrUnreachable
	for range candidates {
		select {
		case <-ctx.Done():
			return nil, failure
		case result := <-outcomes:
			// Without a key every route fails alike, so there is no reason to wait for the dead ones.
			if result.err == nil || hasErrorCode(result.err, api.ErrorCodeNotPaired) && len(p.directory.listKeys(p.id)) == 0 {
				return result.candidate, result.err
			}
			if !hasErrorCode(result.err, ErrorCodeUnreachable, api.ErrorCodeInternal, api.ErrorCodeInvalidMessage) {
				failure = result.err
			}
		}
	}
	return nil, failure
}

// connectIfPaired does not repeat a handshake that target has refused.
func (p *Peer) connectIfPaired(target *route) {
	p.mutex.Lock()
	hasRefusedKeys := target.hasRefusedKeys
	p.mutex.Unlock()
	if hasRefusedKeys || len(p.directory.listKeys(p.id)) == 0 {
		return
	}
	if err := p.connectThrough(target); err != nil {
		p.directory.config.Logger.Debug("cannot connect", "deviceId", p.id, "address", target.Address, "error", err)
	}
}

// connectThrough dials target if that would improve on the current connection.
func (p *Peer) connectThrough(target *route) error {
	if err := checkProtocolVersion(p.GetDevice()); err != nil {
		return err
	}
	_, err, _ := p.pendingTasks.Do(target.Address.String(), func() (any, error) {
		p.mutex.Lock()
		isImprovement := p.isImprovementLocked(target)
		p.mutex.Unlock()
		if !isImprovement {
			return nil, nil
		}
		return nil, p.dialRoute(target)
	})
	return err
}

func (p *Peer) dialRoute(target *route) error {
	keyCount := len(p.directory.listKeys(p.id))
	socket, err := p.dialWithEachKey(target)

	defer p.directory.reportChange()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	// A pairing may have added a key during the dial.
	target.hasRefusedKeys = hasErrorCode(err, api.ErrorCodeNotPaired) && keyCount == len(p.directory.listKeys(p.id))
	if err != nil {
		return err
	}
	// The current connection may have recovered, or another dial may have won, in the meantime.
	if p.isImprovementLocked(target) {
		p.activateSocketLocked(socket, target)
	} else {
		socket.Abort()
	}
	return nil
}

// dialWithEachKey tries the newest key first. A refusal is not authenticated, so it deletes no key.
func (p *Peer) dialWithEachKey(target *route) (*ControlSocket, error) {
	for _, key := range p.directory.listKeys(p.id) {
		socket, err := socketDialer{
			address:       target.Address,
			keyID:         key.ID,
			credentials:   securesocket.Credentials{PlayerID: p.directory.ownID, HostID: p.id, PresharedKey: key.Secret},
			getPlayerInfo: func() api.DeviceInfo { return p.directory.describeOwnDevice(target.Address) },
		}.dialControlSocket(p.ctx)
		if !hasErrorCode(err, api.ErrorCodeNotPaired) {
			return socket, err
		}
	}
	return nil, ErrNotPaired
}

func (p *Peer) activateSocketLocked(socket *ControlSocket, target *route) {
	if replaced := p.connection.Get(); replaced != nil {
		time.AfterFunc(handoverOverlap, replaced.close)
	}
	connection := newConnection(socket, p.classifyRouteLocked(target))
	p.currentRoute, p.isStalled, p.lastAnswerAt = target, false, time.Now()
	p.connection.Set(connection)
	go p.serveConnection(connection)
}

// serveConnection returns when connection is closed.
func (p *Peer) serveConnection(connection *Connection) {
	defer context.AfterFunc(p.ctx, connection.close)()
	p.handleHello(connection, connection.socket.hostInfo)
	connection.Subscribe("", func(message control.Envelope) {
		var info api.DeviceInfo
		if message.Type == api.MessageTypeHello && json.Unmarshal(message.Body, &info) == nil {
			p.handleHello(connection, info)
		}
	})
	err := connection.readMessages()
	p.directory.config.Logger.Debug("connection closed", "deviceId", p.id, "error", err)
	p.updateIfCurrent(connection, func() {
		p.connection.Set(nil)
		p.startRecoveryLocked()
	})
}

// handleHello applies the name and addresses that the device confirmed on an authenticated connection.
func (p *Peer) handleHello(connection *Connection, info api.DeviceInfo) {
	if info.ID != p.id {
		return
	}
	p.updateIfCurrent(connection, func() { p.applyInfoLocked(info) })
	p.requestCheck()
	if p.id == p.directory.ownID {
		return
	}
	// No message may wait for the database.
	go func() {
		if err := p.saveRecord(); err != nil {
			p.directory.config.Logger.Debug("cannot store the device's addresses", "deviceId", p.id, "error", err)
		}
	}()
}
