import { waitFor } from '@testing-library/react-native';
import { unescape } from 'html-escaper';
import { press } from '../support/userActions';

/** Presses `buttonName` and returns the shared document, with the `text` that a reader sees. */
export async function shareDocument(app, buttonName = 'Share as PDF') {
  const { sharePdf } = app.phone.services;
  await press(buttonName);
  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  const [document] = sharePdf.mock.lastCall;
  const body = document.content.slice(document.content.indexOf('<body>'));
  return { ...document, text: unescape(body.replace(/<[^>]*>/g, ' ')).replace(/\s+/g, ' ') };
}
