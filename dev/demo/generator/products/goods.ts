import type { ProductCategory } from './types';

export const GOODS_CATEGORIES: ProductCategory[] = [
  {
    name: 'Bags',
    parentName: 'Accessories',
    containerName: 'Window',
    products: [
      {
        icon: 'handbag',
        titles: ['Leather top-handle bag', 'Two-tone tote', 'Doctor’s bag'],
        brands: ['Longchamp', 'Mulberry', 'Coach', 'Aigner'],
        priceRange: [55, 240],
      },
      {
        icon: 'purse',
        titles: ['Kiss-lock purse', 'Evening purse'],
        brands: ['Furla', 'Picard', 'Braun Büffel'],
        priceRange: [12, 45],
        isRecolorable: true,
      },
      {
        icon: 'backpack',
        titles: ['Canvas backpack', 'Daypack'],
        brands: ['Fjällräven', 'Eastpak', 'Sandqvist'],
        priceRange: [20, 60],
        isRecolorable: true,
      },
      {
        icon: 'briefcase',
        titles: ['Leather briefcase'],
        brands: ['Goldpfeil', 'The Bridge', 'Samsonite'],
        priceRange: [48, 130],
      },
    ],
  },
  {
    name: 'Scarves and hats',
    parentName: 'Accessories',
    containerName: 'Shelf B',
    products: [
      {
        icon: 'scarf',
        titles: ['Lambswool scarf', 'Mohair scarf', 'Cashmere scarf'],
        brands: ['Acne Studios', 'Johnstons of Elgin', 'Missoni'],
        priceRange: [14, 55],
        isRecolorable: true,
      },
      {
        icon: 'womans-hat',
        titles: ['Straw hat with ribbon'],
        brands: ['Seeberger', 'Mayser'],
        priceRange: [12, 38],
      },
      {
        icon: 'billed-cap',
        titles: ['Baseball cap', 'Six-panel cap'],
        brands: ['New Era', 'Stetson', 'Carhartt'],
        priceRange: [8, 22],
        isRecolorable: true,
      },
      {
        icon: 'gloves',
        titles: ['Lined wool gloves'],
        brands: ['Roeckl', 'Hestra'],
        priceRange: [10, 34],
        isRecolorable: true,
      },
    ],
  },
  {
    name: 'Jewellery and watches',
    parentName: 'Accessories',
    containerName: 'Cabinet',
    products: [
      {
        icon: 'watch',
        titles: ['Automatic wristwatch', 'Hand-wound watch'],
        brands: ['Seiko', 'Junghans', 'Tissot'],
        priceRange: [60, 280],
      },
      {
        icon: 'ring',
        titles: ['Silver ring with topaz', 'Aquamarine ring'],
        brands: ['Georg Jensen', 'Lapponia', 'Thomas Sabo'],
        priceRange: [30, 120],
      },
      {
        icon: 'sunglasses',
        titles: ['Acetate sunglasses', '1980s sunglasses'],
        brands: ['Ray-Ban', 'Persol', 'Cazal'],
        priceRange: [25, 90],
      },
    ],
  },
  {
    name: 'Cameras and audio',
    containerName: 'Cabinet',
    products: [
      {
        icon: 'camera',
        titles: ['35 mm SLR with 50 mm lens', 'Rangefinder camera'],
        brands: ['Olympus', 'Canon', 'Minolta', 'Pentax'],
        priceRange: [65, 190],
      },
      {
        icon: 'radio',
        titles: ['Transistor radio', 'World receiver'],
        brands: ['Braun', 'Grundig', 'Bang & Olufsen'],
        priceRange: [30, 110],
      },
      {
        icon: 'headphone',
        titles: ['Studio headphones'],
        brands: ['Sennheiser', 'AKG', 'Beyerdynamic'],
        priceRange: [25, 80],
      },
    ],
  },
  {
    name: 'Ceramics and glass',
    parentName: 'Home',
    containerName: 'Shelf C',
    products: [
      {
        icon: 'teapot',
        titles: ['Stoneware teapot', 'Enamel teapot'],
        brands: ['Arabia', 'Rörstrand', 'Villeroy & Boch'],
        priceRange: [14, 48],
        isRecolorable: true,
      },
      {
        icon: 'amphora',
        titles: ['Two-handled vase', 'Glazed floor vase'],
        brands: ['Scheurich', 'Bitossi', 'Søholm'],
        priceRange: [18, 65],
      },
    ],
  },
  {
    name: 'Furniture and decor',
    parentName: 'Home',
    containerName: 'Floor',
    products: [
      {
        icon: 'chair',
        titles: ['Teak dining chair', 'Beech kitchen chair'],
        brands: ['Farstrup', 'Thonet', 'Casala'],
        priceRange: [55, 180],
      },
      {
        icon: 'mantelpiece-clock',
        titles: ['Walnut mantel clock'],
        brands: ['Junghans', 'Kienzle'],
        priceRange: [35, 95],
      },
      {
        icon: 'framed-picture',
        titles: ['Framed landscape print', 'Oil landscape, signed'],
        brands: [],
        priceRange: [15, 70],
      },
      { icon: 'mirror', titles: ['Gilt oval mirror'], brands: [], priceRange: [25, 85] },
    ],
  },
  {
    name: 'Books and music',
    containerName: 'Box 12',
    products: [
      {
        icon: 'closed-book',
        titles: [
          'Buddenbrooks',
          'The Summer Book',
          'Ways of Seeing',
          'Invisible Cities',
          'The Rings of Saturn',
        ],
        brands: [],
        priceRange: [4, 16],
        hasBarcode: true,
        isRecolorable: true,
      },
      {
        icon: 'optical-disk',
        titles: ['Kind of Blue, CD', 'Rumours, CD', 'Homogenic, CD', 'Autobahn, CD'],
        brands: [],
        priceRange: [4, 12],
        hasBarcode: true,
      },
    ],
  },
  {
    name: 'Toys',
    containerName: 'Box 7',
    products: [
      {
        icon: 'teddy-bear',
        titles: ['Mohair teddy bear', 'Jointed teddy bear'],
        brands: ['Steiff', 'Hermann'],
        priceRange: [18, 85],
      },
    ],
  },
];
