// `npm run check:bundles`: exports the production entry point and checks what the bundles contain.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from '../stack/server';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_000_000;

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode from ${sources.length} modules`);

  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx.`);
  }
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`);
  }
}

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://wardfix.example' },
  },
);

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);
for (const [platform, { bundle }] of Object.entries(fileMetadata)) checkBundle(platform, bundle);
