// Package discovery announces the host and finds other hosts, with DNS-SD.
package discovery

import (
	"context"
	"log/slog"
	"maps"
	"net/netip"
	"slices"
	"strconv"
	"time"

	"github.com/brutella/dnssd"
	dnssdlog "github.com/brutella/dnssd/log"

	"plughop/server/api"
	"plughop/server/internal/interfaces"
)

// retryInterval applies after the multicast sockets could not be opened.
const retryInterval = 5 * time.Second

// Announcer keeps one service announced on the selected interfaces.
type Announcer struct {
	DeviceID   string
	Port       int
	Interfaces interfaces.Watcher
	Logger     *slog.Logger
}

// links holds the IPv4 addresses of each interface to announce on, by its name.
type links map[string][]netip.Addr

// Run announces until ctx ends, and then withdraws the service. dnssd joins its multicast groups
// only when it starts, so it is restarted whenever the links change.
func (a Announcer) Run(ctx context.Context) {
	// It would print an error to stdout whenever a cable is unplugged.
	dnssdlog.Info.Disable()
	for ctx.Err() == nil {
		list, _ := a.Interfaces.Watch()
		current := selectLinks(list)
		linksContext, cancel := context.WithCancel(ctx)
		go func() {
			defer cancel()
			a.waitForOtherLinks(ctx, current)
		}()
		a.announceWithRetry(linksContext, slices.Sorted(maps.Keys(current)))
	}
}

func selectLinks(list interfaces.List) links {
	selected := links{}
	for _, candidate := range list {
		for _, prefix := range candidate.Prefixes {
			if candidate.HasMulticast && candidate.HasCarrier && prefix.Addr().Is4() {
				selected[candidate.Name] = append(selected[candidate.Name], prefix.Addr())
			}
		}
	}
	return selected
}

func (a Announcer) waitForOtherLinks(ctx context.Context, current links) {
	for {
		list, changed := a.Interfaces.Watch()
		if !maps.EqualFunc(selectLinks(list), current, slices.Equal) {
			return
		}
		select {
		case <-ctx.Done():
			return
		case <-changed:
		}
	}
}

func (a Announcer) announceWithRetry(ctx context.Context, interfaceNames []string) {
	// To dnssd, an empty list means every interface.
	if len(interfaceNames) == 0 {
		<-ctx.Done()
		return
	}
	a.Logger.Info("announcing", "interfaces", interfaceNames)
	for attemptCount := 1; ctx.Err() == nil; attemptCount++ {
		if err := a.announceService(ctx, interfaceNames); ctx.Err() == nil && attemptCount == 1 {
			a.Logger.Warn("cannot announce this computer; players must add it by address", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(retryInterval):
		}
	}
}

func (a Announcer) announceService(ctx context.Context, interfaceNames []string) error {
	name := "plughop-" + a.DeviceID
	service, err := dnssd.NewService(dnssd.Config{
		Name: name,
		// The default is the computer's host name, which makes Avahi rename the computer.
		Host:   name,
		Type:   api.ServiceType,
		Port:   a.Port,
		Text:   map[string]string{"id": a.DeviceID, "version": strconv.Itoa(api.ProtocolVersion)},
		Ifaces: interfaceNames,
	})
	if err != nil {
		return err
	}
	responder, err := dnssd.NewResponder()
	if err != nil {
		return err
	}
	if _, err := responder.Add(service); err != nil {
		return err
	}
	return responder.Respond(ctx)
}
