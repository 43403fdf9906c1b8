const CURSOR_PATTERN = /^([0-9a-f-]{36})\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})$/;

export const encodeCursor = ({
  epoch,
  accessVersion,
  version,
  fullPullVersion,
  firstRecentVersion,
}) => [epoch, accessVersion, version, fullPullVersion, firstRecentVersion].join('.');

/**
 * Returns the position to continue from, or null if the phone must start over: it has no valid
 * cursor, its member's access has changed, or the database was restored to an earlier state.
 */
export function decodeCursor(cursor, member, counter) {
  const match = CURSOR_PATTERN.exec(cursor ?? '');
  if (!match) return null;
  const [accessVersion, version, fullPullVersion, firstRecentVersion] = match.slice(2).map(Number);
  const isCurrent =
    match[1] === counter.epoch &&
    accessVersion === member.accessVersion &&
    Math.max(version, fullPullVersion) <= counter.version;
  return isCurrent ? { version, fullPullVersion, firstRecentVersion } : null;
}
