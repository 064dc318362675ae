package engine

import (
	"fmt"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"plughop/server/api"
)

func TestChainEditsAreAudibleAndClickFree(t *testing.T) {
	e := newTestEngine(emitValue)
	offset, gain := newFakeInstance(1, 0.25, addValue), newFakeInstance(2, 0.5, multiplyByValue)
	for _, edit := range []struct {
		name          string
		effects       []Effect
		expectedLevel float32
	}{
		{"add", []Effect{{Instance: offset}, {Instance: gain}}, 0.375},
		{"reorder", []Effect{{Instance: gain}, {Instance: offset}}, 0.5},
		{"bypass", []Effect{{Instance: gain, IsBypassed: true}, {Instance: offset}}, 0.75},
		{"remove", []Effect{{Instance: gain}}, 0.25},
	} {
		level, largestStep := renderChange(e, func() { e.SetEffects(edit.effects) })
		assert.Equal(t, edit.expectedLevel, level, edit.name)
		assert.Less(t, largestStep, clickThreshold, edit.name)
	}
	assert.False(t, e.IsEffectActive(offset))
}

func TestEditsDuringAFadeAreClickFreeAndEndAtTheLastChain(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		e := newTestEngine(emitValue)
		instances := []*Instance{
			newFakeInstance(1, 0.25, addValue), newFakeInstance(2, 0.5, multiplyByValue),
			newFakeInstance(3, 0.125, addValue), newFakeInstance(4, 0.75, multiplyByValue),
		}
		samples, expectedLevel := renderFrames(e, 1), float32(0)
		for range rapid.IntRange(1, 6).Draw(t, "editCount") {
			var effects []Effect
			expectedLevel = 0.5
			for _, instance := range rapid.Permutation(instances).Draw(t, "order")[:rapid.IntRange(0, api.MaxEffectCount).Draw(t, "effectCount")] {
				effect := Effect{Instance: instance, IsBypassed: rapid.Bool().Draw(t, "isBypassed")}
				if effects = append(effects, effect); !effect.IsBypassed {
					expectedLevel = getFake(instance).transfer(getFake(instance), expectedLevel)
				}
			}
			e.SetEffects(effects)
			samples = append(samples, renderFrames(e, rapid.IntRange(1, 1500).Draw(t, "frameCount"))...)
		}
		samples = append(samples, renderFrames(e, settleFrameCount)...)
		assert.Less(t, findLargestStep(samples), clickThreshold)
		assert.Equal(t, expectedLevel, samples[len(samples)-1])
	})
}

func TestAddedDelayDoesNotRepeatTheStartOfItsInputAsAClick(t *testing.T) {
	e := newTestEngine(emitValue)
	delayLine := make([]float32, 2000)
	delay := newFakeInstance(1, 0, func(_ *fakeProcessor, input float32) float32 {
		delayLine = append(delayLine[1:], input)
		return input + delayLine[0]
	})
	level, largestStep := renderChange(e, func() { e.SetEffects([]Effect{{Instance: delay}}) })
	assert.Equal(t, float32(1), level)
	assert.Less(t, largestStep, clickThreshold)
}

var unsafeLevels = []float32{float32(math.NaN()), float32(math.Inf(-1)), maxSafeLevel + 1}

func TestUnsafeInstrumentIsMutedBeforeTheEffectsAndRecovers(t *testing.T) {
	for _, unsafeLevel := range unsafeLevels {
		t.Run(fmt.Sprint(unsafeLevel), func(t *testing.T) {
			e, largestInput := newTestEngine(emitValue), 0.0
			e.SetEffects([]Effect{{Instance: newFakeInstance(1, 0, func(_ *fakeProcessor, input float32) float32 {
				largestInput = max(largestInput, math.Abs(float64(input)))
				return input
			})}})

			level, largestStep := renderChange(e, func() { getFake(e.main).value = unsafeLevel })
			assert.Zero(t, level)
			assert.Less(t, largestStep, clickThreshold)
			assert.Equal(t, 0.5, largestInput)

			level, _ = renderChange(e, func() { getFake(e.main).value = 0.25 })
			assert.Equal(t, float32(0.25), level)
		})
	}
}

func TestUnsafeEffectPassesItsInputThrough(t *testing.T) {
	for _, unsafeLevel := range unsafeLevels {
		e, effect := newTestEngine(emitValue), newFakeInstance(1, 0.25, addValue)
		e.SetEffects([]Effect{{Instance: effect}})
		level, largestStep := renderChange(e, func() { getFake(effect).value = unsafeLevel })
		assert.Equal(t, float32(0.5), level, "level %v", unsafeLevel)
		assert.Less(t, largestStep, clickThreshold, "level %v", unsafeLevel)
	}
}
