import { getPathnameForPosture } from '@/domain/postureNavigation';
import type { Posture } from '@/types/fold';

describe('getPathnameForPosture', () => {
  it.each<[string, Posture, Posture, string | null]>([
    ['/', 'closed', 'halfOpen', '/dex'],
    ['/', 'closed', 'flat', '/dex'],
    ['/', 'halfOpen', 'flat', '/dex'],
    ['/', 'flat', 'halfOpen', null],
    ['/', 'halfOpen', 'closed', null],
    ['/dex', 'flat', 'halfOpen', '/data'],
    ['/dex', 'flat', 'closed', '/'],
    ['/dex', 'closed', 'halfOpen', null],
    ['/dex', 'halfOpen', 'flat', null],
    ['/data', 'halfOpen', 'flat', '/dex'],
    ['/data', 'halfOpen', 'closed', '/'],
    ['/data', 'flat', 'halfOpen', null],
    ['/quiz', 'flat', 'halfOpen', null],
    ['/scan', 'halfOpen', 'closed', null],
  ])('on %s, %s to %s leads to %s', (pathname, previous, posture, expectedPathname) => {
    expect(getPathnameForPosture(previous, posture, pathname)).toBe(expectedPathname);
  });
});
