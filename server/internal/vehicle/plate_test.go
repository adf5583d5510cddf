package vehicle_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"pitkaki/server/internal/vehicle"
)

func TestParsePlateNormalizesText(t *testing.T) {
	for text, expectedPlate := range map[string]string{
		"sgx 1234 a":           "SGX1234A",
		"SGX\t1234\u00a0A\n":   "SGX1234A",
		"\u200bSGX1234A\u202c": "SGX1234A",
		"E1":                   "E1",
	} {
		plate, err := vehicle.ParsePlate(text)

		require.NoError(t, err, "text %q", text)
		assert.Equal(t, expectedPlate, plate)
	}
}

func TestParsePlateRefusesOtherShapes(t *testing.T) {
	for _, text := range []string{"", " ", "SGX", "1234", "SGX12345A", "SGXA1234A", "SGX1234AB", "SGX-1234-A"} {
		_, err := vehicle.ParsePlate(text)

		assert.Error(t, err, "text %q", text)
	}
}

func TestEverySpellingOfPlateParsesToOneValue(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		spelling := rapid.StringMatching(`[A-Za-z]{1,3}[0-9]{1,4}[A-Za-z]?`).Draw(t, "spelling")
		separator := rapid.SampledFrom([]string{"", " ", "\t", "\u00a0", "\u3000", "\u200b"}).Draw(t, "separator")

		plate, err := vehicle.ParsePlate(strings.ReplaceAll(spelling, "", separator))

		require.NoError(t, err)
		assert.Equal(t, strings.ToUpper(spelling), plate)
	})
}

func TestAcceptedPlateAlwaysHasStoredShape(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.OneOf(rapid.String(), rapid.StringMatching(`[a-zé ]{0,4}[0-9 ]{0,5}[a-z\n]{0,2}`)).Draw(t, "text")

		if plate, err := vehicle.ParsePlate(text); err == nil {
			assert.Regexp(t, `^[A-Z]{1,3}[0-9]{1,4}[A-Z]?$`, plate)
		}
	})
}
