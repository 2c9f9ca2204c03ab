// Letters that Unicode does not take apart, each with what people type for it.
const LATIN =
  'ł:l ø:o ß:ss đ:d ð:d þ:th æ:ae œ:oe ı:i ȷ:j ħ:h ŧ:t ŋ:n ĸ:k ə:e ǝ:e ɛ:e ɔ:o ' +
  'ɓ:b ƀ:b ƈ:c ȼ:c ɗ:d ɖ:d ƒ:f ɠ:g ǥ:g ɣ:g ɦ:h ɨ:i ɩ:i ƙ:k ƚ:l ɫ:l ɬ:l ɲ:n ɵ:o ' +
  'ƥ:p ɍ:r ƭ:t ʈ:t ʉ:u ʊ:u ʋ:v ƴ:y ƶ:z ʒ:z';
const GREEK_AND_HEBREW = 'ς:σ ך:כ ם:מ ן:נ ף:פ ץ:צ װ:וו ױ:וי ײ:יי';
const ARABIC = 'ٱ:ا ى:ي ی:ي ے:ي ک:ك ڪ:ك ة:ه ۃ:ه ہ:ه ھ:ه ە:ه';
const INDIC = '\u0901:\u0902 ৎ:ত্ ൺ:ണ് ൻ:ന് ർ:ര് ൽ:ല് ൾ:ള്';
const QUOTES = '“:" ”:" „:" ‟:" ״:"';
const KANJI =
  '髙:高 﨑:崎 嵜:崎 邊:辺 邉:辺 齋:斎 齊:斉 澤:沢 濱:浜 濵:浜 廣:広';

// A kana keypad reaches っ by way of つ, and ぱ by way of は and ば.
const KANA =
  'ぁ:あ ぃ:い ぅ:う ぇ:え ぉ:お っ:つ ゃ:や ゅ:ゆ ょ:よ ゎ:わ ゕ:か ゖ:け \u309a:\u3099\u309a';

// Hangul is reduced to its keystrokes, because a keyboard shows 잇 on the way to
// 이수. The finals are listed in Unicode's order, from U+11A8.
const HANGUL = 'ㅘ:ㅗㅏ ㅙ:ㅗㅐ ㅚ:ㅗㅣ ㅝ:ㅜㅓ ㅞ:ㅜㅔ ㅟ:ㅜㅣ ㅢ:ㅡㅣ';
const HANGUL_FINALS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';

export const PLAIN_LETTERS = new Map([
  ...[
    LATIN,
    GREEK_AND_HEBREW,
    ARABIC,
    INDIC,
    QUOTES,
    KANJI,
    KANA,
    HANGUL.normalize('NFKD'),
  ]
    .join(' ')
    .split(' ')
    .map(pair => pair.split(':')),
  ...HANGUL_FINALS.normalize('NFKD')
    .split(' ')
    .map((keys, i) => [String.fromCharCode(0x11a8 + i), keys]),
]);
