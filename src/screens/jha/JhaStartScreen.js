import { useState } from 'react';
import { LIMITS } from '../../../domain/limits';
import { truncateText } from '../../../domain/truncateText';
import { Button, ListScreen, StripeRow } from '../../components/common';
import { createJhaMatcher } from '../../components/jha/createJhaMatcher';
import { JhaRow } from '../../components/jha/JhaRow';
import { TemplateSheet } from '../../components/jha/TemplateSheet';
import { SyncStateBadge } from '../../components/sync/SyncStateBadge';
import { useGetRepeatValues, useJhaTemplates, useSubmittedJhas } from '../../hooks/useJhas';
import { useIsLoadingRecords } from '../../hooks/useRecords';
import { useCurrentSite } from '../../hooks/useSites';
import { describeSteps } from '../../utils/describeSteps';
import { createSection } from '../../utils/listSections';

const MAX_REPEAT_COUNT = 3;

/** Returns the newest JHA of each of the first few job titles. */
function listDistinctJobs(jhas) {
  const jhasByTitle = new Map();
  for (const jha of jhas) {
    if (jhasByTitle.size === MAX_REPEAT_COUNT) break;
    const title = jha.jobTitle.toLowerCase();
    if (!jhasByTitle.has(title)) jhasByTitle.set(title, jha);
  }
  return [...jhasByTitle.values()];
}

/** Chooses what a new JHA starts from. The route's `initialValues` are passed on to the form. */
export function JhaStartScreen({ navigation, route }) {
  const initialValues = route.params?.initialValues;
  const currentSite = useCurrentSite();
  const jhas = useSubmittedJhas();
  const { ownTemplates, starters } = useJhaTemplates();
  const getRepeatValues = useGetRepeatValues();
  const isLoading = useIsLoadingRecords();
  const [query, setQuery] = useState('');
  const [template, setTemplate] = useState(null);

  const isMatch = createJhaMatcher(query);
  const siteId = initialValues?.siteId ?? currentSite?.id;
  const repeatableJhas = jhas.filter((jha) => (query ? isMatch(jha) : jha.siteId === siteId));
  const items = [
    ...createSection('Repeat with its crew', listDistinctJobs(repeatableJhas)),
    ...createSection('Your templates', ownTemplates.filter(isMatch)),
    ...createSection('Starter templates', starters.filter(isMatch)),
  ];

  function openForm(values) {
    setTemplate(null);
    navigation.replace('JhaForm', { initialValues: { ...values, ...initialValues } });
  }

  const renderItem = (item) =>
    item.crew ? (
      <JhaRow
        jha={item}
        isSiteShown={item.siteId !== siteId}
        onPress={() => openForm(getRepeatValues(item))}
      />
    ) : (
      <StripeRow
        tone="info"
        title={item.name}
        subtitle={describeSteps(item.steps)}
        right={item.syncState && <SyncStateBadge record={item} />}
        onPress={() => setTemplate(item)}
      />
    );

  return (
    <>
      <ListScreen
        title="New JHA"
        search={{ value: query, onChange: setQuery, placeholder: 'Job or template' }}
        items={items}
        renderItem={renderItem}
        isLoading={isLoading}
        footer={
          <Button
            icon="add"
            title="Start blank"
            onPress={() => openForm({ jobTitle: truncateText(query.trim(), LIMITS.titleLength) })}
          />
        }
      />
      {template && (
        <TemplateSheet
          template={template}
          onUse={() => openForm({ jobTitle: template.name, steps: template.steps })}
          onClose={() => setTemplate(null)}
        />
      )}
    </>
  );
}
