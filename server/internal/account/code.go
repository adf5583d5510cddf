package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5

	invalidCodeMessage = "That code is wrong or has expired."
)

// codeScope binds a code to one use, so that a code for one purpose cannot serve another.
type codeScope struct {
	contact Contact
	purpose string
}

// sendCode stores a new code for scope, replacing the previous one, and delivers it.
func (service *Service) sendCode(ctx context.Context, scope codeScope, clientAddress string) error {
	if scope.contact.IsPhone && service.options.SMS == nil {
		return apperror.Unavailable("sms_unavailable", "Codes by SMS are not available. Use e-mail instead.")
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	err = service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := service.recordCodeRequest(tx, scope.contact, clientAddress); err != nil {
			return err
		}
		err := tx.Exec(`INSERT INTO sign_in_codes (contact_hash, code_hash, expires_at) VALUES (?, ?, ?)
			ON CONFLICT (contact_hash) DO UPDATE
			SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
			service.hashValues(scope.purpose, scope.contact.Value),
			service.hashValues(scope.purpose, scope.contact.Value, code),
			service.clock.Now().Add(codeLifetime)).Error
		if err != nil {
			return fmt.Errorf("store code: %w", err)
		}
		return nil
	})
	if err != nil {
		return err
	}
	if err := service.deliverCode(ctx, scope.contact, code); err != nil {
		return errors.Join(apperror.Unavailable("code_not_sent", "We couldn't send your code. Try again in a minute."), err)
	}
	return nil
}

func (service *Service) deliverCode(ctx context.Context, contact Contact, code string) error {
	body := code + " is your Pitkaki code. It expires in 10 minutes. Never share it."
	if contact.IsPhone {
		return service.options.SMS.SendSMS(ctx, contact.Value, body)
	}
	return service.options.Mail.SendMail(ctx, contact.Value, "Your Pitkaki code", body)
}

// consumeCode deletes the code of scope if typedCode matches, and reports whether it did.
// It runs outside any transaction, because a failed attempt must stay counted.
func (service *Service) consumeCode(ctx context.Context, scope codeScope, typedCode string) (bool, error) {
	db := service.db.WithContext(ctx)
	contactHash := service.hashValues(scope.purpose, scope.contact.Value)
	attempt := db.Exec(`UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE contact_hash = ? AND attempt_count < ? AND expires_at > ?`, contactHash, maxCodeAttempts, service.clock.Now())
	if attempt.Error != nil {
		return false, fmt.Errorf("count code attempt: %w", attempt.Error)
	}
	if attempt.RowsAffected == 0 {
		return false, nil
	}
	codeHash := service.hashValues(scope.purpose, scope.contact.Value, strings.Join(strings.Fields(typedCode), ""))
	deletion := db.Exec("DELETE FROM sign_in_codes WHERE contact_hash = ? AND code_hash = ?", contactHash, codeHash)
	if deletion.Error != nil {
		return false, fmt.Errorf("consume code: %w", deletion.Error)
	}
	return deletion.RowsAffected == 1, nil
}

func (service *Service) hashValues(values ...string) string {
	mac := hmac.New(sha256.New, []byte(service.options.Secret))
	mac.Write([]byte(strings.Join(values, "\x00")))
	return hex.EncodeToString(mac.Sum(nil))
}
