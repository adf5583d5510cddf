package main

import (
	"os"
	"runtime/debug"
)

const (
	gcPercent    = 30
	ballastBytes = 72 << 20
)

// tuneGarbageCollector applies unless GOGC is set, and returns a ballast that the caller keeps alive.
//
// The large heap of many sockets needs a low GOGC to stay small, under which the small heap of HTTP calls would be
// collected constantly. The ballast spaces those collections out. It is never written, so it takes no physical memory.
func tuneGarbageCollector() (ballast []byte) {
	if os.Getenv("GOGC") != "" {
		return nil
	}
	debug.SetGCPercent(gcPercent)
	return make([]byte, ballastBytes)
}
