import type { RiskStatus } from '../engine/probability/volatility';
import type { Tone } from './colors';

export const RISK_STATUS_STYLES: Record<RiskStatus, { label: string; tone: Tone }> = {
  calm: { label: 'Calm', tone: 'gain' },
  normal: { label: 'Normal', tone: 'accent' },
  elevated: { label: 'Elevated', tone: 'warning' },
};

/** The color of a signed figure. An amount that rounds to zero cents is neutral. */
export function getSignTone(value: number): Tone {
  if (Math.abs(value) < 0.005) return 'muted';
  return value > 0 ? 'gain' : 'loss';
}
