import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCli } from './expoCli';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

export interface Bundle {
  platform: Platform;
  bytecodeBytes: number;
  /** `path` is relative to the project root, with forward slashes and no leading slash. */
  modules: { path: string; sourceBytes: number }[];
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

interface SourceMap {
  sources: string[];
  sourcesContent?: (string | null)[];
}

/** Exports both platforms into a temporary directory, reads the bundles and deletes it. */
export function exportBundles(): Bundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'backspan-release-'));
  try {
    const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    runExpoCli(['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory]);
    const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
    return PLATFORMS.map((platform) =>
      readBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle)),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function readBundle(platform: Platform, bundlePath: string): Bundle {
  if (path.extname(bundlePath) !== '.hbc') {
    throw new Error(`Expected Hermes bytecode (.hbc), received ${bundlePath}`);
  }
  const { sources, sourcesContent } = readJson<SourceMap>(`${bundlePath}.map`);
  return {
    platform,
    bytecodeBytes: statSync(bundlePath).size,
    modules: sources.map((source, index) => ({
      path: source.replace(/^\//, ''),
      sourceBytes: Buffer.byteLength(sourcesContent?.[index] ?? ''),
    })),
  };
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}
