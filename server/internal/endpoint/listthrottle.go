package endpoint

import (
	"context"

	"golang.org/x/time/rate"

	"plughop/server/api"
)

const (
	// peerPluginsPerSecond takes a few percent of a core to encode.
	peerPluginsPerSecond = 10_000
	// unpairedPluginsPerSecond is for all HTTP requests together, because one device can have many addresses.
	unpairedPluginsPerSecond = 5 * peerPluginsPerSecond
)

// listThrottle delays plugin lists, whose cost the size of the request does not show.
type listThrottle struct {
	limiter *rate.Limiter
}

func newListThrottle(pluginsPerSecond rate.Limit) listThrottle {
	return listThrottle{rate.NewLimiter(pluginsPerSecond, api.MaxPluginCount)}
}

// delayList returns when list may be encoded. It fails if ctx ends.
func (t listThrottle) delayList(ctx context.Context, list api.PluginList) error {
	return t.limiter.WaitN(ctx, min(len(list.Plugins), api.MaxPluginCount))
}
