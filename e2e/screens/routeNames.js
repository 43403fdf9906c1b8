const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const NAVIGATION_DIRECTORY = path.join(__dirname, '../../src/navigation');

// Matches `Name: NameScreen`, `Name: wrapScreen(...)` and `<Tabs.Screen name="Name"`.
const ROUTE_PATTERN = /\b([A-Z]\w+): \w+(?:Screen\b|\()|Screen name="(\w+)"/g;

/** Reads the route tables as text, because Node cannot import the screens that they name. */
function listRouteNames() {
  return readdirSync(NAVIGATION_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(NAVIGATION_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(ROUTE_PATTERN)])
    .map(([, stackRouteName, tabName]) => stackRouteName ?? tabName);
}

module.exports = { listRouteNames };
