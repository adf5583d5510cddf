package main

import (
	"os"
	"runtime/debug"
)

const (
	gcPercent    = 50
	ballastBytes = 56 << 20
)

// ballast counts as live heap but is never written, so it takes no physical memory.
var ballast []byte

// tuneGarbageCollector applies unless GOGC is set. No single GOGC suits both loads: the large heap of many
// sockets needs a low one to stay small, and the small heap of HTTP calls is then collected constantly.
// The ballast gives a small heap about 30 MB between collections.
func tuneGarbageCollector() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
		ballast = make([]byte, ballastBytes)
	}
}
