/** One JSON object, piece by piece. A section that is an async iterable becomes a list, and is never held whole. */
export async function* jsonText(sections: Record<string, unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '{';
  for (const [name, section] of Object.entries(sections)) {
    yield `${separator}\n${JSON.stringify(name)}: `;
    if (isAsyncIterable(section)) yield* listText(section);
    else yield JSON.stringify(section ?? null, null, 2);
    separator = ',';
  }
  yield '\n}\n';
}

async function* listText(items: AsyncIterable<unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n  ${JSON.stringify(item)}`;
    separator = ',';
  }
  yield '\n]';
}

function isAsyncIterable(value: unknown): value is AsyncIterable<unknown> {
  return typeof value === 'object' && value !== null && Symbol.asyncIterator in value;
}
