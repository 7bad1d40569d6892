import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Key } from '@/components/ui/Key';
import { useOpenEntry } from '@/hooks/useNavigationActions';
import { spacing } from '@/theme/metrics';
import type { IconName } from '@/types/icon';

interface RevealKeysProps {
  creatureId: number;
  continueText: string;
  continueIcon: IconName;
  onContinue: () => void;
}

/** The two keys after a reveal, for a row: one opens the entry and one continues the game. */
export function RevealKeys({ creatureId, continueText, continueIcon, onContinue }: RevealKeysProps): ReactElement {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  return (
    <>
      <Key
        tone="dark"
        text={t('games.openEntry')}
        accessibilityLabel={t('games.openEntry')}
        onPress={() => openEntry(creatureId)}
        style={keyRowStyles.secondaryKey}
      />
      <Key
        tone="primary"
        icon={continueIcon}
        text={continueText}
        accessibilityLabel={continueText}
        onPress={onContinue}
        style={keyRowStyles.primaryKey}
      />
    </>
  );
}

/** The bottom row of keys in both games. */
export const keyRowStyles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', gap: spacing.sm },
  secondaryKey: { flex: 2 },
  primaryKey: { flex: 3 },
});
