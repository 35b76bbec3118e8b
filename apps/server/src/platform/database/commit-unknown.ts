/** The commit was sent and no answer came. It may stand, so the work is neither repeated nor reported as refused. */
export class CommitUnknown extends Error {
  override readonly name = 'CommitUnknown';

  constructor(cause: unknown) {
    super('The database did not confirm a commit', { cause });
  }
}
