package phone_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"pitkaki/server/internal/phone"
)

func TestParseNumberAcceptsUsualSpellings(t *testing.T) {
	for text, expectedNumber := range map[string]string{
		"9123 4567":                           "+6591234567",
		"+65 9123-4567":                       "+6591234567",
		"6591234567":                          "+6591234567",
		"(+65) 8123.4567":                     "+6581234567",
		"0065 9123 4567":                      "+6591234567",
		"\u202a+65\u00a09123\u20114567\u202c": "+6591234567",
		"6591 2345":                           "+6565912345",
		"3123 4567":                           "+6531234567",
	} {
		number, ok := phone.ParseNumber(text)

		assert.True(t, ok, text)
		assert.Equal(t, expectedNumber, number, text)
	}
}

func TestParseNumberRefusesOtherText(t *testing.T) {
	for _, text := range []string{"", "9123456", "912345678", "7123 4567", "+60 9123 4567", "+91234567", "+65 912345", "9123 456x"} {
		_, ok := phone.ParseNumber(text)

		assert.False(t, ok, text)
	}
}

func TestParseMobileNumberRefusesFixedLines(t *testing.T) {
	for _, text := range []string{"6123 4567", "3123 4567", "6591 2345"} {
		_, ok := phone.ParseMobileNumber(text)

		assert.False(t, ok, text)
	}
}

func TestEverySpellingOfMobileNumberParsesToOneValue(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		digits := rapid.StringMatching(`[89][0-9]{7}`).Draw(t, "digits")
		prefix := rapid.SampledFrom([]string{"", "65", "+65", "0065", "(+65)"}).Draw(t, "prefix")
		separators := rapid.SampledFrom([]string{"", " ", "-", ".", "\u00a0", "\u2013", "\u202c"})
		var text strings.Builder
		for _, character := range prefix + digits {
			text.WriteString(separators.Draw(t, "separator") + string(character))
		}

		number, ok := phone.ParseMobileNumber(text.String())

		require.True(t, ok)
		assert.Equal(t, "+65"+digits, number)
	})
}

func TestAcceptedNumberIsAlwaysInE164(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.OneOf(rapid.String(), rapid.StringMatching(`[+ ]?(65)?[0-9 ]{7,10}`)).Draw(t, "text")

		if number, ok := phone.ParseMobileNumber(text); ok {
			assert.Regexp(t, `^\+65[89][0-9]{7}$`, number)
		}
	})
}
