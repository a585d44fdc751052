// `npm run test:providers`: runs the contract tests on an operator's module. See docs/providers.md.
import { pathToFileURL } from 'node:url';
import { importProvidersModule } from '../../backend/providers/load.js';
import { defineContractTests } from './contract.js';

const [providersPath, fixturesPath] = process.argv.slice(2);
if (!fixturesPath) {
  console.error('Usage: npm run test:providers -- PROVIDERS_MODULE FIXTURES_MODULE');
  process.exit(2);
}

defineContractTests(
  await importProvidersModule(providersPath),
  await import(pathToFileURL(fixturesPath)),
);
