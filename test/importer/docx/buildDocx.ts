import {buildZip, type ZipEntries} from '../archive/buildZip';
import {escapeXml} from '../html/buildHtml';

const NAMESPACES =
  'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" ' +
  'xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships" ' +
  'xmlns:m="http://schemas.openxmlformats.org/officeDocument/2006/math" ' +
  'xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006"';
const RELATIONSHIP_BASE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CORE_PROPERTIES_TYPE =
  'http://schemas.openxmlformats.org/package/2006/relationships/metadata/core-properties';
const CONTENT_TYPES = `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
</Types>`;
const PART_NAMES = ['styles', 'numbering', 'footnotes', 'endnotes'] as const;

/** `body` and each part name hold the markup inside that root element. */
export interface DocxOptions extends Partial<Record<(typeof PART_NAMES)[number], string>> {
  body?: string;
  title?: string;
  /** Entries to add or to replace. */
  entries?: ZipEntries;
}

export function buildRun(text: string, properties = ''): string {
  const runProperties = properties && `<w:rPr>${properties}</w:rPr>`;
  return `<w:r>${runProperties}<w:t xml:space="preserve">${escapeXml(text)}</w:t></w:r>`;
}

/** `content` is markup if it starts with "<", else the text of one run. */
export function buildParagraph(content: string, properties = ''): string {
  const paragraphProperties = properties && `<w:pPr>${properties}</w:pPr>`;
  return `<w:p>${paragraphProperties}${content.startsWith('<') ? content : buildRun(content)}</w:p>`;
}

export function buildStyle(id: string, name: string, content = ''): string {
  return `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/>${content}</w:style>`;
}

/** Relationship ids are rId1, rId2 and so on. */
export function buildRelationships(relationships: [type: string, target: string][]): string {
  const elements = relationships.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${elements.join('')}</Relationships>`;
}

function buildPart(rootName: string, content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?><w:${rootName} ${NAMESPACES}>${content}</w:${rootName}>`;
}

export function buildDocx(options: DocxOptions): Promise<Uint8Array> {
  const partNames = PART_NAMES.filter(name => options[name] !== undefined);
  return buildZip({
    '[Content_Types].xml': CONTENT_TYPES,
    '_rels/.rels': buildRelationships([
      [`${RELATIONSHIP_BASE}/officeDocument`, 'word/document.xml'],
      [CORE_PROPERTIES_TYPE, 'docProps/core.xml'],
    ]),
    'docProps/core.xml': `<cp:coreProperties xmlns:cp="http://schemas.openxmlformats.org/package/2006/metadata/core-properties" xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:title>${escapeXml(options.title ?? '')}</dc:title></cp:coreProperties>`,
    'word/document.xml': buildPart('document', `<w:body>${options.body ?? ''}</w:body>`),
    'word/_rels/document.xml.rels': buildRelationships(
      partNames.map(name => [`${RELATIONSHIP_BASE}/${name}`, `${name}.xml`]),
    ),
    ...Object.fromEntries(
      partNames.map(name => [`word/${name}.xml`, buildPart(name, options[name] ?? '')]),
    ),
    ...options.entries,
  });
}
