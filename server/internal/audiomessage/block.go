package audiomessage

import (
	"math"
	"math/bits"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

const (
	float32Bytes     = 4
	frameBytes       = 2 * float32Bytes
	blockHeaderBytes = 24
)

// MaxBlockBytes is the size of the largest valid audio block.
const MaxBlockBytes = blockHeaderBytes + api.MaxKnobCount*float32Bytes + api.MaxFrameCount*frameBytes

// Samples is encoded planar stereo audio.
type Samples []byte

// AppendSamples appends the encoding of buffer to destination.
func AppendSamples(destination Samples, buffer plugin.StereoBuffer) Samples {
	for _, channel := range buffer {
		for _, sample := range channel {
			destination = appendFloat32(destination, sample)
		}
	}
	return destination
}

// FrameCount returns the number of samples per channel.
func (s Samples) FrameCount() int {
	return len(s) / frameBytes
}

// CopyTo fills destination with the frames from frameOffset on.
func (s Samples) CopyTo(destination plugin.StereoBuffer, frameOffset int) {
	for channelIndex, channel := range destination {
		encoded := s[(channelIndex*s.FrameCount()+frameOffset)*float32Bytes:]
		for index := range channel {
			channel[index] = decodeFloat32(encoded[index*float32Bytes:])
		}
	}
}

// BlockHeader is an audio block without its samples.
type BlockHeader struct {
	IsPushed   bool
	StartFrame int64
	Peaks      [2]float32
	// ModulatorMask has bit n set if ModulatedValues[n], the value of knob slot n, is present.
	ModulatorMask   uint8
	ModulatedValues [api.MaxKnobCount]float32
}

// AppendBlock appends the encoding of an audio block to destination.
func AppendBlock(destination []byte, header BlockHeader, samples plugin.StereoBuffer) []byte {
	kind := byte(kindAnswerBlock)
	if header.IsPushed {
		kind = kindPushedBlock
	}
	destination = append(destination, kind, header.ModulatorMask)
	destination = byteOrder.AppendUint16(destination, uint16(len(samples[0])))
	destination = byteOrder.AppendUint32(destination, 0)
	destination = byteOrder.AppendUint64(destination, uint64(header.StartFrame))
	destination = appendFloat32(appendFloat32(destination, header.Peaks[0]), header.Peaks[1])
	for slot, value := range header.ModulatedValues {
		if header.ModulatorMask&(1<<slot) != 0 {
			destination = appendFloat32(destination, value)
		}
	}
	return AppendSamples(destination, samples)
}

// MarkPushed turns an encoded answer into a pushed block.
func MarkPushed(block []byte) {
	block[0] = kindPushedBlock
}

// DecodeBlock validates and decodes an audio block. The samples alias message.
func DecodeBlock(message []byte) (BlockHeader, Samples, error) {
	if len(message) < blockHeaderBytes {
		return BlockHeader{}, nil, newMalformedError("block has %d bytes, fewer than its %d-byte header", len(message), blockHeaderBytes)
	}
	if message[0] != kindAnswerBlock && message[0] != kindPushedBlock {
		return BlockHeader{}, nil, newMalformedError("kind %d is not an audio block", message[0])
	}
	startFrame, frameCount, err := decodeFrameRange(message)
	if err != nil {
		return BlockHeader{}, nil, err
	}
	header := BlockHeader{
		IsPushed:      message[0] == kindPushedBlock,
		StartFrame:    startFrame,
		Peaks:         [2]float32{decodeFloat32(message[16:]), decodeFloat32(message[20:])},
		ModulatorMask: message[1],
	}
	expectedBytes := blockHeaderBytes + bits.OnesCount8(header.ModulatorMask)*float32Bytes + frameCount*frameBytes
	if len(message) != expectedBytes {
		return BlockHeader{}, nil, newMalformedError("block has %d bytes, expected %d", len(message), expectedBytes)
	}
	remainder := message[blockHeaderBytes:]
	for slot := range header.ModulatedValues {
		if header.ModulatorMask&(1<<slot) != 0 {
			header.ModulatedValues[slot], remainder = decodeFloat32(remainder), remainder[float32Bytes:]
		}
	}
	return header, remainder, nil
}

func appendFloat32(destination []byte, value float32) []byte {
	return byteOrder.AppendUint32(destination, math.Float32bits(value))
}

func decodeFloat32(encoded []byte) float32 {
	return math.Float32frombits(byteOrder.Uint32(encoded))
}
