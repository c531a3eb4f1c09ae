const TEXT_EXTENSIONS = ['txt', 'csv', 'eml'];

/** Names that messengers give their exports, likeliest first. Attached documents match late. */
const LIKELY_NAMES = [
  /^_chat\.txt$/i,
  /^chat\.txt$/i,
  /WhatsApp/i,
  /^\[LINE\]|^Talk_|KakaoTalk|카카오톡/i,
  /\.(txt|zip)$/i,
  /\.(csv|eml)$/i,
];

const EXTENSION = /\.(?!\d+$)([a-z\d]{2,8})$/i;
const PART_NUMBER = /-(\d+)$/;

const baseName = (path: string) => path.replace(/^.*[/\\]/, '');
const extensionOf = (path: string) => EXTENSION.exec(path)?.[1]?.toLowerCase() ?? '';

/** The name without its folders and extension. */
export function stemOf(path: string): string {
  return baseName(path).replace(EXTENSION, '');
}

/** Shared files often have no extension, and KakaoTalk on Android calls plain text `.eml`. */
export function mayBeExport(name: string): boolean {
  return [...TEXT_EXTENSIONS, 'zip', ''].includes(extensionOf(name));
}

/** False for media, and for the twin that a Mac adds for each file it zips. */
export function isTextEntry(path: string): boolean {
  return TEXT_EXTENSIONS.includes(extensionOf(path)) && !/(^|[/\\])(__MACOSX\b|\._)/.test(path);
}

export function likeliestFirst<T extends { name: string | null }>(files: readonly T[]): T[] {
  return files
    .map((file, index) => {
      const rank = LIKELY_NAMES.findIndex(pattern => pattern.test(baseName(file.name ?? '')));
      return { file, index, rank: rank === -1 ? LIKELY_NAMES.length : rank };
    })
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .map(({ file }) => file);
}

/** `Talk_2024.3.5 15:07-2.txt` is part 2 of a series; a name with no number is part 0. */
export function partOf(path: string): { series: string; number: number } {
  const stem = stemOf(path);
  return {
    series: stem.replace(PART_NUMBER, '').replace(/\d/g, ''),
    number: Number(PART_NUMBER.exec(stem)?.[1] ?? 0),
  };
}
