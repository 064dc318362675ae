// Package local holds the code generated from api/local.yaml, the API of the administration socket.
package local

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../local.yaml
