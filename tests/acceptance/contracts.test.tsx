import { screen, waitFor } from '@testing-library/react-native';

import { buildConsignor, buildItem } from '../helpers/builders';
import { readPdfPages, renderPdf } from '../helpers/pdf';
import { renderApp } from '../helpers/renderApp';

it('acceptance 10: a signed contract’s PDF lists both items, the commission and the duration', async () => {
  const consignor = buildConsignor();
  const consignorId = consignor.id;
  const items = [
    buildItem({ consignorId, sku: 'VIN-A0001', title: 'Wool coat', priceCents: 10000 }),
    buildItem({ consignorId, sku: 'VIN-A0002', title: 'Silk scarf', priceCents: 645 }),
  ];
  const { user, adapters } = await renderApp({
    url: `/consignors/${consignorId}`,
    rows: { consignors: [consignor], items },
  });
  const press = async (name: string) => user.press(await screen.findByRole('button', { name }));

  await press('New contract');
  await user.paste(await screen.findByLabelText('Commission'), '30');
  await user.paste(screen.getByLabelText('Duration in days'), '60');
  await press('Save and preview');
  await press('Mark signed');
  await press('Yes, it’s signed');
  await screen.findByText('Signed on');
  await press('Share PDF');
  await waitFor(() =>
    expect(adapters.sharing.sharedFiles).toMatchObject([{ fileName: 'Contract C-A0001.pdf' }]),
  );

  const text = (await readPdfPages(await renderPdf(adapters.printer.pdfJobs[0]!))).join('');
  expect(text).toMatch(/VIN-A0001 +Wool coat +€100\.00 +30% +€70\.00/);
  expect(text).toMatch(/VIN-A0002 +Silk scarf +€6\.45 +30% +€4\.52/);
  expect(text).toMatch(/30% +60 days +15 Mar 2027 +14 May 2027/);
}, 180_000);
