//go:build linux && cgo

// Command plughop-worker is the only program that runs plugin code. plughop and plughop-helper start it
// once per scanned bundle and once per session, as package workerprotocol describes.
package main

import (
	"context"
	"encoding/gob"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"runtime"
	"runtime/debug"
	"syscall"

	"plughop/server/api"
	"plughop/server/internal/engine"
	"plughop/server/internal/heaptrim"
	"plughop/server/internal/plugin/formats"
	"plughop/server/internal/soundcard"
	"plughop/server/internal/workeraudio"
	"plughop/server/internal/workercontrol"
	"plughop/server/internal/workerprotocol"
	"plughop/server/internal/workersupervisor"
)

// A garbage collection delays the audio thread. Rendering allocates nothing, so with these settings the
// first one needs 32 MB of garbage from commands, and the limit bounds the heap after a large state.
const (
	garbageCollectionPercent = 800
	memoryLimitBytes         = 4 * api.MaxStateBytes
)

// minProcessorCount leaves the Go scheduler a free processor for the audio thread on a small machine.
const minProcessorCount = 4

// Toolkits require their main thread to be the process's first thread, which only init can claim.
func init() {
	runtime.LockOSThread()
}

func main() {
	if err := run(os.Args[1:]); err != nil {
		exitWithError(err)
	}
}

func run(arguments []string) error {
	workersupervisor.RestoreTimerSlack()
	// Programs that plugins start must not inherit the sockets.
	for descriptor := workerprotocol.SupervisorDescriptor; descriptor <= workerprotocol.EventsDescriptor; descriptor++ {
		syscall.CloseOnExec(descriptor)
	}
	switch {
	case len(arguments) == 1 && arguments[0] == workerprotocol.ModeCheck:
		return nil
	case len(arguments) > 1 && arguments[0] == workerprotocol.ModeSupervise:
		return workersupervisor.Run(arguments[1:])
	case len(arguments) == 3 && arguments[0] == workerprotocol.ModeScan:
		return scanBundle(api.PluginFormat(arguments[1]), arguments[2])
	case len(arguments) == 1 && arguments[0] == workerprotocol.ModeSession:
		return serveSession()
	case len(arguments) == 1 && arguments[0] == workerprotocol.ModeListSoundOutputs:
		return printSoundOutputs()
	default:
		return errors.New("this program is started by plughop; run `plughop serve` instead")
	}
}

func scanBundle(format api.PluginFormat, bundlePath string) error {
	var result workerprotocol.ScanResult
	loader, err := formats.NewLoader(format)
	if err == nil {
		result.Plugins, err = loader.ScanBundle(bundlePath)
	}
	if err != nil {
		result.FailureReason = err.Error()
	}
	return gob.NewEncoder(os.NewFile(workerprotocol.ControlDescriptor, "control")).Encode(result)
}

func printSoundOutputs() error {
	names, err := soundcard.ListOutputNames()
	if err != nil {
		return err
	}
	return json.NewEncoder(os.Stdout).Encode(names)
}

func serveSession() error {
	debug.SetGCPercent(garbageCollectionPercent)
	debug.SetMemoryLimit(memoryLimitBytes)
	runtime.GOMAXPROCS(max(runtime.GOMAXPROCS(0), minProcessorCount))
	go heaptrim.Run(context.Background())

	var options workerprotocol.SessionOptions
	if err := json.NewDecoder(os.Stdin).Decode(&options); err != nil {
		return fmt.Errorf("read the session options: %w", err)
	}
	workercontrol.Run(workercontrol.Config{
		Socket:         os.NewFile(workerprotocol.ControlDescriptor, "control"),
		Options:        options,
		NewLoader:      formats.NewLoader,
		StartAudioLoop: startAudioLoop,
	})
	return nil
}

func startAudioLoop(renderer *engine.Engine) (workercontrol.AudioLoop, error) {
	loop, err := workeraudio.NewLoop(renderer, workerprotocol.AudioDescriptor, workerprotocol.EventsDescriptor)
	if err != nil {
		return nil, err
	}
	go func() {
		runtime.LockOSThread()
		workersupervisor.RestoreTimerSlack()
		// After a disconnect, the main thread closes the plugins and ends the process.
		err := loop.Run()
		if !errors.Is(err, io.EOF) && !errors.Is(err, syscall.EPIPE) && !errors.Is(err, syscall.ECONNRESET) {
			exitWithError(fmt.Errorf("audio thread: %w", err))
		}
	}()
	return loop, nil
}

func exitWithError(err error) {
	fmt.Fprintln(os.Stderr, "plughop-worker:", err)
	os.Exit(1)
}
