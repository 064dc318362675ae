package remote

import (
	"context"
	"time"

	"golang.org/x/time/rate"

	"plughop/server/api"
	"plughop/server/internal/control"
)

// PingInterval is how often a player pings each device.
const PingInterval = 2 * time.Second

const (
	// lossTimeout ends after the third missed ping, and before the check that would send the fourth.
	lossTimeout = 3*PingInterval + PingInterval/2
	// removalTimeout is how long a device that is neither paired nor typed stays listed without an answer.
	removalTimeout = 30 * time.Second

	// A regular ping may be slow because a phone dozes. After ReportStall, the link is known to be busy.
	regularStallTimeout  = time.Second
	reportedStallTimeout = 150 * time.Millisecond

	// recoveryInterval lets sound return within a second of its link. TCP's retransmissions back off for longer.
	recoveryInterval = 250 * time.Millisecond
	// recoveryDuration covers the 30 s for which a session reconnects. Then the regular pings find the device.
	recoveryDuration = 35 * time.Second
	// checkBurstCount lets a stall and the loss of the connection each start a check at once.
	checkBurstCount = 2
)

// ReportStall reports unanswered render requests. A false report costs one ping, and a dead connection
// is replaced once any link answers.
func (p *Peer) ReportStall() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isHealthyLocked() {
		go p.sendPing(p.connection.Get(), reportedStallTimeout)
	}
}

// requestCheck makes monitorDevice check the routes now.
func (p *Peer) requestCheck() {
	select {
	case p.checkRequests <- struct{}{}:
	default:
	}
}

// monitorDevice pings the device and keeps it connected, until the Peer leaves its Directory.
func (p *Peer) monitorDevice() {
	// A connection that keeps closing must not cause a busy loop.
	limiter := rate.NewLimiter(rate.Every(recoveryInterval), checkBurstCount)
	startTime := time.Now()
	for limiter.Wait(p.ctx) == nil {
		if time.Since(startTime) > removalTimeout && p.isExpired() {
			p.directory.removePeer(p)
			return
		}
		interval := p.checkRoutes()
		p.directory.reportChange()
		select {
		case <-p.ctx.Done():
		case <-p.checkRequests:
		case <-time.After(interval):
		}
	}
}

func (p *Peer) isExpired() bool {
	_, isStored := p.directory.config.Store.findRecord(p.id)
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return !isStored && p.id != p.directory.ownID && time.Since(p.lastAnswerAt) > removalTimeout
}

// checkRoutes starts a ping on the connection and a probe of each route that would improve on it. It
// returns the time until the next check.
func (p *Peer) checkRoutes() time.Duration {
	for _, candidate := range p.listCandidateRoutes() {
		go func() {
			if p.probeRoute(p.ctx, candidate) == nil {
				p.connectIfPaired(candidate)
			}
		}()
	}

	p.mutex.Lock()
	defer p.mutex.Unlock()
	if connection := p.connection.Get(); connection != nil && p.isLostLocked() {
		connection.socket.Abort()
	} else if connection != nil {
		go p.sendPing(connection, regularStallTimeout)
	}
	if !p.isHealthyLocked() && p.isPairedLocked() && time.Now().Before(p.recoveryEndsAt) {
		return recoveryInterval
	}
	return PingInterval
}

// listCandidateRoutes returns the routes on a local link, or beside a healthy connection only the better ones.
func (p *Peer) listCandidateRoutes() []*route {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	var candidates []*route
	for _, candidate := range p.routes {
		if !findLocalAddress(p.directory.config.Interfaces, candidate.Address).IsValid() {
			candidate.isReachable, candidate.hasRefusedKeys = false, false
		} else if p.isImprovementLocked(candidate) {
			candidates = append(candidates, candidate)
		}
	}
	return candidates
}

// probeRoute fails with ErrUnreachable unless this device answers at target.
func (p *Peer) probeRoute(ctx context.Context, target *route) error {
	startTime := time.Now()
	if result, err := probeHost(ctx, target.Address, PingInterval); err == nil && result.info.ID == p.id {
		p.recordProbe(result)
		return nil
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	// Probes overlap, so a later one may have been answered already.
	if ctx.Err() == nil && target.lastAnswerAt.Before(startTime) {
		target.isReachable, target.hasRefusedKeys = false, false
	}
	return ErrUnreachable
}

func (p *Peer) sendPing(connection *Connection, stallTimeout time.Duration) {
	// isAnswered is guarded by p.mutex, because the timer may fire while the reply is being recorded.
	isAnswered := false
	stallTimer := time.AfterFunc(stallTimeout, func() {
		p.updateIfCurrent(connection, func() {
			if !isAnswered && !p.isStalled {
				p.isStalled = true
				p.startRecoveryLocked()
			}
		})
	})
	defer stallTimer.Stop()

	ctx, cancel := context.WithTimeout(p.ctx, lossTimeout)
	defer cancel()
	startTime := time.Now()
	if _, err := Request[api.EmptyBody](ctx, connection, control.Message{Type: api.MessageTypePing, Body: api.EmptyBody{}}); err != nil {
		return
	}
	p.updateIfCurrent(connection, func() {
		isAnswered, p.isStalled = true, false
		p.currentRoute.recordAnswer(time.Since(startTime))
		p.recordAnswerLocked()
	})
}

func (p *Peer) startRecoveryLocked() {
	p.recoveryEndsAt = time.Now().Add(recoveryDuration)
	p.requestCheck()
}

// updateIfCurrent calls update with the mutex held, unless connection has been replaced or closed.
func (p *Peer) updateIfCurrent(connection *Connection, update func()) {
	defer p.directory.reportChange()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.connection.Get() == connection {
		update()
	}
}
