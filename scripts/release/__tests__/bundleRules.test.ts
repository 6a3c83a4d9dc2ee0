import { BYTECODE_BUDGET_BYTES, findBundleViolations } from '../bundleRules';

const buildModule = (path, sourceBytes = 0) => ({ path, sourceBytes });
const buildBundle = (modules, bytecodeBytes = BYTECODE_BUDGET_BYTES) => ({
  platform: 'ios',
  bytecodeBytes,
  modules: [buildModule('index.tsx'), ...modules],
});

it('accepts a bundle that is exactly at the budget', () => {
  expect(findBundleViolations(buildBundle([]))).toEqual([]);
});

it.each(['dev/billing.fake.ts', 'test/fakes/scheduler.fake.ts'])('reports %s', (path) => {
  const violations = findBundleViolations(buildBundle([buildModule(path)]));
  expect(violations).toEqual([`ios: the bundle contains ${path}`]);
});

it('accepts a dev directory inside a package', () => {
  expect(findBundleViolations(buildBundle([buildModule('node_modules/a/dev/b.js')]))).toEqual([]);
});

it('reports a source map without the production entry', () => {
  const violations = findBundleViolations({ ...buildBundle([]), modules: [] });
  expect(violations).toEqual(['ios: the source map does not list index.tsx']);
});

it('lists packages by descending size when the budget is missed', () => {
  const modules = [
    buildModule('node_modules/small/index.js', 300_000),
    buildModule('node_modules/@scope/large/a.js', 200_000),
    buildModule('node_modules/small/node_modules/@scope/large/b.js', 200_000),
  ];
  const [violation] = findBundleViolations(buildBundle(modules, BYTECODE_BUDGET_BYTES + 1));
  expect(violation).toContain('0.40 MB  @scope/large\n  0.30 MB  small');
});
