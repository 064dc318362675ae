// Package paramsync synchronizes parameter values between the three parties that change them: the
// host, a plugin's audio processor and its editor.
package paramsync

import (
	"math"
	"sync/atomic"

	"plughop/server/internal/plugin"
)

// Table holds the current value of each parameter, and queues a change by one party for the other two.
// Its Set methods are safe on any thread, do not allocate, and ignore an index out of range or a value
// that is not finite.
type Table struct {
	ToProcessor *Queue
	ToEditor    *Queue
	toHost      *Queue
	values      []atomic.Uint64
}

// NewTable returns a table of parameterCount zeros.
func NewTable(parameterCount int) *Table {
	return &Table{
		ToProcessor: NewQueue(parameterCount),
		ToEditor:    NewQueue(parameterCount),
		toHost:      NewQueue(parameterCount),
		values:      make([]atomic.Uint64, parameterCount),
	}
}

// Value returns the current value at index.
func (t *Table) Value(index int) float64 {
	return math.Float64frombits(t.values[index].Load())
}

// SetFromHost records a value that the host set.
func (t *Table) SetFromHost(index int, value float64) {
	if t.isValid(index, value) {
		t.publishValue(index, value, t.ToProcessor, t.ToEditor)
	}
}

// SetFromEditor records an edit in the plugin's window. It ignores an echo of the current value.
func (t *Table) SetFromEditor(index int, value float64) {
	if t.isChange(index, value) {
		t.publishValue(index, value, t.ToProcessor, t.toHost)
	}
}

// SetFromProcessor records a value that the processor reported. It ignores an echo of the current value,
// and a report that a value still queued for the processor supersedes.
func (t *Table) SetFromProcessor(index int, value float64) {
	if t.isChange(index, value) && !t.ToProcessor.IsPending(index) {
		t.publishValue(index, value, t.ToEditor, t.toHost)
	}
}

// TakeHostChanges returns what the editor and the processor changed since the previous call.
func (t *Table) TakeHostChanges() []plugin.ValueChange {
	var changes []plugin.ValueChange
	for index, value := range t.toHost.Drain {
		changes = append(changes, plugin.ValueChange{Index: index, Value: value})
	}
	return changes
}

// DiscardHostChanges is for changes that the host itself requested, such as a preset's.
func (t *Table) DiscardHostChanges() {
	t.toHost.Clear()
}

func (t *Table) publishValue(index int, value float64, firstQueue, secondQueue *Queue) {
	t.values[index].Store(math.Float64bits(value))
	firstQueue.Push(index, value)
	secondQueue.Push(index, value)
}

func (t *Table) isValid(index int, value float64) bool {
	return index >= 0 && index < len(t.values) && !math.IsNaN(value) && !math.IsInf(value, 0)
}

func (t *Table) isChange(index int, value float64) bool {
	return t.isValid(index, value) && !IsEcho(value, t.Value(index))
}

// IsEcho reports whether value differs from sentValue only by rounding. Plugins hold values as float32,
// and often convert them to another scale and back.
func IsEcho(value, sentValue float64) bool {
	const relativeTolerance = 5e-7
	return math.Abs(value-sentValue) <= relativeTolerance*math.Abs(sentValue)
}
