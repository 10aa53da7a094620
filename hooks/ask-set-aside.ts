import type { Texts } from '@/constants/translations/catalogue';
import type { SetAsideAnswer, SetAsideQuestion } from '@/domain/commands/set-aside';
import { removesWood } from '@/domain/rules/treatment-steps';
import { GOAL_CLASSES } from '@/domain/schema/stand';
import { choose } from '@/store/QuestionStore';
import { nameSteps } from '@/utils/describe-treatment';

/** Asks whether NO or its fellings and thinnings give way. Undefined cancels the save. */
export function askSetAside(
  { kind, setAside, treatments: cuts }: SetAsideQuestion,
  texts: Texts,
): Promise<SetAsideAnswer | undefined> {
  const { treatments } = texts;
  const items = nameSteps(cuts, removesWood, texts);
  const removal = { value: { mayRemove: cuts.map(({ id }) => id) }, tone: 'danger' } as const;
  const cancel = { value: undefined, tone: 'grey' } as const;
  // The planner has only just chosen NO, so another class is no answer.
  if (kind === 'edit') {
    const prompt = { title: treatments.removeCutsTitle, message: treatments.removeCutsMessage };
    return choose({ ...prompt, items }, [cancel, { ...removal, label: treatments.removeAndSave }]);
  }
  return choose<SetAsideAnswer | undefined>(
    { title: treatments.meetsNoTitle(setAside.number), message: treatments.meetsNoMessage, items },
    [
      ...GOAL_CLASSES.filter((goalClass) => goalClass !== 'NO').map((goalClass) => ({
        value: { goalClass },
        label: treatments.changeGoalTo(goalClass),
      })),
      { ...removal, label: treatments.keepNo },
      cancel,
    ],
  );
}
