package dawplayer

import (
	"bytes"
	"cmp"
	"context"
	"time"

	"plughop/server/api"
	"plughop/server/internal/remote"
)

const (
	// exportDelay lets an edit reach the plugin, and merges the edits of one gesture.
	exportDelay      = 150 * time.Millisecond
	exportRetryDelay = 2 * time.Second
	// exportTimeout covers the largest state on a slow Wi-Fi link.
	exportTimeout = 2 * time.Minute
)

// requestExport notes that the plugin's state may have changed. It never blocks.
func (p *Player) requestExport() {
	select {
	case p.exportRequests <- struct{}{}:
	default:
	}
}

// exportSounds fetches the plugin's state shortly after each change, because a DAW's save must not wait for it.
func (p *Player) exportSounds() {
	for {
		select {
		case <-p.ctx.Done():
			return
		case <-p.exportRequests:
		}
		a := p.waitForAttachment()
		if a == nil || !sleepUnlessDone(p.ctx, exportDelay) {
			return
		}
		startTime := time.Now()
		if err := a.exportSound(); err != nil {
			p.config.Logger.Debug("cannot fetch a DAW instance's plugin state", "error", err)
			// A state that is too large stays so until the next change.
			if api.ToErrorBody(err).Code != api.ErrorCodeLimitExceeded {
				p.requestExport()
			}
			sleepUnlessDone(a.ctx, exportRetryDelay)
		}
		sleepUnlessDone(a.ctx, time.Since(startTime))
	}
}

// waitForAttachment returns nil if the instance disconnects first.
func (p *Player) waitForAttachment() (a *attachment) {
	p.waitUntil(p.ctx, func() bool {
		a = p.attachment
		return a != nil
	})
	return a
}

func (a *attachment) exportSound() error {
	ctx, cancel := context.WithTimeout(a.ctx, exportTimeout)
	defer cancel()
	request := a.createMessage(api.MessageTypeSnapshot, api.SnapshotRequest{Action: api.SnapshotActionExport})
	response, err := remote.Request[api.SnapshotResponse](ctx, a.connection, request)
	p := a.player
	a.updatePlayer(func() {
		p.exportError = err
		if err == nil && len(response.Sounds) > 0 && !p.isStateRefused && !bytes.Equal(p.pluginState.StateBlob, response.Sounds[0].StateBlob) {
			p.pluginState.StateBlob, p.isDocumentStale = response.Sounds[0].StateBlob, true
		}
	})
	return cmp.Or(err, a.ctx.Err())
}
