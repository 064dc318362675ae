// Package dawapi holds the code generated from api/daw.yaml, the desktop window's API for DAW instances.
package dawapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../daw.yaml
