const SERVER = '^apps/server/src';
const TESTS = '\\.test\\.tsx?$|/testing/';

/** Lowest first. A layer may import only the layers before it. */
const LAYERS = ['platform', 'providers', 'ledger', 'operations', 'identity', 'checkout', 'features'];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('rules-stand-alone', { path: '^packages/rules' }, { path: '^(apps|packages/contract)' }),
    forbid('contract-knows-no-app', { path: '^packages/contract' }, { path: '^apps' }),
    forbid('apps-stay-apart', { path: '^apps/([^/]+)' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid(
      'features-stay-apart',
      { path: '^(apps/[^/]+/src/features)/([^/]+)/', pathNot: TESTS },
      { path: '^$1/[^/]+/', pathNot: '^$1/$2/' },
    ),
    ...LAYERS.map((layer, index) =>
      forbid(
        `${layer}-imports-downwards`,
        { path: `${SERVER}/${layer}/`, pathNot: TESTS },
        { path: `${SERVER}/`, pathNot: `${SERVER}/(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    forbid(
      'tests-stay-out-of-the-product',
      { path: '^(apps|packages)/[^/]+/src', pathNot: TESTS },
      { path: TESTS },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '/dist/|node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
