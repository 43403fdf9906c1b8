const getFingerprints = (config) => config.ANDROID_CERTIFICATE_FINGERPRINTS?.split(',') ?? [];

// Android reports the hash of the app's signing certificate as the origin; iOS reports the domain.
const toAndroidOrigin = (fingerprint) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** Returns the WebAuthn relying party, `{ id, origins }`, or null if passkeys are not configured. */
export function createRelyingParty(config) {
  const id = config.PASSKEY_DOMAIN;
  if (!id) return null;
  return { id, origins: [`https://${id}`, ...getFingerprints(config).map(toAndroidOrigin)] };
}

export const createAppleAssociation = (config) => ({
  webcredentials: {
    apps: config.APPLE_TEAM_ID ? [`${config.APPLE_TEAM_ID}.${config.APP_ID}`] : [],
  },
});

export function createAndroidAssociation(config) {
  const fingerprints = getFingerprints(config);
  if (fingerprints.length === 0) return [];
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: config.APP_ID,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ];
}
