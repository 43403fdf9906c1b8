import { useState } from 'react';
import { Button, ButtonRow } from './Button';
import { ChipRow } from './Chip';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';

export function getActiveFilters(filters) {
  return filters.filter(({ value }) => value !== null);
}

export function resetFilters(filters) {
  filters.forEach(({ onChange }) => onChange(null));
}

/** Opens a sheet with one group of chips per `{label, options, value, onChange}`. Null is no filter. */
export function FilterButton({ filters, variant = 'tile' }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant={variant}
        icon="options-outline"
        label="Filters"
        count={getActiveFilters(filters).length}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title="Filters"
        onClose={() => setIsOpen(false)}
        footer={
          <ButtonRow>
            <Button variant="secondary" title="Reset" onPress={() => resetFilters(filters)} />
            <Button title="Show results" onPress={() => setIsOpen(false)} />
          </ButtonRow>
        }
      >
        {filters.map(({ label, options, value, onChange }) => (
          <Field key={label} label={label}>
            <ChipRow wrap options={options} value={value} onChange={onChange} />
          </Field>
        ))}
      </Sheet>
    </>
  );
}
