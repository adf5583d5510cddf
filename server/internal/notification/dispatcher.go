package notification

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"pitkaki/server/internal/event"
)

const (
	// The poll finds retries that have become due, and rows whose event was lost.
	pollInterval = time.Second
	// maxSendCount bounds the concurrent sends of one queue on one instance.
	maxSendCount = 128
	// batchDelay spaces out the claims of a queue with no backlog, which a stream of events would each trigger.
	batchDelay = 50 * time.Millisecond
)

// DispatchPushes sends queued pushes until ctx ends, then finishes the sends in flight.
func (service *Service) DispatchPushes(ctx context.Context) {
	var workers sync.WaitGroup
	for _, worker := range service.dispatchers {
		workers.Go(func() { worker.run(ctx) })
	}
	workers.Wait()
}

// HandleEvent wakes the dispatchers when change announces a notification. It does not block.
func (service *Service) HandleEvent(change event.Event) {
	if change.Name != event.NotificationNew {
		return
	}
	for _, worker := range service.dispatchers {
		worker.wakeUp()
	}
}

// dispatcher sends the pushes of one queue. Each send has its own goroutine, so a stalled one delays no other.
type dispatcher struct {
	outbox  outbox
	sender  PushSender
	logger  *slog.Logger
	wakeUps chan struct{}

	// The fields below belong to run's goroutine.
	// claimedCount counts the claimed deliveries whose result is not yet recorded.
	claimedCount      int
	unrecordedResults []deliveryResult
}

func (worker *dispatcher) wakeUp() {
	select {
	case worker.wakeUps <- struct{}{}:
	default:
	}
}

func (worker *dispatcher) run(ctx context.Context) {
	// Cancelling a claim or a send would lose its push.
	workContext := context.WithoutCancel(ctx)
	results := make(chan deliveryResult, maxSendCount)
	var sends sync.WaitGroup
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()

	for ctx.Err() == nil {
		for _, row := range worker.claimDeliveries(workContext) {
			sends.Go(func() {
				results <- deliveryResult{deliveryID: row.ID, status: worker.sendPush(workContext, row)}
				worker.wakeUp()
			})
		}
		if worker.claimedCount < maxSendCount {
			time.Sleep(batchDelay)
		}
		select {
		case <-worker.wakeUps:
		case <-ticker.C:
		case <-ctx.Done():
		}
		worker.recordResults(workContext, results)
	}
	sends.Wait()
	worker.recordResults(workContext, results)
}

// claimDeliveries claims only as many rows as can be sent at once, which bounds what a crash loses.
func (worker *dispatcher) claimDeliveries(ctx context.Context) []delivery {
	if worker.claimedCount == maxSendCount {
		return nil
	}
	deliveries, err := worker.outbox.claimDeliveries(ctx, maxSendCount-worker.claimedCount)
	if err != nil {
		worker.logger.ErrorContext(ctx, "push claim failed", "error", err)
	}
	worker.claimedCount += len(deliveries)
	return deliveries
}

// recordResults stores the results received so far. After a database error it keeps them for the next call.
func (worker *dispatcher) recordResults(ctx context.Context, results <-chan deliveryResult) {
	for len(results) > 0 {
		worker.unrecordedResults = append(worker.unrecordedResults, <-results)
	}
	if len(worker.unrecordedResults) == 0 {
		return
	}
	if err := worker.outbox.recordResults(ctx, worker.unrecordedResults); err != nil {
		worker.logger.ErrorContext(ctx, "push results were not recorded", "error", err)
		return
	}
	worker.claimedCount -= len(worker.unrecordedResults)
	worker.unrecordedResults = nil
}

func (worker *dispatcher) sendPush(ctx context.Context, row delivery) deliveryStatus {
	if worker.sender == nil || row.PushToken == "" {
		return statusSkipped
	}
	err := worker.sender.Send(ctx, row.toPush())
	switch {
	case err == nil:
		return statusSent
	case errors.Is(err, ErrTokenRejected):
		if err := worker.outbox.deleteToken(ctx, row); err != nil {
			worker.logger.ErrorContext(ctx, "rejected push token was not deleted", "error", err)
		}
		return statusFailed
	case errors.Is(err, ErrNotDelivered) && row.AttemptCount < maxAttemptCount:
		return statusPending
	default:
		worker.logger.WarnContext(ctx, "push failed", "delivery_id", row.ID, "attempt_count", row.AttemptCount, "error", err)
		return statusFailed
	}
}
