package fake

import (
	"context"
	"regexp"
	"sync"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// CodeSender stands in for mail and SMS, and keeps the latest code of each contact.
type CodeSender struct {
	// OnCode, if set, is called for each code.
	OnCode func(contact, code string)
	codes  sync.Map
}

// SendMail implements account.MailSender.
func (sender *CodeSender) SendMail(_ context.Context, recipient, _, body string) error {
	sender.recordCode(recipient, body)
	return nil
}

// SendSMS implements account.SMSSender.
func (sender *CodeSender) SendSMS(_ context.Context, number, body string) error {
	sender.recordCode(number, body)
	return nil
}

// GetCode returns the latest code sent to the normalized contact, or "".
func (sender *CodeSender) GetCode(contact string) string {
	value, _ := sender.codes.Load(contact)
	code, _ := value.(string)
	return code
}

func (sender *CodeSender) recordCode(contact, body string) {
	code := codePattern.FindString(body)
	sender.codes.Store(contact, code)
	if sender.OnCode != nil {
		sender.OnCode(contact, code)
	}
}
