/** Fails if a bundle in dist/ holds dev or test code or exceeds its size budget, and prints the sizes. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sum } from 'simple-statistics';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

type Platform = 'ios' | 'android';

const OUTPUT_DIRECTORY = 'dist';
const DEV_SOURCE_PATTERN =
  /^\/(dev|test|bench)\/|\.test\.tsx?$|node_modules\/(sql\.js|idb-keyval)\//;
const BUDGETS: { platform: Platform; maxAssetsMb: number; maxTotalMb: number }[] = [
  { platform: 'ios', maxAssetsMb: 1.45, maxTotalMb: 7.09 },
  { platform: 'android', maxAssetsMb: 1.95, maxTotalMb: 8.24 },
];

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function getSizeMb(filePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, filePath)).size / 1e6;
}

const { fileMetadata } = readJson('metadata.json') as ExportMetadata;

for (const { platform, maxAssetsMb, maxTotalMb } of BUDGETS) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (!sources.includes('/index.tsx'))
    throw new Error(`The ${platform} source map does not list /index.tsx`);
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);

  const assetsMb = sum([...new Set(assets.map((asset) => asset.path))].map(getSizeMb));
  const totalMb = assetsMb + getSizeMb(bundle);
  console.log(
    `${platform}: assets ${assetsMb.toFixed(2)} MB, bytecode plus assets ${totalMb.toFixed(2)} MB`,
  );
  if (assetsMb > maxAssetsMb || totalMb >= maxTotalMb) {
    throw new RangeError(
      `${platform} exceeds its budget of ${maxAssetsMb} MB of assets or ${maxTotalMb} MB in total`,
    );
  }
}
