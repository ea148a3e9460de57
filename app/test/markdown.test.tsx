import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { type ASTNode, MarkdownIt, parser } from 'react-native-markdown-display';
import { Markdown } from '../src/components/discussion/Markdown';
import { piecesOf } from '../src/components/discussion/markdownPieces';

const leavesOf = (nodes: ASTNode[]): ASTNode[] =>
  nodes.flatMap((node) => (node.children.length > 0 ? leavesOf(node.children) : [node]));

test('the pieces of a note are light, and hold all of it in order', () => {
  const line = fc.constantFrom('- item\n', '1. item\n', '> quote\n', '|a|b|\n|-|-|\n', '*a* b ', 'text\n\n');
  const run = fc.tuple(line, fc.integer({ min: 1, max: 400 })).map(([text, count]) => text.repeat(count));
  fc.assert(
    fc.property(fc.array(run, { maxLength: 4 }), (runs) => {
      const tree = parser(runs.join(''), (nodes) => nodes as never, MarkdownIt());
      const pieces = piecesOf(tree).map(leavesOf);
      expect(pieces.flat().map(({ key }) => key)).toEqual(leavesOf(tree).map(({ key }) => key));
      expect(Math.max(0, ...pieces.map(({ length }) => length))).toBeLessThanOrEqual(200);
    }),
    { seed: 3, numRuns: 25 },
  );
});

test('a long note draws only its top, and numbers run on from piece to piece', () => {
  render(<Markdown source={'1. a\n'.repeat(20_000)} />);
  expect(screen.getByText('100.')).toBeTruthy();
  expect(screen.queryByText('20000.')).toBeNull();
});
