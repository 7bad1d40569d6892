import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SettingLabel } from '@/components/SettingsScreen/SettingLabel';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';

interface SegmentedSettingProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedSetting<Value extends string>({
  label,
  ...controlProps
}: SegmentedSettingProps<Value>): ReactElement {
  return (
    <View>
      <SettingLabel text={label} />
      <SegmentedControl accessibilityLabel={label} {...controlProps} />
    </View>
  );
}
