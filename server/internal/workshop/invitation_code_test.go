package workshop

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestInvitationCodesAreDistinctGroupsOfFour(t *testing.T) {
	codes := map[string]bool{}
	for range 1000 {
		code := generateInvitationCode()
		assert.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){2}$`, code)
		codes[code] = true
	}

	assert.Len(t, codes, 1000)
}

func TestEverySpellingOfInvitationCodeHasOneHash(t *testing.T) {
	lookalikes := map[rune][]string{'0': {"O", "o"}, '1': {"I", "i", "L", "l"}}
	separators := rapid.SampledFrom([]string{"", " ", "-", "\u2013", "\u00a0", "\u200e", "\n"})
	rapid.Check(t, func(t *rapid.T) {
		code := rapid.StringMatching(`[0-9A-HJKMNP-TV-Z]{12}`).Draw(t, "code")
		var typedCode strings.Builder
		for _, character := range code {
			spellings := append([]string{string(character), strings.ToLower(string(character))}, lookalikes[character]...)
			typedCode.WriteString(separators.Draw(t, "separator") + rapid.SampledFrom(spellings).Draw(t, "spelling"))
		}

		assert.Equal(t, hashInvitationCode(code), hashInvitationCode(typedCode.String()))
	})
}
