import { openSettings, pressRow } from '../support/admin';
import { getButton, getVisibleText, openTab } from '../support/app';
import { LONG_NAME } from '../support/longName';
import { rewriteResponses } from '../support/network';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

const REPORT_ROUTE = 'GET /reports/office';
const LONG_NOTE =
  'Ditransfer ke rekening asal pembayaran melalui bank daerah. Dana masuk paling lambat tiga hari kerja.';
const DAILY_COUNTS = [38, 52, 96, 84, 77, 69, 58, 73, 88, 64, 45];

/** The shared database holds the other tests' applications, which all fall in the last bucket. */
function replaceCounts(report, factor) {
  const dayCount = report.period === 'year' ? 30 : 1;
  const getCount = index =>
    DAILY_COUNTS[index % DAILY_COUNTS.length] * dayCount * factor;
  const buckets = report.buckets.map(({ startDate }, index) => ({
    startDate,
    receivedCount: getCount(index + 1),
    completedCount: getCount(index),
  }));
  const sumCounts = countKey =>
    buckets.reduce((sum, bucket) => sum + bucket[countKey], 0);
  return {
    ...report,
    buckets,
    receivedCount: sumCounts('receivedCount'),
    completedCount: sumCounts('completedCount'),
  };
}

captureInEachVariant(
  'office report',
  async ({ page, captureScreen, t, isSmall }) => {
    await rewriteResponses(page, REPORT_ROUTE, report => ({
      ...replaceCounts(report, isSmall ? 13 : 1),
      medianDaysToReady: 1.4,
      onTimeShare: 0.96,
    }));
    await openSettings(page);
    await pressRow(page, t('report.title'));
    for (const period of ['week', 'month', 'year']) {
      await openTab(page, t(`report.periods.${period}`));
      await getButton(page, t('report.chart.showTable')).waitFor();
      await captureScreen(`report/${period}`);
    }

    await page.getByTestId('bar-plot').click();
    await captureScreen('report/selected-bucket');

    await getButton(page, t('report.chart.showTable')).click();
    await captureScreen('report/table');

    await getVisibleText(
      page,
      t('report.definitions'),
    ).scrollIntoViewIfNeeded();
    await captureScreen('report/fees');
  },
);

captureInLightVariant(
  'empty office report',
  async ({ page, captureScreen, t }) => {
    await rewriteResponses(page, REPORT_ROUTE, ({ period, buckets }) => ({
      ...replaceCounts({ period, buckets }, 0),
      backlog: [],
      mostReturnedItems: [],
      paidAmount: 0,
      paidCount: 0,
      refundDueCount: 0,
    }));
    await openSettings(page);
    await pressRow(page, t('report.title'));
    await getVisibleText(page, t('report.emptyTitle')).waitFor();
    await captureScreen('report/empty');
  },
);

captureInEachVariant('refunds', async ({ page, captureScreen, t }) => {
  await openSettings(page);
  await pressRow(page, t('report.refunds.title'));
  await getButton(page, t('report.refunds.mark')).first().waitFor();
  await captureScreen('report/refunds');

  await pressRow(page, t('report.refunds.mark'));
  await captureScreen('report/refund-sheet');

  await getButton(page, t('common.close')).click();
  await rewriteResponses(page, 'GET /refunds', () => ({ items: [] }));
  await openTab(page, t('report.refunds.refunded.label'));
  await getVisibleText(page, t('report.refunds.refunded.emptyTitle')).waitFor();
  await captureScreen('report/refunds-recorded-empty');
});

captureInEachVariant(
  'recorded refunds',
  async ({ page, captureScreen, t, isSmall }) => {
    // The sample refund stays due in the database; the responses move it to the other list.
    let dueRefunds = [];
    await rewriteResponses(page, 'GET /refunds', ({ items }) => {
      if (items[0]?.payment.status === 'refund_due') {
        dueRefunds = items;
        return { items: [] };
      }
      return {
        items: dueRefunds.map(refund => markAsRefunded(refund, isSmall)),
      };
    });
    await openSettings(page);
    await pressRow(page, t('report.refunds.title'));
    await getVisibleText(page, t('report.refunds.due.emptyTitle')).waitFor();
    await captureScreen('report/refunds-empty');

    await openTab(page, t('report.refunds.refunded.label'));
    await getVisibleText(page, t('report.refunds.amount')).first().waitFor();
    await captureScreen('report/refunds-recorded');
  },
);

function markAsRefunded(refund, hasLongText) {
  const payment = {
    ...refund.payment,
    status: 'refunded',
    refundedAt: new Date().toISOString(),
    refundNote: hasLongText
      ? LONG_NOTE
      : 'Bank transfer to the account that paid.',
  };
  const applicantName = hasLongText ? LONG_NAME : refund.applicantName;
  return { ...refund, applicantName, payment };
}
