package rawio_test

import (
	"bytes"
	"crypto/rand"
	"io"
	"net"
	"os"
	"runtime"
	"testing"
	"time"
	"weak"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/internal/rawio"
)

func connectPair(t *testing.T) (client, server net.Conn) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer listener.Close()
	dialed, err := net.DialTCP("tcp", nil, listener.Addr().(*net.TCPAddr))
	require.NoError(t, err)
	accepted, err := listener.Accept()
	require.NoError(t, err)
	t.Cleanup(func() {
		dialed.Close()
		accepted.Close()
	})
	return rawio.WrapConn(dialed), rawio.WrapConn(accepted)
}

func TestWriteLargerThanTheSocketBufferArrivesWhole(t *testing.T) {
	client, server := connectPair(t)
	expected := make([]byte, 16<<20)
	rand.Read(expected)
	go func() {
		defer client.Close()
		_, err := client.Write(expected)
		assert.NoError(t, err)
	}()

	received, err := io.ReadAll(server)

	require.NoError(t, err)
	assert.True(t, bytes.Equal(expected, received))
}

func TestReadEndsAtTheDeadline(t *testing.T) {
	client, _ := connectPair(t)
	require.NoError(t, client.SetReadDeadline(time.Now().Add(time.Millisecond)))

	_, err := client.Read(make([]byte, 1))

	assert.ErrorIs(t, err, os.ErrDeadlineExceeded)
}

func TestCloseInterruptsRead(t *testing.T) {
	client, _ := connectPair(t)
	go client.Close()

	_, err := client.Read(make([]byte, 1))

	assert.ErrorIs(t, err, net.ErrClosed)
}

func TestWriteFailsAfterThePeerHasClosed(t *testing.T) {
	client, server := connectPair(t)
	server.Close()

	_, err := client.Write(make([]byte, 16<<20))

	assert.Error(t, err)
}

func TestWriteDoesNotRetainItsBuffer(t *testing.T) {
	client, _ := connectPair(t)
	defer client.Close()
	buffer := new([1024]byte)
	reference := weak.Make(buffer)

	_, err := client.Write(buffer[:])
	runtime.GC()

	require.NoError(t, err)
	assert.Nil(t, reference.Value())
}

func TestReadAndWriteDoNotAllocate(t *testing.T) {
	client, server := connectPair(t)
	buffer := make([]byte, 1024)

	allocationCount := testing.AllocsPerRun(100, func() {
		_, _ = client.Write(buffer)
		_, _ = io.ReadFull(server, buffer)
	})

	assert.Zero(t, allocationCount)
}
