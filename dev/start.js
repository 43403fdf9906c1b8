// Starts the development server and Metro, and stops both when either exits.
const { existsSync } = require('node:fs');
const path = require('node:path');
const { concurrently } = require('concurrently');

const projectDirectory = path.join(__dirname, '..');

if (!existsSync(path.join(projectDirectory, 'server/node_modules'))) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

// A phone reaches the API over the local network, as it reaches Metro.
const { HOST = '0.0.0.0', PORT = '4000', METRO_PORT = '8081' } = process.env;

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server', env: { HOST, PORT } },
    {
      name: 'app',
      command: `expo start dev --port ${METRO_PORT}`,
      env: { EXPO_PUBLIC_API_PORT: PORT },
    },
  ],
  // Raw output leaves the terminal to Metro, which needs it for its QR code and key commands.
  { cwd: projectDirectory, raw: true, killOthersOn: ['success', 'failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});
