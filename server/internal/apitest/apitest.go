// Package apitest holds assertions and fixtures for the types of package api.
package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
)

// RequireErrorCode fails the test unless a peer would receive err with expectedCode.
func RequireErrorCode(t testing.TB, expectedCode api.ErrorCode, err error) api.ErrorBody {
	t.Helper()
	require.Error(t, err)
	body := api.ToErrorBody(err)
	require.Equal(t, expectedCode, body.Code, body.Message)
	return *body
}

// NewPhone returns the identity of a player with a new id.
func NewPhone() api.DeviceIdentity {
	return api.DeviceIdentity{ID: uuid.NewString(), Name: "Test phone", Kind: api.DeviceKindPhone}
}
