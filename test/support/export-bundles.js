// Builds the web app for the bundle and browser tests.
import { execSync } from 'node:child_process';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

execSync('npm run build', { env, stdio: 'inherit' });
