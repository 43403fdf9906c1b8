/** Returns the name and address that a form prints for `sites`. */
export function describeEstablishment(organization, sites) {
  const siteNames = sites.map(({ name }) => name).join(', ');
  return {
    'Establishment name': organization.name,
    [sites.length === 1 ? 'Site' : 'Sites']: siteNames,
    Address: (sites.length === 1 && sites[0].address) || organization.address,
  };
}

export const createFormName = (formTitle, year, sites) =>
  [formTitle, year, sites.length === 1 && sites[0].name].filter(Boolean).join(' - ');
