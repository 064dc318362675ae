// Package observable holds a value whose changes any number of goroutines can wait for.
package observable

import "sync"

// Value is safe for concurrent use. Its zero value holds the zero T. Readers must not modify the T.
type Value[T any] struct {
	mutex   sync.Mutex
	current T
	changed chan struct{}
}

// Get returns the current value.
func (v *Value[T]) Get() T {
	current, _ := v.Watch()
	return current
}

// Watch returns the current value and a channel that the next Set closes.
func (v *Value[T]) Watch() (T, <-chan struct{}) {
	v.mutex.Lock()
	defer v.mutex.Unlock()
	if v.changed == nil {
		v.changed = make(chan struct{})
	}
	return v.current, v.changed
}

// Set replaces the value and wakes every watcher.
func (v *Value[T]) Set(value T) {
	v.mutex.Lock()
	defer v.mutex.Unlock()
	v.current = value
	if v.changed != nil {
		close(v.changed)
		v.changed = nil
	}
}
