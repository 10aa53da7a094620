import type { RuleRefusal } from './command';

/** The refusal for a stand that a colleague deleted while a tool was open on it. */
export function standGone(id: string): RuleRefusal {
  return {
    type: 'violation',
    violation: { rule: 'parentMissing', entityId: id, parent: { entity: 'stand', id } },
  };
}
