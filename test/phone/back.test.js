import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openForm } from '../jha/support';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';
import { getModals, openNameSheet, pressHardwareBack } from './support';

async function editOrganizationName() {
  const app = await renderApp({ role: 'admin' });
  await app.navigate('Organization');
  fill('Organization name', 'Harbor Works');
  return app;
}

describe('Android back', () => {
  test('closes a sheet and stays on its screen', async () => {
    await openNameSheet();

    await pressHardwareBack();

    expect(getModals()).toEqual([]);
    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  });

  test('closes the photo viewer and stays on the form', async () => {
    const app = await renderApp();
    await app.navigate('ObservationForm');
    await press('Take photo with camera');
    await press('View photo 1');

    await pressHardwareBack();

    expect(screen.queryByText('Photo 1 of 1')).toBeNull();
    expect(screen.getByRole('button', { name: 'Save observation' })).toBeOnTheScreen();
  });

  test('asks before closing a sheet with typed text, which "Keep editing" keeps', async () => {
    await openNameSheet();
    fill('Your name', 'Samuel Okafor');

    await pressHardwareBack();
    await press('Keep editing');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Samuel Okafor');
  });

  test('closes a sheet with typed text after "Discard"', async () => {
    await openNameSheet();
    fill('Your name', 'Samuel Okafor');

    await pressHardwareBack();
    await press('Discard');

    expect(getModals()).toEqual([]);
  });
});

describe('a screen that keeps no draft', () => {
  test('asks before it is left with changes, which "Keep editing" keeps', async () => {
    await editOrganizationName();

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Organization name')).toHaveDisplayValue('Harbor Works');
  });

  test('is left after "Discard"', async () => {
    await editOrganizationName();

    await press('Back');
    await press('Discard');

    expect(screen.queryByLabelText('Organization name')).toBeNull();
  });

  test('is left without a question after saving', async () => {
    await editOrganizationName();

    await press('Save changes');

    expect(await screen.findByText('Organization saved')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Organization name')).toBeNull();
  });
});

// BackHandler never fires on iOS.
if (Platform.OS === 'android') {
  describe('Android back in a JHA', () => {
    test('steps back from a JHA’s crew to its steps', async () => {
      await openForm('Crew');

      await pressHardwareBack();

      expect(screen.getByRole('tab', { name: 'Steps' })).toBeSelected();
    });

    test('leaves a JHA from its first stage', async () => {
      await openForm('Steps');

      await pressHardwareBack();
      await pressHardwareBack();

      expect(screen.queryByLabelText('Job title')).toBeNull();
      expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    });
  });
}
