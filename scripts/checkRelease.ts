/** Checks the production config and bundles. Run it from the project root; exits 1 on a violation. */
import {
  BYTECODE_BUDGET_BYTES,
  findBundleViolations,
  formatMegabytes,
} from './release/bundleRules';
import { findCapabilityViolations, readNativeConfig } from './release/capabilities';
import { exportBundles } from './release/productionExport';

function reportViolations(checkName: string, violations: string[]): void {
  console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  violations.forEach((violation) => console.error(violation));
  if (violations.length > 0) process.exitCode = 1;
}

reportViolations('native capabilities', findCapabilityViolations(readNativeConfig()));

for (const bundle of exportBundles()) {
  reportViolations(
    `${bundle.platform} bundle: ${bundle.modules.length} modules, ` +
      `${formatMegabytes(bundle.bytecodeBytes)} of Hermes bytecode ` +
      `(budget ${formatMegabytes(BYTECODE_BUDGET_BYTES)})`,
    findBundleViolations(bundle),
  );
}
