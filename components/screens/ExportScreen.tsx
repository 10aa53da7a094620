import { useState, type ReactElement } from 'react';

import { Group } from '@/components/Card/Group';
import { Row } from '@/components/Card/Row';
import { Notice } from '@/components/Feedback/Notice';
import { Chips } from '@/components/Input/Chips';
import { Labelled } from '@/components/Input/Labelled';
import { Screen } from '@/components/Layout/Screen';
import { Icon } from '@/components/Text/Icon';
import { LANGUAGES } from '@/constants/translations/catalogue';
import { EXPORT_FORMATS } from '@/domain/schema/export';
import type { Plan } from '@/domain/schema/plan';
import { useExport } from '@/hooks/useExport';
import { useOpenPlan, useQueueLength } from '@/hooks/usePlans';
import { useIsOffline } from '@/hooks/useSync';
import { useLanguage, useTexts } from '@/hooks/useTexts';

import { GoneScreen } from './GoneScreen';

function ExportChoices({ plan }: { readonly plan: Plan }): ReactElement {
  const texts = useTexts().handover;
  const isOffline = useIsOffline();
  const unsynced = useQueueLength(plan.id);
  const [lang, setLang] = useState(useLanguage());
  const { making, savedName, problem, start } = useExport(plan);
  return (
    <>
      <Group heading={plan.name}>
        {EXPORT_FORMATS.map((format) => (
          <Row
            key={format}
            label={texts.formats[format][0]}
            detail={making === format ? texts.working : texts.formats[format][1]}
            trailing={<Icon name="download-outline" />}
            onPress={() => start({ format, lang })}
          />
        ))}
      </Group>
      <Labelled label={texts.language}>
        <Chips label={texts.language} choices={LANGUAGES} selected={[lang]} onPress={setLang} />
      </Labelled>
      {isOffline && <Notice tone="warning" text={texts.offline} />}
      {unsynced > 0 && <Notice tone="warning" text={texts.unsynced(unsynced)} />}
      {savedName && <Notice tone="info" text={texts.done(savedName)} />}
      {problem && <Notice text={problem} />}
    </>
  );
}

export function ExportScreen(): ReactElement {
  const { handover } = useTexts();
  const plan = useOpenPlan()?.plan;
  if (!plan) return <GoneScreen />;
  return (
    <Screen subPage title={handover.export}>
      <ExportChoices plan={plan} />
    </Screen>
  );
}
