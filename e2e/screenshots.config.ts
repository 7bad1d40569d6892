import { defineConfig } from '@playwright/test';

import { browserConfig } from './support/browserConfig';

export default defineConfig({
  ...browserConfig,
  testDir: 'screenshots',
  testMatch: '*.ts',
  fullyParallel: true,
  workers: 2,
});
