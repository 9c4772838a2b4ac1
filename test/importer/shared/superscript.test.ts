import {formatSubscript, formatSuperscript} from '../../../src/importer/shared/superscript';

describe('formatSuperscript', () => {
  it.each([
    ['3', '³'],
    ['−12', '⁻¹²'],
    ['(n+1)', '⁽ⁿ⁺¹⁾'],
    ['1,2', '¹,²'],
  ])('raises %s', (text, expected) => {
    expect(formatSuperscript(text)).toBe(expected);
  });

  it.each(['0.5', '2x', 'k', '-t'])('writes the exponent %s with a caret', text => {
    expect(formatSuperscript(text)).toBe(`^${text}`);
  });

  it.each(['st', 'nd', 'e', 'me', 'TM', '®'])('leaves %s on the baseline', text => {
    expect(formatSuperscript(text)).toBe(text);
  });

  it('keeps the spaces around a run', () => {
    expect(formatSuperscript(' 0.5 ')).toBe(' ^0.5 ');
  });
});

describe('formatSubscript', () => {
  it('lowers a number', () => {
    expect(formatSubscript('12')).toBe('₁₂');
  });

  it('leaves a word on the baseline', () => {
    expect(formatSubscript('max')).toBe('max');
  });
});
