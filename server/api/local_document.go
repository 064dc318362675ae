package api

import _ "embed"

// LocalDocument is the OpenAPI document of the administration socket. Package local holds its types.
//
//go:embed local.yaml
var LocalDocument []byte
