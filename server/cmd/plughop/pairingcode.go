package main

import (
	"fmt"
	"log/slog"
	"os"
	"time"

	"golang.org/x/time/rate"

	"plughop/server/internal/cli"
	"plughop/server/internal/pairing"
)

// Anyone on the link can ask for a code, so notifications are limited. The terminal shows every code.
const (
	notificationBurstCount = 5
	notificationInterval   = 20 * time.Second
)

const pairingBanner = `
  To let “%s” play this computer, type this code on it before %s:

      ┏━━━━━━━━━━━━━━━┓
      ┃    %s    ┃
      ┗━━━━━━━━━━━━━━━┛

`

type pairingCodeDisplay struct {
	logFormat           string
	logger              *slog.Logger
	notificationLimiter *rate.Limiter
}

func newPairingCodeDisplay(logFormat string, logger *slog.Logger) pairingCodeDisplay {
	limiter := rate.NewLimiter(rate.Every(notificationInterval), notificationBurstCount)
	return pairingCodeDisplay{logFormat: logFormat, logger: logger, notificationLimiter: limiter}
}

func (d pairingCodeDisplay) showCode(prompt pairing.Prompt) {
	groupedCode := prompt.Code[:3] + " " + prompt.Code[3:]
	d.logger.Info("pairing code", "code", prompt.Code, "playerName", prompt.PlayerName)
	if d.logFormat == cli.LogFormatText {
		fmt.Fprintf(os.Stderr, pairingBanner, prompt.PlayerName, prompt.ExpiresAt.Format(time.TimeOnly), groupedCode)
	}
	if hasDesktopSession() && d.notificationLimiter.Allow() {
		go d.sendNotification(groupedCode, prompt.PlayerName)
	}
}

func (d pairingCodeDisplay) sendNotification(groupedCode, playerName string) {
	// The name goes in the title, because a desktop interprets markup in the body.
	title := fmt.Sprintf("Pairing code %s for “%s”", groupedCode, playerName)
	if err := showNotification(title, "Type it on that device to let it play this computer."); err != nil {
		d.logger.Debug("cannot show a desktop notification", "error", err)
	}
}
