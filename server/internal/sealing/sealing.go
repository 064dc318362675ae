// Package sealing encrypts the pairing secrets that the database holds, with the data directory's key file.
package sealing

import (
	"crypto/cipher"
	"crypto/rand"

	"golang.org/x/crypto/chacha20poly1305"
)

// Sealer is safe for concurrent use.
type Sealer struct {
	cipher cipher.AEAD
}

// NewSealer takes datadirectory.Identity.SealingKey.
func NewSealer(sealingKey []byte) (Sealer, error) {
	aead, err := chacha20poly1305.NewX(sealingKey)
	return Sealer{cipher: aead}, err
}

// SealSecret returns the nonce followed by the ciphertext. rowLabel binds the result to its row, so
// that it cannot be moved to another device.
func (s Sealer) SealSecret(secret []byte, rowLabel string) []byte {
	nonce := make([]byte, s.cipher.NonceSize())
	rand.Read(nonce)
	return s.cipher.Seal(nonce, nonce, secret, []byte(rowLabel))
}

// UnsealSecret returns nil if the key file or rowLabel has changed since SealSecret.
func (s Sealer) UnsealSecret(sealedSecret []byte, rowLabel string) []byte {
	nonceSize := s.cipher.NonceSize()
	if len(sealedSecret) < nonceSize {
		return nil
	}
	secret, err := s.cipher.Open(nil, sealedSecret[:nonceSize], sealedSecret[nonceSize:], []byte(rowLabel))
	if err != nil {
		return nil
	}
	return secret
}
