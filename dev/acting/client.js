import { signInAs } from '../controls.js';

/**
 * Calls the API as a person would. `get`, `post`, `put`, `patch` and `delete` answer the body and
 * throw on a refusal; `send` answers `{status, body, headers, bytes}` whatever happens.
 */
export function clientOf(site, session = {}) {
  async function send(method, path, payload, headers = {}) {
    const authorization = session.token && { authorization: `Bearer ${session.token}` };
    const url = /^\/(api|dev)\//.test(path) ? path : `/api${path}`;
    const answer = await site.server.inject({
      method,
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
    const isJson = answer.headers['content-type']?.includes('json') && answer.body;
    return {
      status: answer.statusCode,
      body: isJson ? answer.json() : answer.body,
      headers: answer.headers,
      bytes: answer.rawPayload,
    };
  }

  const succeed = (method) => async (path, payload, headers) => {
    const { status, body } = await send(method, path, payload, headers);
    if (status < 400) return body;
    const { code, message, fields } = body.error ?? {};
    throw Object.assign(new Error(`${method} ${path}: ${status} ${message}`), {
      status,
      code,
      fields,
    });
  };

  const post = succeed('POST');
  function upload(bytes, name = 'upload') {
    const form = new FormData();
    form.append('file', new Blob([bytes]), name);
    return post('/media', form);
  }

  return {
    ...session,
    send,
    upload,
    post,
    get: succeed('GET'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}

export const signedIn = async (site, email) => clientOf(site, await signInAs(site, email));
