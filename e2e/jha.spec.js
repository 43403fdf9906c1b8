const { test, expect, addMember, createOrganization } = require('./support/fixtures');

const GUEST_NAMES = ['Dana', 'Jo', 'Marcus', 'Aisha', 'Tom', 'Rosa', 'Kenji', 'Ben'];
const LADDER_STEPS = [
  'Carry and set up the ladder',
  'Climb and do the work',
  'Take the ladder down',
];

async function createTeam() {
  const { admin } = await createOrganization();
  return {
    supervisor: await addMember(admin, { displayName: 'Sam Okafor', role: 'supervisor' }),
    worker: await addMember(admin, { displayName: 'Lee Chen' }),
  };
}

async function startBlankJha(phone, jobTitle) {
  await phone.press('Start a JHA');
  await phone.press('Start blank');
  await phone.fill('Job title', jobTitle);
  await phone.press('Next: steps');
}

async function startLadderJha(phone) {
  await phone.press('Start a JHA');
  await phone.press(/^Work from a ladder/);
  await phone.press('Use template');
  await phone.press('Next: steps');
}

async function addStep(phone, number, description, hazardTexts) {
  await phone.press('Add step');
  await phone.fill(`Step ${number}`, description);
  for (const text of hazardTexts) {
    await phone.press(`Add hazard to step ${number}`);
    await phone.fill('Hazard', text);
    await phone.press('Done');
  }
}

async function addCrew(phone, names) {
  await phone.press('Add crew');
  for (const name of names) {
    await phone.fill('Name', name);
    await phone.page.keyboard.press('Enter');
  }
  await phone.press('Done');
}

async function sign(phone, names) {
  for (const name of names) await phone.press(name, 'checkbox');
}

async function expectSteps(phone, descriptions) {
  for (const [index, description] of descriptions.entries()) {
    await expect(phone.getByRole('button', `Step ${index + 1}: ${description}`)).toBeVisible();
  }
}

test('acceptance check 2: blocks a JHA whose hazard has no control', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).worker });
  await startBlankJha(phone, 'Gutter repair');
  await addStep(phone, 1, 'Set up the ladder', ['Soft ground']);

  await phone.press('Crew', 'tab');
  await phone.press('Submit JHA');

  await expect(phone.getByText('Each hazard needs a control')).toBeVisible();
  await phone.expectAccessible();
});

test('acceptance check 3: blocks a JHA until its second crew member signs', async ({
  openPhone,
}) => {
  const phone = await openPhone({ member: (await createTeam()).worker });
  await startLadderJha(phone);
  await phone.press('Next: crew');
  await addCrew(phone, ['Lee Chen', 'Ben Carter']);

  await sign(phone, ['Lee Chen']);
  await phone.press('Submit JHA');
  await expect(phone.getByText('Every crew member needs to sign')).toBeVisible();
  await phone.expectAccessible();

  await sign(phone, ['Ben Carter']);
  await phone.press('Submit JHA');
  await expect(phone.getByText('Submitted')).toBeVisible();
  await expect(phone.getByText('Not sent yet')).toBeHidden();
});

test('acceptance check 4: gives each of 3 hazards a rating and controls, flagged as suggested', async ({
  openPhone,
}) => {
  const phone = await openPhone({ member: (await createTeam()).worker });
  const hazardTexts = [
    'Ladder near overhead lines',
    'Falling off the roof edge',
    'Lifting heavy bundles',
  ];
  await startBlankJha(phone, 'Gutter repair');
  await addStep(phone, 1, 'Get the materials onto the roof', hazardTexts);

  await phone.press('Run AI assessment');

  await expect(phone.getByText('Suggested')).toHaveCount(3);
  await expect(phone.getByText(/^Likelihood \d, .* · Severity \d, /)).toHaveCount(3);
  for (const text of hazardTexts) {
    // Accept is enabled only for a hazard that has a control.
    await expect(phone.getByRole('button', `Accept suggestion: ${text}`)).toBeEnabled();
  }
  await phone.expectAccessible();
});

