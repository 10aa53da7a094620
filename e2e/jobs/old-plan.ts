export const YEAR = new Date().getFullYear();

function describeForest({ ageYears, volumeM3ha }, isSetAside) {
  if (isSetAside) return { HKL: 'S3', MÅLKLASS: 'NO', TILLVÄXT: '2,0', ÅTGÄRD: 'Ingen åtgärd' };
  if (ageYears < 8) return { HKL: 'R1', TILLVÄXT: '2,5', ÅTGÄRD: 'Röjning', NÄR: YEAR + 1 };
  if (ageYears < 25) return { HKL: 'R2', TILLVÄXT: '6,0', ÅTGÄRD: 'Gallring', NÄR: YEAR + 2 };
  if (ageYears < 70 || volumeM3ha < 150)
    return { HKL: 'G1', TILLVÄXT: '5,0', ÅTGÄRD: 'gallring', NÄR: YEAR - 5, UTTAG: '30 %' };
  const felling = { ÅTGÄRD: 'Föryngringsavverkning', NÄR: '1', UTTAG: 95 };
  return { HKL: 'S2', TILLVÄXT: '4,0', ...felling, ÅTGÄRD2: 'Markberedning' };
}

/** A stand map with figures, as a plan of ten years ago. Every fifth old stand is set aside. */
export function makeOldPlan(features) {
  const isSetAside = ({ ageYears, number }) => ageYears >= 70 && number % 5 === 0;
  return {
    type: 'FeatureCollection',
    features: features.map(({ properties, geometry }) => ({
      type: 'Feature',
      geometry,
      properties: {
        ...properties,
        INVÅR: YEAR - 10,
        SI: properties.spruce > properties.pine ? 'G26' : 'T22',
        MÅLKLASS: 'PG',
        ...describeForest(properties, isSetAside(properties)),
      },
    })),
  };
}
