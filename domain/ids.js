const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const FNV_128_OFFSET_BASIS = 0x6c62272e07bb014262b821756295c58dn;
const FNV_128_PRIME = 0x1000000000000000000013bn;

export const isUuid = (value) => typeof value === 'string' && UUID_PATTERN.test(value);

/**
 * Returns the same version 8 UUID for the same `sourceId` and `label` on every phone and server,
 * so a record that several of them create independently is stored once.
 */
export function deriveId(sourceId, label) {
  let hash = FNV_128_OFFSET_BASIS;
  for (const character of `${label}:${sourceId}`) {
    hash = BigInt.asUintN(128, (hash ^ BigInt(character.codePointAt(0))) * FNV_128_PRIME);
  }
  return hash
    .toString(16)
    .padStart(32, '0')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-8$3-8$4-$5');
}
