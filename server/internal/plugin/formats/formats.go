//go:build linux && cgo

// Package formats is the registry of the plugin formats that a worker can host.
package formats

import (
	"fmt"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/clap"
	"plughop/server/internal/plugin/lv2"
	"plughop/server/internal/plugin/passthrough"
	"plughop/server/internal/plugin/vst3"
)

// NewLoader returns the loader for format.
func NewLoader(format api.PluginFormat) (plugin.Loader, error) {
	switch format {
	case api.PluginFormatLv2:
		return lv2.Loader{}, nil
	case api.PluginFormatVst3:
		return vst3.Loader{}, nil
	case api.PluginFormatClap:
		return clap.Loader{}, nil
	case api.PluginFormatShared:
		return passthrough.Loader{}, nil
	default:
		return nil, fmt.Errorf("plugin format %q is not supported", format)
	}
}
