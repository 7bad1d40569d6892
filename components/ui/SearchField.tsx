import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useCasePalette } from '@/hooks/useSettings';
import { colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';
import { fontFamilies, MAX_FONT_SCALE } from '@/theme/typography';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  ref?: Ref<TextInput>;
}

/** The longest name has 14 characters. */
const MAX_QUERY_LENGTH = 60;

export function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { seam } = useCasePalette();
  return (
    <View style={[searchFieldStyles.field, { borderColor: seam }]}>
      <Icon name="magnify" size={22} color={colors.textSecondary} />
      <TextInput
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        disableFullscreenUI
        style={searchFieldStyles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color={colors.textSecondary}
          accessibilityLabel={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

export const searchFieldStyles = StyleSheet.create({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 2,
    borderRadius: radii.display + 2,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fontFamilies.bold,
    fontSize: 17,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
