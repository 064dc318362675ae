// Package desktopapi holds the code generated from api/desktop.yaml, the API of the desktop window.
package desktopapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../desktop.yaml
