package engine

import (
	"slices"
	"sync/atomic"

	"plughop/server/api"
)

// Effect is one position in the effects chain.
type Effect struct {
	Instance   *Instance
	IsBypassed bool
}

// effectChain moves from the active chain to the requested one without a click: effects that leave or
// change their order fade out first, then the chains are swapped, and then effects fade in.
type effectChain struct {
	// The main thread stores requested, and the audio thread stores active. The slices are immutable.
	requested, active atomic.Pointer[[]Effect]
}

// advance returns the effects to process next, and for each whether it should be audible.
func (c *effectChain) advance() (effects []Effect, isEnabled [api.MaxEffectCount]bool) {
	requested, active := c.requested.Load(), c.active.Load()
	canSwap, previousPosition := true, -1
	for index, effect := range *active {
		if position := findPosition(*requested, effect.Instance); position > previousPosition {
			previousPosition = position
			isEnabled[index] = !(*requested)[position].IsBypassed
		} else if !effect.Instance.wetGain.IsConstantAt(0) || !effect.Instance.stepGain.IsConstantAt(0) {
			canSwap = false
		}
	}
	if requested == active || !canSwap {
		return *active, isEnabled
	}
	c.active.Store(requested)
	return c.advance()
}

// finishFades makes the requested chain active at once.
func (c *effectChain) finishFades() {
	requested := c.requested.Load()
	c.active.Store(requested)
	for _, effect := range *requested {
		effect.Instance.finishFades(!effect.IsBypassed)
	}
}

func findPosition(effects []Effect, instance *Instance) int {
	return slices.IndexFunc(effects, func(effect Effect) bool { return effect.Instance == instance })
}
