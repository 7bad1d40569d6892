import { defineConfig } from '@playwright/test';

import { browserConfig } from './support/browserConfig';

export default defineConfig({ ...browserConfig, testMatch: '*.spec.ts', workers: 2 });
