import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PLUS_STAR_ART } from '@/assets/badges';
import type { PlusFeature } from '@/components/PlusScreen/UnlockPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { PixelArtImage } from '@/components/ui/PixelArtImage';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { openPlusScreen } from '@/hooks/usePlus';

/** The short unlock prompt, for a panel inside another screen. */
export function UnlockPanel({ feature }: { feature: PlusFeature }): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetScrollView>
      <EmptyState
        picture={<PixelArtImage art={PLUS_STAR_ART} size={72} />}
        title={t(`plus.headlines.${feature}`)}
        message={t(feature === 'encounters' ? 'plus.coverage' : 'plus.tagline')}
        action={{ text: t('plus.unlock'), onPress: openPlusScreen }}
      />
    </SheetScrollView>
  );
}
