package account

import (
	"context"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/database"
	"pitkaki/server/internal/model"
)

// RequestContactCode sends a code to typedContact. The reply does not reveal whether another account has it.
func (service *Service) RequestContactCode(ctx context.Context, actor model.Actor, typedContact, clientAddress string) error {
	scope, err := buildContactScope(actor, typedContact)
	if err != nil {
		return err
	}
	return service.sendCode(ctx, scope, clientAddress)
}

// VerifyContactCode makes typedContact the actor's e-mail address or phone number, replacing the previous one.
func (service *Service) VerifyContactCode(ctx context.Context, actor model.Actor, typedContact, typedCode string) (model.User, error) {
	scope, err := buildContactScope(actor, typedContact)
	if err != nil {
		return model.User{}, err
	}
	isValid, err := service.consumeCode(ctx, scope, typedCode)
	if err != nil {
		return model.User{}, err
	}
	if !isValid {
		// The session is still valid, so this is a field error and not a 401.
		return model.User{}, apperror.InvalidField("code", invalidCodeMessage)
	}
	column := scope.contact.getColumn()
	user, err := service.updateUserColumns(ctx, actor, map[string]any{column: scope.contact.Value})
	if database.ViolatesConstraint(err, "users_"+column+"_unique") {
		message := "Another Pitkaki account already uses this. Sign in to that account and change it there first."
		return model.User{}, apperror.Conflict("contact_in_use", message)
	}
	return user, err
}

func buildContactScope(actor model.Actor, typedContact string) (codeScope, error) {
	contact, err := ParseContact(typedContact)
	return codeScope{contact: contact, purpose: "contact-change:" + actor.UserID.String()}, err
}
