import { createHash, randomBytes, randomInt } from 'node:crypto';

export const sha256 = (content) => createHash('sha256').update(content).digest('hex');

export const randomToken = () => randomBytes(32).toString('base64url');

export const randomCode = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
