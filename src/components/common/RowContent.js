import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const MIN_TEXT_WIDTH = 110;

/** The inside of a list row. `right` wraps below the text when needed; `trailing` never does. */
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
  right,
  trailing,
  hasChevron,
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md">
      {left}
      <Row flex wrap>
        <Stack gap="xxs" style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
          <Text variant={titleVariant} tone={titleTone} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Row gap="xs">
              {subtitleIcon && <Icon name={subtitleIcon} size={14} tone={subtitleTone} />}
              <Text variant="secondary" tone={subtitleTone}>
                {subtitle}
              </Text>
            </Row>
          )}
        </Stack>
        {right}
      </Row>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });
