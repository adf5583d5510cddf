package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/model"
)

const signInPurpose = "sign-in"

// RequestSignInCode sends a code to typedContact, whether or not it has an account.
func (service *Service) RequestSignInCode(ctx context.Context, typedContact, clientAddress string) error {
	contact, err := ParseContact(typedContact)
	if err != nil {
		return err
	}
	return service.sendCode(ctx, codeScope{contact: contact, purpose: signInPurpose}, clientAddress)
}

// VerifySignInCode returns a session token and the user of typedContact, who is created on first use.
func (service *Service) VerifySignInCode(ctx context.Context, typedContact, typedCode string) (string, model.User, error) {
	contact, err := ParseContact(typedContact)
	if err != nil {
		return "", model.User{}, err
	}
	isValid, err := service.consumeCode(ctx, codeScope{contact: contact, purpose: signInPurpose}, typedCode)
	if err != nil {
		return "", model.User{}, err
	}
	if !isValid {
		return "", model.User{}, apperror.Unauthenticated("invalid_code", invalidCodeMessage).WithField("code")
	}
	var user model.User
	var token string
	err = service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The no-op update makes RETURNING yield an existing row too.
		upsert := fmt.Sprintf(`INSERT INTO users (%[1]s, created_at) VALUES (?, ?)
			ON CONFLICT (%[1]s) DO UPDATE SET %[1]s = excluded.%[1]s RETURNING *`, contact.getColumn())
		if err := tx.Raw(upsert, contact.Value, service.clock.Now()).Scan(&user).Error; err != nil {
			return fmt.Errorf("find or create user: %w", err)
		}
		if user.SuspendedAt != nil {
			return apperror.Forbidden("suspended", "This account is suspended. To appeal, use the support contact on our app store page.")
		}
		token, err = service.createSession(tx, user.ID)
		return err
	})
	return token, user, err
}
