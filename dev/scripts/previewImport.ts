import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { getImportShop, previewImport } from '@/db/imports/previewImport';
import type { Db } from '@/db/localDatabase';
import { t } from '@/i18n';
import { describeFileError, describeProblem } from '@/import/describeProblem';
import { interpretTable } from '@/import/questions';
import { ImportFileError, readSheets } from '@/import/readSheets';
import type { Problem } from '@/import/RowReader';
import { hasNameColumn, proposeSettings, type Answers } from '@/import/settings';
import { Table } from '@/import/Table';

import { createFakeCoreAdapters } from '../../tests/fakes/createFakeCoreAdapters';
import { openSeededDatabase } from '../../tests/helpers/seedDevice';

const USAGE = 'Usage: npm run --silent import:preview -- FILE [--answer QUESTION=CHOICE]...';

function formatProblem(problem: Problem): object {
  const { rowNumber: row, column, cause } = problem;
  return { row, column, cause, message: describeProblem(problem) };
}

function reportFailure(cause: string, message: string): object {
  process.exitCode = 1;
  return { items: [], errors: [{ cause, message }] };
}

async function buildReport(db: Db, bytes: Uint8Array, answers: Answers): Promise<object> {
  const sheets = await readSheets(bytes);
  const settings = { ...proposeSettings(sheets), answers };
  if (!hasNameColumn(settings)) {
    return reportFailure('missingColumn', t(`import.columns.missingName.${settings.kind}`));
  }
  const table = new Table(sheets[settings.sheetIndex]!, settings);
  const preview = await previewImport(db, table, Infinity);
  return {
    items: preview.items.map(({ item, categoryPath, consignorName }) => ({
      title: item.title,
      priceCents: item.priceCents,
      sku: item.sku ?? null,
      barcode: item.barcode ?? null,
      costCents: item.costCents,
      status: item.status,
      brand: item.brand,
      size: item.size,
      condition: item.condition,
      category: categoryPath.join(' › ') || null,
      consignor: consignorName,
      commissionPct: item.commissionPct,
      intakeDate: item.intakeDate ?? null,
      notes: item.notes,
    })),
    consignors: preview.consignors.map(({ name, email, phone, iban, address, balanceCents }) => ({
      name,
      email,
      phone,
      iban,
      address,
      balanceCents,
    })),
    errors: preview.problems.filter(({ isLeftOut }) => isLeftOut).map(formatProblem),
    warnings: preview.problems.filter(({ isLeftOut }) => !isLeftOut).map(formatProblem),
    questions: interpretTable(table, await getImportShop(db)).questions.filter(
      ({ id }) => !answers[id],
    ),
  };
}

async function printPreview(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { answer: { type: 'string', multiple: true, default: [] } },
  });
  if (!positionals[0]) throw new Error(USAGE);
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', positionals[0]));
  const answers: Answers = Object.fromEntries(
    values.answer.map((answer) => answer.split('=') as [string, string]),
  );

  const adapters = createFakeCoreAdapters();
  try {
    const { db } = await openSeededDatabase(adapters, {});
    const report = await buildReport(db, bytes, answers).catch((error: unknown) => {
      if (!(error instanceof ImportFileError)) throw error;
      return reportFailure(error.code, describeFileError(error));
    });
    console.log(JSON.stringify(report, null, 2));
  } finally {
    adapters.dispose();
  }
}

printPreview().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
