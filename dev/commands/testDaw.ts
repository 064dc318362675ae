import { execFileSync } from 'node:child_process';

import { buildTestHost } from '../daw/builds';
import { buildTestPlugins } from '../harness/build';
import { runNpx, runSuites } from '../harness/suites';

execFileSync('npm', ['run', 'build'], { stdio: 'inherit' });
buildTestPlugins('lv2');
buildTestHost('address');
buildTestHost('thread');

// The tests mostly wait, so two workers suit any machine.
runSuites({ DAW: () => runNpx('jest', '--maxWorkers=2', '--selectProjects', 'daw') });
