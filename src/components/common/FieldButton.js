import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Field, useInputBoxStyle } from './Field';
import { useField } from './formErrors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A field that shows its value as `text` and opens a picker when pressed. */
export function FieldButton({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  isDisabled,
  ...fieldProps
}) {
  const { label } = fieldProps;
  const { error } = useField(fieldProps);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error), isFilled: isDisabled });
  return (
    <Field {...fieldProps}>
      <Row>
        <Touchable
          label={`${label}: ${text || placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          isDisabled={isDisabled}
          style={boxStyle}
        >
          {icon && <Icon name={icon} />}
          <Text flex color={text ? 'textPrimary' : 'textSecondary'} style={styles.text}>
            {text || placeholder}
          </Text>
          {!isDisabled && <Icon name="chevron-down" size={18} />}
        </Touchable>
        {Boolean(text) && onClear && !isDisabled && (
          <IconButton variant="tile" icon="close" label={`Clear ${label}`} onPress={onClear} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, fontSize: 16, paddingVertical: spacing.md },
});
