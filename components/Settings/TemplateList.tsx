import { router } from 'expo-router';
import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/Card/ActionRow';
import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { useTexts } from '@/hooks/useTexts';
import { useSettingsStore } from '@/store/SettingsStore';

export function TemplateList(): ReactElement {
  const texts = useTexts().notes;
  const templates = useSettingsStore((settings) => settings.noteTemplates);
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
      <ActionRow label={texts.addTemplate} onPress={() => router.push('/template')} />
    </Group>
  );
}
