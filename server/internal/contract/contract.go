// Package contract validates input against openapi.yaml and words the errors for users.
package contract

import (
	"fmt"
	"regexp"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"pitkaki/server"
)

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

// Operation is one method of one path.
type Operation struct {
	*openapi3.Operation
	Method string
	// Path is as written in the contract, such as /vehicles/{id}.
	Path string
}

// IsPublic reports whether the operation needs no session.
func (operation Operation) IsPublic() bool {
	return operation.Security != nil && len(*operation.Security) == 0
}

// Contract is the parsed API document.
type Contract struct {
	Document *openapi3.T
	// Operations is keyed by method and Gin route, such as "GET /vehicles/:id".
	Operations map[string]Operation
}

// Load parses the embedded document once.
var Load = sync.OnceValues(func() (*Contract, error) {
	defineFormats()
	document, err := openapi3.NewLoader().LoadFromData(server.Contract)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	operations := map[string]Operation{}
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			route := pathParameterPattern.ReplaceAllString(path, ":$1")
			operations[method+" "+route] = Operation{Operation: operation, Method: method, Path: path}
		}
	}
	return &Contract{Document: document, Operations: operations}, nil
})

// GetSchema returns the component schema name.
func (contract *Contract) GetSchema(name string) *openapi3.Schema {
	return contract.Document.Components.Schemas[name].Value
}
