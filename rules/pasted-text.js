// Soft hyphens, zero-width characters and direction marks, which copying from mail or contacts adds.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

export const removeInvisibleCharacters = (text) => text.replace(INVISIBLE_CHARACTERS, '');
