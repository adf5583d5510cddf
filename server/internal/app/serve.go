package app

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"sync"
	"time"

	"pitkaki/server/internal/event"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 2 * time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 25 * time.Second
)

// Serve answers calls on listener until ctx ends, then finishes the calls in flight.
func (app *App) Serve(ctx context.Context, listener net.Listener) error {
	// Workers outlive ctx, so that calls in flight still reach sockets during shutdown.
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	defer workers.Wait()
	defer stopWorkers()
	defer app.hub.Close()

	if err := app.startMetricsServer(workerContext); err != nil {
		return err
	}
	select {
	case <-app.startWorkers(workerContext, &workers):
	case <-ctx.Done():
		return listener.Close()
	}

	server := &http.Server{
		Handler:           app.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	app.logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(workerContext, shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownContext)
}

// startWorkers starts the background goroutines. The returned channel closes once events are being received.
func (app *App) startWorkers(ctx context.Context, workers *sync.WaitGroup) <-chan struct{} {
	listening := make(chan struct{})
	markListening := sync.OnceFunc(func() { close(listening) })
	workers.Go(func() { app.Notifications.DispatchPushes(ctx) })
	workers.Go(func() {
		event.Listen(ctx, app.settings.Database.URL, app.logger, event.Subscriber{
			OnEvent: func(ctx context.Context, change event.Event) {
				app.Notifications.HandleEvent(change)
				app.hub.ForwardEvent(ctx, change)
			},
			OnConnect: func() {
				app.hub.ReconnectClients()
				markListening()
			},
		})
	})
	return listening
}
