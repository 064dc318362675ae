package catalog

import (
	"cmp"
	"crypto/sha256"
	"fmt"
	"slices"
	"strings"

	"plughop/server/api"
	"plughop/server/internal/helper"
	"plughop/server/internal/plugin"
	"plughop/server/internal/scan"
	"plughop/server/internal/session"
)

// dawPluginIDPrefix starts the ids of Plughop's own DAW plugins, which are of no use to a player.
const dawPluginIDPrefix = "vst3:506C7567686F70444157"

// sources are the scan results that a View merges.
type sources struct {
	server scan.Snapshot
	helper helper.Status
	// isHelperKnown is false until the first attempt to reach the helper has ended.
	isHelperKnown bool
	// helperBundles outlasts the helper, and its restarts.
	helperBundles  []scan.Bundle
	sharedChannels []session.InstalledPlugin
}

// View is the catalog at one moment.
type View struct {
	List            api.PluginList
	IsHelperPresent bool
	// FailedBundles each have a Failure.
	FailedBundles []scan.Bundle

	sources     sources
	entriesByID map[api.PluginID]entry
}

type entry struct {
	descriptor  plugin.Descriptor
	needsHelper bool
	// helperBundlePath is empty unless the running helper has reported the plugin.
	helperBundlePath string
	sharedChannel    session.SharedChannel
}

// buildView gives precedence to the plugins that the server can open by itself.
func buildView(deviceID string, sources sources, hostingError error) View {
	view := View{
		List: api.PluginList{
			Plugins:    []api.PluginEntry{},
			IsScanning: sources.server.IsScanning || sources.helper.Snapshot.IsScanning,
		},
		IsHelperPresent: sources.helper.IsPresent,
		sources:         sources,
		entriesByID:     map[api.PluginID]entry{},
	}
	var deniedBundles []scan.Bundle
	for _, bundle := range sources.server.Bundles {
		if bundle.IsDenied {
			deniedBundles = append(deniedBundles, bundle)
			continue
		}
		view.addFailure(bundle)
		view.addPlugins(bundle, entry{needsHelper: false})
	}
	view.addHelperBundles()
	view.addDeniedBundles(deniedBundles)
	for _, shared := range sources.sharedChannels {
		view.addPlugins(scan.Bundle{Plugins: []plugin.Descriptor{shared.Descriptor}}, entry{sharedChannel: shared.SharedChannel})
	}
	view.finishList(deviceID, hostingError)
	return view
}

func (v *View) addHelperBundles() {
	serverBundles := scan.IndexByPath(v.sources.server.Bundles)
	for _, bundle := range v.sources.helperBundles {
		if serverBundle, isVisible := serverBundles[bundle.Path]; !isVisible || serverBundle.IsDenied {
			v.addFailure(bundle)
		}
		v.addPlugins(bundle, entry{needsHelper: true})
	}
	for _, bundle := range v.sources.helper.Snapshot.Bundles {
		for _, descriptor := range bundle.Plugins {
			if listed, isListed := v.entriesByID[descriptor.ID]; isListed && !bundle.IsDenied {
				listed.helperBundlePath = cmp.Or(listed.helperBundlePath, bundle.Path)
				v.entriesByID[descriptor.ID] = listed
			}
		}
	}
}

// addDeniedBundles lists the bundles that the helper has not read either.
func (v *View) addDeniedBundles(deniedBundles []scan.Bundle) {
	helperBundles := map[api.PluginID]scan.Bundle{}
	for _, bundle := range v.sources.helperBundles {
		helperBundles[describeUnreadBundle(bundle).ID] = bundle
	}
	for _, bundle := range deniedBundles {
		unread := describeUnreadBundle(bundle)
		if helperBundle, isRead := helperBundles[unread.ID]; isRead {
			// A player that saw the bundle before the helper read it may still open it by that id.
			if len(helperBundle.Plugins) == 1 {
				v.entriesByID[unread.ID] = v.entriesByID[helperBundle.Plugins[0].ID]
			}
			continue
		}
		v.addFailure(bundle)
		if len(bundle.Plugins) == 0 {
			bundle.Plugins = []plugin.Descriptor{unread}
		}
		v.addPlugins(bundle, entry{needsHelper: true})
	}
}

func describeUnreadBundle(bundle scan.Bundle) plugin.Descriptor {
	return plugin.Descriptor{
		ID:         fmt.Sprintf("%s:bundle:%s", bundle.Format, bundle.Name()),
		Name:       bundle.Name(),
		Kind:       api.PluginKindUnknown,
		Format:     bundle.Format,
		BundlePath: bundle.Path,
	}
}

func (v *View) addFailure(bundle scan.Bundle) {
	if bundle.Failure != "" {
		v.FailedBundles = append(v.FailedBundles, bundle)
	}
}

// addPlugins adds a copy of template for each plugin of bundle whose id is new.
func (v *View) addPlugins(bundle scan.Bundle, template entry) {
	for _, descriptor := range bundle.Plugins {
		if _, isDuplicate := v.entriesByID[descriptor.ID]; isDuplicate || strings.HasPrefix(descriptor.ID, dawPluginIDPrefix) {
			continue
		}
		if len(v.List.Plugins) == api.MaxPluginCount {
			bundle.Failure = fmt.Sprintf("the catalog is at its limit of %d plugins", api.MaxPluginCount)
			v.addFailure(bundle)
			return
		}
		template.descriptor = descriptor
		v.entriesByID[descriptor.ID] = template
		v.List.Plugins = append(v.List.Plugins, api.PluginEntry{
			ID:          descriptor.ID,
			Name:        descriptor.Name,
			Vendor:      descriptor.Vendor,
			Kind:        descriptor.Kind,
			Format:      descriptor.Format,
			HasWindow:   descriptor.HasWindow,
			NeedsHelper: template.needsHelper,
		})
	}
}

// finishList derives the revision from the content, so that it survives a restart of the server.
func (v *View) finishList(deviceID string, hostingError error) {
	const revisionBytes = 8
	plugins := v.List.Plugins
	slices.SortFunc(plugins, func(a, b api.PluginEntry) int {
		return cmp.Or(strings.Compare(a.Name, b.Name), strings.Compare(a.ID, b.ID))
	})
	for index := range plugins {
		plugins[index].DeviceID = deviceID
	}
	if hostingError != nil {
		v.List.HostingError = new(hostingError.Error())
	}
	hash := sha256.Sum256(fmt.Append(nil, plugins, v.List.IsScanning, hostingError))
	v.List.Revision = fmt.Sprintf("%x", hash[:revisionBytes])
}
