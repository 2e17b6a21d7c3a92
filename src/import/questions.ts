import { hasOtherCurrencySign } from '@/domain/currencySigns';
import { normalizeSearchText } from '@/domain/text';

import { findDateOrder } from './dateCells';
import { AMBIGUOUS_NUMBER_PATTERN, findDecimalSeparator } from './numberCells';
import type { Answers, QuestionId } from './settings';
import type { Table } from './Table';

export interface Question {
  id: QuestionId;
  /** The values that `Answers[id]` can take. */
  choices: string[];
  column?: string;
  /** The first cell that raises the question. */
  example?: string;
}

export interface ImportShop {
  id: string;
  currency: string;
  fractionDigits: number;
  /** The locations that take new items. */
  locations: { id: string; name: string }[];
  defaultLocationId: string;
  canAddLocation: boolean;
}

export interface Interpretation {
  /** What the file leaves open, answered or not. */
  questions: Question[];
  /** The owner's answers, and those that other cells of the file prove. */
  answers: Answers;
}

const FRACTION_PATTERN = /^(0?[.,]\d+|0|1([.,]0+)?)$/;

/** `classify` returns the convention that a value proves, or `ambiguous`. */
function collectEvidence(
  values: Iterable<string>,
  classify: (text: string) => string | undefined,
): { example?: string; provenChoice?: string } {
  const provenChoices = new Set<string>();
  let example: string | undefined;
  for (const text of values) {
    const choice = classify(text);
    if (choice === 'ambiguous') example ??= text;
    else if (choice) provenChoices.add(choice);
  }
  return { example, provenChoice: provenChoices.size === 1 ? [...provenChoices][0] : undefined };
}

function classifyNumber(text: string): string | undefined {
  return AMBIGUOUS_NUMBER_PATTERN.test(text) ? 'ambiguous' : findDecimalSeparator(text);
}

function classifyPercentage(text: string): string | undefined {
  // `40%` says nothing about the scale of a bare `0.4` in another row.
  if (text.endsWith('%')) return undefined;
  if (!FRACTION_PATTERN.test(text)) return 'percent';
  return /[1-9]/.test(text) ? 'ambiguous' : undefined;
}

function findAmountInOtherCurrency(table: Table, { currency }: ImportShop): string | undefined {
  for (const text of table.iterateValues('price', 'cost', 'balance')) {
    if (/\d/.test(text) && hasOtherCurrencySign(text, currency)) return text;
  }
  return undefined;
}

export function listUnknownLocations(table: Table, shop: ImportShop): string[] {
  const knownKeys = new Set(shop.locations.map(({ name }) => normalizeSearchText(name)));
  return [...new Set(table.iterateValues('location'))].filter((name) => {
    const key = normalizeSearchText(name);
    return !knownKeys.has(key) && knownKeys.add(key);
  });
}

export function interpretTable(table: Table, shop: ImportShop): Interpretation {
  const questions: Question[] = [];
  const answers: Answers = {};

  function ask(question: Question): void {
    questions.push(question);
    answers[question.id] = table.settings.answers[question.id];
  }

  function askUnlessProven(
    question: Question,
    { example, provenChoice }: ReturnType<typeof collectEvidence>,
  ): void {
    answers[question.id] = provenChoice;
    if (example && !provenChoice) ask({ ...question, example });
  }

  if (table.stores.length > 1) ask({ id: 'store', choices: table.stores });
  askUnlessProven(
    { id: 'decimalSeparator', choices: [',', '.'] },
    collectEvidence(table.iterateValues('price', 'cost', 'balance', 'quantity'), classifyNumber),
  );
  const amount = findAmountInOtherCurrency(table, shop);
  if (amount)
    ask({ id: 'currencySign', choices: ['shopCurrency', 'otherCurrency'], example: amount });
  askUnlessProven(
    { id: 'dateOrder', choices: ['dayFirst', 'monthFirst'] },
    collectEvidence(table.iterateValues('intakeDate', 'removedDate'), findDateOrder),
  );
  if (!table.isRelotExport)
    askUnlessProven(
      { id: 'percentScale', choices: ['fraction', 'percent'] },
      collectEvidence(
        table.iterateValues('commission', 'consignorShare', 'split'),
        classifyPercentage,
      ),
    );

  const [vendor] = table.iterateValues('vendor');
  if (vendor) {
    const choices = ['consignor', 'brand', 'ignore'];
    ask({ id: 'vendor', choices, column: table.getHeader('vendor'), example: vendor });
  }
  const [split] = table.iterateValues('split');
  if (split) {
    const choices = ['shop', 'consignor'];
    ask({ id: 'split', choices, column: table.getHeader('split'), example: split });
  }
  const [location] = listUnknownLocations(table, shop);
  if (location) {
    const choices = [...(shop.canAddLocation ? ['create'] : []), 'container', 'ignore'];
    const column = table.getHeader('location');
    ask({ id: 'unknownLocations', choices, column, example: location });
  }

  const hasOwnLocations =
    table.isRelotExport && (!location || answers.unknownLocations === 'create');
  if (table.settings.kind === 'items' && shop.locations.length > 1 && !hasOwnLocations) {
    ask({ id: 'location', choices: shop.locations.map(({ id }) => id) });
  }
  return { questions, answers };
}
