const MAXIMUM_SUGGESTIONS_PER_STEP = 3;

/**
 * Suggests the hazards that a step's description names or that go with its activity, gravest first.
 * A type is suggested once in a job, and not for a step that lists it.
 *
 * @param {{id: string, namedTypes: object[], activityTypes: Set<object>}[]} steps
 * @param {{stepId?: string, types: object[]}[]} hazards A hazard with no `stepId` counts for every step.
 */
export function findMissingHazards(steps, hazards) {
  const suggestedTypes = new Set();
  return steps.flatMap(({ id, namedTypes, activityTypes }) => {
    const listedTypes = new Set(
      hazards.filter(({ stepId }) => !stepId || stepId === id).flatMap(({ types }) => types),
    );
    const isNamed = (type) => namedTypes.includes(type);
    const missingTypes = [...new Set([...namedTypes, ...activityTypes])]
      .filter((type) => !listedTypes.has(type) && !suggestedTypes.has(type))
      .sort((a, b) => isNamed(b) - isNamed(a) || b.severity - a.severity)
      .slice(0, MAXIMUM_SUGGESTIONS_PER_STEP);
    for (const type of missingTypes) suggestedTypes.add(type);
    return missingTypes.map((type) => ({ stepId: id, text: type.suggestion }));
  });
}
