import type { Texts } from '@/constants/translations/catalogue';
import type { TreatmentInput, TreatmentQuestion } from '@/domain/commands/save-treatment';
import { GOAL_CLASSES } from '@/domain/schema/stand';
import { ask, choose } from '@/store/QuestionStore';
import { describeTreatment, nameChain, nameTreatment } from '@/utils/describe-treatment';

const QUESTIONS = ['removeOthers', 'leaveNo', 'choosePlacement', 'lowerShares'];

export function isTreatmentQuestion(outcome: { type: string }): outcome is TreatmentQuestion {
  return QUESTIONS.includes(outcome.type);
}

function askGoalClass({ treatments }: Texts): Promise<TreatmentInput['goalClass']> {
  return choose<TreatmentInput['goalClass']>(
    { title: treatments.leaveNoTitle, message: treatments.leaveNoMessage },
    [
      ...GOAL_CLASSES.filter((value) => value !== 'NO').map((value) => ({
        value,
        label: treatments.changeGoalTo(value),
      })),
      { value: undefined, tone: 'grey' },
    ],
  );
}

function askPlacement(
  { others, placements }: Extract<TreatmentQuestion, { type: 'choosePlacement' }>,
  texts: Texts,
): Promise<TreatmentInput['placement']> {
  const { treatments } = texts;
  const nameHeld = (id: string): string =>
    nameTreatment(others.find((other) => other.id === id) ?? others[0], texts);
  const lacksOrder = placements.length < others.length * 2;
  return choose<TreatmentInput['placement']>(
    {
      title: treatments.placeTitle,
      message: [treatments.placeMessage, lacksOrder && treatments.placeLimited]
        .filter(Boolean)
        .join(' '),
    },
    [
      ...placements.map(({ order, heldId, joined }, index) => ({
        value: { order, heldId },
        label: treatments.placed[order](nameHeld(heldId)),
        detail: nameChain(joined, texts),
        tone: index === 0 ? ('primary' as const) : ('grey' as const),
      })),
      { value: 'apart', label: treatments.apart, detail: treatments.apartDetail, tone: 'grey' },
      { value: undefined, tone: 'grey' },
    ],
  );
}

/** Puts the command's question to the user. Answers with the input to save, if they agree. */
export async function askTreatmentQuestion(
  question: TreatmentQuestion,
  input: TreatmentInput,
  texts: Texts,
): Promise<TreatmentInput | undefined> {
  const { treatments, common } = texts;
  if (question.type === 'leaveNo') {
    const goalClass = await askGoalClass(texts);
    return goalClass ? { ...input, goalClass } : undefined;
  }
  if (question.type === 'choosePlacement') {
    const placement = await askPlacement(question, texts);
    return placement && { ...input, placement };
  }
  const { others } = question;

  if (question.type === 'removeOthers') {
    const addsNoAction = question.category === 'noAction';
    const agreed = await ask({
      title: addsNoAction ? treatments.removeOthersTitle : treatments.removeNoActionTitle,
      message: treatments.removeMessage,
      items: others.map((each) => `${nameChain(each, texts)} (${describeTreatment(each, texts)})`),
      confirmLabel: treatments.removeAndSave,
      destructive: true,
    });
    return agreed ? { ...input, mayRemove: others.map((other) => other.id) } : undefined;
  }

  const { ownPct, shares } = question.fit;
  const agreed = await ask({
    title: treatments.lowerTitle,
    message: treatments.lowerMessage(question.totalPct),
    items: [
      ...others.map(
        (other) =>
          `${nameTreatment(other, texts)}: ${common.percent(other.areaSharePct)} → ${common.percent(shares[other.id])}`,
      ),
      `${treatments.thisTreatment}: ${common.percent(ownPct)}`,
    ],
    confirmLabel: treatments.lowerAndSave,
  });
  const values = { ...input.values, areaSharePct: ownPct };
  return agreed ? ({ ...input, values, otherShares: shares } as TreatmentInput) : undefined;
}
