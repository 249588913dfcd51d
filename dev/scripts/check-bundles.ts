import { readFileSync, statSync } from 'node:fs';

/** Source map paths are relative to the project's root. */
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;
const KNOWN_SOURCE = '/app/App.tsx';

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

const { fileMetadata } = readJson<ExportMetadata>('dist/metadata.json');

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // Without this, a change in the path format would make the next check pass for any bundle.
  if (!sources.includes(KNOWN_SOURCE)) {
    throw new Error(`${bundlePath}.map does not list ${KNOWN_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains ${forbiddenSources.join(', ')}`);
  }

  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/ or test/`);
}
