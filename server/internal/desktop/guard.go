package desktop

import (
	"net/http"
	"net/netip"

	"plughop/server/api"
	"plughop/server/internal/httpjson"
)

// contentSecurityPolicy lets the window reach only this server, and no other page frame it. The
// AudioWorklet module is a blob, window tiles are data URIs, and react-native-web writes inline styles.
const contentSecurityPolicy = "default-src 'self'; script-src 'self' blob:; img-src 'self' data:; " +
	"style-src 'self' 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

// guardOrigin passes next only the requests that this computer sent to address, and no other page caused.
func guardOrigin(address string, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if err := checkOrigin(address, request); err != nil {
			httpjson.WriteError(writer, err)
			return
		}
		header := writer.Header()
		header.Set("Content-Security-Policy", contentSecurityPolicy)
		header.Set("Cross-Origin-Opener-Policy", "same-origin")
		header.Set("X-Content-Type-Options", "nosniff")
		header.Set("Cache-Control", "no-store")
		next.ServeHTTP(writer, request)
	})
}

func checkOrigin(address string, request *http.Request) error {
	source, _ := netip.ParseAddrPort(request.RemoteAddr)
	origin, site := request.Header.Get("Origin"), request.Header.Get("Sec-Fetch-Site")
	switch {
	case !source.Addr().IsLoopback():
		return api.Errorf(api.ErrorCodeForbidden, "source address %s is not loopback", request.RemoteAddr)
	case request.Host != address:
		return api.Errorf(api.ErrorCodeForbidden, "the Host header is %.80q; expected %s", request.Host, address)
	case origin != "" && origin != "http://"+address:
		return api.Errorf(api.ErrorCodeForbidden, "the Origin header %.80q is another web page", origin)
	case site != "" && site != "none" && site != "same-origin":
		return api.Errorf(api.ErrorCodeForbidden, "the Sec-Fetch-Site header %.80q marks a request from another web page", site)
	default:
		return nil
	}
}
