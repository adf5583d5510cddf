package account

import (
	"net/mail"
	"strings"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/phone"
)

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
	address := strings.ToLower(strings.TrimSpace(text))
	parsed, err := mail.ParseAddress(address)
	_, domain, _ := strings.Cut(address, "@")
	if err != nil || parsed.Address != address || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return Contact{}, apperror.InvalidField("contact", "Enter an e-mail address such as name@example.com.")
	}
	return Contact{Value: address}, nil
}

func (contact Contact) getColumn() string {
	if contact.IsPhone {
		return "phone"
	}
	return "email"
}
