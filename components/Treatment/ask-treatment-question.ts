import type { Texts } from '@/constants/translations/catalogue';
import type { TreatmentInput, TreatmentQuestion } from '@/domain/commands/save-treatment';
import { ask } from '@/store/QuestionStore';
import { describeTreatment, nameTreatment } from '@/utils/describe-treatment';

/** Puts the command's question to the user. Answers with the input to save, if they agree. */
export async function askTreatmentQuestion(
  question: TreatmentQuestion,
  input: TreatmentInput,
  texts: Texts,
): Promise<TreatmentInput | undefined> {
  const { treatments, common } = texts;
  const { others } = question;

  if (question.type === 'removeOthers') {
    const addsNoAction = question.category === 'noAction';
    const agreed = await ask({
      title: addsNoAction ? treatments.removeOthersTitle : treatments.removeNoActionTitle,
      message: treatments.removeMessage,
      items: others.map(
        (each) => `${nameTreatment(each, texts)} (${describeTreatment(each, texts)})`,
      ),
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
