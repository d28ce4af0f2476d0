export const VESSELS = [
  'delftBowl',
  'familleRoseBowl',
  'cobaltBowl',
  'jasperwareBowl',
  'manganeseBowl',
  'cantonBowl',
  'lusterBowl',
  'basaltBowl',
  'porcelainTureen',
  'hobnailBowl',
  'monteith',
  'silverBowl',
  'brassBowl',
  'copperPot',
  'enamelPot',
  'stonewareJug',
  'creamwareJug',
  'mochaJug',
  'slipwarePot',
  'clayOlla',
  'tikiBowl',
  'bambooBowl',
  'wassailBowl',
  'woodenBucket',
  'marbleFountain',
  'cutGlassBowl',
  'pressedGlassBowl',
  'globeGlassBowl',
  'modernGlassBowl',
  'glassPitcher',
  'glassDispenser',
  'decanter',
  'swingTopBottles',
  'coupes',
] as const;
export type Vessel = (typeof VESSELS)[number];

export const LIQUID_COLORS = [
  'milk',
  'custard',
  'straw',
  'lemon',
  'gold',
  'orange',
  'amber',
  'tea',
  'mahogany',
  'stout',
  'cocoa',
  'blush',
  'coral',
  'ruby',
  'claret',
  'mint',
  'cucumber',
] as const;
export type LiquidColor = (typeof LIQUID_COLORS)[number];

export const BACKDROP_COLORS = [
  'cobalt',
  'ocean',
  'teal',
  'forest',
  'olive',
  'ochre',
  'rust',
  'crimson',
  'berry',
  'plum',
  'violet',
  'midnight',
] as const;
export type BackdropColor = (typeof BACKDROP_COLORS)[number];

export const BACKDROP_MOTIFS = [
  'halo',
  'ogeeArch',
  'gothicArches',
  'window',
  'panels',
  'curtains',
  'bookshelves',
  'tiles',
  'stripes',
  'sunburst',
  'bunting',
  'sea',
  'palms',
  'mountains',
  'snow',
  'skyline',
  'vines',
] as const;
export type BackdropMotif = (typeof BACKDROP_MOTIFS)[number];

export const GARNISHES = [
  'lemonWheel',
  'limeWheel',
  'orangeWheel',
  'grapefruitWheel',
  'cucumberSlice',
  'appleSlice',
  'pineappleRing',
  'biscuit',
  'toast',
  'lemonPeel',
  'orangePeel',
  'strawberry',
  'bakedApple',
  'gardenia',
  'pansy',
  'sherbet',
  'mint',
  'cinnamonStick',
  'sugarcane',
  'nutmeg',
  'cloves',
  'rosePetals',
  'raisins',
  'almonds',
  'bubbles',
  'foam',
  'meringue',
  'clovedLemon',
  'sugarloaf',
  'boat',
] as const;
export type Garnish = (typeof GARNISHES)[number];

/** Objects that stand on the table beside the vessel. */
export const PROPS = [
  'lemons',
  'limes',
  'oranges',
  'grapefruit',
  'apples',
  'peaches',
  'cherries',
  'grapes',
  'strawberries',
  'coconut',
  'cucumber',
  'pineapple',
  'agave',
  'rose',
  'nutmegs',
  'cinnamon',
  'sugarCubes',
  'eggs',
  'chocolate',
  'biscuits',
  'punchCup',
  'teacup',
  'goblet',
  'tikiMug',
  'teapot',
  'milkJug',
  'wineBottle',
  'champagneBottle',
  'onionBottle',
  'spiritBottle',
  'siphon',
  'cask',
  'candle',
  'quill',
  'books',
  'spectacles',
] as const;
export type Prop = (typeof PROPS)[number];

export const HOT_EFFECTS = ['steam', 'flame'] as const;
export const COLD_EFFECTS = ['none', 'iceBlock', 'iceCubes', 'crushedIce'] as const;
export const EFFECTS = [...HOT_EFFECTS, ...COLD_EFFECTS] as const;
export type Effect = (typeof EFFECTS)[number];

/** The fields from which `scripts/generateAssets.ts` composes a recipe's image. */
export interface Illustration {
  vessel: Vessel;
  liquidColor: LiquidColor;
  backdropColor: BackdropColor;
  backdropMotif: BackdropMotif;
  effect: Effect;
  garnishes: Garnish[];
  /** Each side has room for one tall prop and one short prop. */
  leftProps: Prop[];
  rightProps: Prop[];
}

/** The name of a recipe's image in `assets/illustrations`. */
export function getIllustrationFileName(recipeId: string): string {
  return `${recipeId.replace('punch:', '')}.webp`;
}
