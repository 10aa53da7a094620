import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/Card/Card';
import { DateInput } from '@/components/Date/DateInput';
import { TableField } from '@/components/Form/TableField';
import { TextField } from '@/components/Form/TextField';
import { Labelled } from '@/components/Input/Labelled';
import { useFormat, useTexts } from '@/hooks/useTexts';

const EARLIEST_DAY = new Date(1900, 0, 1);

export function DetailsCard(): ReactElement {
  const { fields } = useTexts().terms;
  const format = useFormat();
  const {
    field: { value: takenAt, onChange },
  } = useController({ name: 'takenAt' });

  // The time of day stays, since it orders the stand's plots.
  function moveTo(day: Date): void {
    const moved = new Date(takenAt);
    moved.setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
    onChange(moved.toISOString());
  }

  return (
    <Card>
      <TableField name="radiusM" />
      <Labelled label={fields.takenAt}>
        <DateInput
          label={fields.takenAt}
          text={format.date(takenAt)}
          value={new Date(takenAt)}
          minimumDate={EARLIEST_DAY}
          maximumDate={dayjs().endOf('day').toDate()}
          onChange={moveTo}
        />
      </Labelled>
      <TextField name="note" label={fields.note} multiline />
    </Card>
  );
}
