package plugin

// StereoBuffer holds the left and right channel, which have the same length.
type StereoBuffer [2][]float32

// NewStereoBuffer returns frameCount frames of silence.
func NewStereoBuffer(frameCount int) StereoBuffer {
	return StereoBuffer{make([]float32, frameCount), make([]float32, frameCount)}
}

// Slice returns frameCount frames from frameOffset on, which share memory with b.
func (b StereoBuffer) Slice(frameOffset, frameCount int) StereoBuffer {
	return StereoBuffer{b[0][frameOffset:][:frameCount], b[1][frameOffset:][:frameCount]}
}

// Clear fills b with silence.
func (b StereoBuffer) Clear() {
	clear(b[0])
	clear(b[1])
}

// CopyFrom overwrites b with the frames of source.
func (b StereoBuffer) CopyFrom(source StereoBuffer) {
	copy(b[0], source[0])
	copy(b[1], source[1])
}
