package session

import "plughop/server/api"

type windowState struct{}

func (s *session) handleWindow(next task) error { return s.queue.push(next) }

func (s *session) executeWindow(task) error {
	return api.Errorf(api.ErrorCodeWindowUnavailable, "This host does not stream plugin windows")
}

func (s *session) handleWindowInput(Request) error { return nil }

func (s *session) stopWindowStreamLocked() { s.window = windowState{} }

func (s *session) stopStreamOfRemovedEffect([]api.EffectSlot) {}
