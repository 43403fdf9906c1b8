const MAXIMUM_SUGGESTIONS_PER_STEP = 3;

/**
 * Suggests the hazards that a step's description names, then those that go with its activity, gravest
 * first. A type that the job already lists, or that an earlier step got, is not suggested again.
 *
 * @param {{id: string, namedTypes: object[], activityTypes: Set<object>}[]} steps
 * @param {{types: object[]}[]} hazards
 */
export function findMissingHazards(steps, hazards) {
  const coveredTypes = new Set(hazards.flatMap(({ types }) => types));
  return steps.flatMap(({ id, namedTypes, activityTypes }) => {
    const isNamed = (type) => namedTypes.includes(type);
    const missingTypes = [...new Set([...namedTypes, ...activityTypes])]
      .filter((type) => !coveredTypes.has(type))
      .sort((left, right) => isNamed(right) - isNamed(left) || right.severity - left.severity)
      .slice(0, MAXIMUM_SUGGESTIONS_PER_STEP);
    for (const type of missingTypes) coveredTypes.add(type);
    return missingTypes.map((type) => ({ stepId: id, text: type.suggestion }));
  });
}
