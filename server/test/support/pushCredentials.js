import { generateKeyPairSync, verify } from 'node:crypto';

const decodeJson = (segment) => JSON.parse(Buffer.from(segment, 'base64url'));

export const generatePemKeys = (type, options) =>
  generateKeyPairSync(type, {
    ...options,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

/** Returns the header and claims of an RS256 or ES256 token, or null if its signature is invalid. */
export function verifyJwt(token, publicKey) {
  const [header, claims, signature = ''] = token.split('.');
  const isValid = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    { key: publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  return isValid ? { header: decodeJson(header), claims: decodeJson(claims) } : null;
}
