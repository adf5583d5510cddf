// Package phone reads Singapore phone numbers as people type them.
package phone

import (
	"regexp"
	"strings"
	"unicode"
)

var numberPattern = regexp.MustCompile(`^(?:\+65|0065|65)?([3689][0-9]{7})$`)

// ParseNumber returns a mobile or fixed-line number in E.164, and whether text is one.
func ParseNumber(text string) (string, bool) {
	compact := strings.Map(func(character rune) rune {
		// Numbers copied from a contacts app carry invisible direction marks (Cf).
		if unicode.In(character, unicode.White_Space, unicode.Pd, unicode.Cf) || strings.ContainsRune("().", character) {
			return -1
		}
		return character
	}, text)
	match := numberPattern.FindStringSubmatch(compact)
	if match == nil {
		return "", false
	}
	return "+65" + match[1], true
}

// ParseMobileNumber is ParseNumber for mobile numbers only.
func ParseMobileNumber(text string) (string, bool) {
	number, ok := ParseNumber(text)
	if !ok || (!strings.HasPrefix(number, "+658") && !strings.HasPrefix(number, "+659")) {
		return "", false
	}
	return number, true
}
