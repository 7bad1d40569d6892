import { foldModule, type NativeFoldState } from '@/modules/fold';
import type { FoldSensor } from '@/services/foldSensor';
import { createNativeFoldSensor } from '@/services/nativeFoldSensor';

jest.mock('@/modules/fold', () => ({ foldModule: { addListener: jest.fn(), setOuterDisplayLit: jest.fn() } }));

const nativeModule = jest.mocked(foldModule);
const VERTICAL_BOUNDS = { x: 424, y: 0, width: 0, height: 740 };

function emitState(state: Partial<NativeFoldState>): void {
  nativeModule.addListener.mock.lastCall?.[1]({ hasHingeSensor: false, cutouts: [], coversDisplay: true, ...state });
}

describe('createNativeFoldSensor', () => {
  let sensor: FoldSensor;

  beforeEach(() => {
    sensor = createNativeFoldSensor();
  });

  it('reports no posture on a phone without a hinge', () => {
    emitState({});

    expect(sensor.getReading()).toEqual({ fold: null, cutout: null, hingeAngle: null, platformPosture: null });
  });

  it('passes on the angle and status of the hinge', () => {
    emitState({ hasHingeSensor: true, hingeAngle: 95, hingeStatus: 'halfOpen', foldBounds: VERTICAL_BOUNDS });

    expect(sensor.getReading()).toMatchObject({ hingeAngle: 95, platformPosture: 'halfOpen' });
  });

  it.each([
    ['vertical', VERTICAL_BOUNDS],
    ['horizontal', { x: 0, y: 420, width: 360, height: 40 }],
  ])('derives a %s fold from its bounds', (orientation, bounds) => {
    emitState({ hingeStatus: 'flat', foldBounds: bounds });

    expect(sensor.getReading().fold).toEqual({ orientation, bounds });
  });

  it('reports closed when a device with a hinge sensor has no fold', () => {
    emitState({ hasHingeSensor: true, hingeAngle: 0 });

    expect(sensor.getReading().platformPosture).toBe('closed');
  });

  it('reports closed when a device without a sensor loses its fold', () => {
    emitState({ hingeStatus: 'flat', foldBounds: VERTICAL_BOUNDS });
    emitState({ hingeStatus: null, foldBounds: null });

    expect(sensor.getReading().platformPosture).toBe('closed');
  });

  it('does not report closed in multi-window mode', () => {
    emitState({ hasHingeSensor: true, hingeAngle: 180, coversDisplay: false });

    expect(sensor.getReading().platformPosture).toBeNull();
  });

  it('takes the smallest non-empty occlusion as the camera', () => {
    const camera = { x: 180, y: 12, width: 24, height: 24 };
    emitState({ cutouts: [{ x: 0, y: 0, width: 12, height: 800 }, { x: 0, y: 0, width: 0, height: 0 }, camera] });

    expect(sensor.getReading().cutout).toEqual(camera);
  });

  it('notifies a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = sensor.subscribe(listener);

    emitState({ hingeAngle: 90 });
    unsubscribe();
    emitState({ hingeAngle: 180 });

    expect(listener.mock.calls).toEqual([[expect.objectContaining({ hingeAngle: 90 })]]);
  });

  it('asks the native module to light the outer display', () => {
    nativeModule.setOuterDisplayLit.mockResolvedValue();

    sensor.setOuterDisplayLit(true);

    expect(nativeModule.setOuterDisplayLit).toHaveBeenCalledWith(true);
  });
});
