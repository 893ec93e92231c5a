import { defineConfig } from '@playwright/test';
import { previewConfig } from '../support/preview-config';
import type { PreviewOptions } from '../support/preview-test';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export default defineConfig<PreviewOptions>({
  ...previewConfig,
  projects: [
    { name: 'phone', use: { deviceScaleFactor: 2 } },
    { name: 'small-phone', use: { viewport: SMALL_PHONE_VIEWPORT } },
    { name: 'large-text', use: { viewport: SMALL_PHONE_VIEWPORT, textScale: 2 } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
  ],
});
