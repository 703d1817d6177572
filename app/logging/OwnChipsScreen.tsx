import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { Section, SettingsRow } from '@/components/common/SettingsRow';
import { OwnChipDialog } from '@/components/logging/OwnChipDialog';
import type { OwnList } from '@/domain/logging/ownChips';
import { useSettings } from '@/stores/diary/settings';
import { OWN_LIST_WORDS } from '@/wording/logging';

export function OwnChipsScreen(): ReactElement {
  const settings = useSettings((state) => state.settings);
  const [edited, setEdited] = useState<{ list: OwnList; chip: string }>();
  const lists = (Object.keys(OWN_LIST_WORDS) as OwnList[]).filter((list) => settings[list].length > 0);
  return (
    <Screen title="Your own chips">
      {lists.length === 0 && (
        <EmptyState
          icon="pricetags-outline"
          title="None yet"
          hint="Symptoms, triggers, signs and daily factors that you add with “Your own” are listed here."
        />
      )}
      {lists.map((list) => (
        <Section key={list} title={OWN_LIST_WORDS[list].title}>
          {settings[list].map((chip) => (
            <SettingsRow
              key={chip}
              icon="create-outline"
              title={chip}
              onPress={() => setEdited({ list, chip })}
            />
          ))}
        </Section>
      ))}
      {edited && <OwnChipDialog {...edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
