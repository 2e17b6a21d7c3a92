import type { Schemas } from '@/api/types';

import type { GeneratorContext } from './context';
import { APPAREL_CATEGORIES } from './products/apparel';
import { GOODS_CATEGORIES } from './products/goods';
import type { Product } from './products/types';

const PRODUCT_CATEGORIES = [...APPAREL_CATEGORIES, ...GOODS_CATEGORIES];

export interface CatalogProduct extends Product {
  categoryId: string;
  containerName: string;
}

export interface Catalog {
  /** Parents precede their children. */
  categories: Schemas['Category'][];
  containers: Schemas['Container'][];
  products: CatalogProduct[];
}

function generateContainers(context: GeneratorContext): Schemas['Container'][] {
  const names = [...new Set(PRODUCT_CATEGORIES.map((category) => category.containerName))];
  return [context.ownerRegister, context.staffRegister].flatMap(({ locationId, registerCode }) =>
    names.map((name) => ({
      id: context.random.nextUuid(),
      locationId,
      name,
      code: `${name.replace(' ', '').toUpperCase()}-${registerCode}`,
      deletedAt: null,
    })),
  );
}

export function generateCatalog(context: GeneratorContext): Catalog {
  const categories: Schemas['Category'][] = [];
  const getCategoryId = (name: string, parentId: string | null): string => {
    const existingCategory = categories.find((category) => category.name === name);
    if (existingCategory) return existingCategory.id;
    const id = context.random.nextUuid();
    categories.push({ id, shopId: context.shopId, name, parentId, deletedAt: null });
    return id;
  };

  const products = PRODUCT_CATEGORIES.flatMap(({ name, parentName, containerName, products }) => {
    const categoryId = getCategoryId(name, parentName ? getCategoryId(parentName, null) : null);
    return products.map((product) => ({ ...product, categoryId, containerName }));
  });
  return { categories, containers: generateContainers(context), products };
}
