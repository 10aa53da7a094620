import { currentTexts } from '@/store/LanguageStore';
import { choose } from '@/store/QuestionStore';

/** A page cannot open the browser's settings, so it tells the way there. */
export async function openLocationSettings(): Promise<void> {
  const { location, common } = currentTexts();
  const prompt = { title: location.showSteps, message: location.browserSteps };
  await choose(prompt, [{ value: null, label: common.close }]);
}
