package audiomessage

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/internal/apitest"
	"plughop/server/internal/plugin"
)

type requestVector struct {
	StartFrame int64
	FrameCount int
	IsOffline  bool
	Transport  *plugin.Transport
	Events     []struct {
		Type                           string
		FrameOffset, InstanceID, Index int
		Data                           []byte
		Value                          float64
	}
	Input struct{ Left, Right []float32 }
}

type blockVector struct {
	IsPushed        bool
	StartFrame      int64
	Peaks           [2]float32
	ModulatedValues []struct {
		Slot  int
		Value float32
	}
	Left, Right []float32
}

type vector struct {
	Name, Hex string
	Request   requestVector
	Block     blockVector
	message   []byte
}

func loadVectors(t testing.TB, groupName string) []vector {
	var groups map[string][]vector
	apitest.LoadVectors(t, "audio.json", &groups)
	vectors := groups[groupName]
	require.NotEmpty(t, vectors)
	for index := range vectors {
		vectors[index].message = apitest.DecodeHex(t, vectors[index].Hex)
	}
	return vectors
}

func (v requestVector) buildRequest() Request {
	request := Request{StartFrame: v.StartFrame, FrameCount: v.FrameCount, IsOffline: v.IsOffline, Events: Events{}}
	if v.Transport != nil {
		request.HasTransport, request.Transport = true, *v.Transport
	}
	for _, source := range v.Events {
		event := Event{FrameOffset: source.FrameOffset, Kind: EventParameter, InstanceID: source.InstanceID, Index: source.Index, Value: source.Value}
		if source.Type == "midi" {
			event.Kind = EventMIDI
			event.MIDILength = copy(event.MIDIData[:], source.Data)
		}
		request.Events = AppendEvent(request.Events, event)
	}
	request.Input = AppendSamples(Samples{}, plugin.StereoBuffer{v.Input.Left, v.Input.Right})
	return request
}

func TestRequestsMatchTheVectors(t *testing.T) {
	for _, vector := range loadVectors(t, "requests") {
		expected := vector.Request.buildRequest()
		decoded, err := DecodeRequest(vector.message)
		require.NoError(t, err, vector.Name)
		assert.Equal(t, expected, decoded, vector.Name)
		assert.Equal(t, vector.message, AppendRequest(nil, expected), vector.Name)
	}
}

func TestBlocksMatchTheVectors(t *testing.T) {
	for _, vector := range loadVectors(t, "blocks") {
		expected := BlockHeader{IsPushed: vector.Block.IsPushed, StartFrame: vector.Block.StartFrame, Peaks: vector.Block.Peaks}
		for _, modulated := range vector.Block.ModulatedValues {
			expected.ModulatorMask |= 1 << modulated.Slot
			expected.ModulatedValues[modulated.Slot] = modulated.Value
		}
		buffer := plugin.StereoBuffer{vector.Block.Left, vector.Block.Right}

		header, samples, err := DecodeBlock(vector.message)
		require.NoError(t, err, vector.Name)
		assert.Equal(t, expected, header, vector.Name)
		assert.Equal(t, AppendSamples(nil, buffer), samples, vector.Name)
		assert.Equal(t, vector.message, AppendBlock(nil, expected, buffer), vector.Name)
	}
}

func TestMalformedRequestsAreRejected(t *testing.T) {
	for _, vector := range loadVectors(t, "malformedRequests") {
		_, err := DecodeRequest(vector.message)
		assert.ErrorIs(t, err, ErrMalformed, vector.Name)
	}
}

func TestMalformedBlocksAreRejected(t *testing.T) {
	for _, vector := range loadVectors(t, "malformedBlocks") {
		_, _, err := DecodeBlock(vector.message)
		assert.ErrorIs(t, err, ErrMalformed, vector.Name)
	}
}

func TestValidateMIDIAcceptsOnlyWholeChannelMessages(t *testing.T) {
	assert.NoError(t, ValidateMIDI([]byte{0xE3, 0, 64}))
	assert.NoError(t, ValidateMIDI([]byte{0xD0, 127}))
	for _, data := range [][]byte{{60, 100}, {0xF2, 0, 0}, {0x90, 60}, {0xC0, 1, 2}, {0x90, 128, 1}} {
		assert.Error(t, ValidateMIDI(data), "%v", data)
	}
}

func FuzzAcceptedRequestIsSafeToRender(f *testing.F) {
	for _, vector := range append(loadVectors(f, "requests"), loadVectors(f, "malformedRequests")...) {
		f.Add(vector.message)
	}
	f.Fuzz(func(t *testing.T, message []byte) {
		request, err := DecodeRequest(message)
		if err != nil {
			require.ErrorIs(t, err, ErrMalformed)
			return
		}
		require.LessOrEqual(t, len(message), MaxRequestBytes)
		require.Contains(t, []int{0, request.FrameCount}, request.Input.FrameCount())
		for index := range request.Events.Len() {
			require.Less(t, request.Events.At(index).FrameOffset, request.FrameCount)
		}
	})
}
