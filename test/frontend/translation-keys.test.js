import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { exists } from 'i18next';
import '@/locales';

const SOURCE_DIRECTORY = path.resolve('frontend');
// Captures the namespace and the key prefix that a `t` function is bound to.
const BINDING_PATTERN = /(?:useTranslation\(|getFixedT\(null, )(?:'(\w+)'(?:[^')]*'([\w.]+)')?)?/g;
// Captures the key of `t('key')`, or both keys of `t(condition ? 'first' : 'second')`.
const CALL_PATTERN = /\bt\(\s*(?:[^,()`?]+\?\s+'([^']+)'\s+:\s+)?'([^']+)'/g;

/** Returns the literal keys in `source`, each qualified by the nearest binding before it. */
function listKeys(source) {
  const bindings = [...source.matchAll(BINDING_PATTERN)];
  return [...source.matchAll(CALL_PATTERN)].flatMap((call) => {
    const [, namespace = 'common', prefix] =
      bindings.findLast(({ index }) => index < call.index) ?? [];
    return call
      .slice(1)
      .filter(Boolean)
      .map((key) => (prefix ? `${prefix}.${key}` : key))
      .map((key) => (key.includes(':') ? key : `${namespace}:${key}`));
  });
}

test('every literal translation key has an English text', () => {
  const keys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => listKeys(readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8')));

  expect(keys).toContain('home:empty.action');
  // With `count`, a key that has only plural forms is found too.
  expect(keys.filter((key) => !exists(key, { count: 2 }))).toEqual([]);
});
