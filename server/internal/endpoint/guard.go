package endpoint

import (
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"slices"
	"strings"

	"plughop/server/api"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/interfaces"
)

// privateSuffixes are not in the public DNS, so a web page cannot rebind one to this computer.
var privateSuffixes = []string{".local", ".localhost", ".localdomain", ".lan", ".home", ".home.arpa", ".internal"}

// guardRequests passes next only the requests that a program on the local link made.
func guardRequests(watcher interfaces.Watcher, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		list, _ := watcher.Watch()
		if err := authorizeRequest(list, request); err != nil {
			httpjson.WriteError(writer, err)
			return
		}
		next.ServeHTTP(writer, request)
	})
}

func authorizeRequest(list interfaces.List, request *http.Request) error {
	if source := getSourceAddress(request); !list.IsOnLink(source) {
		return api.Errorf(api.ErrorCodeForbidden, "source address %s is not on the local link", source)
	}
	for _, header := range []string{"Origin", "Sec-Fetch-Site"} {
		if len(request.Header.Values(header)) > 0 {
			return api.Errorf(api.ErrorCodeForbidden, "the %s header marks a request from a web page", header)
		}
	}
	if hostName := (&url.URL{Host: request.Host}).Hostname(); isPublicName(hostName) {
		return api.Errorf(api.ErrorCodeForbidden, "the Host header %.80q is a public DNS name; use the IP address", hostName)
	}
	return nil
}

func isPublicName(hostName string) bool {
	if _, err := netip.ParseAddr(hostName); err == nil || !strings.Contains(hostName, ".") {
		return false
	}
	hostName = strings.ToLower(strings.TrimSuffix(hostName, "."))
	return !slices.ContainsFunc(privateSuffixes, func(suffix string) bool { return strings.HasSuffix(hostName, suffix) })
}

func getSourceAddress(request *http.Request) netip.Addr {
	return parseAddress(request.RemoteAddr)
}

func getLocalAddress(request *http.Request) netip.Addr {
	return parseAddress(request.Context().Value(http.LocalAddrContextKey).(net.Addr).String())
}

// parseAddress returns the zero Addr, which is on no link, unless hostPort is a TCP address.
func parseAddress(hostPort string) netip.Addr {
	addressPort, _ := netip.ParseAddrPort(hostPort)
	return addressPort.Addr().Unmap()
}
