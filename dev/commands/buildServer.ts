import { buildServer, buildTestPlugins, findWorkerBuildProblem } from '../harness/build';

buildServer();
if (findWorkerBuildProblem() === undefined) {
  buildTestPlugins('lv2');
}
