import { readFileSync } from 'node:fs';

import { DATA_SET_NAMES } from '@/domain/exportRequest';

import { buildLongSale, MARCH } from '../../../tests/helpers/exportRows';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { createDataSet, generateExport } from './index';

const CSV_OPTIONS = { dialect: 'comma', fractionDigits: 2, timeZone: 'Europe/Paris' } as const;

describe('generateExport', () => {
  it('reports progress after each chunk', async () => {
    const { db } = await createTestDatabase(buildLongSale());
    const onProgress = jest.fn();
    const options = { ...CSV_OPTIONS, onProgress };
    for await (const chunk of generateExport(db, createDataSet('sale-lines', MARCH), options)) {
      expect(chunk).toMatch(/\r\n$/);
    }
    expect(onProgress.mock.calls).toEqual([[500], [1000], [1001]]);
  });

  it('stops after the current chunk when aborted', async () => {
    const { db } = await createTestDatabase(buildLongSale());
    const controller = new AbortController();
    const options = {
      ...CSV_OPTIONS,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };
    const chunks = [];
    for await (const chunk of generateExport(db, createDataSet('sale-lines', MARCH), options)) {
      chunks.push(chunk);
    }
    expect(chunks).toHaveLength(2);
  });
});

it.each(DATA_SET_NAMES)('documents the headers of %s in their order', (name) => {
  const page = readFileSync('docs/export-formats.md', 'utf8');
  const section = page.split('\n## ').find((text) => text.startsWith(`\`${name}\``)) ?? '';
  const documentedHeaders = [...section.matchAll(/^\| (`[^|]+)\|/gm)].flatMap(([, cell]) =>
    cell?.match(/\w+/g),
  );
  expect(createDataSet(name, MARCH).columns.map(({ header }) => header)).toEqual(documentedHeaders);
});
