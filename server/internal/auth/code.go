package auth

import (
	"crypto/rand"
	"encoding/hex"
	"fmt"
	"math/big"
	"time"

	"golang.org/x/crypto/bcrypt"
)

// CodeLifetime is how long a sign-in code is accepted after it was sent.
const CodeLifetime = 10 * time.Minute

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func (s *Service) hashCode(code string) ([]byte, error) {
	hash, err := bcrypt.GenerateFromPassword(s.computeCodeHMAC(code), bcrypt.MinCost)
	if err != nil {
		return nil, fmt.Errorf("hash sign-in code: %w", err)
	}
	return hash, nil
}

// computeCodeHMAC returns bcrypt's input for code. No bcrypt cost protects a million possible
// values from an offline search, so the protection comes from a key that is not in the database.
func (s *Service) computeCodeHMAC(code string) []byte {
	return hex.AppendEncode(nil, s.Keyring.ComputeHMAC("sign-in code", code))
}

func matchesHash(hash, secret []byte) bool {
	return bcrypt.CompareHashAndPassword(hash, secret) == nil
}
