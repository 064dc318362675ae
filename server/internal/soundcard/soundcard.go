//go:build linux && cgo

// Package soundcard plays audio on one of the host's sound outputs.
package soundcard

import (
	"cmp"
	"errors"
	"fmt"
	"runtime"
	"slices"
	"strings"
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

// pseudoDeviceIDs are PulseAudio's dummy sink, and ALSA's converters and aliases. ALSA is used only
// when PulseAudio does not answer, so its device "pulse" cannot play either.
var pseudoDeviceIDs = []string{
	"auto_null", "null", "default", "sysdefault", "pulse", "oss",
	"lavrate", "samplerate", "speexrate", "speex", "upmix", "vdownmix",
}

// soundServerDeviceIDs are the devices that ALSA lists whether or not their sound server runs.
var soundServerDeviceIDs = []string{"jack", "pipewire"}

// RenderFunc returns the next frameCount frames. It runs on the device's own thread.
type RenderFunc func(frameCount int) plugin.StereoBuffer

// Output is a running playback device.
type Output struct {
	context *malgo.AllocatedContext
	device  *malgo.Device
}

func connectToSoundSystem() (*Output, error) {
	context, err := malgo.InitContext(backends, malgo.ContextConfig{}, nil)
	if err != nil {
		return nil, fmt.Errorf("connect to a sound system: %w", err)
	}
	return &Output{context: context}, nil
}

// ListOutputNames returns the outputs that can make sound, by the names that Open accepts.
func ListOutputNames() ([]string, error) {
	output, err := connectToSoundSystem()
	if err != nil {
		return nil, err
	}
	defer output.Close()
	devices, err := output.context.Devices(malgo.Playback)
	names := []string{}
	for _, device := range devices {
		if output.isAudibleDevice(device.ID) && !slices.Contains(names, device.Name()) {
			names = append(names, device.Name())
		}
	}
	return names, err
}

func (o *Output) isAudibleDevice(deviceID malgo.DeviceID) bool {
	// The ids of ALSA and PulseAudio are C strings.
	idText, _, _ := strings.Cut(string(deviceID[:]), "\x00")
	if slices.Contains(soundServerDeviceIDs, idText) {
		_, err := o.context.DeviceInfo(malgo.Playback, deviceID, malgo.Shared)
		return err == nil
	}
	return !slices.Contains(pseudoDeviceIDs, idText)
}

// Open starts the playback device outputName, or the default one if that is empty. The device calls
// render once per period.
func Open(outputName string, sampleRate int, render RenderFunc) (*Output, error) {
	output, err := connectToSoundSystem()
	if err != nil {
		return nil, err
	}
	if err := output.startDevice(outputName, sampleRate, render); err != nil {
		output.Close()
		return nil, fmt.Errorf("open the playback device %q: %w", cmp.Or(outputName, "default"), err)
	}
	return output, nil
}

func (o *Output) startDevice(outputName string, sampleRate int, render RenderFunc) (err error) {
	config := malgo.DefaultDeviceConfig(malgo.Playback)
	config.SampleRate = uint32(sampleRate)
	config.PeriodSizeInFrames = uint32(sampleRate / periodsPerSecond)
	config.Playback.Format = malgo.FormatF32
	config.Playback.Channels = channelCount
	if outputName != "" {
		deviceID, err := o.findDeviceID(outputName)
		if err != nil {
			return err
		}
		var pinner runtime.Pinner
		defer pinner.Unpin()
		pinner.Pin(deviceID)
		config.Playback.DeviceID = unsafe.Pointer(deviceID)
	}
	o.device, err = malgo.InitDevice(o.context.Context, config, malgo.DeviceCallbacks{
		Data: func(destination, _ []byte, frameCount uint32) { interleaveFrames(destination, render(int(frameCount))) },
	})
	if err != nil {
		return err
	}
	return o.device.Start()
}

func (o *Output) findDeviceID(outputName string) (*malgo.DeviceID, error) {
	devices, err := o.context.Devices(malgo.Playback)
	for _, device := range devices {
		if device.Name() == outputName {
			return new(device.ID), nil
		}
	}
	return nil, cmp.Or(err, errors.New("it is not connected"))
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
