/** The body of an upload. The server goes by a file's content, so its name seldom matters. */
export function fileForm(content: string | Uint8Array, name = 'upload'): FormData {
  const form = new FormData();
  form.set('file', new Blob([Buffer.from(content)]), name);
  return form;
}
