// Package audiomessage encodes and decodes the messages of the audio socket, as docs/protocol.md defines
// them. Given buffers with enough capacity, nothing in it allocates for a valid message.
package audiomessage

import (
	"encoding/binary"
	"errors"
	"fmt"
	"math"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

// ErrMalformed is in the chain of every decoding error. The audio socket closes with status 1007.
var ErrMalformed = errors.New("malformed audio message")

const (
	kindRequest     = 1
	kindAnswerBlock = 2
	kindPushedBlock = 3

	flagHasTransport = 1
	flagHasInput     = 2
	flagIsOffline    = 4
	knownFlags       = flagHasTransport | flagHasInput | flagIsOffline

	requestHeaderBytes = 16
	transportBytes     = 32

	// maxStartFrame is the largest integer that a TypeScript peer represents exactly.
	maxStartFrame = 1<<53 - 1
)

// MaxRequestBytes is the size of the largest valid render request.
const MaxRequestBytes = requestHeaderBytes + transportBytes + api.MaxEventCount*eventBytes + api.MaxFrameCount*frameBytes

var byteOrder = binary.LittleEndian

// Request is a render request. After DecodeRequest, Events and Input alias the message.
type Request struct {
	StartFrame   int64
	FrameCount   int
	IsOffline    bool
	HasTransport bool
	Transport    plugin.Transport
	Events       Events
	// Input is empty or holds FrameCount frames.
	Input Samples
}

// AppendRequest appends the encoding of request to destination.
func AppendRequest(destination []byte, request Request) []byte {
	flags := encodeFlag(request.HasTransport, flagHasTransport) |
		encodeFlag(len(request.Input) > 0, flagHasInput) |
		encodeFlag(request.IsOffline, flagIsOffline)
	destination = append(destination, kindRequest, flags)
	destination = byteOrder.AppendUint16(destination, uint16(request.FrameCount))
	destination = byteOrder.AppendUint32(destination, uint32(request.Events.Len()))
	destination = byteOrder.AppendUint64(destination, uint64(request.StartFrame))
	if request.HasTransport {
		destination = appendTransport(destination, request.Transport)
	}
	return append(append(destination, request.Events...), request.Input...)
}

// DecodeRequest validates and decodes a render request.
func DecodeRequest(message []byte) (Request, error) {
	if len(message) < requestHeaderBytes {
		return Request{}, newMalformedError("request has %d bytes, fewer than its %d-byte header", len(message), requestHeaderBytes)
	}
	flags, eventCount := message[1], byteOrder.Uint32(message[4:])
	switch {
	case message[0] != kindRequest:
		return Request{}, newMalformedError("kind %d is not a render request", message[0])
	case flags&^knownFlags != 0:
		return Request{}, newMalformedError("flags %#x has unknown bits", flags)
	case eventCount > api.MaxEventCount:
		return Request{}, newMalformedError("eventCount %d exceeds the limit of %d", eventCount, api.MaxEventCount)
	}
	startFrame, frameCount, err := decodeFrameRange(message)
	if err != nil {
		return Request{}, err
	}
	request := Request{
		StartFrame:   startFrame,
		FrameCount:   frameCount,
		IsOffline:    flags&flagIsOffline != 0,
		HasTransport: flags&flagHasTransport != 0,
	}

	eventsOffset := requestHeaderBytes
	if request.HasTransport {
		eventsOffset += transportBytes
	}
	inputOffset := eventsOffset + int(eventCount)*eventBytes
	expectedBytes := inputOffset
	if flags&flagHasInput != 0 {
		expectedBytes += frameCount * frameBytes
	}
	if len(message) != expectedBytes {
		return Request{}, newMalformedError("request has %d bytes, expected %d", len(message), expectedBytes)
	}
	request.Events, request.Input = message[eventsOffset:inputOffset], message[inputOffset:]
	if request.HasTransport {
		if request.Transport, err = decodeTransport(message[requestHeaderBytes:]); err != nil {
			return Request{}, err
		}
	}
	return request, request.Events.validate(frameCount)
}

// decodeFrameRange reads the two header fields that requests and blocks share.
func decodeFrameRange(message []byte) (startFrame int64, frameCount int, err error) {
	frameCount = int(byteOrder.Uint16(message[2:]))
	if frameCount < 1 || frameCount > api.MaxFrameCount {
		return 0, 0, newMalformedError("frameCount %d is out of range 1..%d", frameCount, api.MaxFrameCount)
	}
	unsignedStartFrame := byteOrder.Uint64(message[8:])
	if unsignedStartFrame > maxStartFrame {
		return 0, 0, newMalformedError("startFrame %d exceeds 2^53 - 1", unsignedStartFrame)
	}
	return int64(unsignedStartFrame), frameCount, nil
}

func appendTransport(destination []byte, transport plugin.Transport) []byte {
	destination = appendFloat64(destination, transport.BeatsPerMinute)
	destination = appendFloat64(destination, transport.PositionQuarterNotes)
	destination = appendFloat64(destination, transport.BarStartQuarterNotes)
	destination = byteOrder.AppendUint16(destination, uint16(transport.TimeSignatureNumerator))
	destination = byteOrder.AppendUint16(destination, uint16(transport.TimeSignatureDenominator))
	return append(destination, encodeFlag(transport.IsPlaying, 1), 0, 0, 0)
}

func decodeTransport(encoded []byte) (plugin.Transport, error) {
	transport := plugin.Transport{
		BeatsPerMinute:           decodeFloat64(encoded),
		PositionQuarterNotes:     decodeFloat64(encoded[8:]),
		BarStartQuarterNotes:     decodeFloat64(encoded[16:]),
		TimeSignatureNumerator:   int(byteOrder.Uint16(encoded[24:])),
		TimeSignatureDenominator: int(byteOrder.Uint16(encoded[26:])),
		IsPlaying:                encoded[28] != 0,
	}
	switch {
	case !isFinite(transport.BeatsPerMinute) || transport.BeatsPerMinute <= 0:
		return transport, newMalformedError("transport tempo %v is not a positive number", transport.BeatsPerMinute)
	case !isFinite(transport.PositionQuarterNotes) || !isFinite(transport.BarStartQuarterNotes):
		return transport, newMalformedError("transport position or bar start is not finite")
	case transport.TimeSignatureNumerator == 0 || transport.TimeSignatureDenominator == 0:
		return transport, newMalformedError("transport time signature contains 0")
	}
	return transport, nil
}

func newMalformedError(format string, arguments ...any) error {
	return fmt.Errorf("%w: %s", ErrMalformed, fmt.Sprintf(format, arguments...))
}

func encodeFlag(isSet bool, flag byte) byte {
	if isSet {
		return flag
	}
	return 0
}

func appendFloat64(destination []byte, value float64) []byte {
	return byteOrder.AppendUint64(destination, math.Float64bits(value))
}

func decodeFloat64(encoded []byte) float64 {
	return math.Float64frombits(byteOrder.Uint64(encoded))
}

func isFinite(value float64) bool {
	return !math.IsNaN(value) && !math.IsInf(value, 0)
}
