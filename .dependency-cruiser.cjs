const tests = '\\.test\\.tsx?$';
const backend = '^backend/src';

const forbid = (name, comment, from, to) => ({name, comment, severity: 'error', from, to});

module.exports = {
  forbidden: [
    forbid(
      'unresolved',
      'An import that does not resolve escapes every other rule.',
      {},
      {
        couldNotResolve: true,
      },
    ),
    forbid(
      'no-cycles',
      'Modules load in one direction; types leave no trace at run time.',
      {},
      {
        circular: true,
        viaOnly: {dependencyTypesNot: ['type-only']},
      },
    ),
    forbid(
      'app-and-server-apart',
      'They share only core.',
      {path: '^(mobile|backend)/'},
      {
        path: '^(mobile|backend)/',
        pathNot: '^$1/',
      },
    ),
    forbid(
      'core-through-its-index',
      'Import @amps/core.',
      {path: '^(mobile|backend)/'},
      {
        path: '^core/',
        pathNot: '^core/src/index\\.ts$',
      },
    ),
    forbid(
      'core-does-no-io',
      'Core imports itself and a few pure libraries.',
      {path: '^core/'},
      {
        pathNot: [
          '^core/src/',
          'node_modules/(zod|libphonenumber-js|qrcode-generator|html-template-tag)/',
        ],
      },
    ),
    forbid(
      'platform-is-lowest',
      'Imports run features, ledger, platform, core.',
      {path: `${backend}/platform/`},
      {
        path: backend,
        pathNot: `${backend}/platform/`,
      },
    ),
    forbid(
      'ledger-and-connectors-on-platform',
      'They know nothing of features or of each other.',
      {path: `${backend}/(ledger|connectors)/`},
      {
        path: backend,
        pathNot: `${backend}/($1|platform)/`,
      },
    ),
    forbid(
      'features-below-the-app',
      'Only the command starts the app.',
      {path: `${backend}/features/`},
      {
        path: `${backend}/(app\\.ts|cli/)`,
      },
    ),
    forbid(
      'ledger-through-its-index',
      'Only the ledger writes balances.',
      {pathNot: `${backend}/ledger/`},
      {
        path: `${backend}/ledger/`,
        pathNot: `${backend}/ledger/index\\.ts$`,
      },
    ),
    forbid(
      'feature-through-its-index',
      'A feature uses another only through its index.',
      {path: '^(backend|mobile)/src/features/([^/]+)/'},
      {
        path: '^$1/src/features/',
        pathNot: '^$1/src/features/($2/|[^/]+/index\\.tsx?$)',
      },
    ),
    forbid(
      'feature-entered-by-its-index',
      'So does everything outside the features.',
      {pathNot: '/src/features/'},
      {
        path: '^(backend|mobile)/src/features/',
        pathNot: '/src/features/[^/]+/index\\.tsx?$',
      },
    ),
    forbid(
      'wallet-stands-alone',
      'Chat and invoices build on the wallet.',
      {path: '^(backend|mobile)/src/features/(wallet|payments)/'},
      {
        path: '/src/features/(chat|invoices)/',
      },
    ),
    forbid(
      'sandbox-on-demand',
      'A live server never loads the stand-ins.',
      {pathNot: `${backend}/sandbox/`},
      {
        path: `${backend}/sandbox/`,
        dependencyTypesNot: ['dynamic-import', 'type-only'],
      },
    ),
  ],
  options: {
    exclude: tests,
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    tsConfig: {fileName: require.resolve('./mobile/tsconfig.json')},
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
