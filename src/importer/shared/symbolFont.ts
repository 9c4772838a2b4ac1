/** The Symbol font's characters at 0x20–0x7E and 0xA0–0xE5. A space stands for a drawing piece. */
const LOW_SYMBOLS =
  ' !∀#∃%&∋()∗+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_ αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼';
const HIGH_SYMBOLS = '€ϒ′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…  ↵ℵℑℜ℘⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓◊⟨®©™∑';
const LOW_START = 0x20;
const HIGH_START = 0xa0;

/** Returns the character that the Symbol font draws for `byte`, or "" if it is no text. */
export function decodeSymbolByte(byte: number): string {
  return byte < HIGH_START
    ? LOW_SYMBOLS.charAt(byte - LOW_START)
    : HIGH_SYMBOLS.charAt(byte - HIGH_START);
}
