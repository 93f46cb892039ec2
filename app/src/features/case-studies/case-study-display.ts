import { formatFullDate, formatShortDate } from '../../format/dates';
import type { CaseStudy } from '../../storage/case-studies';

/** "Oct 15 – Nov 14, 2026" */
export function formatCasePeriod({ startDate, settleDate }: CaseStudy): string {
  const isSameYear = startDate.slice(0, 4) === settleDate.slice(0, 4);
  const start = isSameYear ? formatShortDate(startDate) : formatFullDate(startDate);
  return `${start} – ${formatFullDate(settleDate)}`;
}

/** "68% band held, 90% boundaries held" */
export function describeHeldFlags({ held68, held90 }: CaseStudy): string {
  return `68% band ${held68 ? 'held' : 'missed'}, 90% boundaries ${held90 ? 'held' : 'missed'}`;
}
