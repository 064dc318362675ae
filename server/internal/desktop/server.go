// Package desktop serves the desktop window and api/desktop.yaml to the local user's browser.
package desktop

import (
	"context"
	"errors"
	"io/fs"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"sync"
	"time"

	"github.com/pkg/browser"

	"plughop/server/api"
	"plughop/server/api/desktopapi"
	"plughop/server/internal/admin"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/schema"
	"plughop/server/internal/windowdata"
)

const (
	headerReadTimeout = 5 * time.Second
	keepAliveTimeout  = 30 * time.Second
	// maxBodyBytes holds a record with eight snapshots of a chain that has the most parameters.
	maxBodyBytes = 64 << 20
)

// Config holds the dependencies of a Server.
type Config struct {
	// OpenFiles is OpenWindowFiles.
	OpenFiles  func() (fs.FS, error)
	Admin      admin.Server
	Records    windowdata.Records
	Recordings windowdata.Recordings
	// Extensions holds further handlers by their http.ServeMux pattern. Only the window reaches them.
	Extensions map[string]http.Handler
	Logger     *slog.Logger
}

// Server opens its loopback port only when a window is first asked for. It is safe for concurrent use.
type Server struct {
	config Config
	access *accessControl
	// ctx ends with Close. It is the parent of each request's context, so it also ends the WebSockets.
	ctx    context.Context
	cancel context.CancelFunc

	// mutex guards address, which is empty until the server listens.
	mutex   sync.Mutex
	address string
}

// NewServer returns a Server that does not listen yet. The caller must call Close.
func NewServer(config Config) *Server {
	ctx, cancel := context.WithCancel(context.Background())
	return &Server{config: config, access: newAccessControl(), ctx: ctx, cancel: cancel}
}

// CreateWindowURL returns an address that opens the window once, for this user only. The window can read
// query, which may be nil.
func (s *Server) CreateWindowURL(query url.Values) (string, error) {
	address, err := s.startListening()
	if err != nil {
		return "", err
	}
	windowURL := url.URL{Scheme: "http", Host: address, Path: "/", RawQuery: query.Encode(), Fragment: "ticket=" + s.access.createTicket()}
	return windowURL.String(), nil
}

// OpenWindow opens the window in the user's browser. If that starts the browser, it may not return
// until the browser exits.
func (s *Server) OpenWindow(query url.Values) error {
	windowURL, err := s.CreateWindowURL(query)
	if err != nil {
		return err
	}
	return browser.OpenURL(windowURL)
}

// Close disconnects every window.
func (s *Server) Close() {
	s.cancel()
}

func (s *Server) startListening() (string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.address != "" {
		return s.address, nil
	}
	files, err := s.config.OpenFiles()
	if err != nil {
		return "", err
	}
	// On a known port, another local user could install a service worker while this server is not running.
	listener, err := net.Listen("tcp4", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	s.address = listener.Addr().String()

	server := &http.Server{
		Handler:           guardOrigin(s.address, s.newHandler(files)),
		BaseContext:       func(net.Listener) context.Context { return s.ctx },
		ReadHeaderTimeout: headerReadTimeout,
		IdleTimeout:       keepAliveTimeout,
		ErrorLog:          slog.NewLogLogger(s.config.Logger.Handler(), slog.LevelWarn),
	}
	context.AfterFunc(s.ctx, func() { server.Close() })
	go func() {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			s.config.Logger.Error("the desktop window's listener failed", "error", err)
		}
	}()
	return s.address, nil
}

func (s *Server) newHandler(files fs.FS) http.Handler {
	document := schema.MustLoadDocument(api.DesktopDocument)
	operations := desktopapi.HandlerWithOptions(newRoutes(s.config, s.access), desktopapi.StdHTTPServerOptions{ErrorHandlerFunc: httpjson.RejectParameter})

	mux := http.NewServeMux()
	mux.Handle("/", http.FileServerFS(files))
	mux.Handle("POST /desktop/v1/secret", httpjson.ValidateRequests(document, operations))
	mux.Handle("/desktop/", s.access.requireSecret(httpjson.ValidateLargeRequests(document, maxBodyBytes, operations)))
	mux.Handle("/local/", s.access.requireSecret(admin.NewHandler(s.config.Admin)))
	for pattern, handler := range s.config.Extensions {
		mux.Handle(pattern, s.access.requireSecret(handler))
	}
	return mux
}
