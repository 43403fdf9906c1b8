import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../../config/messages';
import { radii, spacing, useTheme } from '../../theme';
import { Banner } from './Banner';

const SUCCESS_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

// The offset keeps the header's buttons uncovered while a toast is showing.
const HEADER_HEIGHT = 60;

// The toast outlives its host: a sheet often closes in the same moment that it reports success.
let latestToast = null;
let hostSetters = [];

function presentLatestToast() {
  const remainingMs = latestToast ? latestToast.expiresAt - Date.now() : 0;
  if (remainingMs <= 0) return;
  Toast.show({ type: 'banner', props: latestToast.props, visibilityTime: remainingMs });
}

function setHosts(setters) {
  hostSetters = setters;
  if (setters.length === 0) latestToast = null;
  for (const setIsTopmost of setters) setIsTopmost(setIsTopmost === setters.at(-1));
}

export function showToast({ tone = 'success', title, message }) {
  const durationMs = tone === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS;
  latestToast = { props: { tone, title, message }, expiresAt: Date.now() + durationMs };
  presentLatestToast();
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}

export const showErrorToast = (error) =>
  showToast({ tone: 'danger', title: getErrorMessage(error) });

function ToastBanner({ tone, title, message }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.toast, { borderColor: tones[tone].indicator }]}>
      <Banner tone={tone} title={title} message={message} />
    </View>
  );
}

const TOAST_TYPES = {
  banner: ({ isVisible, props }) => (isVisible ? <ToastBanner {...props} /> : null),
};

function ToastLayer() {
  const insets = useSafeAreaInsets();
  useEffect(presentLatestToast, []);
  return <Toast config={TOAST_TYPES} type="banner" topOffset={insets.top + HEADER_HEIGHT} />;
}

/** A modal covers the app's host, so each has its own. The one mounted last shows the toast. */
export function ToastHost() {
  const [isTopmost, setIsTopmost] = useState(false);
  useEffect(() => {
    setHosts([...hostSetters, setIsTopmost]);
    return () => setHosts(hostSetters.filter((setter) => setter !== setIsTopmost));
  }, []);
  return isTopmost ? <ToastLayer /> : null;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radii.row + 1,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
