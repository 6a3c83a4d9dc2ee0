import type { Bundle } from './productionExport';

export const BYTECODE_BUDGET_BYTES = 4_800_000;
const ENTRY_PATH = 'index.tsx';
const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\//;
const LISTED_PACKAGE_COUNT = 15;

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Returns one message per development module in `bundle`, and one for a missed size budget. */
export function findBundleViolations(bundle: Bundle): string[] {
  const modulePaths = bundle.modules.map(({ path }) => path);
  const violations = modulePaths
    .filter((path) => DEVELOPMENT_PATH_PATTERN.test(path))
    .map((path) => `the bundle contains ${path}`);
  // If the format of source map paths changes, DEVELOPMENT_PATH_PATTERN silently matches nothing.
  if (!modulePaths.includes(ENTRY_PATH)) {
    violations.push(`the source map does not list ${ENTRY_PATH}`);
  }
  if (bundle.bytecodeBytes > BYTECODE_BUDGET_BYTES) {
    violations.push(
      `${bundle.bytecodeBytes} bytes of bytecode exceed the budget of ${BYTECODE_BUDGET_BYTES}. ` +
        `Largest packages by source size:\n${formatLargestPackages(bundle)}`,
    );
  }
  return violations.map((violation) => `${bundle.platform}: ${violation}`);
}

function formatLargestPackages(bundle: Bundle): string {
  const bytesByPackage = new Map<string, number>();
  for (const { path, sourceBytes } of bundle.modules) {
    const packageName = getPackageName(path);
    bytesByPackage.set(packageName, (bytesByPackage.get(packageName) ?? 0) + sourceBytes);
  }
  return [...bytesByPackage]
    .sort(([, firstBytes], [, secondBytes]) => secondBytes - firstBytes)
    .slice(0, LISTED_PACKAGE_COUNT)
    .map(([packageName, byteCount]) => `  ${formatMegabytes(byteCount)}  ${packageName}`)
    .join('\n');
}

function getPackageName(modulePath: string): string {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? '(app)';
}
