import type { SimulatedDevice } from '@/dev/fold/simulatedDevices';
import { createSimulatedFoldSensor } from '@/dev/fold/simulatedFoldSensor';

describe('createSimulatedFoldSensor', () => {
  it('starts as a phone without a hinge', () => {
    expect(createSimulatedFoldSensor().getReading()).toEqual({
      fold: null,
      cutout: null,
      hingeAngle: null,
      platformPosture: null,
    });
  });

  it.each<[SimulatedDevice, number | null, string]>([
    ['book', 110, 'vertical'],
    ['coarseBook', 90, 'vertical'],
    ['sensorlessBook', null, 'vertical'],
    ['flip', 110, 'horizontal'],
  ])('makes %s at 110° report the angle %s and a %s fold', (device, hingeAngle, orientation) => {
    const reading = createSimulatedFoldSensor({ device, hingeAngle: 110 }).getReading();

    expect(reading).toMatchObject({ hingeAngle, fold: { orientation }, platformPosture: 'halfOpen' });
  });

  it('emits a reading without a fold when it closes', () => {
    const sensor = createSimulatedFoldSensor({ device: 'book' });
    const listener = jest.fn();
    sensor.subscribe(listener);

    sensor.configure({ hingeAngle: 0 });

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ fold: null, platformPosture: 'closed' }));
  });
});
