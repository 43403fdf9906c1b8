// Usage: node scripts/checkProductionBundles.js EXPORT_DIRECTORY
// Fails if an exported bundle holds a development module, a stand-in or a test login.
const fs = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_MODULE = /^\/?(dev|test|e2e|server)\//;
const DEVELOPMENT_TEXT = /@example\.com|create(Fake|Stub)[A-Z]\w*/;

function findBundleProblems(bundlePath) {
  const { sources, sourcesContent } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const ownModules = sources
    .map((source, index) => ({ source, content: sourcesContent[index] ?? '' }))
    .filter(({ source }) => !source.includes('node_modules/'));
  if (!ownModules.some(({ source }) => source.endsWith('src/createApp.js'))) {
    return [`${bundlePath}.map does not list src/createApp.js`];
  }
  return ownModules
    .filter(
      ({ source, content }) => DEVELOPMENT_MODULE.test(source) || DEVELOPMENT_TEXT.test(content),
    )
    .map(({ source }) => `${bundlePath} contains development code or a test login: ${source}`);
}

const exportDirectory = process.argv[2];
const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(exportDirectory, 'metadata.json')));
const problems = ['ios', 'android'].flatMap((platform) =>
  findBundleProblems(path.join(exportDirectory, fileMetadata[platform].bundle)),
);

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
console.log('The iOS and Android bundles hold no stand-in or test login.');
