package remote_test

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/audiomessage"
	"plughop/server/internal/control"
	"plughop/server/internal/plugin"
	"plughop/server/internal/remote"
	"plughop/server/internal/servertest"
)

const probePluginID = servertest.TestPluginPrefix + "probe"

var pingMessage = control.Message{Type: api.MessageTypePing, Body: api.EmptyBody{}}

func TestPluginsOfAnUnpairedHostAreListed(t *testing.T) {
	peer := addHost(t, newDesktop(t).startDirectory(), servertest.NewInstallation(t, "probe").StartServer())

	waitUntil(t, func() bool {
		list, _ := peer.WatchPluginList()
		return list != nil && len(list.Plugins) == 1 && list.Plugins[0].ID == probePluginID
	})
}

func TestUnpairedHostRefusesAConnection(t *testing.T) {
	peer := addHost(t, newDesktop(t).startDirectory(), servertest.NewInstallation(t).StartServer())

	_, err := peer.Connect(t.Context())

	apitest.RequireErrorCode(t, api.ErrorCodeNotPaired, err)
	assert.Equal(t, remote.StatusFound, peer.GetDevice().Status)
}

func TestPairedHostPlaysANote(t *testing.T) {
	peer := pairWithHost(t, newDesktop(t).startDirectory(), servertest.NewInstallation(t, "probe").StartServer())
	connection, err := peer.Connect(t.Context())
	require.NoError(t, err)
	sessionID := uuid.NewString()
	open := control.Message{Type: "open", SessionID: sessionID, Body: api.OpenRequest{PluginID: probePluginID, SampleRate: 48_000}}
	opened, err := remote.Request[api.OpenResponse](t.Context(), connection, open)
	require.NoError(t, err)
	require.Equal(t, api.OpenStateOpen, opened.State)
	audioSocket, err := connection.OpenAudioSocket(t.Context(), sessionID)
	require.NoError(t, err)
	defer audioSocket.Abort()

	output := plugin.StereoBuffer{{0}, {0}}
	for frame := int64(0); output[0][0] == 0 && frame < api.MaxEventCount; frame++ {
		connection.Send(control.Message{Type: api.MessageTypeMIDI, SessionID: sessionID, Body: api.MidiBody{Data: []int{0x90, 69, 127}}})
		require.NoError(t, audioSocket.WriteMessage(audiomessage.AppendRequest(nil, audiomessage.Request{StartFrame: frame, FrameCount: 1})))
		message, err := audioSocket.ReadMessage()
		require.NoError(t, err)
		_, samples, err := audiomessage.DecodeBlock(message)
		require.NoError(t, err)
		samples.CopyTo(output, 0)
	}

	assert.EqualValues(t, servertest.NoteLevel, output[0][0])
}

func TestWrongCodeCanBeRetried(t *testing.T) {
	directory, host := newDesktop(t).startDirectory(), servertest.NewInstallation(t).StartServer()
	peer := addHost(t, directory, host)
	pairing, err := peer.StartPairing(t.Context())
	require.NoError(t, err)

	refusal := apitest.RequireErrorCode(t, api.ErrorCodeWrongCode, pairing.SubmitCode(t.Context(), "wrong!"))

	assert.Equal(t, 4, *refusal.RemainingAttemptCount)
	require.NoError(t, pairing.SubmitCode(t.Context(), host.WaitForLog("pairing code").Code))
	assert.True(t, peer.GetDevice().IsPaired)
}

func TestConnectionReturnsAfterTheHostRestartsOnAnotherPort(t *testing.T) {
	directory, installation := newDesktop(t).startDirectory(), servertest.NewInstallation(t)
	host := installation.StartServer()
	peer := pairWithHost(t, directory, host)
	previous := waitForConnection(t, peer, nil)

	require.NoError(t, host.Stop(syscall.SIGTERM))
	directory.ProbeAddress(getLoopbackAddress(installation.StartServer().Port))

	_, err := remote.Request[api.EmptyBody](t.Context(), waitForConnection(t, peer, previous), pingMessage)
	require.NoError(t, err)
	_, err = remote.Request[api.EmptyBody](t.Context(), previous, pingMessage)
	assert.ErrorIs(t, err, remote.ErrConnectionClosed)
}

func TestStoredKeyConnectsAfterARestart(t *testing.T) {
	laptop, host := newDesktop(t), servertest.NewInstallation(t).StartServer()
	pairWithHost(t, laptop.startDirectory(), host)

	waitForConnection(t, laptop.startDirectory().FindPeer(host.DeviceID), nil)
}

func TestStoredKeyIsUnusableWithAnotherKeyFile(t *testing.T) {
	laptop, host := newDesktop(t), servertest.NewInstallation(t).StartServer()
	pairWithHost(t, laptop.startDirectory(), host)

	laptop.identity.SealingKey = bytes.Repeat([]byte{2}, 32)

	assert.False(t, laptop.startDirectory().FindPeer(host.DeviceID).GetDevice().IsPaired)
}

func TestRefusalByTheHostDeletesNoKey(t *testing.T) {
	directory, installation := newDesktop(t).startDirectory(), servertest.NewInstallation(t)
	host := installation.StartServer()
	peer := pairWithHost(t, directory, host)
	previous := waitForConnection(t, peer, nil)

	_, err := installation.RunSubcommand("unpair-device", "Laptop")
	require.NoError(t, err)

	waitUntil(t, func() bool { return !peer.GetDevice().IsPaired })
	assert.Len(t, directory.ListPairedHosts(), 1)
	waitForConnection(t, pairWithHost(t, directory, host), previous)
}

func TestForgettingADeviceClosesItsConnectionAndDeletesItsKey(t *testing.T) {
	laptop, host := newDesktop(t), servertest.NewInstallation(t).StartServer()
	directory := laptop.startDirectory()
	connection := waitForConnection(t, pairWithHost(t, directory, host), nil)

	require.NoError(t, directory.ForgetDevice(t.Context(), host.DeviceID))

	waitUntil(t, func() bool { return connection.Context().Err() != nil })
	assert.Nil(t, laptop.startDirectory().FindPeer(host.DeviceID))
}

func TestAddressOutsideTheLocalLinkIsRefused(t *testing.T) {
	_, err := newDesktop(t).startDirectory().AddAddress(t.Context(), netip.MustParseAddrPort("127.0.0.2:1"))

	apitest.RequireErrorCode(t, remote.ErrorCodeInvalidAddress, err)
}

func TestServerWithAnInvalidDescriptionIsNotListed(t *testing.T) {
	directory := newDesktop(t).startDirectory()
	otherProgram := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, `{"id": "printer", "name": "Printer"}`)
	}))
	defer otherProgram.Close()

	_, err := directory.AddAddress(t.Context(), netip.MustParseAddrPort(otherProgram.Listener.Addr().String()))

	apitest.RequireErrorCode(t, remote.ErrorCodeUnreachable, err)
	assert.Nil(t, directory.FindPeer("printer"))
}
