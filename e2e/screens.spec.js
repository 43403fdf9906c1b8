const { expect, test } = require('./screens/fixtures');
const { listRouteNames } = require('./screens/routeNames');
const { runSteps } = require('./screens/steps');
const { SCREEN_GROUPS } = require('./screens/table');
const { captureVariant } = require('./screens/variants');

// React Navigation titles the page with the focused route, which is Tabs until a tab is pressed.
const getPageTitle = (routeName) => (routeName === 'Home' ? /^(Home|Tabs)$/ : routeName);

test.describe.configure({ mode: 'parallel' });

test('every route has a row in the screen table', () => {
  const coveredNames = SCREEN_GROUPS.flatMap(({ rows }) => rows.map(([, routeName]) => routeName));

  expect(new Set(coveredNames)).toEqual(new Set(listRouteNames()));
});

for (const { title, persona, rows } of SCREEN_GROUPS) {
  test.describe(title, () => {
    // Groups run in parallel; the rows of a group share a worker, and so its phone.
    test.describe.configure({ mode: 'default' });

    for (const [name, routeName, ...steps] of rows) {
      test(name, async ({ getPhone, variantNames }) => {
        const phone = await getPhone(persona);

        await runSteps(phone, steps);

        await expect(phone.page).toHaveTitle(getPageTitle(routeName));
        for (const variantName of variantNames) {
          const problems = await captureVariant(phone, name, variantName);
          expect.soft(problems, `layout of ${name} in ${variantName}`).toEqual([]);
        }
      });
    }
  });
}
