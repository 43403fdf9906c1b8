import { useDispatch } from 'react-redux';
import { DEFAULT_SITE_NAME, NEW_ORGANIZATION_FIELDS } from '../../../domain/onboarding';
import { parseValidFields } from '../../../domain/parseFields';
import { DisplayNameField } from '../../components/account/DisplayNameField';
import { IndustryField } from '../../components/account/IndustryField';
import { TimeZoneField } from '../../components/account/TimeZoneField';
import { Button, Screen, TextField, UnsavedChangesGuard } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useFormValues } from '../../hooks/useFormValues';
import { useServices } from '../../hooks/useServices';
import { createOrganization } from '../../store/sessionThunks';

const REQUIRED_MESSAGES = {
  displayName: 'Enter your name',
  name: 'Enter the organization’s name',
  industry: 'Choose an industry',
};

export function CreateOrganizationScreen() {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const form = useForm(REQUIRED_MESSAGES);
  const { values, hasChanges, bindField } = useFormValues({ timeZone: clock.getTimeZone() });

  const submitOrganization = () =>
    form.submit(() =>
      dispatch(createOrganization(parseValidFields(NEW_ORGANIZATION_FIELDS, values))),
    );

  return (
    <Screen
      title="New organization"
      form={form}
      footer={<Button title="Create organization" onPress={submitOrganization} />}
    >
      <DisplayNameField hasNextField {...bindField('displayName')} />
      <TextField
        label="Organization name"
        hint="Working alone? Your own name will do."
        autoCapitalize="words"
        {...bindField('name')}
      />
      <IndustryField {...bindField('industry')} />
      <TextField
        label="First site"
        placeholder={DEFAULT_SITE_NAME}
        hint="A job site, plant or shop. You can add more later."
        autoCapitalize="words"
        {...bindField('siteName')}
      />
      <TimeZoneField {...bindField('timeZone')} />
      <UnsavedChangesGuard hasChanges={hasChanges} form={form} />
    </Screen>
  );
}
