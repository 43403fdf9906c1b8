import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  Banner,
  Button,
  Divider,
  ListGroup,
  Screen,
  showToast,
  SwitchRow,
  Text,
  TextField,
  UnsavedChangesGuard,
  WrappingTextField,
} from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useFormValues } from '../../hooks/useFormValues';
import { useOrganization } from '../../hooks/useMember';
import { updateRecord } from '../../store/slices/recordsSlice';

const REQUIRED_MESSAGES = {
  address: 'Enter the street, city, state and ZIP code',
  industryDescription: 'Say what the company does',
  naicsCode: 'Enter the NAICS code from your tax return',
};

export function OshaSettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { id, isOshaEnabled, address, industryDescription, naicsCode } = useOrganization();
  const form = useForm(REQUIRED_MESSAGES);
  const [initialValues] = useState({ isOshaEnabled, address, industryDescription, naicsCode });
  const { values, hasChanges, setValues, bindField } = useFormValues({
    ...initialValues,
    isOshaEnabled: true,
  });

  async function saveSettings() {
    const queueUpdate = () => dispatch(updateRecord('organization', id, values, { initialValues }));
    if (!(await form.submit(queueUpdate))) return;
    navigation.goBack();
    showToast({ title: `OSHA recordkeeping is ${values.isOshaEnabled ? 'on' : 'off'}` });
  }

  return (
    <Screen
      title="OSHA settings"
      form={form}
      footer={<Button title="Save settings" onPress={saveSettings} />}
    >
      <ListGroup>
        <SwitchRow
          title="Keep OSHA records"
          subtitle="Turning this off hides the log and its reminders. No case is deleted."
          value={values.isOshaEnabled}
          onChange={(value) => setValues({ isOshaEnabled: value })}
        />
      </ListGroup>
      <Banner
        tone="neutral"
        message="Midrail follows the federal rules in 29 CFR 1904 and helps you classify. You decide what is recordable, and you report to OSHA yourself."
      />
      <Divider />
      <Text variant="subtitle" role="heading">
        Printed on form 300A
      </Text>
      <WrappingTextField
        hasNextField
        label="Address"
        placeholder="Street, city, state and ZIP code"
        hint="Used for every site that has no address of its own."
        autoCapitalize="words"
        {...bindField('address')}
      />
      <WrappingTextField
        label="Industry description"
        hasNextField
        placeholder="Such as roofing contractor"
        {...bindField('industryDescription')}
      />
      <TextField
        label="NAICS code"
        placeholder="Such as 238160"
        hint="The business activity code on your tax return."
        keyboardType="number-pad"
        maxLength={6}
        {...bindField('naicsCode')}
      />
      <UnsavedChangesGuard hasChanges={hasChanges} form={form} />
    </Screen>
  );
}
