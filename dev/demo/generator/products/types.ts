export interface Product {
  /** An icon name in @iconify-json/fluent-emoji. */
  icon: string;
  titles: string[];
  brands: string[];
  /** Lowest and highest price, in major units. */
  priceRange: [number, number];
  sizes?: string[];
  /** A book or record, whose title takes no prefix. */
  hasBarcode?: boolean;
  /** The icon is plausible in any hue. */
  isRecolorable?: boolean;
}

export interface ProductCategory {
  name: string;
  parentName?: string;
  containerName: string;
  products: Product[];
}
