import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { Row } from '@/components/Card/Row';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { lineSvg } from '@/constants/line-looks';
import { sizes } from '@/constants/theme';
import type { Editor } from '@/domain/editor/editor';
import { withLineKind, type LineTool } from '@/domain/editor/tools/line';
import { isRecording } from '@/domain/editor/walk';
import { LINE_KINDS } from '@/domain/schema/plan-line';
import { useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';
import { choose } from '@/store/QuestionStore';

interface Props {
  readonly editor: Editor<LineTool>;
}

/** A saved line's kind is changed in its form. */
export function LineOptions({ editor }: Props): ReactElement | null {
  const { terms, lines } = useTexts();
  const { tool } = editor;
  if (isRecording(editor)) return null;

  async function chooseKind(): Promise<void> {
    const kind = await choose({ title: lines.whichKind }, [
      ...LINE_KINDS.map((value) => ({
        value,
        label: terms.lineKinds[value],
        svg: lineSvg(value, sizes.target),
      })),
      { value: undefined, tone: 'grey' },
    ]);
    if (kind && kind !== tool.lineKind) dispatch({ type: 'step', tool: withLineKind(tool, kind) });
  }

  return (
    <>
      {!tool.lineId && (
        <Row
          label={`${terms.fields.kind}: ${terms.lineKinds[tool.lineKind]}`}
          leading={
            <SvgXml xml={lineSvg(tool.lineKind, sizes.target)} width={sizes.target} height={24} />
          }
          onPress={chooseKind}
        />
      )}
      {(tool.lineKind === 'propertyBoundary' || tool.isClosed) && (
        <SwitchRow
          label={lines.closed}
          value={tool.isClosed}
          onChange={(isClosed) =>
            dispatch({ type: 'step', tool: { ...tool, isClosed, edited: true } })
          }
        />
      )}
    </>
  );
}
