// Jest gives each test file its own module registry, and loading the app takes seconds. This file
// runs all of them in one registry.
import { readdirSync } from 'node:fs';

const fileNames = readdirSync('test/frontend').filter((name) => name.endsWith('.test.js'));

describe.each(fileNames)('%s', (fileName) => {
  require(`../${fileName}`);
});
