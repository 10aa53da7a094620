import type { TDocumentDefinitions } from 'pdfmake/interfaces';

import { colors } from '@/constants/theme';
import { CATALOGUE, type Language } from '@/constants/translations/catalogue';
import { listStandsOf } from '@/domain/stand-list/listed-stand';
import { summarisePlan } from '@/domain/summary/summarise-plan';
import type { LoadedPlan } from '@/server/export/load-plan';
import { createFormat } from '@/utils/create-format';
import { wordSummary } from '@/utils/word-summary';

import { writeSummaryChapter, writeTitlePage } from './front-chapters';
import { writeMapChapter } from './map-chapter';
import { MARGIN, type Printing } from './page';
import { writeStandChapter } from './stand-chapter';
import { loadPdfmake, splitByTypeface, withTypefaces } from './typefaces';
import { writeYearsChapter } from './years-chapter';

/** The plan as its owner reads it. Every figure comes from the code that the screens use. */
export function writeDocument(loaded: LoadedPlan, language: Language): TDocumentDefinitions {
  const [texts, format] = [CATALOGUE[language], createFormat(language, true)];
  const today = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Stockholm' });
  const listed = listStandsOf(loaded.records);
  const printing: Printing = { ...loaded, texts, format, listed, today };
  const summary = wordSummary(summarisePlan(listed), texts, format);
  const title = `${texts.handover.pdf.title}: ${loaded.plan.name}`;

  return {
    info: { title },
    language,
    pageSize: 'A4',
    pageOrientation: 'landscape',
    pageMargins: [MARGIN, MARGIN, MARGIN, MARGIN],
    defaultStyle: { fontSize: 8.5, color: colors.text },
    footer: (page, count) =>
      page === 1
        ? []
        : {
            margin: [MARGIN, 10],
            fontSize: 7.5,
            color: colors.mutedText,
            columns: [
              { text: splitByTypeface(`${title}, ${today}`) },
              { text: `${page} / ${count}`, width: 60, alignment: 'right' },
            ],
          },
    content: withTypefaces([
      ...writeTitlePage(printing),
      ...writeMapChapter(printing),
      ...writeSummaryChapter(summary, printing),
      ...writeStandChapter(printing),
      ...writeYearsChapter(summary, printing),
    ]),
  };
}

export function exportPdf(loaded: LoadedPlan, language: Language): Promise<Uint8Array> {
  return loadPdfmake().createPdf(writeDocument(loaded, language)).getBuffer();
}
