import { defineConfig } from '@playwright/test';
import { previewConfig } from '../support/preview-config';
import type { PreviewOptions } from '../support/preview-test';

export default defineConfig<PreviewOptions>({
  ...previewConfig,
  projects: [
    { name: 'flows' },
    // Runs axe on every state that `npm run screenshots` captures.
    { name: 'accessibility', testDir: '../screenshots', use: { captureMode: 'audit' } },
  ],
});
