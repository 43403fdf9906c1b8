import { anonymizeLogLines, createLogLines } from '../../../domain/osha/log';
import { createForm300 } from '../../documents/osha/form300';
import { createForm300A } from '../../documents/osha/form300A';
import { useOrganization } from '../../hooks/useMember';
import { useRecords } from '../../hooks/useRecords';
import { useSharePdf } from '../../hooks/useSharePdf';
import { useSiteDates } from '../../hooks/useSiteTime';
import { Button, ButtonRow, Card } from '../common';

/** `records` is a result of `useYearRecords`. */
export function FormButtons({ year, sites, records }) {
  const organization = useOrganization();
  const todayBySiteId = useSiteDates();
  const members = useRecords('member');
  const incidents = useRecords('incident');
  const allCases = useRecords('injuryCase');
  const sharePdf = useSharePdf();

  const listKnownNames = () => [
    ...allCases.map(({ employeeName }) => employeeName),
    ...members.map(({ displayName }) => displayName),
    ...incidents
      .filter(({ id }) => allCases.some(({ incidentId }) => incidentId === id))
      .flatMap(({ peopleInvolved }) => peopleInvolved),
  ];

  const shareForm = (createForm, isAnonymous = false) =>
    sharePdf((imprint) => {
      const namedLines = createLogLines(records.injuryCases, todayBySiteId);
      const lines = isAnonymous ? anonymizeLogLines(namedLines, listKnownNames()) : namedLines;
      return createForm({ ...records, imprint, organization, year, sites, lines, isAnonymous });
    });

  return (
    <Card title={`${year} forms as PDF`} icon="document-text">
      <ButtonRow>
        <Button isCompact title="Form 300" onPress={() => shareForm(createForm300)} />
        <Button isCompact title="Form 300A" onPress={() => shareForm(createForm300A)} />
      </ButtonRow>
      <Button
        isCompact
        variant="secondary"
        icon="eye-off-outline"
        title="Form 300 without names"
        onPress={() => shareForm(createForm300, true)}
      />
    </Card>
  );
}
