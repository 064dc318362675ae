//go:build !linux

package desktop

// checkClientUser accepts every client, so on these systems only its single use protects a ticket.
func checkClientUser(_, _ string) error {
	return nil
}
