import { getDeviceLayout } from '@/domain/deviceLayout';
import { getLidLayout } from '@/domain/lidLayout';

const PHONE = { width: 390, height: 844 };
const UNFOLDED = { width: 848, height: 740 };
const INSETS = { top: 40, left: 0 };

function createVerticalFold(x, width = 0) {
  return { orientation: 'vertical', bounds: { x, y: 0, width, height: UNFOLDED.height } };
}

describe('getDeviceLayout', () => {
  it('stacks the halves on a portrait phone', () => {
    expect(getDeviceLayout(PHONE, null)).toMatchObject({ isSideBySide: false, regions: null });
  });

  it('puts the halves side by side in landscape', () => {
    expect(getDeviceLayout({ width: 844, height: 390 }, null).isSideBySide).toBe(true);
  });

  it('centres the hinge on an off-centre fold', () => {
    const { hinge } = getDeviceLayout(UNFOLDED, createVerticalFold(380)).regions;

    expect(hinge.x + hinge.width / 2).toBe(380);
  });

  it('widens the hinge to cover a gap between two displays', () => {
    expect(getDeviceLayout(UNFOLDED, createVerticalFold(407, 34)).regions.hinge).toMatchObject({ x: 407, width: 34 });
  });

  it('stacks the halves at a horizontal fold in a wide window', () => {
    const fold = { orientation: 'horizontal', bounds: { x: 0, y: 370, width: 848, height: 0 } };

    expect(getDeviceLayout(UNFOLDED, fold)).toMatchObject({ isSideBySide: false, isFolded: true });
  });

  it('ignores a fold near the edge of the window', () => {
    expect(getDeviceLayout(UNFOLDED, createVerticalFold(800)).isFolded).toBe(false);
  });
});

describe('getLidLayout', () => {
  it('centres the lens on the cut-out', () => {
    expect(getLidLayout(PHONE, INSETS, { x: 186, y: 14, width: 18, height: 18 }).lens).toMatchObject({
      centerX: 195,
      centerY: 23,
    });
  });

  it('centres the lens on the inner end of a cut-out that reaches the edge', () => {
    expect(getLidLayout(PHONE, INSETS, { x: 186, y: 0, width: 18, height: 32 }).lens.centerY).toBe(23);
  });

  it('moves the lights aside for a cut-out in the left corner', () => {
    const { lens, lights } = getLidLayout(PHONE, INSETS, { x: 30, y: 14, width: 18, height: 18 });

    expect(lights.x).toBeGreaterThan(lens.centerX + lens.size / 2);
  });
});
