import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CreaturePicker } from '@/components/ui/CreaturePicker';
import { SearchButton } from '@/components/ui/SearchButton';

interface GuessFieldProps {
  isDisabled: boolean;
  onGuess: (creatureId: number) => void;
}

export function GuessField({ isDisabled, onGuess }: GuessFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(creatureId: number): void {
    setIsOpen(false);
    onGuess(creatureId);
  }

  return (
    <>
      <SearchButton
        accessibilityLabel={t('games.guess')}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && <CreaturePicker title={t('games.guess')} onSelect={handleSelect} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
