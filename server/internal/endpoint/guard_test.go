package endpoint

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"plughop/server/internal/interfaces"
)

// The requests in this file are values. None is sent.

func TestOnlySourcesOnLocalLinkAreAuthorized(t *testing.T) {
	list := interfaces.List{{Prefixes: []netip.Prefix{netip.MustParsePrefix("192.0.2.1/24"), netip.MustParsePrefix("fe80::1/64")}}}

	for source, isExpected := range map[string]bool{
		"127.0.0.1:1":          true,
		"192.0.2.7:1":          true,
		"[::ffff:192.0.2.7]:1": true,
		"[fe80::7%wlan0]:1":    true,
		"198.51.100.7:1":       false,
		"[2001:db8::7]:1":      false,
		"":                     false,
	} {
		assert.Equal(t, isExpected, authorizeRequest(list, &http.Request{RemoteAddr: source}) == nil, source)
	}
}

func TestPublicHostNameIsRefused(t *testing.T) {
	for host, isExpected := range map[string]bool{
		"127.0.0.1:24816":          true,
		"[::1]:24816":              true,
		"studio":                   true,
		"Studio.LOCAL.:24816":      true,
		"example.com:24816":        false,
		"example.com.":             false,
		"studio.local.example.com": false,
	} {
		assert.Equal(t, isExpected, authorizeRequest(nil, &http.Request{RemoteAddr: "127.0.0.1:1", Host: host}) == nil, host)
	}
}

func TestBrowserHeaderIsRefused(t *testing.T) {
	for _, name := range []string{"Origin", "Sec-Fetch-Site"} {
		err := authorizeRequest(nil, &http.Request{RemoteAddr: "127.0.0.1:1", Header: http.Header{name: {""}}})

		assert.ErrorContains(t, err, name)
	}
}
