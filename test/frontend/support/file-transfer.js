// Requests go through Node's HTTP client, which lacks React Native's handling of files.
import { Blob } from 'node:buffer';
import { deviceFiles } from './file-system';

/** Accepts React Native's `{uri, name, type}` parts, and reads them from the simulated phone. */
export class NativeFormData extends FormData {
  append(fieldName, value, ...fileName) {
    const part = value.uri ? new Blob([deviceFiles.get(value.uri)], { type: value.type }) : value;
    super.append(fieldName, part, ...fileName);
  }
}

/** An axios request interceptor that implements `responseType: 'blob'`. */
export function emulateBlobResponse(config) {
  if (config.responseType !== 'blob') return config;
  const toBlob = (bytes, headers) => new Blob([bytes], { type: headers['content-type'] });
  return { ...config, responseType: 'arraybuffer', transformResponse: [toBlob] };
}

export class DataUrlFileReader {
  async readAsDataURL(blob) {
    const base64 = Buffer.from(await blob.arrayBuffer()).toString('base64');
    this.result = `data:${blob.type};base64,${base64}`;
    this.onload();
  }
}
