package plugin

import (
	"os"
	"path/filepath"

	"plughop/server/api"
)

// ListSearchPaths returns the directories that hold the bundles of format. LV2_PATH, VST3_PATH or
// CLAP_PATH, if set, replaces the standard directories.
func ListSearchPaths(format api.PluginFormat) []string {
	variableNames := map[api.PluginFormat]string{
		api.PluginFormatLv2:  "LV2_PATH",
		api.PluginFormatVst3: "VST3_PATH",
		api.PluginFormatClap: "CLAP_PATH",
	}
	if pathList, isSet := os.LookupEnv(variableNames[format]); isSet {
		return filepath.SplitList(pathList)
	}
	var paths []string
	if homeDirectory, err := os.UserHomeDir(); err == nil {
		paths = append(paths, filepath.Join(homeDirectory, "."+string(format)))
	}
	for _, libraryDirectory := range []string{"/usr/local/lib", "/usr/lib", "/usr/local/lib64", "/usr/lib64"} {
		paths = append(paths, filepath.Join(libraryDirectory, string(format)))
	}
	return paths
}
