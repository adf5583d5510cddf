package testserver

import (
	"log/slog"
	"strings"
	"sync"

	"pitkaki/server/internal/app"
	"pitkaki/server/internal/config"
)

// LogRecorder keeps a server's log, at every level, as text.
type LogRecorder struct {
	mutex sync.Mutex
	text  strings.Builder
}

// RecordLog is an Option that sends the log to recorder.
func (recorder *LogRecorder) RecordLog(_ *config.Config, dependencies *app.Dependencies) {
	dependencies.Logger = slog.New(slog.NewTextHandler(recorder, &slog.HandlerOptions{Level: slog.LevelDebug}))
}

// Write implements io.Writer.
func (recorder *LogRecorder) Write(line []byte) (int, error) {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	return recorder.text.Write(line)
}

// String returns the log so far.
func (recorder *LogRecorder) String() string {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	return recorder.text.String()
}
