package app

import (
	"context"
	"database/sql"
	"fmt"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

type metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
}

func newMetrics(pool *sql.DB, countSockets func() int) *metrics {
	requestDurations := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "pitkaki_http_request_duration_seconds",
		Help:    "Duration of HTTP calls by route and status.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2.5, 11),
	}, []string{"method", "route", "status"})
	openSockets := prometheus.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "pitkaki_open_sockets", Help: "Socket.IO clients of this instance."},
		func() float64 { return float64(countSockets()) })

	registry := prometheus.NewRegistry()
	registry.MustRegister(
		requestDurations,
		openSockets,
		collectors.NewDBStatsCollector(pool, "pitkaki"),
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	return &metrics{registry: registry, requestDurations: requestDurations}
}

// observeRequest skips unknown routes, whose methods a caller could vary without bound.
func (m *metrics) observeRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	if route := c.FullPath(); route != "" {
		m.requestDurations.WithLabelValues(c.Request.Method, route, strconv.Itoa(c.Writer.Status())).
			Observe(time.Since(startedAt).Seconds())
	}
}

// startMetricsServer serves /metrics on METRICS_ADDRESS, if it is set, until ctx ends.
func (app *App) startMetricsServer(ctx context.Context) error {
	if app.settings.MetricsAddress == "" {
		return nil
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", app.settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	routes := http.NewServeMux()
	routes.Handle("GET /metrics", promhttp.HandlerFor(app.metrics.registry, promhttp.HandlerOpts{}))
	server := &http.Server{Handler: routes, ReadHeaderTimeout: readHeaderTimeout}
	context.AfterFunc(ctx, func() { _ = server.Close() })
	go func() { _ = server.Serve(listener) }()
	return nil
}
