package config

import (
	"crypto/rsa"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/netip"
	"net/url"
	"reflect"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/golang-jwt/jwt/v5"

	"lontar/server/internal/encryption"
)

var valueParsers = map[reflect.Type]env.ParserFunc{
	reflect.TypeFor[int]():             parsePositiveInteger,
	reflect.TypeFor[url.URL]():         parseHTTPURL,
	reflect.TypeFor[[]netip.Prefix]():  parsePrefixes,
	reflect.TypeFor[json.RawMessage](): func(text string) (any, error) { return json.RawMessage(text), nil },
	reflect.TypeFor[encryption.Keyring](): func(text string) (any, error) {
		return dereferenceResult(parseKeyring(text))
	},
	reflect.TypeFor[rsa.PrivateKey](): func(text string) (any, error) {
		return dereferenceResult(jwt.ParseRSAPrivateKeyFromPEM([]byte(text)))
	},
	reflect.TypeFor[rsa.PublicKey](): func(text string) (any, error) {
		return dereferenceResult(jwt.ParseRSAPublicKeyFromPEM([]byte(text)))
	},
}

// dereferenceResult adapts a parser to the env package, which expects a value for a pointer field.
func dereferenceResult[T any](value *T, err error) (any, error) {
	if err != nil {
		return nil, err
	}
	return *value, nil
}

func parsePositiveInteger(text string) (any, error) {
	number, err := strconv.Atoi(text)
	if err != nil || number < 1 {
		return nil, fmt.Errorf("%q is not a positive integer", text)
	}
	return number, nil
}

func parseHTTPURL(text string) (any, error) {
	parsedURL, err := url.Parse(text)
	if err != nil || parsedURL.Host == "" || (parsedURL.Scheme != "http" && parsedURL.Scheme != "https") {
		return nil, fmt.Errorf("%q is not an http or https URL", text)
	}
	return *parsedURL, nil
}

func parsePrefixes(text string) (any, error) {
	var prefixes []netip.Prefix
	for _, entry := range splitList(text) {
		if address, err := netip.ParseAddr(entry); err == nil {
			prefixes = append(prefixes, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(entry)
		if err != nil {
			return nil, fmt.Errorf("%q is not an IP address or a CIDR range", entry)
		}
		if prefix.Bits() == 0 {
			return nil, fmt.Errorf("%q matches every client", entry)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}

// parseKeyring reads entries of the form ID:BASE64. Its errors are logged, so they quote no input.
func parseKeyring(text string) (*encryption.Keyring, error) {
	keys := map[byte][]byte{}
	for index, entry := range splitList(text) {
		idText, keyText, _ := strings.Cut(entry, ":")
		keyID, err := strconv.ParseUint(idText, 10, 8)
		if err != nil {
			return nil, fmt.Errorf("entry %d is not ID:BASE64 with an ID from 0 to 255", index+1)
		}
		if _, exists := keys[byte(keyID)]; exists {
			return nil, fmt.Errorf("key %d appears twice", keyID)
		}
		if keys[byte(keyID)], err = base64.StdEncoding.DecodeString(keyText); err != nil {
			return nil, fmt.Errorf("key %d is not base64", keyID)
		}
	}
	return encryption.NewKeyring(keys)
}

func splitList(text string) []string {
	return strings.Fields(strings.ReplaceAll(text, ",", " "))
}
