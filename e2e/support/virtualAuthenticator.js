const { PREVIEW_URL } = require('./addresses');

/** WebAuthn refuses an IP address as its domain, so the preview is reopened at localhost. */
async function addVirtualAuthenticator({ page }) {
  const url = new URL(PREVIEW_URL);
  url.hostname = 'localhost';
  await page.goto(url.href);
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

module.exports = { addVirtualAuthenticator };
