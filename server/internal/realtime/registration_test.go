package realtime_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/testserver"
)

func TestEventSentRightAfterConnectingIsAcknowledged(t *testing.T) {
	const connectionCount = 200
	motorist := testserver.Start(t).CreateMotorist(t)

	for range connectionCount {
		ack := motorist.ConnectSocket(t).Emit(t, "message:read", fields{})

		require.Equal(t, "invalid_input", ack.Error.Code)
	}
}
