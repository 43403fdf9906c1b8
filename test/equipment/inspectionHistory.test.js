import { screen } from '@testing-library/react-native';
import { fill, press } from '../support/userActions';
import { answerChecklist, openInspection, renderEquipment, submitInspection } from './support';

test('the history names the only failed check', async () => {
  await renderEquipment();
  await openInspection();

  await submitInspection('Fail');

  expect(await screen.findByText('Brakes 9:00 AM · Lee Chen')).toBeOnTheScreen();
});

test('the history counts several failed checks', async () => {
  await renderEquipment();
  await openInspection();
  await answerChecklist('Fail');
  await press('Tires: Fail', 'radio');
  fill('Note on Tires', 'Worn to the cords');

  await press('Submit inspection');

  expect(await screen.findByText(/^2 failed checks/)).toBeOnTheScreen();
});

test('a failure that was sent without its photo says that only photos are unsent', async () => {
  const uploadPhoto = () => Promise.reject(new Error('The upload timed out'));
  const app = await renderEquipment([{}], { services: { uploadPhoto } });
  await openInspection();
  await answerChecklist('Fail');
  await press('Take a photo of Brakes');

  await press('Submit inspection');
  await app.waitUntilIdle();

  expect(screen.getByText('Photos not sent yet')).toBeOnTheScreen();
});
