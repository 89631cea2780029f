import {run} from './run.js';
import {setUp} from './set-up.js';

const onPglite = {env: {TEST_DATABASE_URL: ''}};

const SUITES = {
  node: [
    ['prettier --check --log-level warn .'],
    ['eslint .'],
    ...['core', 'backend', 'mobile', 'bench'].map(project => [`tsc -p ${project}`]),
    ['depcruise core/src backend/src mobile/src'],
    ['knip'],
    ['vitest run', onPglite],
    ['jest --maxWorkers=2', {folder: 'mobile', ...onPglite}],
  ],
  full: [
    ['vitest run backend'],
    ['playwright test', {folder: 'e2e'}],
    ['tsx mobile/scripts/check-phone-build.ts'],
    ['node scripts/check-package.js'],
  ],
};

const suite = process.argv[2];
if (suite === 'full' && !process.env.TEST_DATABASE_URL) {
  console.error(
    'Set TEST_DATABASE_URL to a PostgreSQL server on which tests may create databases.',
  );
  process.exit(1);
}

setUp();
for (const [command, options] of SUITES[suite]) {
  console.log(`\n> ${command}`);
  if (run(command, options)) continue;
  // Stopping here leaves the failure at the end of the log, where no later check buries it.
  console.error(`Failed: ${command}`);
  process.exit(1);
}
