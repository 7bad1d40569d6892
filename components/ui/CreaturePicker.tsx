import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { searchCreatures } from '@/catalog/search';
import { AppModal } from '@/components/ui/AppModal';
import { SearchField } from '@/components/ui/SearchField';
import { SearchResults } from '@/components/ui/SearchResults';
import { SearchSheetScreen } from '@/components/ui/SearchSheetScreen';

interface CreaturePickerProps {
  title: string;
  onSelect: (creatureId: number) => void;
  onClose: () => void;
}

/** Full-screen search by name or number, shown while mounted. The keyboard's search key picks the first result. */
export function CreaturePicker({ title, onSelect, onClose }: CreaturePickerProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const listedQuery = useDeferredValue(query).trim();
  const results = useMemo(() => (listedQuery === '' ? null : searchCreatures(listedQuery)), [listedQuery]);

  function handleSubmit(): void {
    const [firstResult] = query.trim() === '' ? [] : searchCreatures(query, { limit: 1 });
    if (firstResult) onSelect(firstResult.id);
  }

  const field = (
    <SearchField
      ref={inputRef}
      label={t('search.placeholder')}
      value={query}
      onChangeText={setQuery}
      onSubmitEditing={handleSubmit}
    />
  );

  return (
    // Android opens no keyboard for `autoFocus` in a modal, whose window does not have focus yet.
    <AppModal accessibilityLabel={title} onClose={onClose} onShow={() => inputRef.current?.focus()}>
      <SearchSheetScreen title={title} onBack={onClose} searchField={field}>
        <SearchResults results={results} onSelect={onSelect} />
      </SearchSheetScreen>
    </AppModal>
  );
}
