import { useDispatch } from 'react-redux';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  SelectField,
  showToast,
  Text,
} from '../../components/common';
import { PersonCard } from '../../components/members/PersonCard';
import { useHandoverCounts } from '../../components/members/useHandoverCounts';
import { useMemberOptions } from '../../components/pickers/useMemberOptions';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { getEntityDisplay } from '../../config/entities';
import { useForm } from '../../hooks/useForm';
import { useFormValues } from '../../hooks/useFormValues';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';
import { useIsOnline } from '../../hooks/useSync';
import { updateRecord } from '../../store/slices/recordsSlice';
import { formatCount } from '../../utils/formatCount';

function OpenWorkRow({ entity, count }) {
  const { label, icon, tone } = getEntityDisplay(entity);
  return <ListRow icon={icon} tone={tone} title={formatCount(count, label.toLowerCase())} />;
}

export function MemberDeactivationScreen({ navigation, route }) {
  const { id } = route.params;
  const dispatch = useDispatch();
  const viewer = useMember();
  const member = useRecord('member', id);
  const isOnline = useIsOnline();
  const form = useForm();
  const { values, bindField } = useFormValues({ active: false, successorId: viewer.id });
  const successorOptions = useMemberOptions().filter(({ value }) => value !== id);
  const openWork = useHandoverCounts({ id, active: false });
  if (!member) return <MissingRecordScreen title="Deactivate member" noun="member" />;

  async function deactivateMember() {
    if (!(await form.submit(() => dispatch(updateRecord('member', id, values))))) return;
    navigation.popTo('MemberList');
    showToast({ title: `${member.displayName} was deactivated` });
  }

  return (
    <Screen
      title="Deactivate member"
      form={form}
      footer={<Button variant="danger" title="Deactivate" onPress={deactivateMember} />}
    >
      <PersonCard person={member} subtitle={member.email} />
      <Text color="textSecondary">
        They’ll be signed out everywhere and get no more notifications. What they submitted stays,
        and you can reactivate them later.
      </Text>
      {!isOnline && (
        <Banner tone="warning" message="You’re offline. They keep access until this phone syncs." />
      )}
      <SectionHeader title="Their open work" />
      <ListGroup>
        {openWork.map(([entity, count]) => (
          <OpenWorkRow key={entity} entity={entity} count={count} />
        ))}
        {openWork.length === 0 && (
          <ListRow icon="checkmark-circle" tone="success" title="Nothing to hand over" />
        )}
      </ListGroup>
      {openWork.length > 0 && (
        <SelectField
          label="Who takes over"
          icon="person-outline"
          hint={
            values.successorId === viewer.id
              ? undefined
              : 'Work at sites that this person can’t open comes to you.'
          }
          options={successorOptions}
          {...bindField('successorId')}
        />
      )}
    </Screen>
  );
}
