package main

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/servertest"
)

func TestSocketsOfOnePlayerShareItsMessageRate(t *testing.T) {
	t.Parallel()
	server := servertest.NewInstallation(t).StartServer()
	device := server.PairDevice()
	players := []*servertest.Player{server.ConnectPlayer(device), server.ConnectPlayer(device)}
	// Each comma counts as a value. Two such messages exceed the burst by the values of one second.
	message := control.Message{Type: api.MessageTypeList, Body: api.EmptyBody{"padding": strings.Repeat(",", 300_000)}}
	startTime := time.Now()

	for _, player := range players {
		_, err := servertest.Request[api.PluginList](player, message)
		require.NoError(t, err)
	}

	assert.GreaterOrEqual(t, time.Since(startTime), time.Second)
}
