package admin

import (
	"net/http"
	"net/http/pprof"
)

// AddProfiles also serves Go's runtime profiles, such as /debug/pprof/goroutine, beside handler.
func AddProfiles(handler http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", handler)
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}
