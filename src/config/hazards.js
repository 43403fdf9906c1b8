export const HAZARD_STATUS_STYLES = {
  open: { label: 'Open', icon: 'ellipse-outline', tone: 'info' },
  controlled: { label: 'Controlled', icon: 'shield-checkmark', tone: 'success' },
  closed: { label: 'Closed', icon: 'checkmark-circle', tone: 'neutral' },
};
