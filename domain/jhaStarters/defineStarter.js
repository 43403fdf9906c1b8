/**
 * Builds a starter in the shape of a `jhaTemplate` record.
 *
 * @param {Record<string, [string, number, number, ...string[]][]>} hazardsByStep For each step's
 *   description, its hazards as `[text, likelihood, severity, ...controls]`. Ratings are before
 *   controls, and controls are in the order of the hierarchy.
 */
export function defineStarter({ id, name, industries }, hazardsByStep) {
  const steps = Object.entries(hazardsByStep).map(([description, hazards], order) => ({
    id: `step-${order}`,
    order,
    description,
    hazards: hazards.map(([text, likelihood, severity, ...controls], index) => ({
      id: `step-${order}-hazard-${index}`,
      text,
      likelihood,
      severity,
      controls,
      aiSuggested: false,
    })),
  }));
  return { id, name, industries, steps };
}
