import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radii, spacing, useTheme } from '../../theme';
import { Banner } from './Banner';

const SUCCESS_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

// The offset keeps the header's buttons uncovered while a toast is showing.
const HEADER_HEIGHT = 60;

export function showToast({ tone = 'success', title, message }) {
  Toast.show({
    type: 'banner',
    props: { tone, title, message },
    visibilityTime: tone === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}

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

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_TYPES} type="banner" topOffset={insets.top + HEADER_HEIGHT} />;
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
