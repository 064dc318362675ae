// Package catalog merges the server's and the helper's scans into the host's plugin list, and caches
// them in PostgreSQL.
package catalog

import (
	"context"
	"errors"
	"slices"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"plughop/server/api"
	"plughop/server/internal/helper"
	"plughop/server/internal/observable"
	"plughop/server/internal/scan"
	"plughop/server/internal/session"
	"plughop/server/internal/worker"
)

const (
	// scanWaitTimeout leaves a player's 15 s open timeout enough time to load the plugin.
	scanWaitTimeout = 10 * time.Second
	// saveRetryInterval is how soon unsaved scan results follow the end of a database outage.
	saveRetryInterval = 5 * time.Second
)

// Helper is the connection to plughop-helper. helper.Client implements it.
type Helper interface {
	worker.Launcher
	WatchStatus(ctx context.Context, publish func(helper.Status))
}

// Config holds the dependencies of a Catalog.
type Config struct {
	DeviceID string
	Pool     *pgxpool.Pool
	Scan     scan.Config
	Launcher worker.Launcher
	Helper   Helper
	// HostingError says why this computer cannot host plugins. If it is set, the catalog is empty.
	HostingError error
}

// Catalog answers from memory, so a database outage does not affect it. It is safe for concurrent use.
type Catalog struct {
	config  Config
	cache   *cache
	scanner *scan.Scanner

	// updateMutex serializes the changes of view.
	updateMutex sync.Mutex
	view        observable.Value[View]
}

// Load returns a Catalog that lists the cached plugins until Run has checked them.
func Load(ctx context.Context, config Config) (*Catalog, error) {
	catalog := &Catalog{config: config, cache: &cache{pool: config.Pool, hostID: config.DeviceID}}
	var cached sources
	if config.HostingError == nil {
		var err error
		if cached, err = catalog.cache.loadSources(ctx); err != nil {
			return nil, err
		}
		cached.server.IsScanning = true
	}
	catalog.scanner = scan.NewScanner(config.Scan, cached.server.Bundles, catalog.setServerSnapshot)
	catalog.view.Set(buildView(config.DeviceID, cached, config.HostingError))
	return catalog, nil
}

// Run keeps the catalog and its cache current until ctx ends.
func (c *Catalog) Run(ctx context.Context) {
	if c.config.HostingError != nil {
		c.config.Scan.Logger.Warn("scan finished", "pluginCount", 0, "hostingError", c.config.HostingError.Error())
		return
	}
	var tasks sync.WaitGroup
	tasks.Go(func() { c.scanner.Run(ctx) })
	tasks.Go(func() { c.config.Helper.WatchStatus(ctx, c.setHelperStatus) })
	tasks.Go(func() { c.saveChanges(ctx) })
	tasks.Wait()
}

// GetView returns the current catalog.
func (c *Catalog) GetView() View {
	return c.view.Get()
}

// WatchView returns the current catalog and a channel that its next change closes.
func (c *Catalog) WatchView() (View, <-chan struct{}) {
	return c.view.Watch()
}

// GetScanProgress returns the progress of the server's own scan.
func (c *Catalog) GetScanProgress() scan.Progress {
	return c.scanner.GetProgress()
}

// ListSearchPaths returns where the server looks for plugins.
func (c *Catalog) ListSearchPaths() []scan.SearchPath {
	return c.config.Scan.SearchPaths
}

// ScanBundles returns when the view has the results. It works without Run.
func (c *Catalog) ScanBundles(ctx context.Context, scope scan.Scope) error {
	if c.config.HostingError != nil {
		return c.config.HostingError
	}
	return c.scanner.ScanBundles(ctx, scope)
}

// SaveCache writes the unsaved scan results to the database.
func (c *Catalog) SaveCache(ctx context.Context) error {
	return c.cache.saveSources(ctx, c.GetView().sources)
}

