import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useDraft } from '../../src/hooks/useDraft';
import { ServicesContext } from '../../src/hooks/useServices';
import { selectDrafts } from '../../src/store/slices/draftsSlice';
import { createRecord } from '../../src/store/slices/recordsSlice';
import { buildHazard, buildStep } from '../support/builders';
import { startPhone } from '../support/createPhone';
import { createTeam } from '../support/createTeam';
import { START_TIME } from '../support/fakeTime';
import { failForKeys } from './support';

let team;
let phone;

beforeEach(async () => {
  team = createTeam();
  phone = await startPhone(team, team.worker);
});

function renderDraft(kind, id, initialValues) {
  const { services, store } = phone;
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
  const { result } = renderHook(() => useDraft(kind, id, initialValues), { wrapper });
  return {
    getDraft: () => result.current,
    setValues: (values) => act(async () => result.current.setValues(values)),
    submit: () =>
      act(() =>
        result.current.submit((values) =>
          phone.dispatch(createRecord(kind, result.current.id, values)),
        ),
      ),
  };
}

test('restores a JHA in progress, with the last character typed, in a new app instance', async () => {
  const steps = ['Set up', 'Climb', 'Repair'].map((description) => buildStep(description));
  const crew = Array.from({ length: 8 }, (_, index) => ({
    name: `Worker ${index}`,
    signedAt: index < 5 ? START_TIME : null,
  }));
  const form = renderDraft('jha', undefined, { jobTitle: '' });
  await form.setValues({ steps, crew });
  await form.setValues({ jobTitle: 'Gutter rep' });

  await phone.start();

  const drafts = phone.select(selectDrafts);
  expect(drafts).toHaveLength(1);
  const restoredForm = renderDraft('jha', drafts[0].id, {});
  expect(restoredForm.getDraft().values).toEqual({ jobTitle: 'Gutter rep', steps, crew });
});

test('stores no draft for a form that was only opened', () => {
  renderDraft('hazard', undefined, buildHazard(team.site));

  expect(phone.select(selectDrafts)).toEqual([]);
});

test('says "Not saved" when the draft cannot be stored', async () => {
  const form = renderDraft('hazard', undefined, buildHazard(team.site));
  phone.services.storage.capacityBytes = 0;

  await form.setValues({ title: 'Missing handrail' });

  expect(form.getDraft().saveLabel).toBe('Not saved');
});

test("submitting queues the record under the draft's ID and deletes the draft", async () => {
  const form = renderDraft('hazard', undefined, buildHazard(team.site));
  await form.setValues({ title: 'Missing handrail' });

  await form.submit();
  await phone.start();

  expect(team.getRecord('hazard', form.getDraft().id).title).toBe('Missing handrail');
  expect(phone.select(selectDrafts)).toEqual([]);
});

test('keeps the draft when its record cannot be queued', async () => {
  const form = renderDraft('hazard', undefined, buildHazard(team.site));
  await form.setValues({ title: 'Missing handrail' });
  phone.services.storage.beforeWrite = failForKeys('outbox/');

  await expect(form.submit()).rejects.toMatchObject({ code: 'storage_failed' });

  expect(phone.select(selectDrafts)).toHaveLength(1);
});

test('does not list a draft that outlived its submitted record', async () => {
  const form = renderDraft('hazard', undefined, buildHazard(team.site));
  await form.setValues({ title: 'Missing handrail' });
  phone.services.storage.beforeWrite = failForKeys('draft/');
  await form.submit();

  await phone.start();

  expect(phone.select(selectDrafts)).toEqual([]);
});
