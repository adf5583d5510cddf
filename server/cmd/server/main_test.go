package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestServeRefusesToStartWithoutSecret(t *testing.T) {
	t.Setenv("JWT_SECRET", "")

	assert.ErrorContains(t, run(t.Context(), nil), "JWT_SECRET")
}

func TestProductionBinaryLinksNoStandIn(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	assert.Contains(t, string(packages), "pitkaki/server/internal/app")
	assert.NotRegexp(t, `pitkaki/server/(dev|internal/testserver)`, string(packages))
}
