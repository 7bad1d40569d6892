import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BenefitList } from '@/components/PlusScreen/BenefitList';
import { PlusHero } from '@/components/PlusScreen/PlusHero';
import { PurchaseActions } from '@/components/PlusScreen/PurchaseActions';
import { ActionButton } from '@/components/ui/ActionButton';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { useDeviceLayout } from '@/hooks/useDeviceLayout';
import { navigateBack } from '@/hooks/useNavigationActions';
import { useHasPlus } from '@/hooks/usePlus';
import { useSheetContentStyle } from '@/hooks/useSheetContentStyle';
import { spacing } from '@/theme/metrics';

export type PlusFeature = 'tracker' | 'trophies' | 'team' | 'favourites' | 'encounters';

/** The sheet that sells Plus, or confirms that it is owned. In portrait its actions stay in view below the list. */
export function UnlockPrompt({ feature }: { feature: PlusFeature }): ReactElement {
  const { t } = useTranslation();
  const hasPlus = useHasPlus();
  const { isSideBySide } = useDeviceLayout();
  const footerStyle = useSheetContentStyle();
  const actions = hasPlus ? <ActionButton text={t('plus.continue')} onPress={navigateBack} /> : <PurchaseActions />;
  const hero = (
    <PlusHero
      title={t(hasPlus ? 'plus.ownedTitle' : `plus.headlines.${feature}`)}
      message={t(hasPlus ? 'plus.ownedMessage' : 'plus.tagline')}
    />
  );

  return (
    <>
      <SheetScrollView>
        <View style={styles.content}>
          <ColumnPair
            first={
              <>
                {hero}
                {isSideBySide && actions}
              </>
            }
            second={<BenefitList />}
          />
        </View>
      </SheetScrollView>
      {!isSideBySide && <View style={[footerStyle, styles.footer]}>{actions}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  footer: { paddingTop: spacing.sm, marginBottom: -spacing.sm },
});
