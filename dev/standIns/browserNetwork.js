const EVENT_NAMES = ['online', 'offline'];

export const browserNetwork = {
  subscribe(listener) {
    const notifyListener = () => listener(window.navigator.onLine);
    EVENT_NAMES.forEach((name) => window.addEventListener(name, notifyListener));
    notifyListener();
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, notifyListener));
  },
};
