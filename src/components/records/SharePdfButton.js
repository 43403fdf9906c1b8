import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSharePdf } from '../../hooks/useSharePdf';
import { TOUCH_TARGET, useTheme } from '../../theme';
import { IconButton } from '../common';

/** A header button. `buildDocument` is as in `useSharePdf`. */
export function SharePdfButton({ siteId, buildDocument }) {
  const { colors } = useTheme();
  const sharePdf = useSharePdf(siteId);
  const [shareDocument, isSharing] = useAsyncAction(() => sharePdf(buildDocument));

  if (isSharing) {
    return (
      <ActivityIndicator
        aria-label="Making the PDF"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return <IconButton icon="share-outline" label="Share as PDF" onPress={shareDocument} />;
}

const styles = StyleSheet.create({ spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
