//go:build linux && cgo

package native

import "plughop/server/internal/plugin"

// ChannelMap owns a plugin's audio buffers and maps any channel layout to stereo.
//
// One main input receives the mean of left and right; of more, the first two receive left and right. All
// other inputs, such as sidechains, are silent. Main outputs are summed as left-right pairs, and an
// unpaired last one goes to both sides. All other outputs are discarded.
type ChannelMap struct {
	arena         *Arena
	maxFrameCount int
	mainInputs    [][]float32
	silentInputs  [][]float32
	mainOutputs   [][]float32
}

// NewChannelMap returns a map with no channels.
func NewChannelMap(arena *Arena, maxFrameCount int) *ChannelMap {
	return &ChannelMap{arena: arena, maxFrameCount: maxFrameCount}
}

// AddChannel returns the buffer, in C memory, of the plugin's next input or output channel.
func (m *ChannelMap) AddChannel(isInput, isMain bool) []float32 {
	buffer := NewSlice[float32](m.arena, m.maxFrameCount)
	switch {
	case isInput && isMain && len(m.mainInputs) < len(plugin.StereoBuffer{}):
		m.mainInputs = append(m.mainInputs, buffer)
	case isInput:
		m.silentInputs = append(m.silentInputs, buffer)
	case isMain:
		m.mainOutputs = append(m.mainOutputs, buffer)
	}
	return buffer
}

// AddBus adds channelCount channels and returns a C array of their buffers.
func (m *ChannelMap) AddBus(channelCount int, isInput, isMain bool) **float32 {
	buffers := NewSlice[*float32](m.arena, max(channelCount, 1))
	for index := range channelCount {
		buffers[index] = &m.AddChannel(isInput, isMain)[0]
	}
	return &buffers[0]
}

// WriteInput fills the input buffers from block.Input. It does not allocate.
func (m *ChannelMap) WriteInput(block *plugin.Block) {
	// Some plugins use their input buffers as scratch memory.
	for _, buffer := range m.silentInputs {
		clear(buffer[:block.FrameCount])
	}
	if len(m.mainInputs) == 1 {
		for frame := range block.FrameCount {
			m.mainInputs[0][frame] = (block.Input[0][frame] + block.Input[1][frame]) / 2
		}
		return
	}
	for channel, buffer := range m.mainInputs {
		copy(buffer, block.Input[channel])
	}
}

// ReadOutput overwrites block.Output from the output buffers. It then clears them, because a plugin may
// leave a silent output unwritten. It does not allocate.
func (m *ChannelMap) ReadOutput(block *plugin.Block) {
	for side, output := range block.Output {
		clear(output)
		for pairStart := 0; pairStart < len(m.mainOutputs); pairStart += 2 {
			for frame, sample := range m.mainOutputs[min(pairStart+side, len(m.mainOutputs)-1)][:block.FrameCount] {
				output[frame] += sample
			}
		}
	}
	for _, buffer := range m.mainOutputs {
		clear(buffer[:block.FrameCount])
	}
}
