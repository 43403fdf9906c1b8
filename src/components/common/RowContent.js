import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing, typography } from '../../theme';
import { Icon, InlineIcon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const MIN_TEXT_WIDTH = 110;

function Subtitle({ text, icon, tone }) {
  // Icons ignore the system's text size, so the height of the first line is scaled here.
  const lineHeight = typography.secondary.lineHeight * useWindowDimensions().fontScale;
  return (
    <Row gap="xs" align="flex-start">
      {icon && <InlineIcon name={icon} size={14} tone={tone} style={{ lineHeight }} />}
      <Text variant="secondary" tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

/**
 * The inside of a list row. `right` wraps below the text when needed; `trailing` never does. With
 * `isSubtitleWide`, `right` sits beside the title alone, and the subtitle runs under both.
 */
export function RowContent({
  left,
  title,
  titleVariant = 'heading',
  titleTone,
  titleLineCount,
  minTextWidth = MIN_TEXT_WIDTH,
  subtitle,
  subtitleIcon,
  subtitleTone,
  isSubtitleWide = false,
  right,
  trailing,
  hasChevron,
}) {
  const { fontScale } = useWindowDimensions();
  const subtitleLine = Boolean(subtitle) && (
    <Subtitle text={subtitle} icon={subtitleIcon} tone={subtitleTone} />
  );
  return (
    <Row gap="md">
      {left}
      <Stack flex gap="xs">
        <Row wrap align={isSubtitleWide ? 'flex-start' : 'center'} style={styles.line}>
          <Stack gap="xxs" style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
            <Text variant={titleVariant} tone={titleTone} numberOfLines={titleLineCount}>
              {title}
            </Text>
            {!isSubtitleWide && subtitleLine}
          </Stack>
          {right}
        </Row>
        {isSubtitleWide && subtitleLine}
      </Stack>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});
