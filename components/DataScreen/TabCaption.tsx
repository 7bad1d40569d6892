import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/theme/colors';

export function TabCaption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color={colors.textSecondary}>
      {text}
    </AppText>
  );
}
