import { createRecord, deleteRecord, updateRecord } from '../../src/store/slices/recordsSlice';
import { selectNotices } from '../../src/store/slices/syncSlice';
import { buildHazard, buildJha } from '../support/builders';
import { startPhone } from '../support/createPhone';
import { createTeam } from '../support/createTeam';

let team;
let hazard;
let draft;
let phone;

beforeEach(async () => {
  team = createTeam();
  hazard = team.addRecord('hazard', buildHazard(team.site));
  draft = team.addRecord('jha', buildJha(team.site, { status: 'draft' }), {
    member: team.supervisor,
  });
  phone = await startPhone(team, team.supervisor);
  await phone.setOnline(false);
});

test("the server's value wins a conflict, and the user's is kept in a notice", async () => {
  await phone.dispatch(updateRecord('hazard', hazard.id, { title: 'Mine' }));
  team.updateRecord('hazard', hazard.id, { title: 'Theirs' });

  await phone.setOnline(true);
  await phone.start();

  expect(phone.getRecord('hazard', hazard.id).title).toBe('Theirs');
  expect(phone.select(selectNotices)).toMatchObject([{ payload: { title: 'Mine' } }]);
});

test('changes to different fields of a record are both kept', async () => {
  await phone.dispatch(updateRecord('hazard', hazard.id, { severity: 5 }));
  team.updateRecord('hazard', hazard.id, { title: 'Theirs' });

  await phone.setOnline(true);

  expect(phone.getRecord('hazard', hazard.id)).toMatchObject({ title: 'Theirs', severity: 5 });
  expect(phone.select(selectNotices)).toEqual([]);
});

test('an edit of a record that was deleted becomes a notice', async () => {
  await phone.dispatch(updateRecord('hazard', hazard.id, { title: 'Mine' }));
  team.deleteRecord('hazard', hazard.id);

  await phone.setOnline(true);

  expect(phone.getRecord('hazard', hazard.id)).toBeNull();
  expect(phone.select(selectNotices)).toMatchObject([{ serverRecord: null }]);
});

test('the last draft to arrive wins', async () => {
  await phone.dispatch(updateRecord('jha', draft.id, { jobTitle: 'Mine' }));
  team.updateRecord('jha', draft.id, { jobTitle: 'Other phone' });

  await phone.setOnline(true);

  expect(team.getRecord('jha', draft.id).jobTitle).toBe('Mine');
});

test('a stale draft does not replace a submitted JHA', async () => {
  await phone.dispatch(
    createRecord('jha', draft.id, buildJha(team.site, { status: 'draft', jobTitle: 'Mine' })),
  );
  team.updateRecord('jha', draft.id, { status: 'submitted' });

  await phone.setOnline(true);

  expect(phone.getRecord('jha', draft.id)).toMatchObject({
    status: 'submitted',
    jobTitle: 'Gutter repair',
  });
});

test('deleting a stale draft does not delete the submitted JHA', async () => {
  await phone.dispatch(deleteRecord('jha', draft.id));
  team.updateRecord('jha', draft.id, { status: 'submitted' });

  await phone.setOnline(true);

  expect(phone.getRecord('jha', draft.id).status).toBe('submitted');
});
