/** A class or function that a pickle names. It is only ever a name here. */
export class Name {
  constructor(readonly name: string) {}
}

/** A call that a pickle asks for, kept as data. Items that it then sets on the result are in `items`. */
export class Call {
  readonly items = new Map<unknown, unknown>();
  constructor(
    readonly name: string,
    readonly args: unknown[],
  ) {}
}

/**
 * Reads one pickle of protocol 2, the one that PyTorch writes, into plain data. Nothing is imported or called.
 * Tuples become arrays, dictionaries become maps, and a persistent id stands for itself.
 */
export function readPickle(bytes: Buffer, start = 0): { value: unknown; end: number } {
  const stack: unknown[] = [];
  const marks: number[] = [];
  const memo = new Map<number, unknown>();
  let at = start;

  const take = (length: number): Buffer => bytes.subarray(at, (at += length));
  const unsigned = (length: number): number => take(length).readUIntLE(0, length);
  const line = (): string =>
    take(bytes.indexOf('\n', at) + 1 - at)
      .toString()
      .trimEnd();
  const marked = (): unknown[] => stack.splice(marks.pop()!);
  const append = (items: unknown[]): void => void (stack.at(-1) as unknown[]).push(...items);

  function setItems(items: unknown[]): void {
    const target = stack.at(-1);
    const map = target instanceof Call ? target.items : (target as Map<unknown, unknown>);
    for (let i = 0; i < items.length; i += 2) map.set(items[i], items[i + 1]);
  }

  function reduce(): void {
    const [callee, args] = stack.splice(-2) as [Name, unknown[]];
    stack.push(new Call(callee.name, args));
  }

  const opcodes: Record<string, () => unknown> = {
    '\x80': () => take(1),
    '(': () => marks.push(stack.length),
    N: () => stack.push(null),
    '\x88': () => stack.push(true),
    '\x89': () => stack.push(false),
    K: () => stack.push(unsigned(1)),
    M: () => stack.push(unsigned(2)),
    J: () => stack.push(take(4).readInt32LE()),
    '\x8a': () => stack.push(take(unsigned(1)).reduceRight((sum, byte) => sum * 256 + byte, 0)),
    G: () => stack.push(take(8).readDoubleBE()),
    X: () => stack.push(take(unsigned(4)).toString()),
    U: () => stack.push(take(unsigned(1)).toString()),
    ')': () => stack.push([]),
    ']': () => stack.push([]),
    '}': () => stack.push(new Map()),
    t: () => stack.push(marked()),
    '\x85': () => stack.push(stack.splice(-1)),
    '\x86': () => stack.push(stack.splice(-2)),
    '\x87': () => stack.push(stack.splice(-3)),
    a: () => append(stack.splice(-1)),
    e: () => append(marked()),
    s: () => setItems(stack.splice(-2)),
    u: () => setItems(marked()),
    q: () => memo.set(unsigned(1), stack.at(-1)),
    r: () => memo.set(unsigned(4), stack.at(-1)),
    h: () => stack.push(memo.get(unsigned(1))),
    j: () => stack.push(memo.get(unsigned(4))),
    c: () => stack.push(new Name(`${line()}.${line()}`)),
    R: reduce,
    Q: () => {},
    b: () => stack.pop(),
  };

  for (let opcode; (opcode = take(1).toString('latin1')) !== '.';) {
    const run = opcodes[opcode];
    if (!run) throw new Error(`The weights file is not a PyTorch checkpoint (at byte ${at - 1}).`);
    run();
  }
  return { value: stack.pop(), end: at };
}
