import type { CatalogueEntry } from '@/pipeline/catalogue';

/** In picker order: a varied selection, then sans, display, serif, script, handwriting and mono. */
const FAMILY_WEIGHTS = {
  Poppins: '700Bold',
  Pacifico: '400Regular',
  'Bebas Neue': '400Regular',
  'Playfair Display': '700Bold',
  'Permanent Marker': '400Regular',
  'Special Elite': '400Regular',
  Montserrat: '800ExtraBold',
  Nunito: '800ExtraBold',
  Quicksand: '600SemiBold',
  'Josefin Sans': '600SemiBold',
  'Space Grotesk': '700Bold',
  Syne: '700Bold',
  Unbounded: '700Bold',
  Comfortaa: '700Bold',
  Fredoka: '600SemiBold',
  Anton: '400Regular',
  Oswald: '600SemiBold',
  'Archivo Black': '400Regular',
  'Russo One': '400Regular',
  Righteous: '400Regular',
  'Lilita One': '400Regular',
  Bungee: '400Regular',
  Bangers: '400Regular',
  'Luckiest Guy': '400Regular',
  Chewy: '400Regular',
  Creepster: '400Regular',
  Monoton: '400Regular',
  Rye: '400Regular',
  Audiowide: '400Regular',
  Orbitron: '700Bold',
  'Abril Fatface': '400Regular',
  'DM Serif Display': '400Regular',
  Cinzel: '700Bold',
  Lora: '600SemiBold',
  'Zilla Slab': '700Bold',
  Lobster: '400Regular',
  'Dancing Script': '700Bold',
  'Great Vibes': '400Regular',
  Sacramento: '400Regular',
  Satisfy: '400Regular',
  Caveat: '700Bold',
  'Amatic SC': '700Bold',
  'Indie Flower': '400Regular',
  'Patrick Hand': '400Regular',
  'Finger Paint': '400Regular',
  'Space Mono': '700Bold',
  'Press Start 2P': '400Regular',
  VT323: '400Regular',
};

export const FONT_ENTRIES = Object.entries(FAMILY_WEIGHTS).map(([name, weight]) => {
  const id = name.toLowerCase().replaceAll(' ', '-');
  const fileName = `${name.replaceAll(' ', '')}_${weight}.ttf`;
  const file = `node_modules/@expo-google-fonts/${id}/${weight}/${fileName}`;
  return { id, type: 'font', name, file } satisfies CatalogueEntry;
});
