import { LIMITS } from '../../../domain/limits';
import { matchesSearch } from '../../utils/matchesSearch';
import { Avatar, Chip, ChipRow, IconButton, ListGroup, ListRow, TextField } from '../common';
import { useMemberOptions } from '../pickers/useMemberOptions';

const MAX_SUGGESTION_COUNT = 12;

/** Returns the names in the list, and the one that was typed but not added. */
export const listPeople = ({ peopleInvolved, typedName = '' }) =>
  [...new Set([...peopleInvolved, typedName.trim()])].filter(Boolean);

/** Edits `peopleInvolved` of `draft`: any names, with the site's members as suggestions. */
export function PeopleField({ draft }) {
  const { siteId, peopleInvolved, typedName = '' } = draft.values;
  const suggestions = useMemberOptions(siteId)
    .filter(({ label }) => !peopleInvolved.includes(label) && matchesSearch(typedName, label))
    .slice(0, MAX_SUGGESTION_COUNT);

  const addName = (name) =>
    draft.setValues({
      peopleInvolved: listPeople({ peopleInvolved, typedName: name }),
      typedName: '',
    });
  const removeName = (name) =>
    draft.setValues({ peopleInvolved: peopleInvolved.filter((other) => other !== name) });

  return (
    <>
      <TextField
        label="People involved"
        placeholder="Type or pick a name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
        {...draft.bindField('typedName')}
        name="peopleInvolved"
        onSubmitEditing={() => addName(typedName)}
        right={
          typedName.trim() !== '' && (
            <IconButton
              variant="tile"
              icon="add"
              label="Add this name"
              onPress={() => addName(typedName)}
            />
          )
        }
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(({ value, label }) => (
            <Chip key={value} icon="add" label={label} onPress={() => addName(label)} />
          ))}
        </ChipRow>
      )}
      {peopleInvolved.length > 0 && (
        <ListGroup>
          {peopleInvolved.map((name) => (
            <ListRow
              key={name}
              left={<Avatar name={name} />}
              title={name}
              trailing={
                <IconButton
                  icon="close"
                  label={`Remove ${name}`}
                  onPress={() => removeName(name)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