test('a JHA is assessed, signed with no signal and synced to a second phone', async ({
  openPhone,
}) => {
  const { supervisor, worker } = await createTeam();
  const phone = await openPhone({ member: supervisor });
  await expect(phone.getByText('Site risk score')).toBeVisible();
  await startBlankJha(phone, 'Swap the sump pump');
  await addStep(phone, 1, 'Climb down into the pit', ['bad air at the bottom of the manhole']);
  await addStep(phone, 2, 'Wire in the new pump', ['wires could still be live']);
  await phone.press('Run AI assessment');
  await expect(phone.getByText('2 suggestions to check')).toBeVisible();
  await phone.press('Accept all');

  await phone.goOffline();
  await expect(phone.getByText('Needs connection')).toBeVisible();
  await phone.press('Next: crew');
  await addCrew(phone, ['Sam Okafor', 'Lee Chen', 'Ben Carter']);
  await sign(phone, ['Sam Okafor', 'Lee Chen', 'Ben Carter']);
  await phone.press('Submit JHA');
  await expect(phone.getByText('Not sent yet')).toBeVisible();
  await phone.goOnline();
  await expect(phone.getByText('Not sent yet')).toBeHidden();

  const secondPhone = await openPhone({ member: worker });
  await secondPhone.press(/^Swap the sump pump/);
  await expect(secondPhone.getByText('wires could still be live')).toBeVisible();
  await expect(secondPhone.getByText('Crew · 3 signed')).toBeVisible();
  await secondPhone.expectAccessible();
});

test('restores one complete draft, focused text included, after a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor });
  await startLadderJha(phone);
  await phone.press('Next: crew');
  await addCrew(phone, GUEST_NAMES);
  await sign(phone, GUEST_NAMES.slice(0, 5));
  await phone.press('Job', 'tab');
  await phone.fill('Job title', 'Gutter repair, north si');

  await phone.page.reload();

  await phone.openTab('Report');
  await expect(phone.getByText('Continue')).toHaveCount(1);
  await phone.press(/^Gutter repair, north si/);
  await expect(phone.getByText('Crew · 5 of 8 signed')).toBeVisible();
  await phone.press('Steps', 'tab');
  await expectSteps(phone, LADDER_STEPS);
});

test('keeps every step when the session is revoked in the middle of a JHA', async ({
  openPhone,
}) => {
  const { supervisor } = await createTeam();
  const phone = await openPhone({ member: supervisor });
  await startLadderJha(phone);
  await addStep(phone, 4, 'Sweep up', ['Nails on the ground']);
  await phone.page.route('**/ai/assess', (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer revoked' } }),
  );

  await phone.press('Run AI assessment');
  await phone.signIn(supervisor.email);

  await phone.openTab('Report');
  await phone.press(/^Work from a ladder/);
  await expectSteps(phone, [...LADDER_STEPS, 'Sweep up']);
});

test('reorders steps by dragging', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).worker });
  const { mouse } = phone.page;
  const getHandle = (number) => phone.page.getByTestId(`step-handle-${number}`);
  const findAncestorWithStyle = (style) =>
    phone.page.locator(`[style*="${style}"]`).filter({ has: getHandle(3) });
  await startLadderJha(phone);
  // The list ignores touches until it has measured its items and positioned each one.
  await expect(findAncestorWithStyle('position: absolute')).toBeAttached();

  await getHandle(3).hover();
  const { x, y } = await getHandle(2).boundingBox();
  await mouse.down();
  // The list is not reordered until the dragged item has grown to its `activeItemScale`.
  await expect(findAncestorWithStyle('scale(1.02)')).toBeAttached();
  await mouse.move(x, y, { steps: 20 });
  await mouse.up();

  await expectSteps(phone, [LADDER_STEPS[0], LADDER_STEPS[2], LADDER_STEPS[1]]);
});

test('a supervisor reviews a JHA that a late arrival signed', async ({ openPhone }) => {
  const { supervisor, worker } = await createTeam();
  const phone = await openPhone({ member: worker });
  await startLadderJha(phone);
  await phone.press('Next: crew');
  await phone.press('Only me');
  await sign(phone, ['Lee Chen']);
  await phone.press('Submit JHA');
  await phone.press('Late arrival');
  await phone.fill('Your name', 'Ben Carter');
  await phone.press('I have read the steps, hazards and controls', 'checkbox');
  await phone.press('Sign');
  await expect(phone.getByText('Joined later')).toBeVisible();

  const supervisorPhone = await openPhone({ member: supervisor });
  await supervisorPhone.press(/^1 JHA to review/);
  await supervisorPhone.press(/^Work from a ladder/);
  await expect(supervisorPhone.getByText('Ben Carter')).toBeVisible();
  await supervisorPhone.press('Review');
  await supervisorPhone.fill('Comment', 'Good detail');
  await supervisorPhone.press('Mark as reviewed');

  await expect(supervisorPhone.getByText(/^Reviewed by Sam Okafor/)).toBeVisible();
});
