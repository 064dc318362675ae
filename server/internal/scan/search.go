package scan

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"plughop/server/api"
)

// searchResult is what one pass over the search paths finds.
type searchResult struct {
	// bundles have a Fingerprint but no scan result.
	bundles []Bundle
	// directories are the searched directories that are not bundles.
	directories []string
	// bundleDirectories holds the directories of each bundle by its path, outermost first.
	bundleDirectories map[string][]string
	// visited has each directory's resolved path. It ends symbolic link cycles, and skips /usr/lib64
	// where that links to /usr/lib.
	visited map[SearchPath]bool
}

func findBundles(searchPaths []SearchPath) *searchResult {
	result := &searchResult{bundleDirectories: map[string][]string{}, visited: map[SearchPath]bool{}}
	for _, searchPath := range searchPaths {
		result.searchDirectory(searchPath.Format, searchPath.Directory)
	}
	return result
}

func (r *searchResult) searchDirectory(format api.PluginFormat, directory string) {
	resolvedDirectory, err := filepath.EvalSymlinks(directory)
	key := SearchPath{Format: format, Directory: resolvedDirectory}
	if err != nil || r.visited[key] {
		return
	}
	r.visited[key] = true
	entries, err := os.ReadDir(directory)
	if err != nil {
		return
	}
	r.directories = append(r.directories, directory)

	for _, entry := range entries {
		path := filepath.Join(directory, entry.Name())
		info, err := os.Stat(path)
		isDirectory := err == nil && info.IsDir()
		switch {
		case isBundle(format, path, isDirectory):
			r.addBundle(format, path)
		case isDirectory && format == api.PluginFormatLv2:
			// LV2 bundles are not nested, but an installer may not have written the manifest yet.
			r.directories = append(r.directories, path)
		case isDirectory:
			r.searchDirectory(format, path)
		}
	}
}

func isBundle(format api.PluginFormat, path string, isDirectory bool) bool {
	hasExtension := strings.EqualFold(filepath.Ext(path), "."+string(format))
	switch format {
	case api.PluginFormatLv2:
		_, err := os.Stat(filepath.Join(path, "manifest.ttl"))
		return err == nil || hasExtension && errors.Is(err, fs.ErrPermission)
	case api.PluginFormatClap:
		return hasExtension && !isDirectory
	default:
		return hasExtension
	}
}

func (r *searchResult) addBundle(format api.PluginFormat, path string) {
	files := inspectFiles(path)
	bundle := Bundle{Path: path, Format: format, Fingerprint: files.getFingerprint()}
	if files.deniedPath != "" {
		bundle.IsDenied = true
		bundle.Failure = "permission to read " + files.deniedPath + " is denied"
	}
	r.bundles = append(r.bundles, bundle)
	r.bundleDirectories[path] = files.directories
}
