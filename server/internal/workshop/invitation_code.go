package workshop

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/base32"
	"encoding/hex"
	"strings"
	"unicode"
)

// Crockford's alphabet has no I, L, O or U, so a code survives being read aloud.
var codeEncoding = base32.NewEncoding("0123456789ABCDEFGHJKMNPQRSTVWXYZ")

var lookalikeReplacer = strings.NewReplacer("O", "0", "I", "1", "L", "1")

// generateInvitationCode returns 60 random bits as three groups of four characters.
func generateInvitationCode() string {
	randomBytes := make([]byte, 8)
	rand.Read(randomBytes)
	code := codeEncoding.EncodeToString(randomBytes)
	return code[0:4] + "-" + code[4:8] + "-" + code[8:12]
}

// hashInvitationCode gives one hash for every spelling of a code: any case, any separators, O for 0 and I or L for 1.
func hashInvitationCode(code string) string {
	compactCode := strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, code)
	hash := sha256.Sum256([]byte(lookalikeReplacer.Replace(compactCode)))
	return hex.EncodeToString(hash[:])
}
