package dawplayer

import (
	"crypto/sha256"
	"time"

	"plughop/server/internal/dawprotocol"
	"plughop/server/internal/dawstate"
)

const (
	minUpdateInterval = 20 * time.Millisecond
	// delayPerDocumentByte limits the copying of a large plugin state to 20 MB/s while a parameter is dragged.
	delayPerDocumentByte = 50 * time.Nanosecond
)

// sendUpdates sends no document that the project already has, so that an unchanged project stays unmodified.
func (p *Player) sendUpdates(documentHash [sha256.Size]byte) {
	for {
		_, changed := p.changes.Watch()
		update, pluginState := p.takeUpdate()
		if pluginState != nil {
			document, err := dawstate.Document{PluginState: pluginState}.Encode()
			if err != nil {
				p.config.Logger.Error("cannot encode the project's state", "error", err)
			} else if hash := sha256.Sum256(document); hash != documentHash {
				update.Document, documentHash = document, hash
			}
		}
		interval := minUpdateInterval + time.Duration(len(update.Document))*delayPerDocumentByte
		if p.config.Connection.WriteUpdate(update) != nil || !sleepUnlessDone(p.ctx, interval) {
			return
		}
		select {
		case <-p.ctx.Done():
			return
		case <-changed:
		}
	}
}

// takeUpdate also returns a copy of the plugin's state, if that has changed.
func (p *Player) takeUpdate() (update dawprotocol.Update, pluginState *dawstate.PluginState) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDocumentStale {
		p.isDocumentStale, pluginState = false, p.pluginState.Clone()
	}
	return dawprotocol.Update{Latency: p.latency, Status: p.getStatusLocked(), Slots: p.takeSlotUpdatesLocked()}, pluginState
}
