/** Input limits shared by the forms and the server. The guide page of each feature states its own. */
export const LIMITS = {
  nameLength: 120,
  titleLength: 200,
  sentenceLength: 500,
  paragraphLength: 5000,
  emailLength: 254,
  stepsPerJha: 50,
  hazardsPerStep: 20,
  controlsPerHazard: 20,
  crewPerJha: 100,
  peoplePerIncident: 50,
  absencesPerCase: 20,
  employeesPerSite: 100_000,
  sitesPerMember: 500,
  passkeysPerUser: 20,
  itemsPerChecklist: 100,
  inspectionIntervalDays: 3650,
  itemsPerTaskChecklist: 50,
  photosPerRecord: 5,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  recordLength: 200_000,
  importRows: 20_000,
  importBytes: 5 * 1024 * 1024,
  itemsPerPush: 500,
  replacedItemsPerItem: 20,
  pushBytes: 5 * 1024 * 1024,
};

/** Days that a phone keeps a closed record after its last change. */
export const RETENTION_DAYS = 90;
