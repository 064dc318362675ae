//go:build linux && cgo

package workeraudio

import (
	"io"
	"math"
	"runtime"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"

	"plughop/server/api"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/engine"
	"plughop/server/internal/plugin"
	"plughop/server/internal/workerprotocol"
)

const sampleRate = 48000

// squaringProcessor outputs the square of its parameter in each block's first sample.
type squaringProcessor struct{ value float32 }

func (p *squaringProcessor) SetParameter(_ int, value float64) { p.value = float32(value) }
func (p *squaringProcessor) ProcessBlock(block *plugin.Block)  { block.Output[0][0] = p.value * p.value }

// schedulingProbe records the thread that renders, and the scheduling policy that it has meanwhile.
type schedulingProbe struct {
	squaringProcessor
	threadID, policy atomic.Int64
}

func (p *schedulingProbe) ProcessBlock(*plugin.Block) {
	p.threadID.Store(int64(unix.Gettid()))
	p.policy.Store(readSchedulingPolicy(0))
}

func readSchedulingPolicy(threadID int64) int64 {
	attributes, err := unix.SchedGetAttr(int(threadID), 0)
	if err != nil {
		return -1
	}
	return int64(attributes.Policy)
}

// startLoop returns a function that sets the parameter, renders one block and returns its peak.
func startLoop(t *testing.T, processor plugin.Processor, value float64) (renderPeak func() float32) {
	audio, err := unix.Socketpair(unix.AF_UNIX, unix.SOCK_SEQPACKET, 0)
	require.NoError(t, err)
	events, err := unix.Socketpair(unix.AF_UNIX, unix.SOCK_SEQPACKET, 0)
	require.NoError(t, err)
	instance := engine.NewInstance(0, processor, sampleRate, []api.Parameter{{Kind: api.ParameterKindContinuous, Max: 1}}, 1)
	loop, err := NewLoop(engine.New(sampleRate, instance), audio[1], events[1])
	require.NoError(t, err)
	result := make(chan error)
	go func() { result <- loop.Run() }()
	t.Cleanup(func() {
		unix.Close(events[0])
		assert.ErrorIs(t, <-result, io.EOF)
		for _, descriptor := range []int{events[1], audio[0], audio[1]} {
			unix.Close(descriptor)
		}
	})

	packet := workerprotocol.EncodeEventPacket(workerprotocol.EventPacket{
		Sequence: 2,
		Events:   audiomessage.AppendEvent(nil, audiomessage.Event{Kind: audiomessage.EventParameter, Value: value}),
	})
	request := audiomessage.AppendRequest(nil, audiomessage.Request{FrameCount: 128})
	buffer := make([]byte, audiomessage.MaxBlockBytes)
	return func() float32 {
		_, eventErr := unix.Write(events[0], packet)
		_, requestErr := unix.Write(audio[0], request)
		block, readErr := receivePacket(audio[0], buffer, 0)
		header, _, decodeErr := audiomessage.DecodeBlock(block)
		if eventErr != nil || requestErr != nil || decodeErr != nil {
			t.Fatal(eventErr, requestErr, readErr, decodeErr)
		}
		return header.Peaks[0]
	}
}

func TestServingEventsAndRequestsDoesNotAllocate(t *testing.T) {
	renderPeak := startLoop(t, &squaringProcessor{}, 0.5)
	assert.Equal(t, float32(0.25), renderPeak())
	assert.Zero(t, testing.AllocsPerRun(100, func() { renderPeak() }))
}

func TestDenormalsAreFlushedToZero(t *testing.T) {
	const denormal = 1000 * math.SmallestNonzeroFloat32
	assert.Zero(t, startLoop(t, &squaringProcessor{}, math.Sqrt(denormal))())
}

func TestThreadRendersWithRealTimePriorityAndWaitsWithoutIt(t *testing.T) {
	// The thread ends with the test.
	runtime.LockOSThread()
	if err := setSchedulingPolicy(unix.SCHED_FIFO, realTimePriority); err != nil {
		t.Skipf("real-time priority is not permitted: %v", err)
	}
	require.NoError(t, setSchedulingPolicy(unix.SCHED_NORMAL, 0))
	probe := &schedulingProbe{}

	startLoop(t, probe, 0)()

	assert.EqualValues(t, unix.SCHED_FIFO, probe.policy.Load())
	assert.Eventually(t, func() bool { return readSchedulingPolicy(probe.threadID.Load()) == unix.SCHED_NORMAL }, 10*time.Second, time.Millisecond)
}

func TestThreadWithAnotherPolicyKeepsIt(t *testing.T) {
	// The thread ends with the test.
	runtime.LockOSThread()
	require.NoError(t, setSchedulingPolicy(unix.SCHED_BATCH, 0))
	var priority threadPriority

	priority.raise()
	priority.restore()

	assert.EqualValues(t, unix.SCHED_BATCH, readSchedulingPolicy(0))
}

func TestRealTimePriorityIsWithdrawnDuringAFlood(t *testing.T) {
	const blockDuration = 10 * time.Millisecond
	var policy priorityPolicy
	now := time.Now()
	sendRequests := func(interval time.Duration) (isRealTime bool) {
		for range 300 {
			now = now.Add(interval)
			isRealTime = policy.recordRequest(now, blockDuration)
		}
		return isRealTime
	}
	assert.True(t, sendRequests(blockDuration))
	assert.False(t, sendRequests(blockDuration/10))
	assert.True(t, sendRequests(blockDuration))
}
