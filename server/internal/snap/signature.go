package snap

import (
	"crypto"
	"crypto/hmac"
	"crypto/rsa"
	"crypto/sha256"
	"crypto/sha512"
	"encoding/base64"
	"fmt"
	"time"
)

// SNAP timestamps are in Western Indonesian Time, whatever the office's time zone.
var westernIndonesianTime = time.FixedZone("WIB", 7*60*60)

func formatTimestamp(instant time.Time) string {
	return instant.In(westernIndonesianTime).Format(time.RFC3339)
}

func buildTransactionStringToSign(method, path, accessToken string, minifiedBody []byte, timestamp string) string {
	return fmt.Sprintf("%s:%s:%s:%x:%s", method, path, accessToken, sha256.Sum256(minifiedBody), timestamp)
}

func buildNotificationStringToSign(method, path string, minifiedBody []byte, timestamp string) string {
	return fmt.Sprintf("%s:%s:%x:%s", method, path, sha256.Sum256(minifiedBody), timestamp)
}

func signWithHMAC(clientSecret, stringToSign string) string {
	mac := hmac.New(sha512.New, []byte(clientSecret))
	mac.Write([]byte(stringToSign))
	return base64.StdEncoding.EncodeToString(mac.Sum(nil))
}

func signWithRSA(privateKey *rsa.PrivateKey, stringToSign string) (string, error) {
	digest := sha256.Sum256([]byte(stringToSign))
	signature, err := rsa.SignPKCS1v15(nil, privateKey, crypto.SHA256, digest[:])
	if err != nil {
		return "", fmt.Errorf("sign with PrivateKey: %w", err)
	}
	return base64.StdEncoding.EncodeToString(signature), nil
}

func verifyRSASignature(publicKey *rsa.PublicKey, stringToSign, encodedSignature string) error {
	signature, err := base64.StdEncoding.DecodeString(encodedSignature)
	if err != nil {
		return err
	}
	digest := sha256.Sum256([]byte(stringToSign))
	return rsa.VerifyPKCS1v15(publicKey, crypto.SHA256, digest[:], signature)
}
