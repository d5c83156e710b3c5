import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 1600, numRuns: 300 };

/** Takes the arguments of fc.property, and checks the property with a fixed seed. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}
