package auth

import (
	"net/mail"
	"net/netip"
	"strings"
	"unicode"
)

const (
	maxEmailBytes  = 254
	ipv6PrefixBits = 64
)

// NormalizeEmail trims and lowercases a bare address. It rejects display names and IP literals.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes || strings.HasSuffix(email, "]") {
		return "", ErrInvalidEmail
	}
	return email, nil
}

// normalizeCode removes the white space and hyphens that a pasted code may contain.
func normalizeCode(input string) string {
	isSeparator := func(character rune) bool { return unicode.In(character, unicode.White_Space, unicode.Dash) }
	return strings.Join(strings.FieldsFunc(input, isSeparator), "")
}

// getClientNetwork returns the unit of the per-IP limit. An IPv6 client controls a whole /64.
func getClientNetwork(clientIP netip.Addr) string {
	if clientIP.Unmap().Is4() {
		return clientIP.Unmap().String()
	}
	return netip.PrefixFrom(clientIP, ipv6PrefixBits).Masked().String()
}
