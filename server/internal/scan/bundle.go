// Package scan finds plugin bundles and scans the new and changed ones in child processes. The server
// and the helper both use it.
package scan

import (
	"path/filepath"
	"slices"
	"strings"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

// Bundle is one plugin file or directory, and the result of scanning it.
type Bundle struct {
	Path   string           `json:"path"`
	Format api.PluginFormat `json:"format"`
	// Fingerprint changes when the bundle's files do.
	Fingerprint string `json:"fingerprint"`
	// IsDenied is set if this process may not read one of the bundle's files. Plugins then holds the
	// result of an earlier scan, if there was one.
	IsDenied bool                `json:"isDenied"`
	Plugins  []plugin.Descriptor `json:"plugins"`
	// Failure says why the bundle, or one of its plugins, is not usable.
	Failure string `json:"failure"`

	// fingerprintAfterScan is set if the bundle's files changed during its scan.
	fingerprintAfterScan string
}

// Name returns the bundle's file name without the format's extension.
func (b Bundle) Name() string {
	return strings.TrimSuffix(filepath.Base(b.Path), "."+string(b.Format))
}

// SearchPath is a directory that holds bundles of one format. It need not exist.
type SearchPath struct {
	Format    api.PluginFormat
	Directory string
}

// ListSearchPaths returns the absolute search paths of every format, in order of precedence.
func ListSearchPaths() []SearchPath {
	var searchPaths []SearchPath
	for _, format := range []api.PluginFormat{api.PluginFormatLv2, api.PluginFormatVst3, api.PluginFormatClap} {
		for _, directory := range plugin.ListSearchPaths(format) {
			if absoluteDirectory, err := filepath.Abs(directory); err == nil && directory != "" {
				searchPaths = append(searchPaths, SearchPath{Format: format, Directory: absoluteDirectory})
			}
		}
	}
	return searchPaths
}

// ListDirectories returns each directory of searchPaths once.
func ListDirectories(searchPaths []SearchPath) []string {
	directories := []string{}
	for _, searchPath := range searchPaths {
		if !slices.Contains(directories, searchPath.Directory) {
			directories = append(directories, searchPath.Directory)
		}
	}
	return directories
}

// IndexByPath returns bundles keyed by their Path.
func IndexByPath(bundles []Bundle) map[string]Bundle {
	bundlesByPath := make(map[string]Bundle, len(bundles))
	for _, bundle := range bundles {
		bundlesByPath[bundle.Path] = bundle
	}
	return bundlesByPath
}
