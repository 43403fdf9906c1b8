import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { jha } from '../../../domain/entities/jha';
import { createMemberEntry } from '../../../domain/jhaCrew';
import { useDraft } from '../../hooks/useDraft';
import { useMember } from '../../hooks/useMember';
import { useIsSoloOrganization } from '../../hooks/useMembers';
import { useRecord } from '../../hooks/useRecords';
import { useCurrentSite } from '../../hooks/useSites';
import { useSiteDate } from '../../hooks/useSiteTime';
import { queueJhaDraft } from '../../store/jhaThunks';

const pickFormValues = (record) =>
  Object.fromEntries(Object.keys(jha.fields).map((name) => [name, record[name]]));

/** `useDraft` for a JHA, which also continues a synced draft and syncs on leaving the form. */
export function useJhaDraft(existingId, initialValues) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const record = useRecord('jha', existingId);
  const member = useMember();
  const isSolo = useIsSoloOrganization();
  const currentSite = useCurrentSite();
  const today = useSiteDate(initialValues?.siteId);

  const createValues = () => ({
    jobTitle: '',
    siteId: currentSite?.id ?? null,
    date: today,
    steps: [],
    crew: isSolo ? [createMemberEntry(member)] : [],
    ...initialValues,
  });
  const draft = useDraft('jha', existingId, record ? pickFormValues(record) : createValues);

  useEffect(() => {
    // A draft that cannot be queued stays on this phone and is still listed.
    const queueDraft = () => dispatch(queueJhaDraft(draft.id)).catch(() => {});
    return navigation.addListener('beforeRemove', queueDraft);
  }, [dispatch, navigation, draft.id]);

  return draft;
}
