import { deviceFontScale, type FontScale } from '@/services/fontScale';

export interface DevFontScale extends FontScale {
  set: (scale: number) => void;
}

/** The system's text size until `set` overrides it. A browser has no such setting. */
export function createDevFontScale(): DevFontScale {
  const listeners = new Set<() => void>();
  let override: number | null = null;
  return {
    get: () => override ?? deviceFontScale.get(),
    set(scale) {
      override = scale;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribeFromDevice = deviceFontScale.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribeFromDevice();
      };
    },
  };
}
