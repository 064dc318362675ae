// Package api holds the peer API's OpenAPI document and the code generated from it.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml
