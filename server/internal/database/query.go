package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pitkaki/server/internal/apperror"
)

// ForUpdate locks the rows of the query's own table until the transaction ends. Unlike FOR UPDATE,
// this strength does not block inserts that reference the row.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}}

// TakeRow returns the one row that query selects, or apperror.NotFound(subject).
func TakeRow[Row any](query *gorm.DB, subject string) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound(subject)
	}
	if err != nil {
		return row, fmt.Errorf("load %s: %w", subject, err)
	}
	return row, nil
}

// RequireAffectedRow returns apperror.NotFound(subject) when an update or delete matched no row.
func RequireAffectedRow(result *gorm.DB, subject string) error {
	if result.Error != nil {
		return fmt.Errorf("write %s: %w", subject, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NotFound(subject)
	}
	return nil
}

// InsertOnce inserts row unless its id exists, and reports whether it did. It makes a retried create harmless.
func InsertOnce(tx *gorm.DB, row any) (bool, error) {
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}
	result := tx.Omit(clause.Associations).Clauses(onConflict).Create(row)
	return result.RowsAffected == 1, result.Error
}

// ResolveID returns the client-generated id, or a new one when clientID is nil.
func ResolveID(clientID *uuid.UUID) uuid.UUID {
	if clientID != nil && *clientID != uuid.Nil {
		return *clientID
	}
	return NewID()
}

// NewID returns a time-ordered id, which keeps index inserts local.
func NewID() uuid.UUID { return uuid.Must(uuid.NewV7()) }

// ViolatesConstraint reports whether err is a violation of the constraint or unique index name.
func ViolatesConstraint(err error, name string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == name
}

// LockUser serializes the transactions that count one user's rows or store their personal data with each other
// and with account deletion. It fails once the account is deleted.
func LockUser(tx *gorm.DB, userID uuid.UUID) error {
	result := tx.Exec("SELECT FROM users WHERE id = ? AND deleted_at IS NULL FOR NO KEY UPDATE", userID)
	return RequireAffectedRow(result, "account")
}
