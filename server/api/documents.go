package api

import "embed"

// Document is the OpenAPI document that requests and control messages are validated against.
//
//go:embed openapi.yaml
var Document []byte

// LocalDocument is the OpenAPI document of the administration socket. Package local holds its types.
//
//go:embed local.yaml
var LocalDocument []byte

// DesktopDocument is the OpenAPI document of the desktop window. Package desktopapi holds its types.
//
//go:embed desktop.yaml
var DesktopDocument []byte

// ReferencedDocuments holds the files that DesktopDocument refers to.
//
//go:embed openapi.yaml local.yaml
var ReferencedDocuments embed.FS

// DawDocument is the OpenAPI document of the DAW instances. Package dawapi holds its types.
//
//go:embed daw.yaml
var DawDocument []byte
