// Package server holds the API contract that the Go handlers and the app's types are generated from.
package server

import _ "embed"

// OpenAPISpec is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPISpec []byte
