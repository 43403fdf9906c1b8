import { useState } from 'react';
import { createGuestEntry, getCrewKey, isOnCrew } from '../../../domain/jhaCrew';
import { isSameText } from '../../../domain/jhaSuggestions';
import { LIMITS } from '../../../domain/limits';
import { matchesSearch } from '../../utils/matchesSearch';
import {
  Avatar,
  Banner,
  Button,
  CheckboxRow,
  ListRow,
  Sheet,
  Stack,
  Text,
  TextField,
} from '../common';
import { useSiteEntries } from '../jha/useSiteEntries';

const MAX_LISTED_COUNT = 40;

/** Adds and removes crew: the site's members by ticking, and anyone else by typing a name. */
export function CrewSheet({ siteId, crew, onChange, onClose }) {
  const siteEntries = useSiteEntries(siteId);
  const [query, setQuery] = useState('');
  const name = query.trim();
  const isFull = crew.length >= LIMITS.crewPerJha;
  const entries = [...crew.filter((entry) => !isOnCrew(siteEntries, entry)), ...siteEntries];
  const matchingEntries = entries.filter((entry) => matchesSearch(query, entry.name));
  const namedEntry = entries.find((entry) => isSameText(entry.name, name));

  function addEntry(entry) {
    if (isFull) return;
    if (!isOnCrew(crew, entry)) onChange([...crew, entry]);
    setQuery('');
  }

  const removeEntry = (entry) =>
    onChange(crew.filter((other) => getCrewKey(other) !== getCrewKey(entry)));

  function addTypedName() {
    if (name) addEntry(namedEntry ?? createGuestEntry(name));
  }

  function closeSheet() {
    // A name that matches nobody was typed to be added, not to search.
    if (matchingEntries.length === 0) addTypedName();
    onClose();
  }

  return (
    <Sheet
      title={crew.length > 0 ? `Crew of ${crew.length}` : 'Choose the crew'}
      onClose={onClose}
      footer={<Button title="Done" onPress={closeSheet} />}
    >
      <TextField
        isLabelHidden
        isFilled
        icon="search"
        label="Name"
        placeholder="Find or add a name"
        autoCapitalize="words"
        autoCorrect={false}
        submitBehavior="submit"
        maxLength={LIMITS.nameLength}
        value={query}
        onChange={setQuery}
        onSubmitEditing={addTypedName}
      />
      {isFull && (
        <Banner
          message={`A crew holds ${LIMITS.crewPerJha} people. Remove someone to add another.`}
        />
      )}
      <Stack gap="none">
        {matchingEntries.slice(0, MAX_LISTED_COUNT).map((entry) => (
          <CheckboxRow
            key={getCrewKey(entry)}
            isTrailing
            left={<Avatar name={entry.name} />}
            title={entry.name}
            titleVariant="strong"
            label={`${entry.name} is on the crew`}
            subtitle={entry.memberId ? undefined : 'Not a member'}
            isChecked={isOnCrew(crew, entry)}
            isDisabled={isFull && !isOnCrew(crew, entry)}
            onChange={(isChecked) => (isChecked ? addEntry(entry) : removeEntry(entry))}
          />
        ))}
        {Boolean(name) && !namedEntry && !isFull && (
          <ListRow
            icon="person-add"
            tone="info"
            title={`Add “${name}”`}
            label={`Add “${name}”`}
            subtitle="A contractor, a visitor or anyone without the app"
            hasChevron={false}
            onPress={addTypedName}
          />
        )}
      </Stack>
      {matchingEntries.length > MAX_LISTED_COUNT && (
        <Text variant="secondary">Type a name to find someone who isn’t listed.</Text>
      )}
    </Sheet>
  );
}
