const STAT_COLOR_STEPS = [
  { minValue: 130, color: '#1C8FEA' },
  { minValue: 100, color: '#2FB67C' },
  { minValue: 80, color: '#8CC63F' },
  { minValue: 50, color: '#F7B731' },
] as const;
const LOW_STAT_COLOR = '#F2703F';

export function getStatColor(value: number): string {
  return STAT_COLOR_STEPS.find((step) => value >= step.minValue)?.color ?? LOW_STAT_COLOR;
}
