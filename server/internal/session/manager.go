package session

import (
	"cmp"
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/worker"
)

// defaultDetachTimeout covers the player's 30 s of reconnecting and the time that it needs to detect the loss.
const defaultDetachTimeout = 40 * time.Second

// maxWorkerCount includes workers that are still exiting, so a flood of opens and closes cannot fill the
// machine with processes.
const maxWorkerCount = api.MaxSessionCount + 8

// Config holds the dependencies of a Manager. The zero values of the last four fields select defaults.
type Config struct {
	Catalog Catalog
	States  StateStore
	Logger  *slog.Logger
	// DetachTimeout is how long a session outlives its control connection.
	DetachTimeout time.Duration
	HangTimeouts  worker.HangTimeouts
	// GetSoundOutputName selects the playback device each time a session switches to the route `there`.
	GetSoundOutputName func() string
}

// Info describes a session to the host's owner.
type Info struct {
	ID         api.UUID
	Player     Player
	PluginID   api.PluginID
	PluginName string
	StartedAt  time.Time
	// IsAttached is false while the session waits for its player to reconnect.
	IsAttached bool
	// WorkerProcessID is 0 until the plugin is open.
	WorkerProcessID int
}

// sessionKey includes the pairing key, because players choose session ids themselves.
type sessionKey struct {
	keyID, sessionID api.UUID
}

// Manager owns every session of a host. It is safe for concurrent use.
type Manager struct {
	config Config
	// sessionGroup counts the sessions whose workers have not ended.
	sessionGroup sync.WaitGroup
	// workerSlots holds one unit per worker that has not ended.
	workerSlots *semaphore.Weighted

	// mutex guards the fields below it. It is never held together with a session's mutex.
	mutex           sync.Mutex
	sessions        map[sessionKey]*session
	limitersByKeyID map[api.UUID]playerLimiters
	isShutDown      bool
}

// NewManager returns a Manager with no sessions.
func NewManager(config Config) *Manager {
	config.Logger = cmp.Or(config.Logger, slog.Default())
	config.DetachTimeout = cmp.Or(config.DetachTimeout, defaultDetachTimeout)
	config.HangTimeouts = cmp.Or(config.HangTimeouts, worker.DefaultHangTimeouts)
	if config.GetSoundOutputName == nil {
		config.GetSoundOutputName = func() string { return "" }
	}
	return &Manager{
		config:          config,
		workerSlots:     semaphore.NewWeighted(maxWorkerCount),
		sessions:        map[sessionKey]*session{},
		limitersByKeyID: map[api.UUID]playerLimiters{},
	}
}

// HandleRequest dispatches request and sends each reply or error through connection. Call it on the
// connection's read goroutine: it waits for no plugin operation, and on return a note or parameter
// change is ahead of every render request that has not been relayed.
func (m *Manager) HandleRequest(connection Connection, request control.Envelope) {
	if err := m.dispatchRequest(connection, request); err != nil {
		connection.Send(request.NewErrorReply(err))
	}
}

func (m *Manager) dispatchRequest(connection Connection, request control.Envelope) error {
	if request.Type == api.MessageTypeOpen {
		return m.openSession(connection, request)
	}
	s, err := m.findSession(connection.Player().KeyID, request.SessionID)
	if err != nil {
		return err
	}
	return s.handleRequest(connection, request)
}

func (m *Manager) openSession(connection Connection, request control.Envelope) error {
	body, err := decodeBody[struct {
		openTarget
		KeepsNotes bool `json:"keepsNotes"`
	}](request)
	if err != nil {
		return err
	}
	s, err := m.findOrCreateSession(connection.Player(), request.SessionID, body.openTarget)
	if err != nil {
		return err
	}
	if body.openTarget != s.target {
		return api.Errorf(api.ErrorCodeInvalidMessage, "session %s is already open with pluginId %s and sampleRate %d",
			request.SessionID, s.target.PluginID, s.target.SampleRate)
	}
	return s.attach(connection, request, body.KeepsNotes)
}

