package paramsync

import (
	"maps"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/internal/plugin"
)

func TestQueueKeepsOnlyTheNewestValue(t *testing.T) {
	queue := NewQueue(200)
	queue.Push(199, 1)
	queue.Push(199, 2)
	queue.Push(0, 3)

	assert.Equal(t, map[int]float64{0: 3, 199: 2}, maps.Collect(queue.Drain))
	assert.Empty(t, maps.Collect(queue.Drain))
}

func TestEditIsReportedAlthoughModulationOverwritesIt(t *testing.T) {
	table := NewTable(1)

	table.SetFromEditor(0, 0.25)
	table.SetFromHost(0, 0.9)

	assert.Equal(t, []plugin.ValueChange{{Index: 0, Value: 0.25}}, table.TakeHostChanges())
}

func TestFloat32EchoIsNotReported(t *testing.T) {
	table := NewTable(1)
	table.SetFromHost(0, 0.1)

	table.SetFromEditor(0, float64(float32(0.1)))

	assert.Empty(t, table.TakeHostChanges())
}

func TestQueuedValueSupersedesTheProcessorsReport(t *testing.T) {
	table := NewTable(1)
	table.SetFromHost(0, 0.75)

	table.SetFromProcessor(0, 0.5)

	assert.Equal(t, 0.75, table.Value(0))
}

func TestNonFiniteValueIsIgnored(t *testing.T) {
	table := NewTable(1)

	table.SetFromProcessor(0, math.NaN())
	table.SetFromEditor(0, math.Inf(1))

	assert.Zero(t, table.Value(0))
}
