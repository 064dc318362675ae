import { buildServer, buildTestPlugins, findWorkerBuildProblem } from '../harness/build';
import { runGoTests } from '../harness/goTests';
import { runNpx, runSuites } from '../harness/suites';

buildServer();
if (findWorkerBuildProblem() === undefined) {
  buildTestPlugins('lv2');
}

runSuites({
  Go: () => runGoTests(['./...']),
  Jest: () => runNpx('jest', '--maxWorkers=100%', '--selectProjects', 'unit', 'app', 'integration'),
  Chromium: () => runNpx('playwright', 'test'),
});
