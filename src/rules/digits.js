// The zero of each script whose keypads type their own digits.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0x1040, 0x17e0, 0xff10,
];

export function westernDigits(text) {
  return text.replace(/[\u0660-\u17e9\uff10-\uff19]/g, character => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find(first => code >= first && code < first + 10);
    return zero ? String(code - zero) : character;
  });
}
