import { createRegisterClosing, openRegister, recordCashMovement } from '@/db/mutations/register';
import { createRefund } from '@/db/mutations/refunds';
import { getClosingDetail } from '@/db/queries/registerClosings';
import { getSaleDetail } from '@/db/queries/saleDetail';
import { createFormatter } from '@/domain/format';
import type { PrintJob } from '@/platform/printer';

import { buildItem, buildShop } from '../../tests/helpers/builders';
import { readPdfPages, renderPdf } from '../../tests/helpers/pdf';
import { sellItems } from '../../tests/helpers/sellItems';
import { createTestDatabase } from '../../tests/helpers/testDatabase';
import { renderClosingReport } from './closingReport';
import { renderRefundReceipt } from './refundReceipt';

const shop = buildShop({ vatScheme: 'standard', vatRatePct: 20 });
const formatter = createFormatter({ ...shop, locale: 'en-GB' });

async function readText(job: PrintJob) {
  const pdf = await renderPdf(job);
  return (await readPdfPages(pdf)).join(' ').replace(/\s+/g, ' ');
}

/** Opens with 100.00, sells for 60.00 and 25.00, and refunds the 60.00. */
async function runDay() {
  const { db, mutate } = await createTestDatabase({
    shops: [shop],
    items: [
      buildItem({ id: 'coat', title: '<b>Wool</b> coat', sku: 'VIN-A0001', priceCents: 6000 }),
      buildItem({ id: 'jacket' }),
    ],
  });
  await mutate(openRegister, 10000);
  const saleId = await mutate(sellItems, ['coat', 'jacket']);
  const saleLineId = (await getSaleDetail(db, saleId))!.lines[0]!.id;
  const lines = [{ saleLineId, removeItem: false }];
  await mutate(createRefund, { saleId, lines, method: 'cash', reason: 'Too small' });
  return { db, mutate, saleId };
}

it('prints the refunded lines as text, with their total and VAT', async () => {
  const { db, saleId } = await runDay();
  const { sale, refunds } = (await getSaleDetail(db, saleId))!;
  expect(
    await readText(renderRefundReceipt({ sale, refund: refunds[0]! }, shop, formatter)),
  ).toMatch(
    /<b>Wool<\/b> coat VIN-A0001 €60\.00 Refunded €60\.00 Includes 20% VAT €10\.00 Reason: Too small/,
  );
});

it('prints how a closing’s difference comes about', async () => {
  const { db, mutate } = await runDay();
  await mutate(recordCashMovement, { kind: 'out', amountCents: 500, reason: 'Stamps' });
  const closingId = await mutate(createRegisterClosing, {
    countedCashCents: 11950,
    note: 'Counted twice',
  });
  const detail = (await getClosingDetail(db, closingId))!;
  expect(await readText(renderClosingReport(detail, shop, formatter))).toContain(
    'Opening cash €100.00 Cash sales €85.00 Cash refunds -€60.00 Cash payouts €0.00 Cash in €0.00 ' +
      'Cash out -€5.00 Expected cash €120.00 Counted cash €119.50 Difference -€0.50',
  );
});
