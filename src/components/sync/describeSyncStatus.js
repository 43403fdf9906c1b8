/** Returns `{ label, icon, tone }` for the most urgent fact in a status from `useSyncStatus`. */
export function describeSyncStatus(status) {
  const { isOnline, pendingCount, failedCount, noticeCount } = status;
  const pendingLabel = `${pendingCount} pending`;
  if (failedCount > 0) {
    const label = `${pendingCount > 0 ? `${pendingLabel}, ` : ''}${failedCount} failed`;
    return { label, icon: 'alert-circle', tone: 'danger' };
  }
  if (!isOnline) {
    const label = pendingCount > 0 ? `Offline · ${pendingLabel}` : 'Offline';
    return { label, icon: 'cloud-offline', tone: 'warning' };
  }
  if (pendingCount > 0) return { label: pendingLabel, icon: 'cloud-upload', tone: 'info' };
  if (noticeCount > 0)
    return { label: `${noticeCount} to check`, icon: 'warning', tone: 'warning' };
  if (status.isStorageFailing) return { label: 'Storage full', icon: 'warning', tone: 'warning' };
  if (status.isClockWrong) return { label: 'Check clock', icon: 'time', tone: 'warning' };
  if (status.errorCode) return { label: 'Not synced', icon: 'cloud-offline', tone: 'warning' };
  if (!status.lastSyncedAt) return { label: 'Syncing', icon: 'sync', tone: 'info' };
  return { label: 'Synced', icon: 'checkmark-circle', tone: 'success' };
}
