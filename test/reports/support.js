import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';

export const takePhoto = async (app) => {
  await press('Take photo with camera');
  await app.waitUntilIdle();
};

export const choosePhotos = async (app) => {
  await press('Choose photos from library');
  await app.waitUntilIdle();
};

export async function pressAndWait(app, name) {
  await press(name);
  await app.waitUntilIdle();
}

export const getImageSources = () =>
  screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source);

/** Renders the app as a worker, on an at-risk housekeeping observation that is ready to save. */
export async function renderObservationForm({ params, ...options } = {}) {
  const app = await renderApp({ role: 'worker', ...options });
  await app.navigate('ObservationForm', params);
  await press('At-risk', 'radio');
  await press('Housekeeping', 'radio');
  return app;
}

/** Renders the app as a worker, on an incident of type `typeLabel` that has a description. */
export async function renderIncidentForm({ typeLabel = 'Near miss', params, ...options } = {}) {
  const app = await renderApp({ role: 'worker', ...options });
  await app.navigate('IncidentForm', params);
  await press(typeLabel, 'radio');
  fill('What happened', 'A pallet slid off the forks');
  return app;
}
