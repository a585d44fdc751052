// Builds the web app for the browser tests, and the phone bundles to catch web-only imports.
import { execSync } from 'node:child_process';

const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://rent.example.com',
};

for (const script of ['build', 'build:phones']) {
  execSync(`npm run ${script}`, { env, stdio: 'inherit' });
}
