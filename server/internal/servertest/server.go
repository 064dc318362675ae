package servertest

import (
	"fmt"

	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/api/local"
	"plughop/server/internal/admin"
	"plughop/server/internal/apitest"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/pairing"
	"plughop/server/internal/securesocket"
)

// Server is a running `plughop serve`.
type Server struct {
	*Process
	DeviceID  string
	Port      int
	URL       string
	API       *api.Client
	FirstScan LogRecord

	installation *Installation
}

// Device is a player that is paired with a server.
type Device struct {
	Identity    api.DeviceIdentity
	KeyID       string
	Credentials securesocket.Credentials
}

// StartServer returns when the server listens on a free port and has finished its first scan.
func (i *Installation) StartServer(arguments ...string) *Server {
	i.t.Helper()
	process := StartProcess(i.t, i.NewCommand("plughop", append([]string{"serve", "--port=0"}, arguments...)...))
	listening := process.WaitForLog("listening")
	url := fmt.Sprintf("http://127.0.0.1:%d", listening.Port)
	client, err := api.NewClient(url, api.WithHTTPClient(securesocket.DirectClient))
	require.NoError(i.t, err)
	return &Server{
		Process:      process,
		DeviceID:     listening.DeviceID,
		Port:         listening.Port,
		URL:          url,
		API:          client,
		FirstScan:    process.WaitForLog("scan finished"),
		installation: i,
	}
}

// ConnectAdministration returns a client of the administration socket.
func (s *Server) ConnectAdministration() *local.Client {
	s.t.Helper()
	client, err := admin.Connect(s.t.Context(), s.installation.DataDirectory.AdminSocketPath())
	require.NoError(s.t, err)
	return client.API
}

// ListPlugins asks as an unpaired player.
func (s *Server) ListPlugins() api.PluginList {
	s.t.Helper()
	list, err := httpjson.ReadResponse[api.PluginList](s.API.ListPlugins(s.t.Context()))
	require.NoError(s.t, err)
	return list
}

// RequestCode starts a pairing, and returns it with the code that the server showed.
func (s *Server) RequestCode(identity api.DeviceIdentity) (*pairing.Player, string) {
	s.t.Helper()
	pending, err := pairing.RequestCode(s.t.Context(), s.API, identity, s.DeviceID)
	require.NoError(s.t, err)
	return pending, s.WaitForLog("pairing code").Code
}

// PairDevice pairs a new phone.
func (s *Server) PairDevice() Device {
	s.t.Helper()
	identity := apitest.NewPhone()
	pending, code := s.RequestCode(identity)
	key, err := pending.SubmitCode(s.t.Context(), code)
	require.NoError(s.t, err)
	credentials := securesocket.Credentials{PlayerID: identity.ID, HostID: s.DeviceID, PresharedKey: key.Secret}
	return Device{Identity: identity, KeyID: key.ID, Credentials: credentials}
}

// GetControlURL returns the address of the control socket for keyID.
func (s *Server) GetControlURL(keyID string) string {
	return s.URL + "/v1/control?keyId=" + keyID
}

// DialControlSocket completes the handshake and sends nothing.
func (s *Server) DialControlSocket(device Device) (*securesocket.Socket, error) {
	return securesocket.Dial(s.t.Context(), s.GetControlURL(device.KeyID), securesocket.NewControlConfig(device.Credentials))
}
