import {tokenizeWords} from '../../../src/domain/text/tokenizer';

const getCores = (text: string) =>
  tokenizeWords(text).map(word => text.slice(word.coreStart, word.coreEnd));
const getShownTexts = (text: string) =>
  tokenizeWords(text).map(word => text.slice(word.start, word.end));

describe('word boundaries', () => {
  test.each([
    ['whitespace', 'one two\u00a0three\nfour', ['one', 'two', 'three', 'four']],
    ['an em dash', 'competence—enough', ['competence', 'enough']],
    ['an en dash', 'north–south', ['north', 'south']],
    ['a double hyphen', 'wait--now', ['wait', 'now']],
    ['full-width punctuation', 'Swift，Kotlin', ['Swift', 'Kotlin']],
  ])('%s separates words', (_name, text, expectedCores) => {
    expect(getCores(text)).toEqual(expectedCores);
  });

  test.each([
    ["don't", 4],
    ['don’t', 4],
    ['well-known', 9],
    ['col·lecció', 9],
    ['3.14', 3],
  ])('%s is one word of %i letters', (text, letterCount) => {
    expect(tokenizeWords(text)).toMatchObject([{coreStart: 0, coreEnd: text.length, letterCount}]);
  });

  test.each(['', '  ', '* * *', '—', '😀 👍🏽'])('%j has no word', text => {
    expect(tokenizeWords(text)).toEqual([]);
  });

  test('the core excludes surrounding punctuation', () => {
    expect(getCores('("Really?")')).toEqual(['Really']);
  });
});

describe('punctuation shown with a word', () => {
  test.each([
    ['attached quotes', 'He said, "Go."', ['He', 'said,', '"Go."']],
    ['French quotes', 'Il dit : « Oui ! » « Non »', ['Il', 'dit :', '« Oui ! »', '« Non »']],
    ['German quotes', 'Er rief „Halt“ und »Nein«', ['Er', 'rief', '„Halt“', 'und', '»Nein«']],
    ['Spanish marks', 'Dijo: —¿Qué?', ['Dijo:', '—¿Qué?']],
    ['a lone dash', 'yes — no', ['yes —', 'no']],
    ['a leading dash', ' — Bonjour ', ['— Bonjour']],
    ['a quote after a dash', 'said—"Go"', ['said—', '"Go"']],
    ['Chinese quotes', '他说：「好。」「不。」', ['他', '说：', '「好。」', '「不。」']],
    ['emoji', 'great 🎉 news', ['great 🎉', 'news']],
  ])('%s', (_name, text, expectedTexts) => {
    expect(getShownTexts(text)).toEqual(expectedTexts);
  });
});

describe('Chinese', () => {
  test('segments Simplified text', () => {
    expect(getCores('我们在学校图书馆学习')).toEqual(['我们', '在', '学校', '图书馆', '学习']);
  });

  test('segments Traditional text', () => {
    expect(getCores('我們在學校圖書館學習')).toEqual(['我們', '在', '學校', '圖書館', '學習']);
  });

  test('knows Taiwanese terms', () => {
    expect(getCores('新的軟體和滑鼠')).toEqual(['新', '的', '軟體', '和', '滑鼠']);
  });

  test('prefers the more probable reading to the longest first word', () => {
    expect(getCores('研究生命起源')).toEqual(['研究', '生命', '起源']);
  });

  test('separates Latin text and digits from Han words', () => {
    expect(getCores('使用Linux系统30天')).toEqual(['使用', 'Linux', '系统', '30', '天']);
  });

  test('marks only Han words as Han', () => {
    expect(tokenizeWords('使用Linux').map(word => word.isHan)).toEqual([true, false]);
  });

  test('keeps a supplementary ideograph whole', () => {
    expect(getCores('𠮷𠀋学校')).toEqual(['𠮷', '𠀋', '学校']);
  });
});

describe('other scripts', () => {
  test.each([
    ['Japanese', '私はコーヒーを飲みます。', ['私は', 'コーヒーを', '飲みます']],
    ['Korean', '나는 책을 읽는다.', ['나는', '책을', '읽는다']],
    ['Thai', 'สวัสดี\u200bครับ วันนี้', ['สวัสดี', 'ครับ', 'วันนี้']],
    ['Arabic', 'مَرْحَبًا، يا صديقي', ['مَرْحَبًا', 'يا', 'صديقي']],
    ['Russian', 'Кто-то читает.', ['Кто-то', 'читает']],
  ])('%s', (_name, text, expectedCores) => {
    expect(getCores(text)).toEqual(expectedCores);
  });
});
