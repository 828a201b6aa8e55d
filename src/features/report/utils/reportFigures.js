import { i18n, localizeText } from '../../../i18n';

const MISSING_FIGURE = '–';

/** 1,234.5 in English and 1.234,5 in Indonesian. The API omits a figure that the period has no data for. */
export function formatFigure(value) {
  if (value === undefined) return MISSING_FIGURE;
  // i18next caches its Intl.NumberFormat; toLocaleString builds a native one for every figure.
  return i18n.format(value, 'number', i18n.language, {
    maximumFractionDigits: 1,
  });
}

/** 1.5k for 1,500, so that the axis leaves room for the plot. */
export function formatTick(tick) {
  return tick < 1000
    ? formatFigure(tick)
    : i18n.t('report.chart.thousands', { figure: formatFigure(tick / 1000) });
}

/** `share` is from 0 to 1. Only 1 itself reads 100%. */
export function formatShare(share) {
  if (share === undefined) return MISSING_FIGURE;
  const percentage = share < 1 ? Math.min(Math.round(share * 100), 99) : 100;
  return `${percentage}%`;
}

/** A profile item reads `profile:<key>` and has no label. */
export function getReturnedItemLabel({ item, label }) {
  return (
    localizeText(label) ?? i18n.t(`domain.profileFields.${item.split(':')[1]}`)
  );
}

/** "84 received · 80 completed", for a bucket or a whole report. */
export function describeCounts({ receivedCount, completedCount }) {
  return i18n.t('report.chart.counts', {
    received: formatFigure(receivedCount),
    completed: formatFigure(completedCount),
  });
}
