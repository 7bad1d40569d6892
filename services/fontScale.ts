import { Dimensions } from 'react-native';

/** The system's text size, as a factor of the default. */
export interface FontScale {
  get: () => number;
  subscribe: (listener: () => void) => () => void;
}

export const deviceFontScale: FontScale = {
  get: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
