// Package helper implements both ends of the socket between the server and plughop-helper, which
// opens the plugins that the server may not read.
//
// Each connection carries one JSON request. `watch` is answered by one response for each change of the
// helper's scan. `launch` is answered by one response, with a new worker's sockets attached.
package helper

import (
	"time"

	"plughop/server/internal/scan"
)

const (
	// protocolVersion also covers the worker protocol, because the helper starts its own plughop-worker.
	protocolVersion = 1
	// requestTimeout bounds the wait for a request, and for the response to `launch`.
	requestTimeout = 10 * time.Second

	actionWatch  = "watch"
	actionLaunch = "launch"
)

type request struct {
	Version int    `json:"version"`
	Action  string `json:"action"`
}

type response struct {
	Error    string        `json:"error,omitempty"`
	Snapshot scan.Snapshot `json:"snapshot,omitzero"`
}
