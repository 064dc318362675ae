package plugin

import "plughop/server/api"

// StateBuffer is the seekable stream that a plugin reads its state from or writes it to. Its memory
// never exceeds api.MaxStateBytes.
type StateBuffer struct {
	bytes    []byte
	position int
	// err is set by the first write past the limit, because plugins ignore failed writes.
	err error
}

// NewStateBuffer returns a buffer that is positioned at the start of state.
func NewStateBuffer(state []byte) *StateBuffer {
	return &StateBuffer{bytes: state}
}

// ReadBytes returns the number of bytes read, which is 0 at the end.
func (b *StateBuffer) ReadBytes(destination []byte) int {
	byteCount := copy(destination, b.bytes[min(b.position, len(b.bytes)):])
	b.position += byteCount
	return byteCount
}

// WriteBytes writes all of source, or returns false.
func (b *StateBuffer) WriteBytes(source []byte) bool {
	end := b.position + len(source)
	if err := CheckStateSize(end); err != nil {
		b.err = err
		return false
	}
	b.bytes = append(b.bytes, make([]byte, max(end-len(b.bytes), 0))...)
	b.position += copy(b.bytes[b.position:], source)
	return true
}

// Position returns the offset of the next read or write.
func (b *StateBuffer) Position() int {
	return b.position
}

// SetPosition returns false unless position is in 0..api.MaxStateBytes.
func (b *StateBuffer) SetPosition(position int) bool {
	if position < 0 || position > api.MaxStateBytes {
		return false
	}
	b.position = position
	return true
}

// Size returns the number of bytes in the buffer.
func (b *StateBuffer) Size() int {
	return len(b.bytes)
}

// Bytes returns the contents, or the error of a write past the limit.
func (b *StateBuffer) Bytes() ([]byte, error) {
	if b.err != nil {
		return nil, b.err
	}
	return b.bytes, nil
}
