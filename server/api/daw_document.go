package api

import _ "embed"

// DawDocument is the OpenAPI document of the DAW instances. Package dawapi holds its types.
//
//go:embed daw.yaml
var DawDocument []byte
