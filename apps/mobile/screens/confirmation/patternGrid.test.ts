import { centreOf, extendPattern, nodeAt } from './patternGrid';

test.each([
  ['a jump along a row takes the node between', [1, 3], '123'],
  ['a jump across takes the centre', [1, 9], '159'],
  ['a jump over a used node does not take it again', [2, 1, 3], '213'],
  ["a knight's move passes no node", [1, 6, 7], '167'],
  ['going back over a node changes nothing', [1, 2, 1, 4], '124'],
])('%s', (_, nodes, pattern) => {
  expect(nodes.reduce(extendPattern, '')).toBe(pattern);
});

test('a diagonal stroke touches only its two ends', () => {
  const [from, to] = [centreOf(2), centreOf(4)];
  const touched = Array.from({ length: 21 }, (_, step) =>
    nodeAt({
      x: from.x + ((to.x - from.x) * step) / 20,
      y: from.y + ((to.y - from.y) * step) / 20,
    }),
  );
  expect([...new Set(touched)]).toEqual([2, undefined, 4]);
});
