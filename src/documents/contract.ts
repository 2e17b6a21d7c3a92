import type { ContractDetail } from '@/db/queries/contractDetail';
import type { ContractItem } from '@/domain/contract';
import { sumCents } from '@/domain/money';
import type { Parties } from '@/domain/parties';
import type { PrintJob } from '@/platform/printer';

import {
  renderFacts,
  renderParagraph,
  renderSection,
  renderTable,
  renderTotals,
  type TableColumn,
} from './blocks';
import type { DocumentFormatter } from './documentFormatter';
import { html, type SafeHtml } from './html';
import { renderDocument } from './layout';
import { getDocumentShop } from './parties';

type ContractRecord = Pick<ContractDetail, 'contract' | 'content'>;

interface TextFact {
  label: string;
  value: string;
}

const STYLES = html`<style>
  .signing {
    break-inside: avoid;
    font-size: 8.5pt;
  }
  .signing section {
    margin-bottom: 10pt;
  }
  .signatures {
    display: flex;
    gap: 32pt;
    break-inside: avoid;
    padding-top: 40pt;
  }
  .signatures > div {
    flex: 1;
    min-width: 0;
    padding-top: 4pt;
    border-top: 0.75pt solid;
  }
</style>`;

function joinLines(lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

export function listPartyFacts(parties: Parties, { t }: DocumentFormatter): TextFact[] {
  const { consignorName, consignorAddress, consignorPhone, consignorEmail } = parties;
  return [
    {
      label: t('contracts.document.consignor'),
      value: joinLines([consignorName, consignorAddress, consignorPhone, consignorEmail]),
    },
    {
      label: t('contracts.document.shop'),
      value: joinLines([parties.shopName, parties.shopAddress]),
    },
  ];
}

export function listTermFacts(
  { contract, content }: ContractRecord,
  formatter: DocumentFormatter,
): TextFact[] {
  const { t } = formatter;
  const { signedAt } = contract;
  return [
    { label: t('contracts.commission'), value: formatter.formatPercentage(contract.commissionPct) },
    {
      label: t('contracts.duration'),
      value: t('contracts.dayCount', { count: contract.durationDays }),
    },
    ...(signedAt
      ? [{ label: t('contracts.document.signedOn'), value: formatter.formatDate(signedAt) }]
      : []),
    {
      label: t(signedAt ? 'contracts.document.endsOn' : 'contracts.document.endsIfSignedToday'),
      value: formatter.formatDate(content.endDate),
    },
  ];
}

export function listTotalFacts(
  items: readonly ContractItem[],
  formatter: DocumentFormatter,
): TextFact[] {
  const { t } = formatter;
  const formatSum = (key: 'priceCents' | 'consignorShareCents'): string =>
    formatter.formatMoney(sumCents(items.map((item) => item[key])));
  return [
    {
      label: t('contracts.document.totalPrice', { count: items.length }),
      value: formatSum('priceCents'),
    },
    { label: t('contracts.document.totalShare'), value: formatSum('consignorShareCents') },
  ];
}

function renderItems(items: readonly ContractItem[], formatter: DocumentFormatter): SafeHtml {
  const { t } = formatter;
  const columns: TableColumn<ContractItem>[] = [
    { header: t('contracts.document.sku'), kind: 'code', getCell: (item) => item.sku },
    { header: t('contracts.document.item'), getCell: (item) => item.title },
    {
      header: t('contracts.document.price'),
      kind: 'amount',
      getCell: (item) => formatter.formatMoney(item.priceCents),
    },
    {
      header: t('contracts.commission'),
      kind: 'amount',
      getCell: (item) => formatter.formatPercentage(item.commissionPct),
    },
    {
      header: t('contracts.document.share'),
      kind: 'amount',
      getCell: (item) => formatter.formatMoney(item.consignorShareCents),
    },
  ];
  const totals = listTotalFacts(items, formatter).map((total, index) => ({
    ...total,
    isEmphasized: index > 0,
  }));
  return html`${renderTable(columns, items)} ${renderTotals(totals)}`;
}

/** Keeps the clauses and the signatures on one page, unless the terms are longer than that. */
function renderSigning({ contract, content }: ContractRecord, { t }: DocumentFormatter): SafeHtml {
  const lines = [content.parties.consignorName, content.parties.shopName].map(
    (name) =>
      html`<div>
        <p>${name}</p>
        <p class="muted">${t('contracts.document.signatureLine')}</p>
      </div>`,
  );
  const unsoldClause = t(`contracts.unsoldClauses.${contract.unsoldRule}`);
  const agreement = t('contracts.document.agreement', {
    number: contract.number,
    count: content.items.length,
  });
  return html`<div class="signing">
    ${renderSection(t('contracts.unsoldItems'), renderParagraph(unsoldClause))}
    ${renderSection(t('contracts.document.terms'), renderParagraph(content.terms))}
    ${renderParagraph(agreement)}
    <div class="signatures">${lines}</div>
  </div>`;
}

export function renderContract(record: ContractRecord, formatter: DocumentFormatter): PrintJob {
  const { t } = formatter;
  const { contract, content } = record;
  return renderDocument({
    shop: getDocumentShop(content.parties),
    title: t('contracts.document.title', { number: contract.number }),
    styles: STYLES,
    translate: t,
    body: [
      renderFacts(listPartyFacts(content.parties, formatter)),
      renderFacts(listTermFacts(record, formatter)),
      renderItems(content.items, formatter),
      renderSigning(record, formatter),
    ],
  });
}
