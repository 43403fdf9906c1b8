export const stubHaptics = {
  notifySuccess() {},
  notifyError() {},
  notifySelection() {},
};
