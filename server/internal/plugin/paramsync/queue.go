package paramsync

import (
	"math"
	"math/bits"
	"sync/atomic"
)

const bitsPerWord = 64

// Queue holds the newest pending value of each parameter. It cannot overflow, and its methods are
// lock-free and do not allocate.
type Queue struct {
	values       []atomic.Uint64
	pendingWords []atomic.Uint64
}

// NewQueue returns an empty queue for the indexes 0..parameterCount-1.
func NewQueue(parameterCount int) *Queue {
	return &Queue{
		values:       make([]atomic.Uint64, parameterCount),
		pendingWords: make([]atomic.Uint64, (parameterCount+bitsPerWord-1)/bitsPerWord),
	}
}

// Push replaces the pending value at index.
func (q *Queue) Push(index int, value float64) {
	q.values[index].Store(math.Float64bits(value))
	q.pendingWords[index/bitsPerWord].Or(1 << (index % bitsPerWord))
}

// Drain is an iterator that removes and yields each pending index and value, in index order.
// Values after an early exit stay pending.
func (q *Queue) Drain(yield func(index int, value float64) bool) {
	for wordIndex := range q.pendingWords {
		for word := q.pendingWords[wordIndex].Load(); word != 0; word &= word - 1 {
			bitIndex := bits.TrailingZeros64(word)
			q.pendingWords[wordIndex].And(^(uint64(1) << bitIndex))
			index := wordIndex*bitsPerWord + bitIndex
			if !yield(index, math.Float64frombits(q.values[index].Load())) {
				return
			}
		}
	}
}

// IsPending reports whether index has a value that Drain has not yielded.
func (q *Queue) IsPending(index int) bool {
	return q.pendingWords[index/bitsPerWord].Load()&(1<<(index%bitsPerWord)) != 0
}

// Clear discards all pending values.
func (q *Queue) Clear() {
	for wordIndex := range q.pendingWords {
		q.pendingWords[wordIndex].Store(0)
	}
}
