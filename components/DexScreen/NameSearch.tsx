import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CreaturePicker } from '@/components/ui/CreaturePicker';
import { SearchButton } from '@/components/ui/SearchButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { entryOpened } from '@/redux/dex/slice';

export function NameSearch(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(creatureId: number): void {
    setIsOpen(false);
    dispatch(entryOpened(creatureId));
  }

  return (
    <>
      <SearchButton accessibilityLabel={t('dex.search')} onPress={() => setIsOpen(true)} style={styles.button} />
      {isOpen && <CreaturePicker title={t('search.title')} onSelect={handleSelect} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
