import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/Card/ActionRow';
import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { RefusalPill } from '@/components/Sync/RefusalPill';
import { nameOf } from '@/constants/translations/bilingual';
import { byLatestWork } from '@/domain/rules/completed-work';
import { useChildren } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { describeWork } from '@/utils/describe-treatment';

import { buildWorkHref } from './open-work';

/** What has been done in a stand, the latest first. */
export function CompletedWorkList({ standId }: { readonly standId: string }): ReactElement {
  const texts = useTexts();
  const { terms, work } = texts;
  const format = useFormat();
  const completed = byLatestWork(useChildren('completedTreatment', standId));
  return (
    <Group heading={work.heading}>
      {completed.map((each) => (
        <Row
          key={each.id}
          icon="checkmark-circle-outline"
          label={`${nameOf(terms.categories, each.category)} ${each.year}`}
          detail={[describeWork(each, texts, format), each.comment].join('\n').trim()}
          badge={<RefusalPill recordId={each.id} />}
          onPress={() => router.navigate(`/completed-work?id=${each.id}`)}
        />
      ))}
      <ActionRow label={work.add} onPress={() => router.navigate(buildWorkHref(standId))} />
    </Group>
  );
}
