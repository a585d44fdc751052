import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { environmentSchema, readSettings } from '../../backend/settings.js';

const EXAMPLE_FILE = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
const REQUIRED_VARIABLES = parseEnv(EXAMPLE_FILE);
const ALL_VARIABLES = parseEnv(EXAMPLE_FILE.replace(/^# (?=\w+=)/gm, ''));

const INVALID_VALUES = {
  DATABASE_URL: ['mysql://localhost/gablebook', 'localhost'],
  PUBLIC_URL: ['rent.example.com', 'ftp://rent.example.com', 'https://example.com/rent'],
  SMTP_URL: ['mail.example.com:25', 'https://mail.example.com', 'smtp://'],
  MAIL_FROM: ['Gablebook'],
  PORT: ['http', '65536', '80.5'],
  LOG_LEVEL: ['verbose'],
  TRUST_PROXY: ['true', '1', '0.0.0.0/0', '10.0.0.0/33', '10.0.0.1 10.0.0.2'],
  SHUTDOWN_TIMEOUT_SECONDS: ['30s', '-1'],
};

test('.env.example lists every setting, with a valid value', () => {
  assert.deepEqual(Object.keys(ALL_VARIABLES).sort(), Object.keys(environmentSchema.shape).sort());
  assert.doesNotThrow(() => readSettings(ALL_VARIABLES));
});

test('the defaults shown in .env.example are the real defaults', () => {
  assert.deepEqual(
    readSettings({ ...ALL_VARIABLES, TRUST_PROXY: '', PROVIDERS_MODULE: '' }),
    readSettings(REQUIRED_VARIABLES),
  );
});

test('a blank required setting is reported as unset', () => {
  for (const name of Object.keys(REQUIRED_VARIABLES)) {
    assert.throws(() => readSettings({ ...REQUIRED_VARIABLES, [name]: ' ' }), {
      message: new RegExp(`^${name}: must be set to .+$`),
    });
  }
});

test('an invalid setting is reported by name, with what it must be', () => {
  for (const [name, values] of Object.entries(INVALID_VALUES)) {
    for (const value of values) {
      assert.throws(() => readSettings({ ...REQUIRED_VARIABLES, [name]: value }), {
        message: new RegExp(`^${name}: must be (?!set).+$`),
      });
    }
  }
});

test('surrounding spaces, upper case and a trailing slash are normalized', () => {
  const { publicUrl, logLevel, host } = readSettings({
    ...REQUIRED_VARIABLES,
    PUBLIC_URL: ' https://Rent.Example.com/ ',
    LOG_LEVEL: 'WARN',
    HOST: '127.0.0.1 ',
  });
  assert.deepEqual([publicUrl, logLevel, host], ['https://rent.example.com', 'warn', '127.0.0.1']);
});
