import { buildServer, buildTestPlugins } from '../harness/build';
import { runGoTests } from '../harness/goTests';
import { runNpx, runSuites } from '../harness/suites';

/** The Go packages that have tests behind the `slowplugins` build tag. */
const GO_PACKAGES = ['./cmd/plughop-helper', './internal/database', './internal/plugin/formats'];

buildServer();
buildTestPlugins('dpf');
buildTestPlugins('juce');

runSuites({
  Go: () => runGoTests(['-tags=slowplugins', ...GO_PACKAGES]),
  Jest: () => runNpx('jest', '--selectProjects', 'plugins'),
});
