package application

import (
	"crypto/rand"
	"strings"

	"lontar/server/internal/normalize"
)

// PickupQRPrefix precedes the pickup code in its QR code.
const PickupQRPrefix = "LONTAR:PICKUP:"

const (
	pickupCodeLength = 8
	// The alphabet omits 0, O, 1 and I. Its size divides 256, so each character is equally likely.
	pickupCodeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

func generatePickupCode() string {
	code := make([]byte, pickupCodeLength)
	rand.Read(code)
	for index, randomByte := range code {
		code[index] = pickupCodeAlphabet[int(randomByte)%len(pickupCodeAlphabet)]
	}
	return string(code)
}

// parsePickupCode accepts a QR payload, or a typed code in any letter case and spacing.
func parsePickupCode(input string) (string, bool) {
	code := strings.TrimPrefix(strings.ToUpper(normalize.RemoveSeparators(input)), PickupQRPrefix)
	isOutsideAlphabet := func(character rune) bool { return !strings.ContainsRune(pickupCodeAlphabet, character) }
	if len(code) != pickupCodeLength || strings.ContainsFunc(code, isOutsideAlphabet) {
		return "", false
	}
	return code, true
}
