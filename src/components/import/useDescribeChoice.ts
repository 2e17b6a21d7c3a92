import { useTranslation } from 'react-i18next';

import { calculateConsignorShare } from '@/domain/commission';
import { useFormatters } from '@/hooks/useFormatters';
import { parseDateCell } from '@/import/dateCells';
import { parseNumberCell } from '@/import/numberCells';
import type { ImportShop, Question } from '@/import/questions';
import { parsePercentageCell } from '@/import/RowReader';
import type { Answers } from '@/import/settings';

interface ChoiceText {
  title: string;
  caption?: string;
}

const WORD_CHOICES = [
  'consignor',
  'brand',
  'create',
  'container',
  'ignore',
  'shopCurrency',
  'otherCurrency',
] as const;
const EXAMPLE_PRICE = 100;
const AMBIGUOUS_DIGIT_COUNT = 3;

/** Returns a function that shows what a choice makes of the question's example. */
export function useDescribeChoice(
  shop: ImportShop,
  answers: Answers,
): (question: Question, choice: string) => ChoiceText {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatPercentage } = useFormatters();

  function describeSplit(example: string, owner: 'shop' | 'consignor'): ChoiceText {
    const title = t(`import.questions.split.${owner}`);
    const percentage = parsePercentageCell(example, answers);
    if (percentage === null) return { title };
    const priceCents = EXAMPLE_PRICE * 10 ** shop.fractionDigits;
    const commissionPct = owner === 'shop' ? percentage : 100 - percentage;
    const consignorCents = calculateConsignorShare(priceCents, commissionPct);
    const caption = t('import.questions.split.example', {
      price: formatMoney(priceCents),
      consignorShare: formatMoney(consignorCents),
      shopShare: formatMoney(priceCents - consignorCents),
    });
    return { title, caption };
  }

  function describeNumber(example: string, separator: string): ChoiceText {
    const thousandths = parseNumberCell(example, AMBIGUOUS_DIGIT_COUNT, separator) ?? 0;
    const value = thousandths / 10 ** AMBIGUOUS_DIGIT_COUNT;
    const meaning = example.includes(separator) ? 'decimals' : 'thousands';
    return {
      title: formatMoney(Math.round(value * 10 ** shop.fractionDigits)),
      caption: t(`import.questions.separator.${meaning}`),
    };
  }

  return ({ id, example = '' }, choice) => {
    switch (id) {
      case 'store':
        return { title: choice };
      case 'location':
        return { title: shop.locations.find((location) => location.id === choice)!.name };
      case 'decimalSeparator':
        return describeNumber(example, choice);
      case 'dateOrder':
        return { title: formatDate(parseDateCell(example, choice)!) };
      case 'percentScale':
        return {
          title: formatPercentage(parsePercentageCell(example, { percentScale: choice }) ?? 0),
        };
      case 'split':
        return describeSplit(example, choice === 'shop' ? 'shop' : 'consignor');
      case 'currencySign':
      case 'vendor':
      case 'unknownLocations': {
        const key =
          `import.questions.choices.${WORD_CHOICES.find((word) => word === choice)!}` as const;
        return { title: t(`${key}.title`), caption: t(`${key}.caption`) };
      }
    }
  };
}
