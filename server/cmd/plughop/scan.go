package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"strings"
	"sync"
	"time"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"
	"golang.org/x/term"

	"plughop/server/api/local"
	"plughop/server/internal/admin"
	"plughop/server/internal/cli"
	"plughop/server/internal/printable"
)

const (
	progressBarInterval  = 100 * time.Millisecond
	progressLineInterval = time.Second
)

func newScanPluginsCommand(options *cli.Options) *cobra.Command {
	var shouldScanAll bool
	command := &cobra.Command{
		Use:   "scan-plugins",
		Short: "Scan new, changed and failed plugins, and show why any fail",
		Long: `Scan new, changed and failed plugins, and show why any fail.

If the server is running, it does the scan, with its own search paths and timeout.`,
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			scope := local.ScanScopeFailed
			if shouldScanAll {
				scope = local.ScanScopeAll
			}
			return runOperations(command.Context(), options, func(operations admin.Operations) error {
				report, err := scanWithProgress(command.Context(), operations, scope)
				if err == nil {
					printScanReport(command.OutOrStdout(), report)
				}
				return err
			})
		},
	}
	command.Flags().BoolVar(&shouldScanAll, "all", false, "also scan the plugins that have not changed")
	return command
}

func scanWithProgress(ctx context.Context, operations admin.Operations, scope local.ScanScope) (local.ScanReport, error) {
	progressContext, stopProgress := context.WithCancel(ctx)
	var progress sync.WaitGroup
	defer progress.Wait()
	defer stopProgress()
	progress.Go(func() { showProgress(progressContext, operations) })
	return operations.ScanPlugins(ctx, scope)
}

// showProgress draws a bar on a terminal, and prints plain lines anywhere else.
func showProgress(ctx context.Context, operations admin.Operations) {
	if !term.IsTerminal(int(os.Stderr.Fd())) {
		pollProgress(ctx, operations, progressLineInterval, func(report local.ScanReport) {
			fmt.Fprintf(os.Stderr, "Scanned %d of %d bundles\n", report.ScannedBundleCount, report.TotalBundleCount)
		})
		return
	}
	bar := progressbar.NewOptions(1, progressbar.OptionSetWriter(os.Stderr), progressbar.OptionSetDescription("Scanning"),
		progressbar.OptionShowCount(), progressbar.OptionSetPredictTime(false))
	// A bar that cannot be drawn does not affect the scan.
	pollProgress(ctx, operations, progressBarInterval, func(report local.ScanReport) {
		bar.ChangeMax(report.TotalBundleCount)
		_ = bar.Set(report.ScannedBundleCount)
	})
	_ = bar.Clear()
}

func pollProgress(ctx context.Context, operations admin.Operations, interval time.Duration, show func(local.ScanReport)) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(interval):
		}
		if report, err := operations.GetScanReport(ctx); err == nil && report.ScannedBundleCount < report.TotalBundleCount {
			show(report)
		}
	}
}

func printScanReport(output io.Writer, report local.ScanReport) {
	fmt.Fprintln(output, "Searched:")
	for _, directory := range report.SearchDirectories {
		fmt.Fprintf(output, "  %s\n", directory)
	}
	if len(report.Failures) > 0 {
		fmt.Fprintln(output, "\nFailures:")
	}
	for _, failure := range report.Failures {
		fmt.Fprintf(output, "  %s\n", printable.SanitizeText(failure.BundlePath))
		for line := range strings.SplitSeq(failure.Reason, "\n") {
			fmt.Fprintf(output, "    %s\n", printable.SanitizeText(line))
		}
		if failure.NeedsHelper {
			fmt.Fprintln(output, "    To play it, start plughop-helper as a user who may read it.")
		}
	}
	fmt.Fprintf(output, "\nPlugins: %d. Bundles with failures: %d.\n", report.PluginCount, len(report.Failures))
}
