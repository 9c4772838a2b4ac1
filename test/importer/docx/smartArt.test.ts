import {buildParagraph, buildRelationships, buildRun} from './buildDocx';
import {readDocx} from './readDocx';

function buildShape(content: string): string {
  return `<dgm:pt><dgm:t><a:p>${content}</a:p></dgm:t></dgm:pt>`;
}

test('reads the shapes of a diagram after the paragraph that anchors it', async () => {
  const drawing = '<w:r><w:drawing><dgm:relIds r:dm="rId1"/></w:drawing></w:r>';
  const shapes = ['<a:t>Pl</a:t><a:t>an</a:t>', '', '<a:t>Build</a:t><a:br/><a:t>it</a:t>'];
  const outline = await readDocx({
    body: buildParagraph(buildRun('Two ') + drawing + buildRun('steps')) + buildParagraph('End'),
    entries: {
      'word/_rels/document.xml.rels': buildRelationships([['/diagramData', 'data.xml']]),
      'word/data.xml': `<dgm:dataModel>${shapes.map(buildShape).join('')}</dgm:dataModel>`,
    },
  });
  expect(outline).toEqual(['Two steps', '- Plan', '- Build it', 'End']);
});
