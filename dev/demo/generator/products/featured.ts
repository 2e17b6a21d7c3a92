import type { Schemas } from '@/api/types';

export interface FeaturedItem {
  icon: string;
  photoCount: number;
  isConsigned?: boolean;
  fields: Pick<Schemas['Item'], 'title' | 'brand' | 'priceCents'> & Partial<Schemas['Item']>;
}

/** Uploaded last, so its presence on the server shows that seeding finished. */
export const FINAL_PHOTO_ID = 'd0000000-0000-4000-8000-0000000000ff';

/** The newest items, newest first. They are the same for every seed, so tests can name them. */
export const FEATURED_ITEMS: FeaturedItem[] = [
  {
    icon: 'coat',
    photoCount: 4,
    isConsigned: true,
    fields: {
      title: 'Camel wool coat',
      brand: 'Max Mara',
      size: '38',
      priceCents: 12000,
      notes: 'Dry-cleaned. Spare button in the inside pocket.',
    },
  },
  {
    icon: 'handbag',
    photoCount: 1,
    fields: {
      photoIds: [FINAL_PHOTO_ID],
      title: 'Roseau leather bag',
      brand: 'Longchamp',
      priceCents: 8500,
    },
  },
  {
    icon: 'dress',
    photoCount: 2,
    isConsigned: true,
    fields: {
      title: 'Cobalt tea dress',
      brand: 'COS',
      size: 'S',
      priceCents: 3250,
      barcode: '4006381333931',
    },
  },
  {
    icon: 'camera',
    photoCount: 1,
    fields: { title: 'Olympus OM-10', brand: 'Olympus', priceCents: 9500 },
  },
  {
    icon: 'scarf',
    photoCount: 1,
    isConsigned: true,
    fields: { title: 'Silk twill scarf', brand: 'Hermès', priceCents: 18500 },
  },
  {
    icon: 'hiking-boot',
    photoCount: 1,
    fields: { title: 'Borneo walking boots', brand: 'Meindl', size: '42', priceCents: 5400 },
  },
  {
    icon: 'teapot',
    photoCount: 1,
    fields: { title: 'Finel teapot', brand: 'Arabia', priceCents: 1800 },
  },
  {
    icon: 'jeans',
    photoCount: 1,
    fields: {
      title: '501 jeans',
      brand: 'Levi’s',
      size: 'W30',
      priceCents: 3800,
      barcode: '884912129741',
    },
  },
  {
    icon: 'ring',
    photoCount: 1,
    fields: {
      title: 'Art deco ring',
      brand: null,
      priceCents: null,
      status: 'draft',
      notes: 'Have the stone checked before pricing.',
    },
  },
  {
    icon: 'amphora',
    photoCount: 0,
    fields: { title: 'Studio pottery jug', brand: null, priceCents: 2200 },
  },
];
