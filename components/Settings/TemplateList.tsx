import { router } from 'expo-router';
import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { colors } from '@/constants/theme';
import { useSettings } from '@/hooks/useSettings';
import { useTexts } from '@/hooks/useTexts';

export function TemplateList(): ReactElement {
  const texts = useTexts().notes;
  const templates = useSettings((settings) => settings.noteTemplates);
  return (
    <Group heading={texts.templates}>
      {templates.map(({ id, title, body }) => (
        <Row
          key={id}
          label={title}
          detail={truncate(body, { length: 80 })}
          onPress={() => router.push(`/template?id=${id}`)}
        />
      ))}
      <Row
        icon="add-circle-outline"
        label={texts.addTemplate}
        color={colors.accentText}
        trailing={null}
        onPress={() => router.push('/template')}
      />
    </Group>
  );
}
