import { getSiteHoursId } from '../../domain/entities/siteHours';
import { buildIncident } from '../support/builders';
import { createTeam } from '../support/createTeam';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

export const ESTABLISHMENT = {
  address: '1400 Foundry Road, Joliet, IL 60431',
  industryDescription: 'Commercial construction',
  naicsCode: '236220',
};

export function createOshaTeam() {
  const team = createTeam();
  team.updateRecord('organization', team.organization.id, {
    ...ESTABLISHMENT,
    isOshaEnabled: true,
  });
  return team;
}

export const addCase = (team, values) =>
  team.addRecord('injuryCase', {
    siteId: team.site.id,
    employeeName: 'Rosa Peñaloza',
    jobTitle: 'Mason',
    injuryDate: '2027-01-11',
    location: 'Loading dock',
    description: 'Cut to the left palm',
    isEmployee: true,
    isWorkRelated: true,
    isNewCase: true,
    treatments: ['stitches'],
    ...values,
  });

export function addHours(team, hours, site = team.site) {
  const month = '2027-01-01';
  const id = getSiteHoursId(site.id, month);
  return team.addRecord('siteHours', { id, siteId: site.id, month, hours, averageEmployees: 500 });
}

export const addInjury = (team, values, now) =>
  team.addRecord(
    'incident',
    buildIncident(team.site, { type: 'injury', peopleInvolved: ['Lee Chen'], ...values }),
    { member: team.worker, now },
  );

export async function openRoute(team, route, params, role = 'admin') {
  const app = await renderApp({ team, role });
  await app.navigate(route, params);
  return app;
}

export const toText = (markup) => markup.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');

/** Presses a form's button and returns the text of the document that is shared. */
export async function shareForm(app, buttonName) {
  await press(buttonName);
  return toText(app.phone.services.sharePdf.mock.lastCall[0].content);
}
