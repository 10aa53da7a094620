import pick from 'lodash/pick';

import { FIELD_TABLES, findFieldSpec } from './field-tables';

it('gives a name the same meaning in every table', () => {
  const meaning = (spec) => pick(spec, 'kind', 'unit', 'names', 'usualMax');
  for (const [name, spec] of Object.values(FIELD_TABLES).flatMap(Object.entries))
    expect([name, meaning(spec)]).toEqual([name, meaning(findFieldSpec(name))]);
});
