const { getDefaultConfig } = require('expo/metro-config');

const ORIGIN_PATTERN = /^https?:\/\/[^/\s]+$/;

/** A phone bundle has the server's origin compiled in, and is useless without it. */
function assertServerOrigin(platform) {
  const origin = process.env.EXPO_PUBLIC_API_URL;
  if (platform === 'web' || ORIGIN_PATTERN.test(origin)) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL is ${origin ? `"${origin}"` : 'not set'}. The ${platform} bundle needs ` +
      "the server's origin without a path or trailing slash, such as https://rent.example.com.",
  );
}

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Metro calls this for every bundle, also when all of its modules are cached.
config.transformer.getTransformOptions = (entryFiles, options, ...rest) => {
  assertServerOrigin(options.platform);
  return getTransformOptions(entryFiles, options, ...rest);
};

module.exports = config;
