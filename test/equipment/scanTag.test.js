import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeTagScanner } from '../../dev/standIns/fakeTagScanner';
import { Button } from '../../src/components/common';
import { createFakePhotoPicker } from '../support/fakePhotos';
import { fill, press } from '../support/userActions';
import { renderEquipment } from './support';

const CAMERA_LABEL = 'Code in front of the camera';

const OVERLONG_CODE = 'x'.repeat(201);

const FLEET = [
  { name: 'Forklift', tagCode: '000417' },
  { name: 'Ladder', tagCode: '417' },
  { name: 'Drill', tagCode: '123456789012' },
  { name: 'Harness', tagCode: 'HAR-007' },
];

async function openScanner({ role, ...scannerOverrides } = {}) {
  const tagScanner = { ...fakeTagScanner, ...scannerOverrides };
  const app = await renderEquipment(FLEET, { role, services: { tagScanner } });
  await press('Scan tag');
  return app;
}

async function scanCode(code) {
  fill(CAMERA_LABEL, code);
  await act(async () => fireEvent(screen.getByLabelText(CAMERA_LABEL), 'submitEditing'));
}

const findOpenedItem = (name) => screen.findByRole('heading', { name });

test.each([
  ['000417', 'Forklift'],
  ['417', 'Ladder'],
  ['0123456789012', 'Drill'],
])('scanning %s offline opens the %s', async (code, expectedName) => {
  const app = await openScanner();
  await app.goOffline();

  await scanCode(code);

  expect(await findOpenedItem(expectedName)).toBeOnTheScreen();
});

test('finds a typed tag whatever its case and surrounding spaces', async () => {
  await openScanner();

  fill('Or type the tag', ' har-007 ');
  await press('Find');

  expect(await findOpenedItem('Harness')).toBeOnTheScreen();
});

test('opens the item whose tag is among several codes in a photo', async () => {
  await openScanner({ readPhoto: async () => ['SERIAL-99', 'HAR-007'] });

  await press('Choose photo');

  expect(await findOpenedItem('Harness')).toBeOnTheScreen();
});

test('says so when a photo has no code', async () => {
  await openScanner({ readPhoto: async () => [] });

  await press('Take photo');

  expect(await screen.findByText('No code found in that photo')).toBeOnTheScreen();
});

test.each([
  ['asks again', true, 'Allow access'],
  ['leads to Settings', false, 'Open Settings'],
])('a denied photo library %s when canAskAgain is %s', async (_outcome, canAskAgain, remedy) => {
  const photoPicker = createFakePhotoPicker();
  photoPicker.library.requestPermission = async () => false;
  photoPicker.library.canAskAgain = async () => canAskAgain;
  await renderEquipment(FLEET, { services: { photoPicker } });
  await press('Scan tag');

  await press('Choose photo');

  expect(await screen.findByRole('button', { name: remedy })).toBeOnTheScreen();
});

test('turns the torch on', async () => {
  await openScanner();

  await press('Turn torch on');

  expect(screen.getByPlaceholderText('Torch on')).toBeOnTheScreen();
});

test('a dismissed unknown code does not stop the camera from reading the tag beside it', async () => {
  await openScanner();
  await scanCode('SERIAL-99');
  await press('Close');

  await scanCode('SERIAL-99');
  await scanCode('HAR-007');

  expect(await findOpenedItem('Harness')).toBeOnTheScreen();
});

test('an unknown tag can be searched for', async () => {
  await openScanner();
  await scanCode('HAR');

  await press('Search equipment');

  expect(await screen.findByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
});

test('the search for an unknown tag ignores the chip that was chosen before', async () => {
  await renderEquipment([...FLEET, { name: 'Saw', tagCode: 'PWR-1', status: 'retired' }]);
  await press('Retired 1', 'radio');
  await press('Scan tag');
  await scanCode('HAR');

  await press('Search equipment');

  expect(await screen.findByText('Harness')).toBeOnTheScreen();
});

test('a worker is not offered to add an unknown tag', async () => {
  await openScanner();

  await scanCode('HAR');

  expect(screen.getByText('No item has this tag')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add as new item' })).not.toBeOnTheScreen();
});

test('an unknown tag offers an admin a form with that tag', async () => {
  await openScanner({ role: 'admin' });
  await scanCode('0099');

  await press('Add as new item');

  expect(screen.getByLabelText('Tag')).toHaveDisplayValue('0099');
});

test('an admin is not offered to add a code that is too long for a tag', async () => {
  await openScanner({ role: 'admin' });

  await scanCode(OVERLONG_CODE);

  expect(screen.getByText(/^This code is too long to be a tag/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add as new item' })).not.toBeOnTheScreen();
});

describe('the scanner of the equipment form', () => {
  async function scanIntoForm(code) {
    await renderEquipment([], { role: 'admin' });
    await press('Add equipment');
    await press('Scan tag');
    await scanCode(code);
  }

  test('fills in the tag', async () => {
    await scanIntoForm('0099');

    expect(screen.getByLabelText('Tag')).toHaveDisplayValue('0099');
  });

  test('refuses a code that is too long for a tag', async () => {
    await scanIntoForm(OVERLONG_CODE);

    expect(screen.getByText(/^This code is too long to be a tag/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Tag', { includeHiddenElements: true })).toHaveDisplayValue('');
  });
});

describe('a camera that fails to start', () => {
  const FailingViewfinder = ({ onError }) => <Button title="Fail to start" onPress={onError} />;

  test('is reported', async () => {
    await openScanner({ Viewfinder: FailingViewfinder });

    await press('Fail to start');

    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  });

  test('can be started again', async () => {
    await openScanner({ Viewfinder: FailingViewfinder });
    await press('Fail to start');

    await press('Try again');

    expect(screen.getByRole('button', { name: 'Turn torch on' })).toBeOnTheScreen();
  });
});

test('asks for the camera again after it was denied', async () => {
  const requestPermission = jest.fn().mockResolvedValueOnce('denied').mockResolvedValue('granted');
  await openScanner({ requestPermission });

  await press('Allow camera');

  expect(await screen.findByLabelText(CAMERA_LABEL)).toBeOnTheScreen();
});

test('leads to Settings when the camera is denied for good', async () => {
  const { phone } = await openScanner({ requestPermission: async () => 'blocked' });

  await press('Open Settings');

  expect(phone.services.openSettings).toHaveBeenCalled();
});

test('scans on returning from Settings with the camera allowed', async () => {
  const { phone } = await openScanner({ requestPermission: async () => 'blocked' });
  await press('Open Settings');

  await act(async () => phone.services.appState.emit(true));

  expect(await screen.findByLabelText(CAMERA_LABEL)).toBeOnTheScreen();
});
