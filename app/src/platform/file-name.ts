/** Typed words as a file's name, without what a file system or an address would read as more. */
export function fileName(...words: string[]): string {
  const name = words.join(' ').replace(/[\s\\/:*?"<>|#%.]+/g, ' ');
  // File systems take 255 bytes, and a letter may be four.
  return [...name].slice(-60).join('').trim();
}
