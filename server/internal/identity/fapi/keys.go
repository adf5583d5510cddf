package fapi

import (
	"crypto/ecdsa"
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"github.com/go-jose/go-jose/v4"
)

type clientKeys struct {
	signing    jose.JSONWebKey
	encryption jose.JSONWebKey
}

func parseClientKeys(keySetJSON string) (clientKeys, error) {
	var keySet jose.JSONWebKeySet
	if json.Unmarshal([]byte(keySetJSON), &keySet) != nil {
		// The decoder's own error can quote key material.
		return clientKeys{}, errors.New("value is not a JSON Web Key Set")
	}
	signingKey, signingError := findPrivateKey(keySet, "sig", string(signatureAlgorithm))
	encryptionKey, encryptionError := findPrivateKey(keySet, "enc", string(keyAlgorithm))
	return clientKeys{signing: signingKey, encryption: encryptionKey}, errors.Join(signingError, encryptionError)
}

func findPrivateKey(keySet jose.JSONWebKeySet, use, algorithm string) (jose.JSONWebKey, error) {
	index := slices.IndexFunc(keySet.Keys, func(key jose.JSONWebKey) bool {
		_, isPrivateKey := key.Key.(*ecdsa.PrivateKey)
		return isPrivateKey && key.Use == use && key.Algorithm == algorithm && key.KeyID != ""
	})
	if index < 0 {
		return jose.JSONWebKey{}, fmt.Errorf("no private EC key has a kid, use %q and alg %q", use, algorithm)
	}
	return keySet.Keys[index], nil
}
