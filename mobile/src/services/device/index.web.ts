import type {DeviceLabel} from './types';

// Each list runs from the most specific: Edge also says "Chrome", and Android "Linux".
const BROWSERS = {
  Edg: 'Edge',
  OPR: 'Opera',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEMS = {
  Android: 'Android',
  iPhone: 'iOS',
  Windows: 'Windows',
  Mac: 'macOS',
  Linux: 'Linux',
};

function named(names: Record<string, string>): string | undefined {
  return Object.entries(names).find(([mark]) => navigator.userAgent.includes(mark))?.[1];
}

export const deviceLabel: DeviceLabel = () =>
  [named(BROWSERS) ?? 'Web', named(SYSTEMS)].filter(Boolean).join(', ');
