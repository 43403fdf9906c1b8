import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { ENTITIES } from '../../../domain/entities/index.js';
import { createTaskLink } from '../../../domain/taskLinks.js';
import { expandRecurrence } from '../../../domain/tasks.js';
import { uploadPhoto } from '../support/photos.js';
import { buildSampleCreation, createSample } from '../support/sampleRecords.js';
import { buildRouteInput, sendRequest } from '../support/sampleRequests.js';
import { buildDeletion, buildUpdate } from '../support/TestClient.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';
import { createActors } from './actors.js';
import { ENTITY_TABLE } from './entityTable.js';
import { CROSS_SITE_REFERENCES, REFERENCE_TABLE, TASK_LINK_ENTITIES } from './referenceTable.js';

const server = setUpTestServer();

function listIdPaths(field, path) {
  if (field.items) return listIdPaths(field.items, path);
  if (!field.properties) return field.format === 'uuid' ? [path] : [];
  return Object.entries(field.properties).flatMap(([name, child]) =>
    listIdPaths(child, `${path}.${name}`),
  );
}

async function createTargetId(target, team) {
  if (target === 'site') return team.site.id;
  if (target === 'photo') return uploadPhoto(team.supervisor);
  return (await createSample(target, team)).id;
}

test('every ID field of every entity has a row', () => {
  const idPaths = Object.entries(ENTITIES).flatMap(([entity, { fields }]) =>
    listIdPaths({ properties: fields }, entity),
  );

  const coveredPaths = [
    ...Object.entries(REFERENCE_TABLE).flatMap(([entity, references]) =>
      Object.keys(references).map((path) => `${entity}.${path}`),
    ),
    ...TASK_LINK_ENTITIES.flatMap((entity) => [
      `${entity}.taskLink.id`,
      `${entity}.taskLink.recurrenceId`,
    ]),
    'jha.crew.signedInMemberId',
    'injuryCase.incidentId',
  ];
  assert.deepEqual(idPaths.sort(), coveredPaths.sort());
});

describe('an ID in a payload', () => {
  const teams = {};
  before(async () => {
    teams.own = await createActors(server);
    teams.otherOrganization = await createActors(server);
    const { admin, otherSite: site, otherSiteSupervisor: supervisor } = teams.own;
    teams.otherSite = { admin, site, supervisor, author: supervisor };
  });

  for (const [entity, references] of Object.entries(REFERENCE_TABLE)) {
    const row = ENTITY_TABLE.find((candidate) => candidate.entity === entity);
    const operation = row.create.length > 0 ? 'create' : 'update';
    const writerName = row[operation].includes('supervisor') ? 'supervisor' : 'admin';

    async function isAccepted(values) {
      const item =
        operation === 'create'
          ? await buildSampleCreation(entity, teams.own, values)
          : buildUpdate(entity, await createSample(entity, teams.own), values);
      return (await teams.own[writerName].push(item)).status === 200;
    }

    for (const [path, reference] of Object.entries(references)) {
      const [target, buildValues = (id) => ({ [path]: id })] = [reference].flat();

      test(`${entity}.${path} names only a ${target} within the member's reach`, async () => {
        const outcomes = {};
        for (const [name, team] of Object.entries(teams)) {
          outcomes[name] = await isAccepted(buildValues(await createTargetId(target, team)));
        }

        assert.deepEqual(outcomes, {
          own: true,
          otherOrganization: false,
          otherSite: writerName === 'admin' || CROSS_SITE_REFERENCES.includes(`${entity}.${path}`),
        });
      });
    }
  }

  const TASK_FINDERS = {
    stored: (task) => task,
    upcoming: (task) => expandRecurrence({ ...task, id: task.recurrenceId }, '2027-01-18'),
  };

  for (const entity of TASK_LINK_ENTITIES) {
    for (const [kind, findTask] of Object.entries(TASK_FINDERS)) {
      test(`${entity}.taskLink completes only a ${kind} task within the member's reach`, async () => {
        const outcomes = {};
        for (const [name, team] of Object.entries(teams)) {
          const values = { type: entity, repeatWeekly: true };
          const task = findTask(await createSample('safetyTask', team, values));
          await createSample(entity, teams.own, { taskLink: createTaskLink(task) });
          const tasks = await team.admin.listRecords('safetyTask');
          outcomes[name] = tasks.some(({ id, status }) => id === task.id && status === 'done');
        }

        assert.deepEqual(outcomes, { own: true, otherOrganization: false, otherSite: false });
      });
    }
  }

  test('jha.crew.signedInMemberId is replaced by the author', async () => {
    const signedInMemberId = teams.otherOrganization.admin.member.id;
    const crew = [{ name: 'Lee Chen', signedAt: START_TIME, signedInMemberId }];

    const jha = await createSample('jha', teams.own, { crew });

    assert.equal(jha.crew[0].signedInMemberId, teams.own.author.member.id);
  });

  test("injuryCase.incidentId leaves another organization's injury history unchanged", async () => {
    const { own, otherOrganization: team } = teams;
    const incident = await createSample('incident', team);
    const input = await buildRouteInput('POST /ai/predict', team);
    const getPrediction = async () =>
      (await sendRequest(team.admin, 'POST /ai/predict', input)).body;
    const prediction = await getPrediction();

    await createSample('injuryCase', own, { incidentId: incident.id, isWorkRelated: false });

    assert.deepEqual(await getPrediction(), prediction);
  });

  test("a removed task's ID does not reach its recurrence at another site", async () => {
    const { otherSite, own } = teams;
    const task = await createSample('safetyTask', otherSite, { repeatWeekly: true });
    await otherSite.supervisor.pushAccepted(buildDeletion('safetyTask', task));
    const item = await buildSampleCreation('safetyTask', own, { repeatWeekly: true });

    const { status } = await own.supervisor.push({ ...item, recordId: task.id });

    assert.equal(status, 403);
  });
});
