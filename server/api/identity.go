package api

import "github.com/google/uuid"

// IsUUID reports whether text is a UUID in its canonical, lower-case form.
func IsUUID(text string) bool {
	parsed, err := uuid.Parse(text)
	return err == nil && parsed.String() == text
}

// Identity returns the device's id, name and kind.
func (d DeviceInfo) Identity() DeviceIdentity {
	return DeviceIdentity{ID: d.ID, Name: d.Name, Kind: d.Kind}
}
