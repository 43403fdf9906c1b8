import moment from 'moment';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { TIME_FORMAT } from '../../utils/siteTime';
import { FieldButton } from './FieldButton';
import { useField } from './formErrors';

const MODES = {
  date: {
    displayFormat: 'ddd, MMM D, YYYY',
    serialize: (date) => moment(date).format('YYYY-MM-DD'),
  },
  datetime: {
    displayFormat: `ddd, MMM D, YYYY, ${TIME_FORMAT}`,
    serialize: (date) => date.toISOString(),
  },
};

// moment reads YYYY-MM-DD as local midnight, so a calendar date keeps its day in every time zone.
function parseDate(value) {
  return value ? moment(value).toDate() : undefined;
}

/** Opens the native picker while mounted. Dates are in the format of `DateField`. */
export function DatePickerDialog({
  mode = 'date',
  value,
  minimum,
  maximum,
  isPastOnly,
  onChange,
  onClose,
}) {
  const { DatePicker, clock } = useServices();
  const [openedAt] = useState(() => clock.now());
  const [initialDate] = useState(() => parseDate(value) ?? openedAt);
  return (
    <DatePicker
      mode={mode}
      value={initialDate}
      minimumDate={parseDate(minimum)}
      maximumDate={isPastOnly ? openedAt : parseDate(maximum)}
      onCancel={onClose}
      onConfirm={(date) => {
        onClose();
        onChange(MODES[mode].serialize(date));
      }}
    />
  );
}

/**
 * `value`, `minimum` and `maximum` are YYYY-MM-DD, or ISO instants when `mode` is "datetime".
 * `isPastOnly` makes the maximum the moment at which the picker opens.
 */
export function DateField({
  mode = 'date',
  value,
  minimum,
  maximum,
  isPastOnly,
  onChange,
  placeholder = 'Choose a date',
  isClearable = false,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const { clearError } = useField(fieldProps);

  function changeValue(nextValue) {
    clearError();
    onChange(nextValue);
  }

  return (
    <>
      <FieldButton
        icon="calendar-outline"
        text={value ? moment(value).format(MODES[mode].displayFormat) : ''}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => changeValue(null) : undefined}
        {...fieldProps}
      />
      {isOpen && (
        <DatePickerDialog
          mode={mode}
          value={value}
          minimum={minimum}
          maximum={maximum}
          isPastOnly={isPastOnly}
          onChange={changeValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
