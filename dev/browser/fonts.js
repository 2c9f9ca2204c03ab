const FONT_URLS = import.meta.glob(
  [
    '../../node_modules/@expo-google-fonts/noto-*/400Regular/*.ttf',
    '../../node_modules/@expo-google-fonts/noto-sans/700Bold/*.ttf',
  ],
  { query: '?url', import: 'default', eager: true, exhaustive: true },
);

export async function readFont(fileName) {
  const [, url] = Object.entries(FONT_URLS).find(([path]) =>
    path.endsWith(`/${fileName}`),
  );
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}
