package content_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pitkaki/server/internal/database"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/testserver"
)

func listHotlines(t *testing.T, server *testserver.Server) []openapi.Hotline {
	t.Helper()
	return testserver.Decode[openapi.HotlinePage](t, server.NewClient().Get(t, "/hotlines")).Items
}

func TestHotlinesEqualTheListBundledInTheApp(t *testing.T) {
	server := testserver.Start(t)
	bundledJSON, err := os.ReadFile("../../../assets/data/hotlines.json")
	require.NoError(t, err)
	var bundledHotlines []openapi.Hotline
	require.NoError(t, json.Unmarshal(bundledJSON, &bundledHotlines))

	assert.Equal(t, bundledHotlines, listHotlines(t, server))
}

func TestHotlinesAreOrderedByGroupThenSortOrder(t *testing.T) {
	server := testserver.Start(t)
	server.ExecSQL(t, "DELETE FROM hotlines")
	server.ExecSQL(t, `INSERT INTO hotlines (category, label, number, sort_order)
		VALUES ('valet', 'A', '000', 1), ('towing', 'B', '000', 3), ('towing', 'C', '000', 2)`)

	var actualLabels []string
	for _, hotline := range listHotlines(t, server) {
		actualLabels = append(actualLabels, hotline.Label)
	}

	assert.Equal(t, []string{"C", "B", "A"}, actualLabels)
}

func TestNumberThatCannotBeDialledIsRefused(t *testing.T) {
	server := testserver.Start(t)

	for _, number := range []string{"", "99", "1800-CALL-LTA", "6000 0000 ext 2", "*21*0000#", "6000 0000\n", "6000 0000 / 6000 0001"} {
		err := server.DB.Exec("INSERT INTO hotlines (category, label, number) VALUES ('valet', 'A', ?)", number).Error

		assert.True(t, database.ViolatesConstraint(err, "hotlines_number_is_digits_and_spaces"), "number %q: %v", number, err)
	}
}
