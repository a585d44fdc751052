import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve('frontend/app');

/** The paths of the router's files, relative to its root directory. */
export const ROUTER_FILES = readdirSync(APP_DIRECTORY, { recursive: true }).filter((file) =>
  file.endsWith('.js'),
);

/** Emulates Metro's `require.context`. On Android a reused one would restore the last navigation state. */
export const createRouterContext = () =>
  Object.assign((file) => require(path.join(APP_DIRECTORY, file)), {
    keys: () => ROUTER_FILES.map((file) => `./${file}`),
  });
