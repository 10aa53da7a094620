import { matchColumns } from './columns';
import { readCells } from './read-cells';
import { readProposal } from './read-proposal';

function read(cells) {
  const properties = { AVDNR: '1', ...cells };
  const row = readCells(properties, matchColumns(Object.keys(properties), []));
  return { ...readProposal(row), problems: row.problems };
}

it('counts a follow-up’s years from the first treatment', () => {
  const cells = {
    ÅTGÄRD1: ' RÖJNING ',
    NÄR1: 2027,
    ÅTGÄRD_2: 'Gallring',
    NÄR_2: '2039',
    UTTAG_2: '35%',
  };
  expect(read(cells)).toMatchObject({
    doubts: [],
    treatment: {
      category: 'preCommercialThinning',
      plannedYear: 2027,
      followUps: [{ category: 'thinning', yearsAfter: 12, removalPct: 35 }],
    },
  });
});

it('has the planner look at a follow-up whose time cannot be worked out', () => {
  const { doubts } = read({
    ÅTGÄRD: 'Gallring',
    NÄR: 'Snarast',
    ÅTGÄRD2: 'Slutavverkning',
    NÄR2: 2040,
  });
  expect(doubts).toMatchObject([{ en: expect.stringContaining('"Slutavverkning" (2040)') }]);
});

it('keeps in the comment what no field holds', () => {
  expect(
    read({ ÅTGÄRD: 'Gallring', NÄR: '2027–2031', ÅTGÄRD2: 'Dikning', NÄR2: 2028 }).treatment,
  ).toMatchObject({
    plannedYear: 2027,
    comment: 'Gallring, 2027–2031; Dikning',
    followUps: [{ category: 'other', yearsAfter: 1 }],
  });
});

it('never puts "No action" beside work', () => {
  const { treatment } = read({
    ÅTGÄRD: 'Ingen åtgärd',
    ÅTGÄRD2: 'Gallring',
    ÅTGÄRD3: 'ingen åtgärd',
  });
  expect([treatment.category, treatment.followUps]).toEqual(['thinning', undefined]);
});

it.each([
  [0.3, /could be a fraction/],
  [240, /must be from 0 to 100/],
])('stops at a removal of %s', (UTTAG, message) => {
  expect(read({ ÅTGÄRD: 'Gallring', UTTAG }).problems).toEqual([expect.stringMatching(message)]);
});
