//go:build linux && cgo

// Package soundcard plays audio on the host's default sound output.
package soundcard

import (
	"fmt"
	"unsafe"

	"github.com/gen2brain/malgo"

	"plughop/server/internal/plugin"
)

const (
	channelCount = 2
	// periodsPerSecond gives 480 frames at 48 kHz. PulseAudio underruns with shorter periods.
	periodsPerSecond = 100
)

// backends omits miniaudio's null backend, which would hide that the host has no sound output.
var backends = []malgo.Backend{malgo.BackendPulseaudio, malgo.BackendAlsa, malgo.BackendJack}

// RenderFunc returns the next frameCount frames. It runs on the device's own thread.
type RenderFunc func(frameCount int) plugin.StereoBuffer

// Output is a running playback device.
type Output struct {
	context *malgo.AllocatedContext
	device  *malgo.Device
}

// Open starts the default playback device, which calls render once per period.
func Open(sampleRate int, render RenderFunc) (*Output, error) {
	context, err := malgo.InitContext(backends, malgo.ContextConfig{}, nil)
	if err != nil {
		return nil, fmt.Errorf("connect to a sound system: %w", err)
	}
	output := &Output{context: context}

	config := malgo.DefaultDeviceConfig(malgo.Playback)
	config.SampleRate = uint32(sampleRate)
	config.PeriodSizeInFrames = uint32(sampleRate / periodsPerSecond)
	config.Playback.Format = malgo.FormatF32
	config.Playback.Channels = channelCount
	output.device, err = malgo.InitDevice(context.Context, config, malgo.DeviceCallbacks{
		Data: func(destination, _ []byte, frameCount uint32) { interleaveFrames(destination, render(int(frameCount))) },
	})
	if err == nil {
		err = output.device.Start()
	}
	if err != nil {
		output.Close()
		return nil, fmt.Errorf("open the default playback device: %w", err)
	}
	return output, nil
}

// Close stops the device and waits for a running RenderFunc.
func (o *Output) Close() {
	if o.device != nil {
		o.device.Uninit()
	}
	// Uninit fails only for a nil context.
	_ = o.context.Uninit()
	o.context.Free()
}

// interleaveFrames leaves destination, which the device has zeroed, unchanged if source is empty.
func interleaveFrames(destination []byte, source plugin.StereoBuffer) {
	frames := unsafe.Slice((*[channelCount]float32)(unsafe.Pointer(unsafe.SliceData(destination))), len(source[0]))
	for index := range frames {
		frames[index] = [channelCount]float32{source[0][index], source[1][index]}
	}
}
