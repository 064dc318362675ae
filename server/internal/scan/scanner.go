package scan

import (
	"context"
	"log/slog"
	"runtime"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
	"golang.org/x/time/rate"

	"plughop/server/api"
	"plughop/server/internal/observable"
	"plughop/server/internal/worker"
)

// DefaultTimeout is enough for a bundle with hundreds of plugins on a busy computer.
const DefaultTimeout = 30 * time.Second

// snapshotInterval limits how often a long scan makes every player fetch the plugin list.
const snapshotInterval = time.Second

// Scope selects the bundles that a scan reads.
type Scope int

// Each scope includes the previous one.
const (
	ScopeChanged Scope = iota
	ScopeFailed
	ScopeAll
)

// BundleScanner scans one bundle in a child process. worker.Executable implements it.
type BundleScanner interface {
	ScanBundle(ctx context.Context, format api.PluginFormat, bundlePath string, timeout time.Duration) (worker.ScanResult, error)
}

// Snapshot is every bundle that has a result, in order of precedence.
type Snapshot struct {
	Bundles    []Bundle `json:"bundles"`
	IsScanning bool     `json:"isScanning"`
}

// Progress counts the bundles of the current or latest scan.
type Progress struct {
	ScannedCount int
	TotalCount   int
}

// Config holds the dependencies of a Scanner.
type Config struct {
	SearchPaths []SearchPath
	Worker      BundleScanner
	// Timeout applies to each bundle.
	Timeout time.Duration
	Logger  *slog.Logger
}

// Scanner keeps scan results current. It is safe for concurrent use.
type Scanner struct {
	config   Config
	publish  func(Snapshot)
	progress observable.Value[Progress]

	// scanMutex admits one scan at a time, and guards resultsByPath.
	scanMutex     sync.Mutex
	resultsByPath map[string]Bundle
}

// NewScanner returns a Scanner that reuses the results in cachedBundles. It calls publish during and
// after each scan, never concurrently.
func NewScanner(config Config, cachedBundles []Bundle, publish func(Snapshot)) *Scanner {
	return &Scanner{config: config, publish: publish, resultsByPath: IndexByPath(cachedBundles)}
}

// GetProgress does not wait for a running scan.
func (s *Scanner) GetProgress() Progress {
	return s.progress.Get()
}

// ScanBundles returns after it has published the results. A bundle's failure is a result, not an error.
func (s *Scanner) ScanBundles(ctx context.Context, scope Scope) error {
	s.scanMutex.Lock()
	defer s.scanMutex.Unlock()
	return s.updateResults(ctx, findBundles(s.config.SearchPaths).bundles, scope)
}

func (s *Scanner) updateResults(ctx context.Context, found []Bundle, scope Scope) error {
	startedAt := time.Now()
	pending := s.selectPending(found, scope)
	s.progress.Set(Progress{TotalCount: len(pending)})
	throttle := rate.Sometimes{Interval: snapshotInterval}
	publishPartial := func() { s.publish(Snapshot{Bundles: s.listResults(found), IsScanning: true}) }
	if len(pending) > 0 {
		throttle.Do(publishPartial)
	}

	// resultMutex serializes this scan's goroutines.
	var resultMutex sync.Mutex
	var scans errgroup.Group
	// One core stays free for sessions, and a bundle that hangs does not hold up all others.
	scans.SetLimit(max(runtime.NumCPU()-1, 2))
	for _, bundle := range pending {
		scans.Go(func() error {
			result, err := s.scanBundle(ctx, bundle)
			if err != nil {
				return err
			}
			resultMutex.Lock()
			defer resultMutex.Unlock()
			s.resultsByPath[bundle.Path] = result
			s.progress.Set(Progress{ScannedCount: s.GetProgress().ScannedCount + 1, TotalCount: len(pending)})
			throttle.Do(publishPartial)
			return nil
		})
	}
	err := scans.Wait()

	results := s.listResults(found)
	s.resultsByPath = IndexByPath(results)
	s.publish(Snapshot{Bundles: results})
	if ctx.Err() == nil {
		s.logSummary(results, time.Since(startedAt))
	}
	return err
}

// selectPending returns the bundles of found to scan. A denied one keeps the plugins of its last scan.
func (s *Scanner) selectPending(found []Bundle, scope Scope) []Bundle {
	var pending []Bundle
	for _, bundle := range found {
		cached := s.resultsByPath[bundle.Path]
		if cached.Fingerprint != bundle.Fingerprint || scope == ScopeAll || scope == ScopeFailed && cached.Failure != "" {
			bundle.Plugins, bundle.fingerprintAfterScan = cached.Plugins, cached.fingerprintAfterScan
			pending = append(pending, bundle)
		}
	}
	return pending
}

func (s *Scanner) scanBundle(ctx context.Context, bundle Bundle) (Bundle, error) {
	if bundle.IsDenied || ctx.Err() != nil {
		return bundle, ctx.Err()
	}
	result, err := s.config.Worker.ScanBundle(ctx, bundle.Format, bundle.Path, s.config.Timeout)
	bundle.Plugins, bundle.Failure = result.Plugins, result.FailureReason
	if bundle.Failure != "" {
		s.config.Logger.Warn("bundle failed to scan", "path", bundle.Path, "reason", bundle.Failure)
	}
	return recordChangeDuringScan(bundle), err
}

// recordChangeDuringScan leaves a bundle that changed during its scan to be scanned again, because an
// installer may have been writing. If that scan changes it too, the plugin writes into its own bundle,
// and the new files are accepted so that it is not scanned forever.
func recordChangeDuringScan(bundle Bundle) Bundle {
	isRepeatedScan := bundle.Fingerprint == bundle.fingerprintAfterScan
	bundle.fingerprintAfterScan = ""
	if current := inspectFiles(bundle.Path).getFingerprint(); isRepeatedScan {
		bundle.Fingerprint = current
	} else if current != bundle.Fingerprint {
		bundle.fingerprintAfterScan = current
	}
	return bundle
}

func (s *Scanner) listResults(found []Bundle) []Bundle {
	results := make([]Bundle, 0, len(found))
	for _, bundle := range found {
		if result, exists := s.resultsByPath[bundle.Path]; exists {
			results = append(results, result)
		}
	}
	return results
}

func (s *Scanner) logSummary(results []Bundle, duration time.Duration) {
	pluginCount, failureCount := 0, 0
	for _, result := range results {
		pluginCount += len(result.Plugins)
		if result.Failure != "" {
			failureCount++
		}
	}
	s.config.Logger.Info("scan finished", "pluginCount", pluginCount, "failureCount", failureCount,
		"scannedBundleCount", s.GetProgress().ScannedCount, "durationMs", duration.Milliseconds())
}
