import { defineConfig } from '@playwright/test';
import { createPreviewConfig } from '../browser/create-config';

export default defineConfig(createPreviewConfig());
