package account

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/phone"
)

// addressPattern narrows RFC 5322 to ASCII at a public domain name, which every SMTP server accepts.
var addressPattern = regexp.MustCompile(`^[!-~]+@([a-z0-9-]+\.)+[a-z][a-z0-9-]+$`)

// Contact is a lower-case e-mail address or a mobile number in E.164.
type Contact struct {
	Value   string
	IsPhone bool
}

// ParseContact normalizes a contact as a user typed it.
func ParseContact(text string) (Contact, error) {
	if !strings.Contains(text, "@") {
		number, ok := phone.ParseMobileNumber(text)
		if !ok {
			return Contact{}, apperror.InvalidField("contact", "Enter an e-mail address, or a Singapore mobile number that starts with 8 or 9.")
		}
		return Contact{Value: number, IsPhone: true}, nil
	}
	address := strings.ToLower(strings.TrimFunc(text, isInvisible))
	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address || !addressPattern.MatchString(address) {
		return Contact{}, apperror.InvalidField("contact", "Enter an e-mail address such as name@example.com.")
	}
	return Contact{Value: address}, nil
}

// isInvisible matches whitespace and the format characters (Cf) that surround a pasted address.
func isInvisible(character rune) bool { return unicode.In(character, unicode.White_Space, unicode.Cf) }

func (contact Contact) getColumn() string {
	if contact.IsPhone {
		return "phone"
	}
	return "email"
}
