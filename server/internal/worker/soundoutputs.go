package worker

import (
	"context"
	"encoding/json"
	"os/exec"
	"time"

	"plughop/server/api"
	"plughop/server/internal/workerprotocol"
)

// soundSystemTimeout ends the wait for a sound server that does not answer.
const soundSystemTimeout = 10 * time.Second

// ListSoundOutputs returns the names of the computer's playback devices.
func ListSoundOutputs(ctx context.Context) ([]string, error) {
	executable, err := FindExecutable()
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithTimeout(ctx, soundSystemTimeout)
	defer cancel()
	output, err := exec.CommandContext(ctx, executable.Path, workerprotocol.ModeListSoundOutputs).Output()
	if err != nil {
		return nil, api.WrapError(api.ErrorCodeOutputUnavailable, "This computer's sound system does not answer", err)
	}
	var names []string
	err = json.Unmarshal(output, &names)
	return names, err
}
