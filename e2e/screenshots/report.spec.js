import { openSettings, pressRow } from '../support/admin';
import { getButton, getVisibleText, openTab } from '../support/app';
import { rewriteResponses } from '../support/network';
import {
  captureInEachVariant,
  captureInLightVariant,
} from '../support/screenshots';

const REPORT_ROUTE = 'GET /reports/office';

function scaleCounts(counts, factor) {
  return {
    ...counts,
    receivedCount: counts.receivedCount * factor,
    completedCount: counts.completedCount * factor,
  };
}

captureInEachVariant(
  'office report',
  async ({ page, captureScreen, t, isSmall }) => {
    if (isSmall) {
      await rewriteResponses(page, REPORT_ROUTE, report => ({
        ...scaleCounts(report, 3001),
        buckets: report.buckets.map(bucket => scaleCounts(bucket, 3001)),
      }));
    }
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
      period,
      buckets: buckets.map(bucket => scaleCounts(bucket, 0)),
      receivedCount: 0,
      completedCount: 0,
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
});

captureInLightVariant(
  'recorded refunds',
  async ({ page, captureScreen, t }) => {
    // The sample refund stays due in the database; the responses move it to the other list.
    let dueRefunds = [];
    await rewriteResponses(page, 'GET /refunds', ({ items }) => {
      if (items[0]?.payment.status === 'refund_due') {
        dueRefunds = items;
        return { items: [] };
      }
      return { items: dueRefunds.map(markAsRefunded) };
    });
    await openSettings(page);
    await pressRow(page, t('report.refunds.title'));
    await getVisibleText(page, t('report.refunds.due.emptyTitle')).waitFor();
    await captureScreen('report/refunds-empty');

    await openTab(page, t('report.refunds.refunded.label'));
    await getVisibleText(page, 'Bank transfer').first().waitFor();
    await captureScreen('report/refunds-recorded');
  },
);

function markAsRefunded(refund) {
  const payment = {
    ...refund.payment,
    status: 'refunded',
    refundedAt: new Date().toISOString(),
    refundNote: 'Bank transfer to the account that paid.',
  };
  return { ...refund, payment };
}
