import { getChecklist } from '../../../domain/checklists';
import { useChecklists } from '../../hooks/useEquipment';
import { formatCount } from '../../utils/formatCount';
import { SelectField } from '../common';

/** Chooses a category that has a checklist. An imported one without a checklist stays listed. */
export function CategoryField({ value, ...selectProps }) {
  const checklists = useChecklists();
  const categories = new Set([...checklists.values()].map(({ category }) => category));
  const options = [...categories.add(value)].sort().map((category) => ({
    value: category,
    label: category,
    description: formatCount(getChecklist(checklists, category).items.length, 'check'),
  }));
  return (
    <SelectField
      label="Category"
      icon="list-outline"
      hint="Decides the inspection checklist."
      options={options}
      value={value}
      {...selectProps}
    />
  );
}
