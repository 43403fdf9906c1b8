/** A crew entry is `{ memberId, name, signedAt }`; `memberId` is null for a typed name. */

export const getCrewKey = ({ memberId, name }) => memberId ?? name.trim().toLowerCase();

export const isOnCrew = (crew, entry) =>
  crew.some((other) => getCrewKey(other) === getCrewKey(entry));

export const createMemberEntry = (member) => ({
  memberId: member.id,
  name: member.displayName,
  signedAt: null,
});

export const createGuestEntry = (name) => ({ memberId: null, name: name.trim(), signedAt: null });

export const countSignatures = (crew) => crew.filter((entry) => entry.signedAt).length;

export const clearSignatures = (crew) => crew.map((entry) => ({ ...entry, signedAt: null }));

/** Returns `crew` for a new JHA: unsigned, under current names, without deactivated members. */
export function repeatCrew(crew, membersById) {
  return crew.flatMap(({ memberId, name }) => {
    if (!memberId) return [createGuestEntry(name)];
    const member = membersById[memberId];
    return member?.active ? [createMemberEntry(member)] : [];
  });
}

/**
 * Returns the crew of `jha`, then its late arrivals (`isLate`) in signing order. A person who signed
 * on two phones while offline is listed once.
 *
 * @param {object[]} signatures `jhaSignature` records, of any JHA.
 */
export function listSigners(jha, signatures) {
  const signers = [...jha.crew];
  const lateSignatures = signatures
    .filter((signature) => signature.jhaId === jha.id)
    .sort((left, right) => left.signedAt.localeCompare(right.signedAt));
  for (const signature of lateSignatures) {
    if (!isOnCrew(signers, signature)) signers.push({ ...signature, isLate: true });
  }
  return signers;
}
