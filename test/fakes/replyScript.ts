/** Queues of one-time replies, by method name. */
export class ReplyScript<Replies> {
  private readonly queues: { [Method in keyof Replies]?: Promise<Replies[Method]>[] } = {};

  /** A promise as `reply` keeps the call pending until the test settles it. */
  queueReply<Method extends keyof Replies>(
    method: Method,
    reply: Replies[Method] | Promise<Replies[Method]>,
  ): void {
    (this.queues[method] ??= []).push(Promise.resolve(reply));
  }

  /** `computeDefaultReply` runs, with its side effects, only when no reply is queued. */
  async takeReply<Method extends keyof Replies>(
    method: Method,
    computeDefaultReply: () => Replies[Method],
  ): Promise<Replies[Method]> {
    return this.queues[method]?.shift() ?? computeDefaultReply();
  }
}
