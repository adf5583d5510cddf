// Package server embeds the API contract.
package server

import _ "embed"

// Contract is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte
