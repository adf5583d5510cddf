package identity

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestValidityNamesExpiryOnlyForValidLicence(t *testing.T) {
	for expected, person := range map[string]Person{
		"":                       {LicenceExpiry: "2030-03-05"},
		"Valid":                  {LicenceValidity: "VALID"},
		"Valid until 5 Mar 2030": {LicenceValidity: "VALID", LicenceExpiry: "2030-03-05"},
		"Not holding":            {LicenceValidity: " NOT HOLDING ", LicenceExpiry: "2030-03-05"},
	} {
		assert.Equal(t, expected, formatValidity(person))
	}
}

func TestRepeatedPlateIsImportedOnce(t *testing.T) {
	details := normalizePerson(Person{Vehicles: []Vehicle{{Plate: "SCY79G"}, {Plate: "scy 79 g"}}})

	assert.Len(t, details.Vehicles, 1)
}

func TestNormalizedTextFitsItsFormField(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := normalizeText(rapid.String().Draw(t, "text"), 8)
		if text == nil {
			return
		}
		assert.NotEmpty(t, *text)
		assert.LessOrEqual(t, utf8.RuneCountInString(*text), 8)
		assert.Equal(t, strings.TrimSpace(*text), *text)
		assert.NotContains(t, *text, "\x00")
	})
}
