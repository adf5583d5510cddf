package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"pitkaki/server/internal/account"
)

func TestParseContactNormalizesEmailAddress(t *testing.T) {
	for text, expectedAddress := range map[string]string{
		"Mei.Lin@Example.COM":             "mei.lin@example.com",
		"\tmei+car@mail.example.com.sg\n": "mei+car@mail.example.com.sg",
		"\u202amei@example.com\u202c":     "mei@example.com",
		"o'neil@example.com":              "o'neil@example.com",
	} {
		contact, err := account.ParseContact(text)

		require.NoError(t, err, text)
		assert.Equal(t, account.Contact{Value: expectedAddress}, contact)
	}
}

func TestParseContactRefusesMalformedEmailAddress(t *testing.T) {
	for _, text := range []string{
		"mei@", "@example.com", "mei@example", "mei@example.com.", "mei lin@example.com", "mei@example,com",
		"Mei <mei@example.com>", "a@example.com, b@example.com", "mei@example.com\r\nBcc: b@example.com",
		"mei@[192.0.2.1]", "mei@192.0.2.1", "美@example.com", "mei\u200b@example.com",
	} {
		_, err := account.ParseContact(text)

		assert.Error(t, err, text)
	}
}

func TestParseContactIsIdempotent(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.StringMatching(` ?[a-zA-Z.+"]{1,6}@[a-zA-Z-]{1,5}\.(com|SG) ?|(\+65)?[689][0-9]{3} ?[0-9]{4}`).Draw(t, "text")

		if contact, err := account.ParseContact(text); err == nil {
			reparsedContact, err := account.ParseContact(contact.Value)
			require.NoError(t, err)
			assert.Equal(t, contact, reparsedContact)
		}
	})
}
