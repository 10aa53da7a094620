import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { colors } from '@/constants/theme';

import { Row } from './Row';

interface Props {
  readonly label: string;
  readonly icon?: IconName;
  readonly onPress: () => unknown;
}

/** A row that adds something or acts on its group, unlike those that show a record. */
export function ActionRow({ icon = 'add-circle-outline', ...row }: Props): ReactElement {
  return <Row {...row} icon={icon} color={colors.accentText} trailing={null} />;
}
