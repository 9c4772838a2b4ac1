import {
  ANSI_CODE_PAGE,
  CHARSET_CODE_PAGES,
  DINGBAT_CODE_PAGE,
  DOCUMENT_CODE_PAGES,
  SYMBOL_CODE_PAGE,
} from './codePages';
import type {GroupState} from './groupState';

/** Outline level 9 means body text. */
const MAX_OUTLINE_LEVEL = 8;
const MAX_NAME_CHAR_COUNT = 1_000;
/** Word always writes the English name. LibreOffice writes the localized one. */
const HEADING_STYLE_NAME =
  /^(?:heading|t[ií]tulo|encabezado|überschrift|titre|titolo|intestazione|encapçalament|títol|izenburua|[标標][题題]) ?([1-9])\b/i;
const TITLE_STYLE_NAME = /^title(?:,|$)/i;
const DINGBAT_FONT_NAME = /^(?:wingdings|webdings|zapf ?dingbats)/i;

function toHeadingLevel(outlineLevel: number): number | null {
  return outlineLevel >= 0 && outlineLevel <= MAX_OUTLINE_LEVEL ? outlineLevel + 1 : null;
}

/** The document's code pages, heading styles and title. */
export class RtfHeader {
  title = '';
  private codePage = ANSI_CODE_PAGE;
  private defaultFontId = 0;
  private readonly fontCodePages = new Map<number, number>();
  private readonly styleHeadingLevels = new Map<number, number>();
  /** The name of the current font or style, which a semicolon ends. */
  private entryName = '';

  /** Applies the control word `name` if it describes the document or a font. */
  handleControl(name: string, parameter: number, state: GroupState): void {
    if (name === 'ansicpg' && parameter > 0) {
      this.codePage = parameter;
    } else if (DOCUMENT_CODE_PAGES[name]) {
      this.codePage = DOCUMENT_CODE_PAGES[name];
    } else if (name === 'deff') {
      this.defaultFontId = parameter;
    } else if (state.destination === 'fontTable') {
      const codePage = name === 'cpg' ? parameter : CHARSET_CODE_PAGES[parameter];
      if (codePage) {
        this.fontCodePages.set(state.fontId ?? 0, codePage);
      }
    }
  }

  /** Receives the text of the font table, the style sheet and the title. */
  appendText(text: string, state: GroupState): void {
    if (state.destination === 'title') {
      this.title = (this.title + text).slice(0, MAX_NAME_CHAR_COUNT);
      return;
    }
    const name = (this.entryName + text).slice(0, MAX_NAME_CHAR_COUNT);
    const endIndex = name.indexOf(';');
    this.entryName = endIndex < 0 ? name : '';
    if (endIndex >= 0 && state.destination === 'fontTable') {
      this.addFont(name.slice(0, endIndex).trim(), state);
    } else if (endIndex >= 0) {
      this.addStyle(name.slice(0, endIndex).trim(), state);
    }
  }

  getCodePage({destination, fontId}: GroupState): number {
    if (destination === 'styleSheet') {
      return this.codePage;
    }
    const codePage = this.fontCodePages.get(fontId ?? this.defaultFontId) ?? this.codePage;
    const isSymbolic = codePage === SYMBOL_CODE_PAGE || codePage === DINGBAT_CODE_PAGE;
    const isInFont = destination === 'body' || destination === 'listMarker';
    return isInFont || (!isSymbolic && fontId !== null) ? codePage : this.codePage;
  }

  getHeadingLevel({outlineLevel, styleId}: GroupState): number | null {
    return outlineLevel === null
      ? (this.styleHeadingLevels.get(styleId) ?? null)
      : toHeadingLevel(outlineLevel);
  }

  private addFont(name: string, {fontId}: GroupState): void {
    if (name === 'Symbol') {
      this.fontCodePages.set(fontId ?? 0, SYMBOL_CODE_PAGE);
    } else if (DINGBAT_FONT_NAME.test(name)) {
      this.fontCodePages.set(fontId ?? 0, DINGBAT_CODE_PAGE);
    }
  }

  private addStyle(name: string, {styleId, outlineLevel}: GroupState): void {
    const namedLevel = TITLE_STYLE_NAME.test(name) ? 1 : Number(HEADING_STYLE_NAME.exec(name)?.[1]);
    const level = outlineLevel === null ? namedLevel : toHeadingLevel(outlineLevel);
    // Style 0 is the default, and also the id that a character style leaves unchanged.
    if (level && styleId !== 0) {
      this.styleHeadingLevels.set(styleId, level);
    }
  }
}
