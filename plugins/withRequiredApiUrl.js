const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function assertApiUrl(config) {
  const { apiUrl } = config.extra;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`MIDRAIL_API_URL must be the server's https:// address; received ${apiUrl}`);
  }
  return config;
}

/** Stops the generation of a native project that would have no server to talk to. */
module.exports = function withRequiredApiUrl(config) {
  return withInfoPlist(withAndroidManifest(config, assertApiUrl), assertApiUrl);
};
