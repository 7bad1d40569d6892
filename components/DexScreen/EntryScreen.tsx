import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FavouriteButton } from '@/components/DexScreen/FavouriteButton';
import { PowerOnOverlay } from '@/components/DexScreen/PowerOnOverlay';
import { CreatureScreen } from '@/components/ui/CreatureScreen';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCurrentCreature } from '@/hooks/useSettings';
import { openAdjacentEntry } from '@/redux/dex/thunks';

const SWIPE_START_DISTANCE = 16;
const SWIPE_DISTANCE = 40;

/** The current entry on the main screen. Swiping left opens the next one, and right the previous one. */
export function EntryScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const creature = useDeferredValue(useCurrentCreature());
  const swipeGesture = Gesture.Pan()
    .withTestId('entry-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) dispatch(openAdjacentEntry(translationX < 0 ? 1 : -1));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.screen}>
        <CreatureScreen creature={creature} action={<FavouriteButton creature={creature} />} />
        <PowerOnOverlay />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