func (m *Manager) findOrCreateSession(player Player, sessionID api.UUID, target openTarget) (*session, error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	key := sessionKey{player.KeyID, sessionID}
	switch {
	case m.isShutDown:
		return nil, api.Errorf(api.ErrorCodeHostingUnavailable, "The host is shutting down")
	case m.sessions[key] != nil:
		return m.sessions[key], nil
	case len(m.sessions) >= api.MaxSessionCount:
		return nil, api.Errorf(api.ErrorCodeLimitExceeded, "The host has reached its limit of %d sessions", api.MaxSessionCount)
	}
	s := newSession(m, key, player, target)
	m.sessions[key] = s
	m.sessionGroup.Go(s.run)
	return s, nil
}

func (m *Manager) findSession(keyID, sessionID api.UUID) (*session, error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	s, found := m.sessions[sessionKey{keyID, sessionID}]
	if !found {
		return nil, newNotFoundError(sessionID)
	}
	return s, nil
}

func (m *Manager) removeSession(s *session) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sessions[s.key] == s {
		delete(m.sessions, s.key)
	}
}

func (m *Manager) copySessions() []*session {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Collect(maps.Values(m.sessions))
}

// DetachConnection releases the notes and starts the detach timeout of each session of a closed
// connection. Call it after the connection's last HandleRequest.
func (m *Manager) DetachConnection(connection Connection) {
	for _, s := range m.copySessions() {
		s.detach(connection)
	}
}

// FindConnection returns the control connection to which a session of keyID is attached, or
// session_not_found.
func (m *Manager) FindConnection(keyID, sessionID api.UUID) (Connection, error) {
	s, err := m.findSession(keyID, sessionID)
	if err != nil {
		return nil, err
	}
	connection := s.getConnection()
	if connection == nil {
		return nil, newNotFoundError(sessionID)
	}
	return connection, nil
}

// ServeAudio relays a session's audio until the socket fails or is replaced, or the session is detached
// or ends. The caller then closes socket, with status 1007 if the error is audiomessage.ErrMalformed.
func (m *Manager) ServeAudio(connection Connection, sessionID api.UUID, socket AudioSocket) error {
	s, err := m.findSession(connection.Player().KeyID, sessionID)
	if err != nil {
		return err
	}
	if subscription := s.getSubscription(); subscription != nil {
		socket = newSharedAudioSocket(socket, subscription)
	}
	if err := s.attachAudioSocket(connection, socket); err != nil {
		return err
	}
	return s.relay.forwardRequests(socket)
}

// ListSessions returns the sessions, oldest first.
func (m *Manager) ListSessions() []Info {
	var infos []Info
	for _, s := range m.copySessions() {
		infos = append(infos, s.describe())
	}
	slices.SortFunc(infos, func(a, b Info) int { return a.StartedAt.Compare(b.StartedAt) })
	return infos
}

// StopSession closes a session with the reason stopped_by_owner, or returns session_not_found.
func (m *Manager) StopSession(sessionID api.UUID) error {
	if m.closeSessions(api.CloseReasonStoppedByOwner, func(key sessionKey) bool { return key.sessionID == sessionID }) == 0 {
		return newNotFoundError(sessionID)
	}
	return nil
}

// CloseUnpairedSessions closes each session of keyID with the reason unpaired.
func (m *Manager) CloseUnpairedSessions(keyID api.UUID) {
	m.closeSessions(api.CloseReasonUnpaired, func(key sessionKey) bool { return key.keyID == keyID })
}

// Shutdown closes every session with the reason shutdown and waits for the workers to exit.
func (m *Manager) Shutdown(ctx context.Context) error {
	m.mutex.Lock()
	m.isShutDown = true
	m.mutex.Unlock()
	m.closeSessions(api.CloseReasonShutdown, func(sessionKey) bool { return true })

	finished := make(chan struct{})
	go func() {
		m.sessionGroup.Wait()
		close(finished)
	}()
	select {
	case <-finished:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (m *Manager) closeSessions(reason api.CloseReason, isSelected func(sessionKey) bool) (closedCount int) {
	for _, s := range m.copySessions() {
		if isSelected(s.key) {
			s.end(newNotFoundError(s.key.sessionID))
			s.notifyPlayer(api.MessageTypeClose, api.CloseBody{Reason: reason})
			closedCount++
		}
	}
	return closedCount
}
