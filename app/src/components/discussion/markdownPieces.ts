import type { ASTNode } from 'react-native-markdown-display';

/** The most that one piece should weigh: several screens of text, drawn within a few frames. */
const BUDGET = 200;
const LETTERS_PER_NODE = 50;

const weightOf = ({ content, children }: ASTNode): number =>
  children.reduce((sum, child) => sum + weightOf(child), 1 + (content?.length ?? 0) / LETTERS_PER_NODE);

/**
 * Deals a document's nodes into light pieces, so that a list can draw only those in view. A node that is too heavy by
 * itself, such as a long table, is continued from piece to piece.
 */
export function piecesOf(nodes: ASTNode[]): ASTNode[][] {
  const pieces: ASTNode[][] = [];
  let room = 0;
  for (const node of nodes) {
    const weight = weightOf(node);
    if (weight > BUDGET && node.children.length > 0) {
      for (const children of piecesOf(node.children)) pieces.push([{ ...node, children }]);
      room = 0;
      continue;
    }
    if (weight > room) {
      pieces.push([]);
      room = BUDGET;
    }
    pieces.at(-1)!.push(node);
    room -= weight;
  }
  return pieces;
}
