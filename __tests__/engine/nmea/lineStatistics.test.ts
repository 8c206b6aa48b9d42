import { createLineStatistics } from '@/engine/nmea/lineStatistics';

function recordSentences(count) {
  const statistics = createLineStatistics(0);
  for (let index = 1; index <= count; index++) {
    statistics.recordLine(`line ${index}`, { kind: 'unsupported', sentenceType: `P${index}` });
  }
  return statistics;
}

it('keeps the last 200 lines in order', () => {
  const { recentLines } = recordSentences(450).getSummary();

  expect([recentLines.length, recentLines[0].text, recentLines[199].text]).toEqual([
    200,
    'line 251',
    'line 450',
  ]);
});

it('counts at most 100 sentence types', () => {
  expect(recordSentences(450).getSummary().sentenceCounts).toHaveLength(100);
});

it('measures the line rate', () => {
  const statistics = recordSentences(30);

  statistics.updateRate(3000);

  expect(statistics.getSummary().linesPerSecond).toBe(10);
});
