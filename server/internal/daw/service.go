// Package daw accepts the connections of Plughop's DAW plugins, and lets the desktop window manage them.
package daw

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/url"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"plughop/server/api"
	"plughop/server/api/dawapi"
	"plughop/server/internal/dawplayer"
	"plughop/server/internal/dawprotocol"
	"plughop/server/internal/dawshare"
	"plughop/server/internal/observable"
	"plughop/server/internal/remote"
	"plughop/server/internal/session"
)

const (
	// minWindowInterval keeps an automated or double-clicked switch from opening a series of windows.
	minWindowInterval = 2 * time.Second
	// acceptRetryDelay applies while the process has no free descriptor.
	acceptRetryDelay = time.Second
)

var kindNames = map[dawprotocol.Kind]dawapi.DawInstanceKind{
	dawprotocol.KindRemote: dawapi.DawInstanceKindRemote,
	dawprotocol.KindEffect: dawapi.DawInstanceKindEffect,
	dawprotocol.KindShare:  dawapi.DawInstanceKindShare,
}

// Config holds the dependencies of a Service.
type Config struct {
	Directory *remote.Directory
	// PublishChannels replaces the shared channels in the catalog.
	PublishChannels func([]session.InstalledPlugin)
	// OpenWindow opens the desktop window with a query. It may block.
	OpenWindow func(query url.Values) error
	Logger     *slog.Logger
}

// Service holds the connected instances. It is safe for concurrent use.
type Service struct {
	config        Config
	shares        *dawshare.Registry
	windowLimiter *rate.Limiter

	// mutex guards instances.
	mutex     sync.Mutex
	instances []*instance
}

// instance has either player or share.
type instance struct {
	id     string
	hello  dawprotocol.Hello
	report observable.Value[dawprotocol.Report]
	player *dawplayer.Player
	share  *dawshare.Member
}

// NewService returns a Service with no instances.
func NewService(config Config) *Service {
	return &Service{
		config:        config,
		shares:        dawshare.NewRegistry(config.PublishChannels, config.Logger),
		windowLimiter: rate.NewLimiter(rate.Every(minWindowInterval), 1),
	}
}

// Serve accepts instances until ctx ends, and then closes listener and disconnects them.
func (s *Service) Serve(ctx context.Context, listener *net.UnixListener) {
	context.AfterFunc(ctx, func() { listener.Close() })
	var tasks sync.WaitGroup
	defer tasks.Wait()
	for {
		socket, err := listener.AcceptUnix()
		if errors.Is(err, net.ErrClosed) {
			return
		}
		if err != nil {
			s.config.Logger.Error("cannot accept a DAW plugin", "error", err)
			time.Sleep(acceptRetryDelay)
			continue
		}
		tasks.Go(func() { s.config.Logger.Debug("DAW plugin disconnected", "error", s.serveInstance(ctx, socket)) })
	}
}

// serveInstance returns why the instance disconnected.
func (s *Service) serveInstance(ctx context.Context, socket *net.UnixConn) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	context.AfterFunc(ctx, func() { socket.Close() })
	connection, err := dawprotocol.Accept(socket)
	if err != nil {
		return err
	}
	defer connection.Close()
	current, err := s.startInstance(ctx, connection)
	if err != nil {
		return err
	}
	defer s.removeInstance(current)

	for {
		latest := current.report.Get()
		if latest.RequestsWindow && s.windowLimiter.Allow() {
			go s.openWindow(current.id)
		}
		report, err := connection.ReadReport()
		if err != nil {
			return err
		}
		current.report.Set(report)
		if current.share != nil && report.TrackName != latest.TrackName {
			current.share.SetTrackName(report.TrackName.String())
		}
	}
}

func (s *Service) startInstance(ctx context.Context, connection *dawprotocol.Connection) (*instance, error) {
	state, err := connection.ReadState()
	if err != nil {
		return nil, err
	}
	report, err := connection.ReadReport()
	if err != nil {
		return nil, err
	}
	added := &instance{id: uuid.NewString(), hello: connection.Hello}
	added.report.Set(report)
	if connection.Hello.Kind == dawprotocol.KindShare {
		added.share = s.shares.AddMember(ctx, connection, state.Document, report)
	} else {
		added.player = dawplayer.Start(ctx, dawplayer.Config{Connection: connection, Directory: s.config.Directory, Logger: s.config.Logger}, state)
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.instances = append(s.instances, added)
	return added, nil
}

func (s *Service) removeInstance(removed *instance) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.instances = slices.DeleteFunc(s.instances, func(other *instance) bool { return other == removed })
}

func (s *Service) copyInstances() []*instance {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.instances)
}

func (s *Service) findInstance(id string) (*instance, error) {
	for _, candidate := range s.copyInstances() {
		if candidate.id == id {
			return candidate, nil
		}
	}
	return nil, api.Errorf(api.ErrorCodeNotFound, "That plugin is no longer in the DAW")
}

func (s *Service) openWindow(instanceID string) {
	if err := s.config.OpenWindow(url.Values{"dawInstance": {instanceID}}); err != nil {
		s.config.Logger.Error("cannot open the window for a DAW plugin", "error", err)
	}
}

func (i *instance) describe() dawapi.DawInstance {
	report := i.report.Get()
	description := dawapi.DawInstance{
		ID:             i.id,
		Kind:           kindNames[i.hello.Kind],
		DawName:        report.DawName.String(),
		TrackName:      report.TrackName.String(),
		SampleRate:     int(i.hello.SampleRate),
		LatencyFrames:  int(report.LatencyFrames),
		LateBlockCount: int(report.LateBlockCount),
	}
	if i.share != nil {
		i.share.Describe(&description)
	} else {
		i.player.Describe(&description)
	}
	return description
}
