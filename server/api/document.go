package api

import _ "embed"

// Document is the OpenAPI document that requests and control messages are validated against.
//
//go:embed openapi.yaml
var Document []byte
