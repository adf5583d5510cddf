package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// IsUnavailable reports whether err is a lost connection, a timeout or a cancelled call, which a retry can fix.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// SQLSTATE classes: 08 connection exception, 53 insufficient resources, 57 operator intervention.
		return strings.HasPrefix(pgError.Code, "08") || strings.HasPrefix(pgError.Code, "53") || strings.HasPrefix(pgError.Code, "57")
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.Canceled)
}
