package endpoint

import (
	"context"

	"golang.org/x/time/rate"

	"plughop/server/api"
)

// listedPluginsPerSecond takes about 2% of a core to encode.
const listedPluginsPerSecond = 10_000

// listThrottle delays one peer's plugin lists, whose cost the size of the request does not show.
type listThrottle struct {
	limiter *rate.Limiter
}

func newListThrottle() listThrottle {
	return listThrottle{rate.NewLimiter(listedPluginsPerSecond, api.MaxPluginCount)}
}

// delayList returns when list may be encoded. It fails if ctx ends.
func (t listThrottle) delayList(ctx context.Context, list api.PluginList) error {
	return t.limiter.WaitN(ctx, min(len(list.Plugins), api.MaxPluginCount))
}
