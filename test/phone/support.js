import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

export const getModals = () => screen.UNSAFE_queryAllByType(Modal);

/** As on Android: the topmost modal's window receives the press, and otherwise the activity. */
export function pressHardwareBack() {
  const modal = getModals().at(-1);
  return act(async () => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}

/** Returns the closest ancestor of `element` that satisfies `isMatch`, or null. */
export function findAncestor(element, isMatch) {
  const { parent } = element;
  return !parent || isMatch(parent) ? parent : findAncestor(parent, isMatch);
}

/** Opens the "Change your name" sheet over the profile. */
export async function openNameSheet(renderOptions) {
  const app = await renderApp(renderOptions);
  await app.navigate('Profile');
  await press('Change name');
  return app;
}