// FindPlugin implements session.Catalog. It waits for a running scan that may yet find the plugin.
func (c *Catalog) FindPlugin(ctx context.Context, pluginID api.PluginID) (session.InstalledPlugin, error) {
	if c.config.HostingError != nil {
		return session.InstalledPlugin{}, c.config.HostingError
	}
	ctx, cancel := context.WithTimeout(ctx, scanWaitTimeout)
	defer cancel()
	for {
		view, changed := c.WatchView()
		installed, err := c.resolvePlugin(view, pluginID)
		isErrorFinal := view.sources.isHelperKnown && (!view.List.IsScanning || errors.Is(err, helper.ErrRequired))
		if err == nil || isErrorFinal {
			return installed, err
		}
		select {
		case <-changed:
		case <-ctx.Done():
			return installed, err
		}
	}
}

func (c *Catalog) resolvePlugin(view View, pluginID api.PluginID) (session.InstalledPlugin, error) {
	found, isListed := view.entriesByID[pluginID]
	installed := session.InstalledPlugin{Descriptor: found.descriptor, NeedsHelper: found.needsHelper, HelperBundlePath: found.helperBundlePath}
	switch {
	case found.needsHelper && !view.IsHelperPresent:
		return session.InstalledPlugin{}, helper.ErrRequired
	case found.needsHelper && found.helperBundlePath != "":
		installed.Launcher = c.config.Helper
		return installed, nil
	case isListed && !found.needsHelper:
		installed.Launcher, installed.SharedChannel = c.config.Launcher, found.sharedChannel
		return installed, nil
	case view.List.IsScanning:
		return session.InstalledPlugin{}, api.Errorf(api.ErrorCodePluginNotFound, "The computer is still scanning its plugins. Try again in a moment.")
	case found.needsHelper:
		return session.InstalledPlugin{}, api.Errorf(api.ErrorCodePluginFailed, "The desktop helper cannot read %s either", found.descriptor.Name)
	default:
		return session.InstalledPlugin{}, api.Errorf(api.ErrorCodePluginNotFound, "The plugin %s is not installed", pluginID)
	}
}

// SetSharedChannels replaces the DAW channels in the list. Each has only Descriptor and SharedChannel.
func (c *Catalog) SetSharedChannels(channels []session.InstalledPlugin) {
	if c.config.HostingError == nil && !slices.Equal(channels, c.GetView().sources.sharedChannels) {
		c.updateSources(func(current *sources) { current.sharedChannels = channels })
	}
}

func (c *Catalog) setServerSnapshot(snapshot scan.Snapshot) {
	c.updateSources(func(current *sources) { current.server = snapshot })
}

func (c *Catalog) setHelperStatus(status helper.Status) {
	c.updateSources(func(current *sources) {
		bundles := slices.Clone(status.Snapshot.Bundles)
		// Only a finished scan shows that a bundle is gone.
		if !status.IsPresent || status.Snapshot.IsScanning {
			reported := scan.IndexByPath(bundles)
			for _, remembered := range current.helperBundles {
				if _, isReported := reported[remembered.Path]; !isReported {
					bundles = append(bundles, remembered)
				}
			}
		}
		current.helper, current.isHelperKnown = status, true
		current.helperBundles = slices.DeleteFunc(bundles, func(bundle scan.Bundle) bool { return bundle.IsDenied })
	})
}

func (c *Catalog) updateSources(update func(*sources)) {
	c.updateMutex.Lock()
	defer c.updateMutex.Unlock()
	current := c.GetView().sources
	update(&current)
	c.view.Set(buildView(c.config.DeviceID, current, nil))
}

func (c *Catalog) saveChanges(ctx context.Context) {
	var retry <-chan time.Time
	for {
		view, changed := c.WatchView()
		err := c.cache.saveSources(ctx, view.sources)
		if isFirstFailure := err != nil && retry == nil; isFirstFailure && ctx.Err() == nil {
			c.config.Scan.Logger.Warn("cannot cache the scan results; retrying", "error", err)
		}
		retry = nil
		if err != nil {
			retry = time.After(saveRetryInterval)
		}
		select {
		case <-ctx.Done():
			return
		case <-changed:
		case <-retry:
		}
	}
}
