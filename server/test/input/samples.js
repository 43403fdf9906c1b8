import assert from 'node:assert/strict';
import { ENTITY_NAMES } from '../../../domain/entities/index.js';
import { createSample } from '../support/sampleRecords.js';
import { createTeam } from '../support/team.js';

/** Links the samples, so that a change to one of them affects others. */
const LINK_BUILDERS = {
  inspection: ({ equipment }) => ({ equipmentId: equipment.id }),
  jhaSignature: ({ jha }) => ({ jhaId: jha.id }),
  hazard: ({ member }) => ({ ownerId: member.id }),
  investigationNote: ({ incident }) => ({ incidentId: incident.id }),
  controlAction: ({ hazard, member }) => ({ hazardId: hazard.id, assigneeId: member.id }),
  safetyTask: ({ member }) => ({ assigneeId: member.id, repeatWeekly: true }),
};

/** Returns a team with `samples`, one record of each entity. */
export async function createTeamWithSamples(server) {
  const team = await createTeam(server);
  team.author = team.worker;
  const samples = { site: team.site };
  for (const entity of ENTITY_NAMES) {
    samples[entity] ??= await createSample(entity, team, LINK_BUILDERS[entity]?.(samples));
  }
  return { ...team, samples };
}

/** Stored input must not break a later request either. */
export async function assertStillServes({ admin }) {
  for (const url of ['/sync', '/insights?period=year']) {
    const { status, body } = await admin.get(url);
    assert.ok(status < 500, `GET ${url} returned ${status}: ${body.message}`);
  }
}
