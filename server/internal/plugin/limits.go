package plugin

import (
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
