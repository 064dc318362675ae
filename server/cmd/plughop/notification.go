package main

import (
	"os"
	"runtime"

	"github.com/gen2brain/beeep"
)

const notificationIconName = "plughop"

func init() {
	beeep.AppName = "Plughop"
}

// showNotification requires hasDesktopSession.
func showNotification(title, body string) error {
	return beeep.Notify(title, body, notificationIconName)
}

// hasDesktopSession prevents the D-Bus library from launching a session bus on a headless computer.
func hasDesktopSession() bool {
	return runtime.GOOS != "linux" || os.Getenv("DBUS_SESSION_BUS_ADDRESS") != ""
}
