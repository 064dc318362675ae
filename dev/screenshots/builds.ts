import { join } from 'node:path';

import { buildTestHost } from '../daw/builds';
import { buildDesktopPrograms } from '../harness/build';
import type { AddCleanup } from '../harness/commandLine';
import { BUILD_DIRECTORY } from '../harness/paths';
import { exportPreview, servePreview } from '../harness/preview';

const DESKTOP_DIRECTORY = join(BUILD_DIRECTORY, 'desktop');

/** Builds each program when a script first needs it. */
export class Builds {
  private previewUrl = process.env.PLUGHOP_PREVIEW_URL;
  private isDesktopBuilt = false;

  constructor(private readonly addCleanup: AddCleanup) {}

  async getPreviewUrl(): Promise<string> {
    if (this.previewUrl === undefined) {
      exportPreview();
      const { url, close } = await servePreview();
      this.addCleanup(close);
      this.previewUrl = url;
    }
    return this.previewUrl;
  }

  /** Returns a `plughop` that has the desktop window. Also builds the DAW plugins and their test host. */
  getDesktopExecutable(): string {
    if (!this.isDesktopBuilt) {
      buildDesktopPrograms(DESKTOP_DIRECTORY);
      buildTestHost('release');
      this.isDesktopBuilt = true;
    }
    return join(DESKTOP_DIRECTORY, 'plughop');
  }
}
