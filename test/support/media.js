import { renderCaptionedImage } from '../../dev/acting/files.js';

export const uploadPhoto = async (account, caption) =>
  account.upload(await renderCaptionedImage(caption));

export const getStatusCode = async (account, url) => (await account.send('GET', url)).status;
