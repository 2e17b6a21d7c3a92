import type { ProductCategory } from './types';

const CLOTHING_SIZES = ['XS', 'S', 'M', 'L', 'XL', '36', '38', '40'];
const WAIST_SIZES = ['W27', 'W28', 'W30', 'W32', 'W34'];
const SHOE_SIZES = ['37', '38', '39', '40', '41', '42', '43'];

export const APPAREL_CATEGORIES: ProductCategory[] = [
  {
    name: 'Coats and jackets',
    parentName: 'Clothing',
    containerName: 'Rail 1',
    products: [
      {
        icon: 'coat',
        titles: [
          'Wool overcoat',
          'Belted trench coat',
          'Cashmere-blend coat',
          'Duffle coat',
          'Double-breasted peacoat',
        ],
        brands: ['Max Mara', 'Burberry', 'Filippa K', 'COS', 'Sandro'],
        priceRange: [45, 160],
        sizes: CLOTHING_SIZES,
        isRecolorable: true,
      },
      {
        icon: 'coat',
        titles: ['Corduroy jacket', 'Waxed field jacket', 'Quilted jacket', 'Canvas chore jacket'],
        brands: ['Barbour', 'Carhartt', 'Wrangler', 'Fjällräven'],
        priceRange: [28, 85],
        sizes: CLOTHING_SIZES,
        isRecolorable: true,
      },
    ],
  },
  {
    name: 'Dresses',
    parentName: 'Clothing',
    containerName: 'Rail 2',
    products: [
      {
        icon: 'dress',
        titles: [
          'Pleated midi dress',
          'Linen sundress',
          'Silk slip dress',
          '1970s maxi dress',
          'Cotton wrap dress',
        ],
        brands: ['COS', 'Ganni', 'Marimekko', 'Sézane', '& Other Stories'],
        priceRange: [22, 75],
        sizes: CLOTHING_SIZES,
        isRecolorable: true,
      },
      {
        icon: 'kimono',
        titles: ['Printed silk kimono', 'Cotton yukata'],
        brands: [],
        priceRange: [35, 95],
        isRecolorable: true,
      },
    ],
  },
  {
    name: 'Tops',
    parentName: 'Clothing',
    containerName: 'Rail 3',
    products: [
      {
        icon: 't-shirt',
        titles: ['Striped T-shirt', '1990s ringer tee', 'Heavy cotton T-shirt'],
        brands: ['Armor-Lux', 'Adidas', 'Patagonia', 'Lacoste'],
        priceRange: [9, 28],
        sizes: CLOTHING_SIZES,
        isRecolorable: true,
      },
      {
        icon: 'womans-clothes',
        titles: ['Silk V-neck blouse', 'Linen top', 'Merino knit top'],
        brands: ['Acne Studios', 'Arket', 'Isabel Marant', 'Marc O’Polo'],
        priceRange: [14, 45],
        sizes: CLOTHING_SIZES,
        isRecolorable: true,
      },
      {
        icon: 'necktie',
        titles: ['Striped poplin shirt', 'Oxford shirt with tie'],
        brands: ['Ralph Lauren', 'Gant', 'Eton'],
        priceRange: [16, 42],
        sizes: CLOTHING_SIZES,
        isRecolorable: true,
      },
    ],
  },
  {
    name: 'Trousers',
    parentName: 'Clothing',
    containerName: 'Rail 4',
    products: [
      {
        icon: 'jeans',
        titles: ['Straight-leg jeans', 'Selvedge jeans', 'High-waisted jeans', 'Bootcut jeans'],
        brands: ['Levi’s', 'Lee', 'Nudie Jeans', 'A.P.C.'],
        priceRange: [24, 65],
        sizes: WAIST_SIZES,
      },
      {
        icon: 'shorts',
        titles: ['Board shorts', 'Running shorts'],
        brands: ['Patagonia', 'Nike', 'Quiksilver'],
        priceRange: [10, 26],
        sizes: CLOTHING_SIZES,
        isRecolorable: true,
      },
    ],
  },
  {
    name: 'Shoes',
    containerName: 'Shelf A',
    products: [
      {
        icon: 'hiking-boot',
        titles: ['Hiking boots', 'Nubuck work boots'],
        brands: ['Meindl', 'Timberland', 'Hanwag'],
        priceRange: [38, 95],
        sizes: SHOE_SIZES,
      },
      {
        icon: 'running-shoe',
        titles: ['Suede trainers', 'Retro running shoes'],
        brands: ['New Balance', 'Adidas', 'Veja', 'Karhu'],
        priceRange: [24, 70],
        sizes: SHOE_SIZES,
        isRecolorable: true,
      },
      {
        icon: 'womans-boot',
        titles: ['Leather ankle boots', 'Block-heel boots'],
        brands: ['Vagabond', 'Acne Studios', 'Camper'],
        priceRange: [35, 110],
        sizes: SHOE_SIZES,
        isRecolorable: true,
      },
      {
        icon: 'high-heeled-shoe',
        titles: ['Patent pumps', 'Suede court shoes'],
        brands: ['Ferragamo', 'Bally', 'Peter Kaiser'],
        priceRange: [28, 120],
        sizes: SHOE_SIZES,
        isRecolorable: true,
      },
      {
        icon: 'mans-shoe',
        titles: ['Leather derbies', 'Goodyear-welted brogues'],
        brands: ['Church’s', 'Loake', 'Clarks'],
        priceRange: [45, 140],
        sizes: SHOE_SIZES,
      },
    ],
  },
];
