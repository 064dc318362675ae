import { findExecutable } from '../../../dev/harness/paths';
import { defineTool } from '../../../dev/testing/requirements';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const CHROMIUM = defineTool(EXECUTABLE_NAMES.find(findExecutable) ?? 'chromium', 'chromium');
