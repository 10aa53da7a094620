import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

const IDS = ['id', 'planId', 'standId', 'targetId', 'version', 'updatedBy', 'changedAt'];

/** A loaded plan as a tree with no ids, so that equal plans compare equal. */
export function comparablePlan({ plan, records }) {
  const childrenOf = (parentId) =>
    sortBy(
      records.childrenOfAnyKind(parentId).map(({ entity, record }) => ({
        entity,
        ...omit(record, IDS),
        children: childrenOf(record.id),
      })),
      (child) => JSON.stringify(sortBy(Object.entries(omit(child, 'children')), 0)),
    );
  return { ...omit(plan, IDS), children: childrenOf(plan.id) };
}
