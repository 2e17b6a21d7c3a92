export const vatMessages = {
  title: 'VAT',
  intro: 'Prices include VAT. A change applies to new sales; earlier ones keep theirs.',
  schemes: {
    none: { title: 'No VAT', caption: 'Receipts don’t mention VAT.' },
    standard: { title: 'Standard', caption: 'VAT on the whole price, shown on the receipt.' },
    margin: {
      title: 'Margin scheme',
      caption: 'VAT on your margin only. The receipt shows a note and no amount.',
    },
  },
  rate: 'VAT rate',
  rateRequired: 'Enter a rate above 0.',
  examples: {
    standard: 'Sold at {{price}}: {{vat}} VAT',
    margin: 'Bought at {{cost}}, sold at {{price}}: {{vat}} VAT',
  },
  marginNote:
    'For a consigned item, the margin is your commission. An item without a cost counts in full.',
  saved: 'VAT saved',
} as const;
