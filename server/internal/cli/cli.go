// Package cli holds what the command lines of plughop and plughop-helper share.
package cli

import (
	"context"
	"fmt"
	"log"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/spf13/cobra"

	"plughop/server/internal/datadirectory"
	"plughop/server/internal/scan"
)

// The values of --log-format.
const (
	LogFormatText = "text"
	LogFormatJSON = "json"
)

// Options are the flags that every command accepts.
type Options struct {
	DataDirectory datadirectory.Directory
	ScanTimeout   time.Duration
	LogFormat     string
	IsVerbose     bool
}

// AddFlags declares the flags on root and its subcommands.
func (o *Options) AddFlags(root *cobra.Command) {
	flags := root.PersistentFlags()
	flags.StringVar((*string)(&o.DataDirectory), "data-directory", string(datadirectory.GetDefault()),
		"directory of the server's identity, key file and local sockets")
	flags.DurationVar(&o.ScanTimeout, "scan-timeout", scan.DefaultTimeout, "time after which the scan of one plugin bundle fails")
	flags.StringVar(&o.LogFormat, "log-format", LogFormatText, "text or json")
	flags.BoolVar(&o.IsVerbose, "verbose", false, "also log refused connections and what plugins print")
	root.PersistentPreRunE = func(*cobra.Command, []string) error { return o.validateFlags() }
}

func (o *Options) validateFlags() error {
	switch {
	case o.LogFormat != LogFormatText && o.LogFormat != LogFormatJSON:
		return fmt.Errorf("--log-format is %q; expected text or json", o.LogFormat)
	case o.ScanTimeout <= 0:
		return fmt.Errorf("--scan-timeout is %s; expected a positive duration", o.ScanTimeout)
	case o.DataDirectory == "":
		return fmt.Errorf("--data-directory is empty; expected a path such as %s", datadirectory.GetDefault())
	default:
		return nil
	}
}

// NewLogger returns a logger that writes to stderr from minLevel on, or everything with --verbose.
func (o *Options) NewLogger(minLevel slog.Level) *slog.Logger {
	if o.IsVerbose {
		minLevel = slog.LevelDebug
	}
	if o.LogFormat == LogFormatJSON {
		return slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: minLevel}))
	}
	log.SetFlags(log.Ltime)
	slog.SetLogLoggerLevel(minLevel)
	return slog.Default()
}

// RunCommand runs root, and exits with status 1 if it fails. The first signal cancels the command's
// context, and a second one ends the process at once.
func RunCommand(root *cobra.Command) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	root.SilenceUsage = true
	if root.ExecuteContext(ctx) != nil {
		os.Exit(1)
	}
}
