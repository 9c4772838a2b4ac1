/* eslint-disable no-control-regex -- TeX fonts without a Unicode map yield control characters. */

const SUSPECT_CHAR =
  /[\0-\x08\x0e-\x1f\xad\xb5\u2010\u2011\u2e81-\u2fdf\ufb00-\ufdff\ufe10-\ufe19\ufe31-\ufe48\ufe70-\ufefc]/g;

/** The ligature slots of TeX's T1 encoding, from code 0x1b. */
const TEX_LIGATURES = ['ff', 'fi', 'fl', 'ffi', 'ffl'];
const FIRST_TEX_LIGATURE_CODE = 0x1b;
const HYPHENS = '\xad\u2010\u2011';

/**
 * Fonts share a glyph between a radical and its ideograph, and PDF writers report the radical. NFKC
 * maps the Kangxi radicals but not these, which follow Unicode's Equivalent_Unified_Ideograph.
 */
const SUPPLEMENT_RADICALS =
  '⺁⺂⺃⺄⺅⺆⺈⺉⺊⺋⺌⺍⺎⺏⺐⺒⺓⺔⺖⺗⺘⺙⺛⺜⺝⺞⺟⺠⺡⺢⺣⺤⺥⺦⺧⺨⺩⺫⺬⺭⺯⺰⺱⺲⺳⺴⺶⺹⺺⺻⺼⺾⺿⻀⻁⻂⻃⻄⻅⻆⻈⻉⻋⻌⻍⻎⻏⻐⻑⻒⻓⻔⻖⻗⻘⻙⻚⻛⻜⻝⻟⻠⻢⻣⻤⻥⻦⻧⻨⻩⻪⻫⻬⻭⻮⻯⻰⻱⻲⻳';
const EQUIVALENT_IDEOGRAPHS =
  '厂乛乚乙亻冂刀刂卜㔾小小兀尣尢巳幺彑忄心扌攵旡日月歺母民氵氺灬爫爫丬牛犭王目示礻糹纟罓罒㓁冗羊耂肀聿肉艹艹艹虎衤覀西见角讠贝车辶辶辶邑钅長镸长门阝雨青韦页风飞食飠饣马骨鬼鱼鸟卤麦黄黾斉齐歯齿竜龙龜亀龟';

function repairCharacter(char: string): string {
  if (HYPHENS.includes(char)) {
    return '-';
  }
  return (
    TEX_LIGATURES[char.charCodeAt(0) - FIRST_TEX_LIGATURE_CODE] ??
    EQUIVALENT_IDEOGRAPHS[SUPPLEMENT_RADICALS.indexOf(char)] ??
    (char < ' ' ? '' : char.normalize('NFKC'))
  );
}

/** Replaces ligatures, presentation forms, CJK radicals and hyphen variants with plain characters. */
export function repairCharacters(text: string): string {
  return text.replace(SUSPECT_CHAR, repairCharacter);
}
