import { isRecordable } from '../../../domain/osha/classification';
import { isCountingDays } from '../../../domain/osha/dayCounts';
import { anonymizeLogLines, createLogLines } from '../../../domain/osha/log';
import { createForm300 } from '../../documents/osha/form300';
import { createForm300A } from '../../documents/osha/form300A';
import { useOrganization } from '../../hooks/useMember';
import { useRecords } from '../../hooks/useRecords';
import { useSharePdf } from '../../hooks/useSharePdf';
import { useSiteDates } from '../../hooks/useSiteTime';
import { formatCount } from '../../utils/formatCount';
import { Banner, ListGroup, SectionHeader } from '../common';
import { ShareRow } from '../records/ShareRow';

/** Shares the forms of `year` as PDFs. `records` is a result of `useYearRecords`. */
export function FormList({ year, sites, records }) {
  const organization = useOrganization();
  const todayBySiteId = useSiteDates();
  const members = useRecords('member');
  const incidents = useRecords('incident');
  const allCases = useRecords('injuryCase');
  const sharePdf = useSharePdf();
  const countingCaseCount = records.injuryCases
    .filter(isRecordable)
    .filter((injuryCase) => isCountingDays(injuryCase, todayBySiteId[injuryCase.siteId])).length;

  const listKnownNames = () => [
    ...allCases.map(({ employeeName }) => employeeName),
    ...members.map(({ displayName }) => displayName),
    ...incidents
      .filter(({ id }) => allCases.some(({ incidentId }) => incidentId === id))
      .flatMap(({ peopleInvolved }) => peopleInvolved),
  ];

  const shareForm = (createForm, { isAnonymous = false } = {}) =>
    sharePdf((imprint) => {
      const namedLines = createLogLines(records.injuryCases, todayBySiteId);
      const lines = isAnonymous ? anonymizeLogLines(namedLines, listKnownNames()) : namedLines;
      return createForm({ ...records, imprint, organization, year, sites, lines, isAnonymous });
    });

  return (
    <>
      <SectionHeader title={`${year} forms as PDF`} />
      {countingCaseCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(countingCaseCount, 'case is', 'cases are')} still counting days`}
          message="Enter a return date, or your best estimate, before you post the summary."
        />
      )}
      <ListGroup>
        <ShareRow
          icon="list-outline"
          title="Form 300"
          subtitle="Log of recordable cases"
          onShare={() => shareForm(createForm300)}
        />
        <ShareRow
          icon="document-text-outline"
          title="Form 300A"
          subtitle="Summary to sign and post"
          onShare={() => shareForm(createForm300A)}
        />
        <ShareRow
          icon="eye-off-outline"
          title="Form 300 without names"
          subtitle="For outside parties"
          onShare={() => shareForm(createForm300, { isAnonymous: true })}
        />
      </ListGroup>
    </>
  );
}
