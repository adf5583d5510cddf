// Package openapi holds the wire types and the Gin interface generated from openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config config.yaml ../../openapi.yaml
