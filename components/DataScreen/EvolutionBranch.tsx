import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StageCard } from '@/components/DataScreen/StageCard';
import type { StageContent } from '@/domain/dataTabs';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

const INDENT = 26;
const LINE_OFFSET = 13;
const LINE_WIDTH = 2;
/** From the top of a child's gap to the middle of its sprite. */
const ELBOW_HEIGHT = 46;

/** A stage and, indented and joined to it by lines, the stages that it evolves into. */
export function EvolutionBranch({ stage }: { stage: StageContent }): ReactElement {
  return (
    <View>
      <StageCard stage={stage} />
      {stage.children.map((child, index) => (
        <View key={child.creatureId} style={styles.child}>
          {index < stage.children.length - 1 && <View style={styles.trunk} />}
          <View style={styles.elbow} />
          <EvolutionBranch stage={child} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  child: { paddingLeft: INDENT, paddingTop: spacing.sm },
  trunk: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: LINE_OFFSET,
    width: LINE_WIDTH,
    backgroundColor: colors.borderStrong,
  },
  elbow: {
    position: 'absolute',
    top: 0,
    left: LINE_OFFSET,
    width: INDENT - LINE_OFFSET,
    height: ELBOW_HEIGHT,
    borderLeftWidth: LINE_WIDTH,
    borderBottomWidth: LINE_WIDTH,
    borderBottomLeftRadius: spacing.sm,
    borderColor: colors.borderStrong,
  },
});
