package account

import (
	"context"
	"errors"
)

// DeleteExpiredRows removes expired codes, code requests that no limit counts any more, and idle sessions.
func (service *Service) DeleteExpiredRows(ctx context.Context) error {
	db, now := service.db.WithContext(ctx), service.clock.Now()
	return errors.Join(
		db.Exec("DELETE FROM sign_in_codes WHERE expires_at <= ?", now).Error,
		db.Exec("DELETE FROM code_requests WHERE requested_at <= ?", now.Add(-smsLimitWindow)).Error,
		db.Exec("DELETE FROM sessions WHERE last_used_at < ?", now.Add(-sessionIdleTimeout)).Error,
	)
}
