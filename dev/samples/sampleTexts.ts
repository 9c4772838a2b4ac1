export interface Sample {
  fileName: string;
  text: string;
  progress: number;
  ageMinutes: number;
}

const MINUTES_PER_DAY = 24 * 60;

const STORY_CHAPTERS = [
  'The Last Ferry',
  'Ninety-One Steps',
  'A Letter from Inland',
  'Fog',
  'The Inspector',
  'Spring Tide',
];

const STORY_PARAGRAPHS = [
  'The ferry left Marit on the pier with two suitcases and a key the length of her hand. Nobody had come to meet her. She watched the boat turn, slow as a cow in a gateway, and then she picked up the suitcases and began to climb.',
  'Her aunt had kept the light for thirty-one years, and had written down every one of them. The notebooks stood along the stairs in order of date, so that by the time Marit reached the lamp room she had walked past her own birth without noticing.',
  '“You’ll want to wind it before dark,” said a voice from below. It belonged to a boy of about nine, who was carrying a loaf under each arm. “It sulks if you’re late.”',
  'She wound it. The great lens shivered, considered the matter, and started to turn. Far out on the water a fishing boat flashed its deck lamp twice, which, the boy explained, meant either good evening or you took your time.',
  'That night the wind came round to the west; the windows hummed, the stove drew properly at last, and Marit sat on the ninety-first step with the oldest notebook open on her knees. It began with the weather. All the best conversations on the island did.',
];

const STORY = STORY_CHAPTERS.map((title, chapterIndex) => {
  const paragraphs = Array.from(
    {length: 30},
    (_, index) => STORY_PARAGRAPHS[(index + chapterIndex) % STORY_PARAGRAPHS.length],
  );
  return [`# ${title}`, ...paragraphs].join('\n\n');
}).join('\n\n');

const BIOLOGY_NOTES = `<title>Biology notes, week 4</title>
<h1>The eye</h1>
<p>The fovea is a small pit in the retina where vision is sharpest. It covers about two degrees of the visual field, or a handful of letters at reading distance.</p>
<h2>How the eye moves</h2>
<ul><li>A fixation is a short pause on a word.</li><li>A saccade is the jump to the next one.</li><li>A regression is a jump back.</li></ul>
<h2>Before the test</h2>
<ol><li>Draw and label the eye.</li><li>Compare rods and cones.</li></ol>`;

const GERMAN_ESSAY = `Am Sonntagmorgen gehört der Fluss den Ruderern. Sie gleiten unter der alten Brücke hindurch, während in der Bäckerei das erste Licht angeht.

Später kommen die Spaziergänger, die Hunde und die Donaudampfschifffahrtsgesellschaft. Dann ist es mit der Stille vorbei.`;

const CHINESE_ESSAY = `秋天的早晨，图书馆门口已经有人在排队。阳光穿过高大的窗户，落在安静的书架之间。

我每个周末都来这里读书，有时候读历史，有时候读小说。合上书的时候，天常常已经黑了。`;

/** Model-written texts for the dev panel and the screenshots. */
export const SAMPLES: Sample[] = [
  {fileName: 'The Keeper of the Light.md', text: STORY, progress: 0.168, ageMinutes: 5},
  {fileName: 'biology.html', text: BIOLOGY_NOTES, progress: 0.4, ageMinutes: MINUTES_PER_DAY},
  {
    fileName: 'Sonntag am Fluss.txt',
    text: GERMAN_ESSAY,
    progress: 0.87,
    ageMinutes: 3 * MINUTES_PER_DAY,
  },
  {fileName: '图书馆的秋天.txt', text: CHINESE_ESSAY, progress: 0, ageMinutes: 8 * MINUTES_PER_DAY},
];

export const TYPED_SAMPLE = {
  title: 'Letter to the council',
  body: 'Dear councillors,\n\nThe reading room closes at five, an hour before most of us finish work. Please keep it open late on one evening a week.',
  progress: 1,
  ageMinutes: 15 * MINUTES_PER_DAY,
};
