export interface TextSelection {
  start: number;
  end: number;
}

/** Replaces `selection` with `insertedText`. Without a selection it appends. */
export function insertText(body: string, selection: TextSelection | null, insertedText: string) {
  const {start, end} = selection ?? {start: body.length, end: body.length};
  const cursor = Math.min(start, body.length) + insertedText.length;
  return {
    body: body.slice(0, start) + insertedText + body.slice(end),
    selection: {start: cursor, end: cursor},
  };
}
