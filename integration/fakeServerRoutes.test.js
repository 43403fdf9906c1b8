import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ROUTES } from '../dev/fakeServer/routes.js';

const { paths } = JSON.parse(readFileSync(new URL('../server/openapi.json', import.meta.url)));

const realRoutes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations).map(
    (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
  ),
);

test('the fake server has no route that the real one lacks', () => {
  const extraRoutes = Object.keys(ROUTES).filter((route) => !realRoutes.includes(route));

  assert.deepEqual(extraRoutes, []);
});

test('the fake server lacks only the routes that docs/sync.md lists', () => {
  const missingRoutes = realRoutes.filter((route) => !(route in ROUTES));

  assert.deepEqual(missingRoutes.sort(), [
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
    'GET /audit-entries',
    'GET /exports/:entity',
    'GET /insights',
    'GET /media/:key',
    'POST /ai/assess',
    'POST /ai/predict',
    'POST /imports/:entity',
  ]);
});
