package scan

import (
	"context"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"github.com/fsnotify/fsnotify"
)

// debounceInterval lets an installer finish writing before its bundle is scanned.
const debounceInterval = 300 * time.Millisecond

// Run scans once, and again whenever the search paths change, until ctx ends.
func (s *Scanner) Run(ctx context.Context) {
	s.config.Logger.Info("searching for plugins", "directories", ListDirectories(s.config.SearchPaths))
	s.logScanError(ctx, s.ScanBundles(ctx, ScopeChanged))

	watcher, err := fsnotify.NewWatcher()
	if err != nil {
		s.config.Logger.Warn("cannot watch the search paths; run plughop scan-plugins after installing a plugin", "error", err)
		return
	}
	defer watcher.Close()

	debounce := time.NewTimer(0)
	for {
		select {
		case <-ctx.Done():
			return
		case event := <-watcher.Events:
			if s.affectsSearchPath(event.Name) {
				debounce.Reset(debounceInterval)
			}
		case err := <-watcher.Errors:
			s.config.Logger.Debug("file events were lost", "error", err)
			debounce.Reset(debounceInterval)
		case <-debounce.C:
			// A file may have appeared between the search and the start of a new watch.
			if hasNewWatch := updateWatches(watcher, s.scanIfChanged(ctx)); hasNewWatch {
				debounce.Reset(debounceInterval)
			}
		}
	}
}

// scanIfChanged returns the directories to watch.
func (s *Scanner) scanIfChanged(ctx context.Context) []string {
	s.scanMutex.Lock()
	defer s.scanMutex.Unlock()
	found := findBundles(s.config.SearchPaths)
	if len(found.bundles) != len(s.resultsByPath) || len(s.selectPending(found.bundles, ScopeChanged)) > 0 {
		s.logScanError(ctx, s.updateResults(ctx, found.bundles, ScopeChanged))
	}

	directories := found.directories
	for _, searchPath := range s.config.SearchPaths {
		directories = append(directories, findExistingParent(searchPath.Directory))
	}
	for bundlePath, bundleDirectories := range found.bundleDirectories {
		// Watches are a limited resource, and only a failed bundle may still be incomplete.
		if s.resultsByPath[bundlePath].Failure == "" {
			bundleDirectories = bundleDirectories[:min(1, len(bundleDirectories))]
		}
		directories = append(directories, bundleDirectories...)
	}
	return directories
}

func (s *Scanner) logScanError(ctx context.Context, err error) {
	if err != nil && ctx.Err() == nil {
		s.config.Logger.Error("cannot start a scan process", "error", err)
	}
}

// affectsSearchPath filters out the other files of a watched parent, such as the home directory.
func (s *Scanner) affectsSearchPath(path string) bool {
	return slices.ContainsFunc(s.config.SearchPaths, func(searchPath SearchPath) bool {
		return containsPath(searchPath.Directory, path) || containsPath(path, searchPath.Directory)
	})
}

func containsPath(directory, path string) bool {
	const separator = string(filepath.Separator)
	return strings.HasPrefix(filepath.Clean(path)+separator, filepath.Clean(directory)+separator)
}

func findExistingParent(path string) string {
	parent := filepath.Dir(path)
	if _, err := os.Stat(parent); err != nil && parent != path {
		return findExistingParent(parent)
	}
	return parent
}

func updateWatches(watcher *fsnotify.Watcher, directories []string) (hasNewWatch bool) {
	slices.Sort(directories)
	for _, watched := range watcher.WatchList() {
		if _, isNeeded := slices.BinarySearch(directories, watched); !isNeeded {
			_ = watcher.Remove(watched) // It fails only if the directory was deleted meanwhile.
		}
	}
	previousCount := len(watcher.WatchList())
	for _, directory := range directories {
		_ = watcher.Add(directory) // The parent's watch covers an unreadable or deleted directory.
	}
	return len(watcher.WatchList()) > previousCount
}
