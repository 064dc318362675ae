//go:build linux && cgo

package native

import "plughop/server/internal/plugin"

// ChannelMap owns a plugin's audio buffers and maps any channel layout to stereo.
//
// Channels form left-right pairs, and an unpaired last one is mono. The first pair of main inputs receives the
// signal, and further main inputs are silent. Sidechains receive the signal too, because a vocoder or a keyed
// gate is silent otherwise. Main outputs are summed, and all other outputs are discarded.
type ChannelMap struct {
	arena           *Arena
	maxFrameCount   int
	mainInputs      [][]float32
	sidechainInputs [][]float32
	silentInputs    [][]float32
	mainOutputs     [][]float32
}

// NewChannelMap returns a map with no channels.
func NewChannelMap(arena *Arena, maxFrameCount int) *ChannelMap {
	return &ChannelMap{arena: arena, maxFrameCount: maxFrameCount}
}

// AddChannel returns the buffer, in C memory, of the plugin's next input or output channel.
func (m *ChannelMap) AddChannel(isInput, isMain bool) []float32 {
	buffer := NewSlice[float32](m.arena, m.maxFrameCount)
	switch {
	case isInput && !isMain:
		m.sidechainInputs = append(m.sidechainInputs, buffer)
	case isInput && len(m.mainInputs) < len(plugin.StereoBuffer{}):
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
	writeChannelPairs(m.mainInputs, block)
	writeChannelPairs(m.sidechainInputs, block)
}

func writeChannelPairs(buffers [][]float32, block *plugin.Block) {
	for pairStart := 0; pairStart+1 < len(buffers); pairStart += 2 {
		copy(buffers[pairStart], block.Input[0])
		copy(buffers[pairStart+1], block.Input[1])
	}
	if len(buffers)%2 == 1 {
		for frame := range block.FrameCount {
			buffers[len(buffers)-1][frame] = (block.Input[0][frame] + block.Input[1][frame]) / 2
		}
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
