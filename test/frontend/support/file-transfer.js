// Requests go through Node's HTTP client, which lacks React Native's handling of files.
import { Blob } from 'node:buffer';
import { Platform } from 'react-native';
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
  // Android's BlobModule reports no content type.
  const toBlob = (bytes, headers) =>
    new Blob([bytes], { type: Platform.OS === 'ios' ? headers['content-type'] : '' });
  return {
    ...config,
    responseType: 'arraybuffer',
    transformResponse: [toBlob, config.transformResponse].flat(),
  };
}

export class DataUrlFileReader {
  async readAsDataURL(blob) {
    const base64 = Buffer.from(await blob.arrayBuffer()).toString('base64');
    this.result = `data:${blob.type};base64,${base64}`;
    this.onload();
  }
}
