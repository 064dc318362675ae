//go:build linux && cgo

package lv2

import (
	"bytes"
	"os"
	"path/filepath"
	"strings"

	"plughop/server/api"
	"plughop/server/internal/plugin"
)

// findPresetBundles returns the bundles without a binary that may hold presets for pluginURI. It
// matches text, which is much faster than parsing every manifest; a false match only costs a parse.
func findPresetBundles(pluginURI string) []string {
	// Turtle can abbreviate a URI with a prefix, so only its last segment is certain to appear.
	trimmedURI := strings.TrimRight(pluginURI, "/#")
	lastSegment := []byte(trimmedURI[strings.LastIndexAny(trimmedURI, "/#:")+1:])

	var bundlePaths []string
	var buffer bytes.Buffer
	for _, directory := range plugin.ListSearchPaths(api.PluginFormatLv2) {
		// A directory or manifest that cannot be read has no presets.
		entries, _ := os.ReadDir(directory)
		for _, entry := range entries {
			bundlePath := filepath.Join(directory, entry.Name())
			manifest := readManifest(bundlePath, &buffer)
			if bytes.Contains(manifest, []byte("appliesTo")) && bytes.Contains(manifest, lastSegment) &&
				!bytes.Contains(manifest, []byte(":binary")) {
				bundlePaths = append(bundlePaths, bundlePath)
			}
		}
	}
	return bundlePaths
}

// readManifest reuses buffer, because a worker rarely collects garbage. It returns nil after an error.
func readManifest(bundlePath string, buffer *bytes.Buffer) []byte {
	file, err := os.Open(filepath.Join(bundlePath, manifestFileName))
	if err != nil {
		return nil
	}
	defer file.Close()
	buffer.Reset()
	if _, err := buffer.ReadFrom(file); err != nil {
		return nil
	}
	return buffer.Bytes()
}
