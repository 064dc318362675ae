package desktop

import (
	"crypto/rand"
	"crypto/subtle"
	"maps"
	"net/http"
	"strings"
	"sync"
	"time"

	"plughop/server/api"
	"plughop/server/internal/httpjson"
)

// ticketLifetime covers the cold start of a browser on a slow computer.
const ticketLifetime = 2 * time.Minute

// accessControl holds the secret of this launch. The secret is never in an address, which other users
// can read on the browser's command line, nor in a cookie, which a browser sends to every port. An address
// holds a ticket instead. It is safe for concurrent use.
type accessControl struct {
	secret string

	// mutex guards expiriesByTicket.
	mutex            sync.Mutex
	expiriesByTicket map[string]time.Time
}

func newAccessControl() *accessControl {
	return &accessControl{secret: rand.Text(), expiriesByTicket: map[string]time.Time{}}
}

func (a *accessControl) createTicket() string {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	maps.DeleteFunc(a.expiriesByTicket, func(_ string, expiry time.Time) bool { return time.Now().After(expiry) })
	ticket := rand.Text()
	a.expiriesByTicket[ticket] = time.Now().Add(ticketLifetime)
	return ticket
}

func (a *accessControl) redeemTicket(ticket string) (secret string, err error) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if time.Now().After(a.expiriesByTicket[ticket]) {
		return "", api.Errorf(api.ErrorCodeForbidden, "the ticket is unknown, used or expired")
	}
	delete(a.expiriesByTicket, ticket)
	return a.secret, nil
}

func (a *accessControl) requireSecret(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if subtle.ConstantTimeCompare([]byte(findSecret(request)), []byte(a.secret)) != 1 {
			httpjson.WriteError(writer, api.Errorf(api.ErrorCodeForbidden, "the secret is missing or wrong; open the window with plughop open-ui"))
			return
		}
		next.ServeHTTP(writer, request)
	})
}

func findSecret(request *http.Request) string {
	// The subprotocol list is the only header that a page can set on a WebSocket.
	if secret, found := strings.CutPrefix(request.Header.Get("Sec-WebSocket-Protocol"), subprotocol+","); found {
		return strings.TrimSpace(secret)
	}
	return strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
}
