package catalog

import (
	"fmt"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/helper"
	"plughop/server/internal/plugin"
	"plughop/server/internal/scan"
)

var deniedBundle = scan.Bundle{Path: "/system/gated.clap", Format: api.PluginFormatClap, IsDenied: true, Failure: "denied"}

func newBundle(path string, pluginIDs ...string) scan.Bundle {
	bundle := scan.Bundle{Path: path, Format: api.PluginFormatClap, Fingerprint: "1"}
	for _, id := range pluginIDs {
		bundle.Plugins = append(bundle.Plugins, plugin.Descriptor{ID: id, Name: id, BundlePath: path})
	}
	return bundle
}

func newCatalog(serverBundles ...scan.Bundle) *Catalog {
	catalog := &Catalog{}
	catalog.setHelperStatus(helper.Status{})
	catalog.setServerSnapshot(scan.Snapshot{Bundles: serverBundles})
	return catalog
}

func newHelperStatus(bundles ...scan.Bundle) helper.Status {
	return helper.Status{IsPresent: true, Snapshot: scan.Snapshot{Bundles: bundles}}
}

func getNeedsHelperByName(catalog *Catalog) map[string]bool {
	needsHelperByName := map[string]bool{}
	for _, listed := range catalog.GetView().List.Plugins {
		needsHelperByName[listed.Name] = listed.NeedsHelper
	}
	return needsHelperByName
}

func TestEarlierSearchPathWinsForPluginInstalledTwice(t *testing.T) {
	catalog := newCatalog(newBundle("/home/synth.clap", "synth"), newBundle("/system/synth.clap", "synth"))

	installed, err := catalog.FindPlugin(t.Context(), "synth")

	require.NoError(t, err)
	assert.Equal(t, "/home/synth.clap", installed.Descriptor.BundlePath)
	assert.Len(t, catalog.GetView().List.Plugins, 1)
}

func TestOnlyPluginsThatServerCannotOpenNeedHelper(t *testing.T) {
	shared := newBundle("/system/shared.clap", "shared")
	catalog := newCatalog(shared, deniedBundle)

	catalog.setHelperStatus(newHelperStatus(shared, newBundle("/private/hidden.clap", "hidden")))

	assert.Equal(t, map[string]bool{"shared": false, "hidden": true, "gated": true}, getNeedsHelperByName(catalog))
}

func TestHelpersScanReplacesNameOfUnreadBundle(t *testing.T) {
	catalog := newCatalog(deniedBundle)

	catalog.setHelperStatus(newHelperStatus(newBundle(deniedBundle.Path, "Piano", "Organ")))

	assert.Equal(t, map[string]bool{"Piano": true, "Organ": true}, getNeedsHelperByName(catalog))
	assert.Empty(t, catalog.GetView().FailedBundles)
}

func TestRunningHelperIsNotReportedMissingForBundleThatItCannotRead(t *testing.T) {
	catalog := newCatalog(deniedBundle)
	catalog.setHelperStatus(newHelperStatus(deniedBundle))

	_, err := catalog.FindPlugin(t.Context(), catalog.GetView().List.Plugins[0].ID)

	apitest.RequireErrorCode(t, api.ErrorCodePluginFailed, err)
}

func TestOnlyFinishedHelperScanRemovesRememberedPlugin(t *testing.T) {
	catalog := newCatalog()
	catalog.setHelperStatus(newHelperStatus(newBundle("/private/hidden.clap", "hidden")))

	catalog.setHelperStatus(helper.Status{})
	catalog.setHelperStatus(helper.Status{IsPresent: true, Snapshot: scan.Snapshot{IsScanning: true}})
	assert.Len(t, catalog.GetView().List.Plugins, 1)

	catalog.setHelperStatus(newHelperStatus())
	assert.Empty(t, catalog.GetView().List.Plugins)
}

func TestFindPluginWaitsForRunningScan(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		catalog := newCatalog()
		catalog.setServerSnapshot(scan.Snapshot{IsScanning: true})
		time.AfterFunc(time.Second, func() {
			catalog.setServerSnapshot(scan.Snapshot{Bundles: []scan.Bundle{newBundle("/system/synth.clap", "synth")}})
		})

		_, err := catalog.FindPlugin(t.Context(), "synth")

		assert.NoError(t, err)
	})
}

func TestFindPluginWaitsForFirstHelperStatusAfterRestart(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		gated, catalog := newBundle("/private/gated.clap", "gated"), &Catalog{}
		catalog.updateSources(func(cached *sources) { cached.helperBundles = []scan.Bundle{gated} })
		time.AfterFunc(time.Millisecond, func() { catalog.setHelperStatus(newHelperStatus(gated)) })

		_, err := catalog.FindPlugin(t.Context(), "gated")

		assert.NoError(t, err)
	})
}

func TestFindPluginNamesUnknownID(t *testing.T) {
	_, err := newCatalog().FindPlugin(t.Context(), "clap:absent")

	assert.Contains(t, apitest.RequireErrorCode(t, api.ErrorCodePluginNotFound, err).Message, "clap:absent")
}

func TestRevisionDependsOnlyOnListContent(t *testing.T) {
	getRevision := func(bundle scan.Bundle) string { return newCatalog(bundle).GetView().List.Revision }
	revision := getRevision(newBundle("/system/synth.clap", "synth"))

	assert.Equal(t, revision, getRevision(newBundle("/moved/synth.clap", "synth")))
	assert.NotEqual(t, revision, getRevision(newBundle("/system/synth.clap", "other")))
}

func TestBundlePastPluginLimitFailsWithThatLimit(t *testing.T) {
	pluginIDs := make([]string, api.MaxPluginCount+1)
	for index := range pluginIDs {
		pluginIDs[index] = fmt.Sprint(index)
	}

	view := newCatalog(newBundle("/system/many.clap", pluginIDs...)).GetView()

	assert.Equal(t, api.MaxPluginCount, len(view.List.Plugins))
	assert.Contains(t, view.FailedBundles[0].Failure, "limit of 20000 plugins")
}
