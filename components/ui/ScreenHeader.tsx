import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBackAfterPress } from '@/hooks/useNavigationActions';
import { useCasePalette } from '@/hooks/useSettings';
import { spacing } from '@/theme/metrics';

interface ScreenHeaderProps {
  title: string;
  /** `IconButton`s at the trailing edge. */
  actions?: ReactNode;
  onBack?: () => void;
}

/** The back arrow and title on the case. Its parent supplies the safe area and the edge padding. */
export function ScreenHeader({ title, actions, onBack = navigateBackAfterPress }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const palette = useCasePalette();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" accessibilityLabel={t('common.back')} onPress={onBack} />
      <AppText
        variant="title"
        color={palette.text}
        role="heading"
        numberOfLines={1}
        maxFontScale={1.1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.sm },
  title: { flex: 1, marginLeft: spacing.xs },
});
