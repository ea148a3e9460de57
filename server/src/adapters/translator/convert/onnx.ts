import { closeSync, fsyncSync, openSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import protobuf from 'protobufjs';

// The part of the ONNX schema that these graphs use.
const modelType = protobuf
  .parse(
    `syntax = "proto2";
    message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated Opset opsets = 8; }
    message Opset { optional string domain = 1; optional int64 version = 2; }
    message Graph { repeated Node nodes = 1; optional string name = 2; repeated Tensor constants = 5;
      repeated Value inputs = 11; repeated Value outputs = 12; }
    message Node { repeated string inputs = 1; repeated string outputs = 2; optional string name = 3;
      optional string op = 4; repeated Attribute attributes = 5; optional string domain = 7; }
    message Attribute { optional string name = 1; optional float f = 2; optional int64 i = 3;
      repeated int64 ints = 8; optional int32 type = 20; }
    message Tensor { repeated int64 dims = 1; optional int32 type = 2; optional string name = 8;
      optional bytes bytes = 9; repeated Entry external = 13; optional int32 location = 14; }
    message Entry { optional string key = 1; optional string value = 2; }
    message Value { optional string name = 1; optional Type type = 2; }
    message Type { optional TensorType tensor = 1; }
    message TensorType { optional int32 element = 1; }`,
  )
  .root.lookupType('Model');

const elementTypes = { Float32Array: 1, Uint8Array: 2, Int8Array: 3, Int32Array: 6, BigInt64Array: 7 };
type Element = keyof typeof elementTypes;
type Values = Float32Array | Uint8Array | Int8Array | Int32Array | BigInt64Array;

/** A number is an integer attribute. */
type Attributes = Record<string, number | number[] | { float: number }>;

const MICROSOFT = 'com.microsoft';
const INLINE_BYTES = 1024;
const PAGE_BYTES = 4096;

function attributeOf([name, value]: [string, Attributes[string]]): object {
  if (typeof value === 'number') return { name, i: value, type: 2 };
  return Array.isArray(value) ? { name, ints: value, type: 7 } : { name, f: value.float, type: 1 };
}

/** Writes an ONNX graph. Values are known by name. Weights go to a file beside it as they come, to save memory. */
export class Graph {
  private readonly parts: Record<'nodes' | 'constants' | 'inputs' | 'outputs', object[]> = {
    nodes: [],
    constants: [],
    inputs: [],
    outputs: [],
  };
  private readonly weights: number;
  private weightBytes = 0;
  private names = 0;

  constructor(private readonly path: string) {
    this.weights = openSync(`${path}.data`, 'w');
  }

  private declare(side: 'inputs' | 'outputs', name: string, element: Element): string {
    this.parts[side].push({ name, type: { tensor: { element: elementTypes[element] } } });
    return name;
  }

  input(name: string, element: Element = 'Float32Array'): string {
    return this.declare('inputs', name, element);
  }

  /** Makes the result of the node that was given this name an output of the graph. */
  output(name: string, element: Element = 'Float32Array'): string {
    return this.declare('outputs', name, element);
  }

  constant(values: Values, dims: number[] = [values.length]): string {
    const name = `constant${this.names++}`;
    const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    const tensor = { name, dims, type: elementTypes[values[Symbol.toStringTag]] };
    if (bytes.length <= INLINE_BYTES) {
      this.parts.constants.push({ ...tensor, bytes });
      return name;
    }
    const place = { location: basename(`${this.path}.data`), offset: this.weightBytes, length: bytes.length };
    const external = Object.entries(place).map(([key, value]) => ({ key, value: String(value) }));
    this.parts.constants.push({ ...tensor, external, location: 1 });
    const padded = Buffer.concat([bytes], Math.ceil(bytes.length / PAGE_BYTES) * PAGE_BYTES);
    writeFileSync(this.weights, padded);
    this.weightBytes += padded.length;
    return name;
  }

  integers(...values: number[]): string {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  /** Adds a node and returns its first result. `com.microsoft.` before `op` names one of ONNX Runtime's own. */
  node(op: string, inputs: string[], attributes: Attributes = {}, outputs = [this.fresh()]): string {
    const own = op.startsWith(MICROSOFT);
    this.parts.nodes.push({
      name: `node${this.names++}`,
      op: own ? op.slice(MICROSOFT.length + 1) : op,
      domain: own ? MICROSOFT : '',
      inputs,
      outputs,
      attributes: Object.entries(attributes).map(attributeOf),
    });
    return outputs[0]!;
  }

  fresh(): string {
    return `value${this.names++}`;
  }

  save(): void {
    fsyncSync(this.weights);
    closeSync(this.weights);
    const opsets = [
      { domain: '', version: 20 },
      { domain: MICROSOFT, version: 1 },
    ];
    const model = { irVersion: 9, opsets, graph: { name: basename(this.path), ...this.parts } };
    writeFileSync(this.path, modelType.encode(model).finish(), { flush: true });
  }
}
