const SERVER = '^apps/server/src';
const TESTS = '\\.test\\.tsx?$|/testing/';

/** Lowest first. A layer may import only the layers before it. */
const LAYERS = ['platform', 'providers', 'ledger', 'operations', 'identity', 'checkout', 'features'];

const APP = '^apps/mobile/src';
const APP_LAYERS = ['device', 'state', 'api', 'ui', 'navigation', 'checkout', 'features'];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const layered = (root, layers) =>
  layers.map((layer, index) =>
    forbid(
      `${layer}-imports-downwards`,
      { path: `${root}/${layer}/`, pathNot: TESTS },
      { path: `${root}/`, pathNot: `${root}/(${layers.slice(0, index + 1).join('|')})/` },
    ),
  );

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
    ...layered(SERVER, LAYERS),
    ...layered(APP, APP_LAYERS),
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
