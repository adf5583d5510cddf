package testserver

import (
	"maps"
	"sync/atomic"
)

// fixtureCount makes each contact, workshop name and plate unique.
var fixtureCount atomic.Int64

// MergeFields returns defaults with each of overrides applied.
func MergeFields(defaults Fields, overrides []Fields) Fields {
	for _, override := range overrides {
		maps.Copy(defaults, override)
	}
	return defaults
}
