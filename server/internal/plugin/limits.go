package plugin

import (
	"fmt"

	"plughop/server/api"
)

// CheckParameterCount returns an api.ErrorCodeLimitExceeded error if count exceeds api.MaxParameterCount.
func CheckParameterCount(count int) error {
	if count > api.MaxParameterCount {
		return api.Errorf(api.ErrorCodeLimitExceeded, "The plugin has %d parameters; the limit is %d", count, api.MaxParameterCount)
	}
	return nil
}

// CheckStateSize returns an api.ErrorCodeLimitExceeded error if byteCount exceeds api.MaxStateBytes.
func CheckStateSize(byteCount int) error {
	if byteCount > api.MaxStateBytes {
		return api.Errorf(api.ErrorCodeLimitExceeded, "The plugin's state is larger than the limit of %d MiB", api.MaxStateBytes>>20)
	}
	return nil
}

// CheckPresetIndex returns an error unless presetIndex is in 0..presetCount-1.
func CheckPresetIndex(presetIndex, presetCount int) error {
	if presetIndex < 0 || presetIndex >= presetCount {
		return fmt.Errorf("preset index %d is out of range: the plugin has %d presets", presetIndex, presetCount)
	}
	return nil
}
