import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useLockedLabel } from '@/hooks/useLockedLabel';
import { useHasPlus, usePlusGuard } from '@/hooks/usePlus';
import { useLanguage } from '@/hooks/useSettings';
import { selectIsFavourite } from '@/redux/collection/slice';
import { toggleFavourite } from '@/redux/collection/thunks';
import { colors } from '@/theme/colors';
import { springConfig } from '@/theme/motion';
import type { Creature } from '@/types/creature';

const PULSE_SCALE = 1.35;
const PULSE_RISE_MS = 90;

export function FavouriteButton({ creature }: { creature: Creature }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = creature.names[useLanguage()];
  const hasPlus = useHasPlus();
  const runPaidAction = usePlusGuard();
  const getLockedLabel = useLockedLabel();
  const isFavourite = useAppSelector((state) => selectIsFavourite(state, creature.id)) && hasPlus;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const label = t(isFavourite ? 'collection.favourites.removeLabel' : 'collection.favourites.addLabel', { name });

  function handleToggle(): void {
    if (!isFavourite) {
      scale.set(withSequence(withTiming(PULSE_SCALE, { duration: PULSE_RISE_MS }), withSpring(1, springConfig)));
    }
    void dispatch(toggleFavourite(creature.id));
  }

  return (
    <Animated.View style={pulseStyle}>
      <IconButton
        icon={isFavourite ? 'heart' : 'heart-outline'}
        color={isFavourite ? colors.favourite : colors.textPrimary}
        accessibilityLabel={getLockedLabel(label, !hasPlus)}
        onPress={() => runPaidAction(handleToggle)}
      />
    </Animated.View>
  );
}
